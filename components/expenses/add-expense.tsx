import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Routes } from "@/app/navigation/routes";
import { Button } from "@/components/ui/button";
import { EmptyList } from "@/components/ui/empty-list";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { palette, radius } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { Category } from "@/types";

const ADD_BUTTON_SIZE = 56;

/** Paper's FAB would load two dozen more modules before the first figure. */
export function AddButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      label={useCopy().expense.add}
      onPress={() => navigation.navigate("Entry", {})}
      style={styles.add}
      testID="add-expense"
    >
      <Icon name="plus" color={palette.background} />
    </Touchable>
  );
}

interface AddEntryButtonProps {
  /** What the form starts with. */
  start: Routes["Entry"];
  title?: string;
  look?: "filled" | "outlined";
  testID: string;
}

export function AddEntryButton({
  start,
  title,
  ...button
}: AddEntryButtonProps): ReactElement {
  const navigation = useNavigation();
  const copy = useCopy();
  return (
    <Button
      {...button}
      grows
      icon="plus"
      title={title ?? copy.expense.add}
      onPress={() => navigation.navigate("Entry", start)}
    />
  );
}

interface NoExpensesYetProps {
  category?: Category;
}

export function NoExpensesYet({ category }: NoExpensesYetProps): ReactElement {
  return (
    <EmptyList icon="receipt-text-outline" title={useCopy().expense.empty}>
      <AddEntryButton start={{ category }} testID="empty-add" />
    </EmptyList>
  );
}

const styles = StyleSheet.create({
  add: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: "center",
    borderRadius: radius.card,
    backgroundColor: palette.green,
  },
});
