import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/theme";

import { AppText, Icon } from "./app-text";
import { Row } from "./row";
import { useRevealed } from "./screen";

interface NoticeProps {
  /** Nothing is drawn without a text. */
  text: string | undefined;
  tone?: "info" | "warning";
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
  const color = tone === "info" ? "onSurfaceVariant" : "error";
  return (
    <Row style={styles.notice}>
      <Icon name={icon} color={color} size={18} />
      <AppText color={color} testID={testID}>
        {text}
      </AppText>
    </Row>
  );
}

/** A warning that scrolls into view and is read out. */
export function ErrorNotice({
  text,
  testID,
}: Pick<NoticeProps, "text" | "testID">): ReactElement | null {
  const view = useRevealed(text);
  useAnnouncement(text);
  if (!text) return null;
  return (
    <View ref={view} role="alert" collapsable={false}>
      <Notice tone="warning" text={text} testID={testID} />
    </View>
  );
}

/** Live regions do not speak on phones, so a message is read out as it appears. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

const styles = StyleSheet.create({
  notice: { alignItems: "flex-start" },
});
