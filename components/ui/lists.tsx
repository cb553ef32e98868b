import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";
import { type ReactElement, type ReactNode, type Ref, useState } from "react";
import { type LayoutChangeEvent, View, type ViewProps } from "react-native";

import { type ColorRole, type IconName, space } from "@/constants/theme";
import { themedStyles, useColors } from "@/hooks/use-colors";
import { useCopy } from "@/hooks/use-copy";

import { AppText, Icon } from "./app-text";
import { Button } from "./button";
import { cardFrame } from "./card";
import { Row } from "./row";
import { Touchable } from "./touchable";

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

function Gap(): ReactElement {
  return <View style={useStyles().gap} />;
}

/** FlashList, without the crash that a cell's late layout event causes in it. */
export function SafeList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
): ReactElement {
  const styles = useStyles();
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

const FIRST_ROWS = 10;
const MORE_ROWS = 50;

interface FoldedListProps<Item> {
  items: Item[];
  renderItem(item: Item): ReactElement;
}

/** A list inside a card: usually short, and unfolded in steps when it is not. */
export function FoldedList<Item>({
  items,
  renderItem,
}: FoldedListProps<Item>): ReactElement {
  const copy = useCopy();
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          look="plain"
          title={copy.showMore(items.length - shown)}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </>
  );
}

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
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <Icon name={icon} size={64} color="onSurfaceVariant" />
      <AppText kind="heading" style={styles.centred}>
        {title}
      </AppText>
      {body && (
        <AppText color="onSurfaceVariant" style={styles.centred}>
          {body}
        </AppText>
      )}
      {children}
    </View>
  );
}

interface ListRowProps {
  icon: IconName;
  color: ColorRole;
  title: string;
  detail: string;
  amount?: string;
  amountColor?: ColorRole;
  /** Without it the row is read-only. */
  onPress?: () => void;
  /** Inside a card, a row has no frame of its own. */
  isBare?: boolean;
  testID?: string;
}

export function ListRow({
  icon,
  color,
  title,
  detail,
  amount,
  amountColor,
  onPress,
  isBare,
  testID,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const frame = !isBare && [cardFrame(colors), styles.framed];
  const content = (
    <Row style={styles.content}>
      <View style={styles.disc}>
        <Icon name={icon} color={color} size={20} />
      </View>
      <View style={styles.text}>
        <Row spread wraps>
          <AppText kind="strong" style={styles.title}>
            {title}
          </AppText>
          {amount && (
            <AppText kind="strong" color={amountColor}>
              {amount}
            </AppText>
          )}
        </Row>
        <AppText kind="caption">{detail}</AppText>
      </View>
      {onPress && !amount && (
        <Icon name="chevron-right" color="onSurfaceVariant" />
      )}
    </Row>
  );
  const label = [title, amount, detail].filter(Boolean).join(", ");
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={frame} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={frame} testID={testID}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { padding: space.lg },
  gap: { height: space.sm },
  empty: { alignItems: "center", gap: space.md, paddingVertical: space.xxl },
  centred: { textAlign: "center" },
  framed: { padding: space.md },
  content: { columnGap: space.md },
  disc: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceVariant,
  },
  title: { flexGrow: 1, flexBasis: "45%" },
  text: { flex: 1 },
}));
