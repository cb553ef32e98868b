import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { palette, space, type IconName } from "@/constants/theme";

import { AppText } from "./app-text";
import { Icon } from "./icon";

interface EmptyListProps {
  icon: IconName;
  title: string;
  body?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyList({
  icon,
  title,
  body,
  children,
}: EmptyListProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={64} color={palette.muted} />
      <AppText kind="heading" style={styles.centred}>
        {title}
      </AppText>
      {body && (
        <AppText color={palette.muted} style={styles.centred}>
          {body}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.md, paddingVertical: space.xxl },
  centred: { textAlign: "center" },
});
