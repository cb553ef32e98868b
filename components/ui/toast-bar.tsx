import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";

import { radius } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { actions } from "@/lib/store";
import type { Toast } from "@/lib/store/overlay-slice";

import { AppText } from "./app-text";
import { Button } from "./button";
import { Row } from "./row";

const PLAIN_MS = 3_000;
const WITH_ACTION_MS = 8_000;

/** It takes room of its own above a screen's footer, so it covers nothing. */
export function ToastBar({
  toast: { message, isWarning, action },
}: {
  toast: Toast;
}): ReactElement {
  const colors = useColors();
  const dismiss = () => actions.showToast(undefined);
  return (
    <Snackbar
      visible
      duration={action ? WITH_ACTION_MS : PLAIN_MS}
      onDismiss={dismiss}
      wrapperStyle={styles.place}
      style={[styles.toast, { backgroundColor: colors.surfaceVariant }]}
    >
      <Row spread wraps>
        <AppText
          color={isWarning ? "error" : undefined}
          style={styles.message}
          testID="toast"
        >
          {message}
        </AppText>
        {action && (
          <Button
            title={action.label}
            onPress={() => {
              dismiss();
              action.run();
            }}
            testID="toast-action"
          />
        )}
      </Row>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  place: { position: "relative", paddingBottom: 0 },
  toast: { borderRadius: radius.control },
  message: { flexGrow: 1, flexBasis: "45%" },
});
