import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FAB } from "react-native-paper";

import type { Routes } from "@/app/navigation/routes";
import { Button } from "@/components/ui/button";
import { EmptyList } from "@/components/ui/empty-list";
import { Icon } from "@/components/ui/icon";
import { shielded } from "@/components/ui/tap-shield";
import { palette } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { Category } from "@/types";

const PlusIcon = () => <Icon name="plus" color={palette.background} />;

export function AddButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <FAB
      icon={PlusIcon}
      mode="flat"
      accessibilityLabel={useCopy().expense.add}
      onPress={shielded(() => navigation.navigate("Entry", {}))}
      testID="add-expense"
    />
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
