import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FAB } from "react-native-paper";

import { Button } from "@/components/ui/button";
import { EmptyList } from "@/components/ui/empty-list";
import { Icon } from "@/components/ui/icon";
import { palette, space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { Category } from "@/types";

const PlusIcon = () => <Icon name="plus" color={palette.background} />;

interface AddExpenseProps {
  /** The category that the form starts in. */
  category?: Category;
}

export function AddExpenseButton({
  category,
  testID,
}: AddExpenseProps & { testID: string }): ReactElement {
  const copy = useCopy();
  const navigation = useNavigation();
  return (
    <FAB
      icon={PlusIcon}
      mode="flat"
      accessibilityLabel={copy.expense.add}
      onPress={() => navigation.navigate("Expense", { category })}
      style={styles.button}
      testID={testID}
    />
  );
}

export function NoExpensesYet({ category }: AddExpenseProps): ReactElement {
  const copy = useCopy();
  const navigation = useNavigation();
  return (
    <EmptyList icon="receipt-text-outline" title={copy.expense.empty}>
      <Button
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
  },
});
