import { useState, type ReactElement } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet } from "react-native";
import { Dialog } from "react-native-paper";

import { TextField } from "@/components/form/text-field";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { OverlaySlice } from "@/lib/store/overlay-slice";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Row } from "./row";

interface ConfirmDialogProps {
  question: NonNullable<OverlaySlice["question"]>;
}

/** The one dialog; `actions.confirm` asks through it. */
export function ConfirmDialog({ question }: ConfirmDialogProps): ReactElement {
  const copy = useCopy();
  const { title, body, yes, isDestructive, typed, answer } = question;
  const [text, setText] = useState("");
  return (
    <KeyboardAvoidingView behavior="height" style={StyleSheet.absoluteFill}>
      <Dialog visible onDismiss={() => answer(false)} style={styles.dialog}>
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
          <AppText color={palette.muted}>{body}</AppText>
          {typed && (
            <TextField
              label={copy.typeToConfirm(typed)}
              value={text}
              onChangeText={setText}
              autoCapitalize="characters"
              testID="confirm-text"
            />
          )}
        </ScrollView>
        <Row wraps style={styles.buttons}>
          <Button
            look="plain"
            accent={palette.text}
            title={copy.cancel}
            onPress={() => answer(false)}
            testID="confirm-no"
          />
          <Button
            title={yes}
            accent={isDestructive ? palette.red : palette.green}
            disabled={
              typed !== undefined && text.trim().toUpperCase() !== typed
            }
            onPress={() => answer(true)}
            testID="confirm-yes"
          />
        </Row>
      </Dialog>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: "92%", marginHorizontal: space.lg },
  content: { paddingHorizontal: space.xl, gap: space.md },
  buttons: { justifyContent: "flex-end", padding: space.lg },
});
