import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { palette, type IconName } from "@/constants/theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Row } from "./row";

interface NoticeProps {
  /** Nothing is drawn without a text. */
  text: string | undefined;
  tone?: "info" | "warning" | "error";
  icon?: IconName;
  testID?: string;
}

export function Notice({
  text,
  tone = "info",
  icon = tone === "info" ? "information-outline" : "alert-circle-outline",
  testID,
}: NoticeProps): ReactElement | null {
  if (!text) return null;
  const color = tone === "info" ? palette.muted : palette.red;
  return (
    <Row style={styles.notice} role={tone === "error" ? "alert" : undefined}>
      <Icon name={icon} color={color} size={18} />
      <AppText
        color={color}
        testID={testID}
        aria-live={tone === "error" ? "polite" : undefined}
      >
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "flex-start" },
});
