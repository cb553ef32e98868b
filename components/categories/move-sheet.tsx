import type { ReactElement } from "react";
import { View } from "react-native";

import { Sheet, SheetTextInput } from "@/components/animated";
import { AmountField } from "@/components/form/amount-field";
import { ChoiceChips } from "@/components/form/choice-chips";
import { categoryChoices } from "@/components/form/common-choices";
import { FormFooter } from "@/components/form/form-footer";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { EyeButton } from "@/components/ui/eye-button";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { useMoveForm } from "@/hooks/use-move-form";
import type { Category } from "@/types";

import { CategoryProgress } from "./category-progress";

interface MoveSheetProps {
  category: Category;
}

export function MoveSheet({ category }: MoveSheetProps): ReactElement {
  const copy = useCopy();
  const text = copy.category;
  const money = useMoney();
  const { draft, form, now, afterMove, shortcuts, save } =
    useMoveForm(category);
  const { fromCategory, toCategory, amount } = draft.values;
  const choices = (idPrefix: string) =>
    categoryChoices(idPrefix, copy).map((choice) => ({
      ...choice,
      detail: money.won(now[choice.value].left),
    }));
  const shortcut = (title: string, won: number, testID: string) =>
    won > 0 && (
      <Button
        look="outlined"
        grows
        title={title}
        onPress={() => draft.set({ amount: String(won) })}
        testID={testID}
      />
    );

  return (
    <Sheet
      title={text.move}
      action={<EyeButton />}
      footer={
        <FormFooter error={form.error}>
          <Button
            grows
            title={text.moveNow(
              copy.categories[fromCategory],
              copy.categories[toCategory]
            )}
            isBusy={form.isBusy}
            onPress={save}
            testID="transfer-save"
          />
        </FormFooter>
      }
    >
      <AmountField
        as={SheetTextInput}
        label={text.amount}
        value={amount}
        onChangeText={(typed) => draft.set({ amount: typed })}
        error={form.errorFor("amount")}
        testID="transfer-amount"
      />
      <ButtonRow>
        {shortcut(text.cover, shortcuts.cover, "transfer-cover")}
        {shortcut(text.allThatIsLeft, shortcuts.allThatIsLeft, "transfer-all")}
      </ButtonRow>
      <View>
        <CategoryProgress
          standing={afterMove[fromCategory]}

          name="source"
        />
        <CategoryProgress
          standing={afterMove[toCategory]}

          name="target"
        />
      </View>
      <ChoiceChips
        label={text.from}
        columns={3}
        choices={choices("transfer-from")}
        value={fromCategory}
        onChange={(chosen) => draft.set({ fromCategory: chosen })}
      />
      <ChoiceChips
        label={text.to}
        columns={3}
        choices={choices("transfer-to")}
        value={toCategory}
        onChange={(chosen) => draft.set({ toCategory: chosen })}
        error={form.errorFor("target")}
      />
    </Sheet>
  );
}
