import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { AmountField } from "@/components/form/amount-field";
import { AmountKeysProvider } from "@/components/form/amount-keys";
import { categoryChoices, ChoiceChips } from "@/components/form/choices";
import { SaveFooter } from "@/components/form/form-screen";
import { AppText } from "@/components/ui/app-text";
import { Button, EyeButton } from "@/components/ui/button";
import { ButtonRow, Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { SheetInput } from "@/components/ui/sheet-frame";
import { useBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { useForm } from "@/hooks/use-form";
import { pacedStandings } from "@/lib/engine/categories/standings";
import {
  moveBudget,
  moveShortcuts,
  suggestRoute,
} from "@/lib/engine/categories/transfers";
import { readAmount } from "@/lib/input/read-amount";
import { newId } from "@/lib/new-id";
import { actions } from "@/lib/store";
import type { Category } from "@/types";

import { CategoryProgress } from "./category-progress";

interface MoveSheetProps {
  category: Category;
}

export function MoveSheet({ category }: MoveSheetProps): ReactElement {
  const copy = useCopy();
  const text = copy.category;
  const money = useMoney();
  const { budget, today } = useBudget();
  const [id] = useState(newId);
  const [defaults] = useState(() => {
    const route = suggestRoute(budget.open, category);
    return {
      ...route,
      amount: String(moveShortcuts(budget.open, route).cover || ""),
    };
  });
  const form = useForm({
    defaults,
    change: (values, before, at) =>
      moveBudget(
        before,
        { ...values, id, amount: readAmount("amount", values.amount) },
        at
      ),
    onSaved(_after, { amount, toCategory: target }) {
      actions.showSheet(undefined);
      actions.showToast({
        message: text.moved(
          money.won(readAmount("amount", amount)),
          copy.categories[target]
        ),
      });
    },
  });
  const { fromCategory, toCategory } = form.values;
  // With a shortfall to cover there is nothing to fill in.
  const [isOpen, setOpen] = useState(defaults.amount === "");
  const now = pacedStandings(budget, today);
  const afterMove = pacedStandings(form.after ?? budget, today);
  const shortcuts = moveShortcuts(budget.open, form.values);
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
        onPress={() => form.set({ amount: String(won) })}
        testID={testID}
      />
    );

  return (
    <AmountKeysProvider>
      <Sheet
        title={text.move}
        action={<EyeButton />}
        footer={
          <SaveFooter form={form} title={text.moveNow} testID="transfer-save" />
        }
      >
        <Row spread wraps>
          <AppText
            kind="heading"
            testID="transfer-line"
          >{`${copy.categories[fromCategory]} → ${copy.categories[toCategory]} ${isOpen ? "" : money.won(shortcuts.cover)}`}</AppText>
          {!isOpen && (
            <Button
              look="plain"
              title={text.change}
              onPress={() => setOpen(true)}
              testID="transfer-change"
            />
          )}
        </Row>
        <View>
          <CategoryProgress standing={afterMove[fromCategory]} name="source" />
          <CategoryProgress standing={afterMove[toCategory]} name="target" />
        </View>
        {isOpen && (
          <>
            <AmountField
              as={SheetInput}
              label={text.amount}
              {...form.field("amount")}
              testID="transfer-amount"
            />
            <ButtonRow>
              {shortcut(text.shortfall, shortcuts.cover, "transfer-cover")}
              {shortcut(
                text.allThatIsLeft,
                shortcuts.allThatIsLeft,
                "transfer-all"
              )}
            </ButtonRow>
            <ChoiceChips
              label={text.from}
              columns={3}
              choices={choices("transfer-from")}
              {...form.field("fromCategory")}
            />
            <ChoiceChips
              label={text.to}
              columns={3}
              choices={choices("transfer-to")}
              {...form.field("toCategory")}
            />
          </>
        )}
      </Sheet>
    </AmountKeysProvider>
  );
}
