import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/button";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { isUnusualDayForPay } from "@/lib/engine/periods/payday";
import { actions } from "@/lib/store";

export function IncomeArrivedButton(): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const navigation = useNavigation();
  const { budget, today } = useBudget();

  const open = async () => {
    const question = {
      title: text.isRegularTitle,
      body: text.isRegularBody(
        copy.dates.withWeekday(budget.open.period.nextIncomeDate)
      ),
      yes: text.isRegularYes,
      other: text.isRegularNo,
    };
    const answer = isUnusualDayForPay(budget.open, today)
      ? await actions.ask(question)
      : "yes";
    if (answer === "yes") navigation.navigate("Payday");
    if (answer === "other") navigation.navigate("Entry", { type: "received" });
  };
  return (
    <Button
      look="outlined"
      grows
      icon="cash-plus"
      title={copy.today.incomeArrived}
      onPress={() => void open()}
      testID="income-arrived"
    />
  );
}
