import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ViewProps,
} from "react-native";

import { space } from "@/constants/theme";

function Cell({ onLayout, ...props }: ViewProps): ReactElement {
  const report = (event: LayoutChangeEvent) => {
    try {
      onLayout?.(event);
    } catch {
      // The list has shrunk past this cell since the event was sent.
    }
  };
  return <View {...props} onLayout={report} />;
}

const Gap = (): ReactElement => <View style={styles.gap} />;

/** FlashList, without the crash that a cell's late layout event causes in it. */
export function SafeList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      // Or a new row would be added above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg },
  gap: { height: space.sm },
});
