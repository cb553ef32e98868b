import { type ReactElement, useEffect, useState } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { Modal } from "react-native-paper";

import { TextField } from "@/components/form/text-field";
import { radius, space } from "@/constants/theme";
import { useBack } from "@/hooks/use-back";
import { themedStyles } from "@/hooks/use-colors";
import { useCopy } from "@/hooks/use-copy";
import { useKeyboard } from "@/hooks/use-keyboard";
import type { OverlaySlice } from "@/lib/store/overlay-slice";

import { AppText } from "./app-text";
import { Button } from "./button";
import { shielded } from "./touchable";

interface ConfirmDialogProps {
  question: NonNullable<OverlaySlice["question"]>;
}

/** The one dialog; `actions.confirm` asks through it. */
export function ConfirmDialog({ question }: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const copy = useCopy();
  const { title, body, yes, other, isDestructive, typed, answer } = question;
  const [text, setText] = useState("");
  const cancel = () => answer(undefined);
  useBack(cancel);
  // A keyboard that is already open would cover it, and type into the form behind.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={[StyleSheet.absoluteFill, { bottom: useKeyboard().covered }]}>
      {/* Paper's Dialog is this Modal, but keeps its backdrop's label in English. */}
      <Modal
        visible
        onDismiss={shielded(cancel)}
        overlayAccessibilityLabel={copy.close}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText kind="screen" role="heading">
            {title}
          </AppText>
          {body && <AppText color="onSurfaceVariant">{body}</AppText>}
          {typed && (
            <TextField
              label={copy.typeToConfirm(typed)}
              value={text}
              onChange={setText}
              autoCapitalize="characters"
              testID="confirm-text"
            />
          )}
        </ScrollView>
        <View style={[styles.buttons, !other && styles.inLine]}>
          <Button
            title={yes}
            accent={isDestructive ? "error" : "primary"}
            disabled={
              typed !== undefined &&
              text.trim().normalize().toUpperCase() !== typed
            }
            onPress={() => answer("yes")}
            testID={question.testIDs?.[0] ?? "confirm-yes"}
          />
          {other && (
            <Button
              look="outlined"
              title={other}
              accent={isDestructive ? "error" : "primary"}
              onPress={() => answer("other")}
              testID={question.testIDs?.[1] ?? "confirm-other"}
            />
          )}
          <Button
            look="plain"
            accent="onSurface"
            title={copy.cancel}
            onPress={cancel}
            testID="confirm-no"
          />
        </View>
      </Modal>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    maxHeight: "92%",
    marginHorizontal: space.lg,
    paddingTop: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: space.xl, gap: space.md },
  buttons: { padding: space.lg, gap: space.sm },
  inLine: { flexDirection: "row-reverse", flexWrap: "wrap" },
}));
