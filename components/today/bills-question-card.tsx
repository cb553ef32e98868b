import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { TitledCard } from "@/components/ui/card";
import { FoldedList } from "@/components/ui/folded-list";
import { ErrorNotice } from "@/components/ui/notice";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useTask } from "@/hooks/use-task";
import { oneOffBills } from "@/lib/engine/bills/overview";
import { nameOf } from "@/lib/format/names";
import { actions } from "@/lib/store";
import type { Expense } from "@/types";

/** Asked once, of someone whose data is from before bills could repeat. */
export function BillsQuestionCard(): ReactElement | null {
  const copy = useCopy();
  const text = copy.bills;
  const navigation = useNavigation();
  const { run, error } = useTask();
  const { budget } = useBudget();
  if (budget.settings.billsAsked) return null;

  const answer = () => actions.setPreferences({ billsAsked: true });
  const makeMonthly = async (bill: Expense) => {
    await actions.repeatMonthly(bill.id);
    actions.showToast({ message: text.nowMonthly(nameOf(bill, copy)) });
  };
  const add = async () => {
    await answer();
    navigation.navigate("Bills");
  };
  return (
    <TitledCard icon="repeat" title={text.question} testID="bills-question">
      <AppText color={palette.muted}>{text.questionBody}</AppText>
      <FoldedList
        items={oneOffBills(budget)}
        renderItem={(bill) => (
          <Button
            key={bill.id}
            look="outlined"
            title={text.makeMonthly(
              nameOf(bill, copy),
              copy.dates.short(bill.date)
            )}
            onPress={() => run(() => makeMonthly(bill))}
            testID="bill-make-monthly"
          />
        )}
      />
      <ButtonRow>
        <Button
          look="outlined"
          grows
          title={text.addMonthly}
          onPress={() => run(add)}
          testID="bills-question-add"
        />
        <Button
          look="plain"
          grows
          title={text.questionDone}
          onPress={() => run(answer)}
          testID="bills-question-done"
        />
      </ButtonRow>
      <ErrorNotice text={error} />
    </TitledCard>
  );
}
