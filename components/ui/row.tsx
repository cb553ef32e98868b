import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { type ColorRole, type IconName, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/use-colors";
import { useMoney } from "@/hooks/use-copy";

import { AppText, Icon } from "./app-text";

interface RowProps extends ViewProps {
  /** Puts the first child at one end and the last at the other. */
  spread?: boolean;
  /** Moves a child to the next line where it does not fit. */
  wraps?: boolean;
}

export function Row({ spread, wraps, style, ...rest }: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.row,
        spread && styles.spread,
        wraps && styles.wraps,
        style,
      ]}
      {...rest}
    />
  );
}

/** Buttons side by side, or one above the other where they do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps style={styles.buttons}>
      {children}
    </Row>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  icon?: IconName;
  iconColor?: ColorRole;
  color?: ColorRole;
  /** The result of the rows above it. */
  isTotal?: boolean;
  testID?: string;
}

export function ValueRow({
  label,
  value,
  icon,
  iconColor = "onSurfaceVariant",
  color,
  isTotal,
  testID,
}: ValueRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Row wraps style={isTotal && styles.total}>
      <Row style={styles.name}>
        {icon && <Icon name={icon} color={iconColor} size={20} />}
        <AppText
          kind={isTotal ? "strong" : "body"}
          color={isTotal ? "onSurface" : "onSurfaceVariant"}
        >
          {label}
        </AppText>
      </Row>
      <AppText
        kind={isTotal ? "heading" : "strong"}
        color={color}
        testID={testID}
        style={styles.value}
      >
        {value}
      </AppText>
    </Row>
  );
}

interface AmountRowProps extends Omit<ValueRowProps, "value"> {
  amount: number;
  /** Shows a plus before money that comes in. */
  isSigned?: boolean;
  /** Leaves the row out while its amount is 0. */
  isOptional?: boolean;
}

export function AmountRow({
  amount,
  isSigned,
  isOptional,
  ...row
}: AmountRowProps): ReactNode {
  const money = useMoney();
  if (isOptional && amount === 0) return null;
  return (
    <ValueRow {...row} value={(isSigned ? money.signed : money.won)(amount)} />
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: space.sm,
    maxWidth: "100%",
  },
  spread: { justifyContent: "space-between" },
  wraps: { flexWrap: "wrap" },
  buttons: { rowGap: space.sm },
  name: { flexGrow: 1, flexBasis: "45%" },
  value: { marginLeft: "auto", maxWidth: "100%" },
  total: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
}));
