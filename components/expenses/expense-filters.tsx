import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ChoiceChips, type Choice } from "@/components/form/choice-chips";
import {
  categoryChoices,
  methodChoices,
} from "@/components/form/common-choices";
import { copy } from "@/constants/copy";
import { space } from "@/constants/theme";
import type { ExpenseFilter } from "@/lib/engine/entries/expense-groups";

const text = copy.expense;

interface ExpenseFiltersProps {
  filter: ExpenseFilter;
  onChange(filter: ExpenseFilter): void;
}

export function ExpenseFilters({
  filter,
  onChange,
}: ExpenseFiltersProps): ReactElement {
  return (
    <>
      <FilterLine
        label={text.category}
        any={text.allCategories}
        choices={categoryChoices("filter")}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterLine
        label={text.method}
        any={text.allMethods}
        choices={methodChoices("filter")}
        value={filter.method}
        onChange={(method) => onChange({ ...filter, method })}
      />
    </>
  );
}

interface FilterLineProps<Value> {
  label: string;
  any: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterLine<Value>({
  any,
  choices,
  ...chips
}: FilterLineProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChips
        {...chips}
        hidesLabel
        choices={[{ value: undefined, title: any }, ...choices]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg },
});
