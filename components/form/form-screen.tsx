import type { ReactElement, ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { ButtonRow, Row } from "@/components/ui/row";
import { CardStack, Screen } from "@/components/ui/screen";
import { type ColorRole, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-colors";
import { useCopy } from "@/hooks/use-copy";
import type { Form } from "@/hooks/use-form";
import { useKeyboard } from "@/hooks/use-keyboard";

import { AmountKeys, AmountKeysProvider } from "./amount-keys";

interface FormFooterProps {
  error?: string;
  /** What saving would do; an error takes its place. */
  note?: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

export function FormFooter({
  error,
  note,
  children,
}: FormFooterProps): ReactElement {
  const styles = useStyles();
  const room = useWindowDimensions().height - useKeyboard().covered;
  const message = error ? (
    <ErrorNotice text={error} testID="form-error" />
  ) : (
    note
  );
  return (
    <View style={styles.footer}>
      {message && (
        <ScrollView
          // Or in large text it would push the form off the screen.
          style={[styles.message, { maxHeight: room / 5 }]}
          contentContainerStyle={styles.lines}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        >
          {message}
        </ScrollView>
      )}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

interface SaveFooterProps {
  form: Pick<Form<object>, "error" | "isBusy" | "save">;
  note?: ReactNode;
  /** The main button's. */
  title?: string;
  onSave?(): void;
  testID: string;
  /** Other buttons, before the main one. */
  buttons?: ReactNode;
}

export function SaveFooter({
  form,
  note,
  title,
  onSave = form.save,
  testID,
  buttons,
}: SaveFooterProps): ReactElement {
  const copy = useCopy();
  return (
    <>
      <FormFooter error={form.error} note={note}>
        {buttons}
        <Button
          grows
          title={title ?? copy.save}
          isBusy={form.isBusy}
          onPress={() => onSave()}
          testID={testID}
        />
      </FormFooter>
      <AmountKeys />
    </>
  );
}

/** The frame of every form: its cards, over a footer that stays above the keyboard. */
export function FormScreen({
  children,
  ...footer
}: SaveFooterProps & { children: ReactNode }): ReactElement {
  return (
    <AmountKeysProvider>
      <Screen footer={<SaveFooter {...footer} />}>
        <CardStack>{children}</CardStack>
      </Screen>
    </AmountKeysProvider>
  );
}

interface FooterFiguresProps {
  figures: {
    label: string;
    value: string;
    color?: ColorRole;
    testID: string;
  }[];
}

/** What saving would give, side by side, so that it stays in view with the button. */
export function FooterFigures({ figures }: FooterFiguresProps): ReactElement {
  const styles = useStyles();
  return (
    <Row spread wraps style={styles.figures}>
      {figures.map(({ label, value, ...figure }) => (
        <View key={label} style={styles.figure}>
          <AppText kind="caption">{label}</AppText>
          <AppText kind="heading" {...figure}>
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  message: { flexGrow: 0 },
  lines: { gap: space.xs },
  figures: { alignItems: "flex-end" },
  figure: { maxWidth: "100%" },
}));
