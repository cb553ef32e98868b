import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { palette, type IconName } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

import { AppText } from "./app-text";
import { useRevealed } from "./card-stack";
import { Icon } from "./icon";
import { Row } from "./row";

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
  const color = tone === "info" ? palette.muted : palette.red;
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

const styles = StyleSheet.create({
  notice: { alignItems: "flex-start" },
});
