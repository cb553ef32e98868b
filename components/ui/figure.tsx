import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { type ColorRole, type IconName, space } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { useShrinkToFit } from "@/hooks/use-shrink-to-fit";

import { AppText, Icon } from "./app-text";
import { cardFrame } from "./card";
import { Row } from "./row";

interface FigureProps {
  children: string;
  color?: ColorRole;
  size?: number;
  testID?: string;
}

/** A large amount, made smaller where it would not fit on its line. */
export function Figure({ size = 22, ...text }: FigureProps): ReactElement {
  return (
    <AppText
      {...text}
      {...useShrinkToFit(text.children)}
      style={[
        styles.figure,
        { fontSize: size, lineHeight: Math.round(size * 1.25) },
      ]}
    />
  );
}

interface Tile {
  icon: IconName;
  title: string;
  value: string;
  accent: ColorRole;
  testID?: string;
}

interface FigureTilesProps {
  tiles: Tile[];
}

/** Small figure cards, two to a row where their amounts fit. */
export function FigureTiles({ tiles }: FigureTilesProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.tiles}>
      {tiles.map(({ icon, title, value, accent, testID }) => (
        <View key={title} style={styles.slot}>
          <View style={[cardFrame(colors, accent), styles.tile]}>
            <Row style={styles.title}>
              <Icon name={icon} color={accent} size={18} />
              <AppText kind="caption" style={styles.name}>
                {title}
              </AppText>
            </Row>
            <Figure color={accent} size={20} testID={testID}>
              {value}
            </Figure>
          </View>
        </View>
      ))}
    </View>
  );
}

const GUTTER = space.md / 2;

const styles = StyleSheet.create({
  figure: { maxWidth: "100%", fontWeight: "700", letterSpacing: -0.3 },
  tiles: { flexDirection: "row", flexWrap: "wrap", margin: -GUTTER },
  slot: { flexGrow: 1, minWidth: "50%", maxWidth: "100%", padding: GUTTER },
  // It wraps, so that only an amount can make a tile wider.
  name: { width: 0, flexGrow: 1 },
  title: { columnGap: space.xs },
  tile: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
});
