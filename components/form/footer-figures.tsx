import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Row } from "@/components/ui/row";

interface FooterFiguresProps {
  figures: { label: string; value: string; color?: string; testID: string }[];
}

/** What saving would give, side by side, so that it stays in view with the button. */
export function FooterFigures({ figures }: FooterFiguresProps): ReactElement {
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

const styles = StyleSheet.create({
  figures: { alignItems: "flex-end" },
  figure: { maxWidth: "100%" },
});
