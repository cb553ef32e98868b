import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { space, type IconName } from "@/constants/theme";

import { AppText } from "./app-text";
import { cardFrame } from "./card";
import { Figure } from "./figure";
import { Icon } from "./icon";
import { Row } from "./row";

interface Tile {
  icon: IconName;
  title: string;
  value: string;
  accent: string;
  note?: string;
  testID?: string;
}

interface FigureTilesProps {
  tiles: Tile[];
}

/** Small figure cards, two to a row where their amounts fit. */
export function FigureTiles({ tiles }: FigureTilesProps): ReactElement {
  return (
    <View style={styles.tiles}>
      {tiles.map(({ icon, title, value, accent, note, testID }) => (
        <View key={title} style={styles.slot}>
          <View style={[cardFrame(accent), styles.tile]}>
            <Row style={styles.title}>
              <Icon name={icon} color={accent} size={18} />
              <AppText kind="caption">{title}</AppText>
            </Row>
            <Figure color={accent} size={20} testID={testID}>
              {value}
            </Figure>
            {note && (
              <AppText kind="caption" style={styles.note}>
                {note}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const GUTTER = space.md / 2;

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", margin: -GUTTER },
  slot: { flexGrow: 1, minWidth: "50%", maxWidth: "100%", padding: GUTTER },
  // It wraps, so that only an amount can make a tile wider.
  note: { width: 0, minWidth: "100%" },
  title: { columnGap: space.xs },
  tile: { flexGrow: 1, padding: space.md, gap: space.xs },
});
