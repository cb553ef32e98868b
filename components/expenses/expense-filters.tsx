import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { ChoiceChips, type Choice } from "@/components/form/choice-chips";
import {
  categoryChoices,
  methodChoices,
} from "@/components/form/common-choices";
import { space } from "@/constants/theme";
import { useCopy } from "@/hooks/use-copy";
import type { EntryFilter } from "@/lib/engine/entries/lists";

interface ExpenseFiltersProps {
  filter: EntryFilter;
  onChange(filter: EntryFilter): void;
}

export function ExpenseFilters({
  filter,
  onChange,
}: ExpenseFiltersProps): ReactElement {
  const copy = useCopy();
  const text = copy.expense;
  return (
    <>
      <FilterLine
        label={text.category}
        any={text.allCategories}
        choices={categoryChoices("filter", copy)}
        value={filter.category}
        onChange={(category) => onChange({ ...filter, category })}
      />
      <FilterLine
        label={text.method}
        any={text.allMethods}
        choices={methodChoices("filter", copy)}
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
