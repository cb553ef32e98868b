import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { palette, space, type IconName } from "@/constants/theme";

import { Icon } from "./icon";
import { Label } from "./label";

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
      <Label kind="heading" style={styles.centred}>
        {title}
      </Label>
      {body && (
        <Label color={palette.muted} style={styles.centred}>
          {body}
        </Label>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: space.md, paddingVertical: space.xxl },
  centred: { textAlign: "center" },
});
