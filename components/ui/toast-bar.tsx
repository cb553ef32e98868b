import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette, radius, space, TOUCH_SIZE } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { actions, useAppStore } from "@/lib/store";

import { AppText } from "./app-text";
import { Button } from "./button";

const PLAIN_MS = 3_000;
const WITH_ACTION_MS = 8_000;
/** Clear of the tab bar, and of a form's main button. */
const LIFT = 88;

/** Taps pass through it, so it never stands between the user and the app. */
export function ToastBar(): ReactElement {
  const toast = useAppStore((state) => state.toast);
  const { bottom } = useSafeAreaInsets();

  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => actions.showToast(undefined),
      toast.action ? WITH_ACTION_MS : PLAIN_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const action = toast?.action;
  return (
    <View aria-live="polite" style={[styles.place, { bottom: bottom + LIFT }]}>
      {toast && (
        <View style={styles.toast}>
          <View style={styles.message}>
            <AppText
              color={toast.isWarning ? palette.red : undefined}
              testID="toast"
            >
              {toast.message}
            </AppText>
          </View>
          {action && (
            <Button
              title={action.label}
              testID="toast-action"
              onPress={() => {
                actions.showToast(undefined);
                action.run();
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    minHeight: TOUCH_SIZE,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
    borderWidth: 1,
    borderColor: palette.outline,
    boxShadow: "0 4px 16px #00000099",
    pointerEvents: "box-none",
  },
  message: {
    flexGrow: 1,
    flexBasis: "45%",
    padding: space.sm,
    pointerEvents: "none",
  },
});
