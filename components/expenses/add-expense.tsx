import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { EmptyList } from "@/components/ui/empty-list";
import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { copy } from "@/constants/copy";
import { palette, radius, space } from "@/constants/theme";
import type { Category } from "@/types";

interface AddExpenseProps {
  /** The category that the form starts in. */
  category?: Category;
}

export function AddExpenseButton({
  category,
  testID,
}: AddExpenseProps & { testID: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      label={copy.expense.add}
      onPress={() => navigation.navigate("Expense", { category })}
      style={styles.button}
      testID={testID}
    >
      <Icon name="plus" color={palette.background} size={28} />
    </Touchable>
  );
}

export function NoExpensesYet({ category }: AddExpenseProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyList icon="receipt-text-outline" title={copy.expense.empty}>
      <ActionButton
        icon="plus"
        title={copy.expense.add}
        onPress={() => navigation.navigate("Expense", { category })}
        testID="empty-add"
      />
    </EmptyList>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    width: 56,
    height: 56,
    alignItems: "center",
    borderRadius: radius.card,
    backgroundColor: palette.green,
    boxShadow: "0 4px 12px #00000080",
  },
});
