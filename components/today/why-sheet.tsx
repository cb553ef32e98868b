import type { ReactElement } from "react";

import { ExtrasRows, OverdraftNotice } from "@/components/periods/period-rows";
import { AppText } from "@/components/ui/app-text";
import { AmountRow } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { useBudget } from "@/hooks/use-budget";
import { useCopy, useMoney } from "@/hooks/use-copy";
import { limitTerms, todayFigures } from "@/lib/engine/limits/today";
import { nameOf } from "@/lib/format";

export function WhySheet(): ReactElement | null {
  const copy = useCopy();
  const text = copy.today.terms;
  const money = useMoney();
  const { budget, today } = useBudget();
  const terms = limitTerms(budget, today);
  if (!terms) return null;
  const { debt, toShare, daysLeft } = terms;
  const { keptFor } = budget.open.period;
  const pot = money.won(toShare);
  const share = terms.isEven
    ? text.evenShare(daysLeft, pot)
    : text.share(
        daysLeft,
        pot,
        budget.settings.weekdayWeight,
        budget.settings.weekendWeight
      );
  const less = (label: string, amount: number, name: string) => (
    <AmountRow label={label} amount={-amount} testID={`why-${name}`} />
  );

  return (
    <Sheet title={copy.today.why}>
      <AmountRow
        label={text.startBalance}
        amount={terms.startBalance}
        testID="why-start"
      />
      {less(copy.savingsGoal, terms.savingsGoal, "goal")}
      <ExtrasRows extras={terms.extras} name="why" />
      {less(text.bills, terms.bills, "bills")}
      {keptFor &&
        less(
          copy.kept.term(
            nameOf(keptFor, copy),
            copy.dates.short(keptFor.date),
            keptFor.others
          ),
          terms.kept,
          "kept"
        )}
      {less(text.spentBefore, terms.spentBefore, "spent")}
      <AmountRow
        isTotal
        label={text.moneyLeft}
        amount={terms.moneyLeft}
        testID="why-left"
      />
      {debt > 0 && (
        <>
          <AmountRow
            label={text.debt}
            isSigned
            amount={debt}
            testID="why-debt"
          />
          <AmountRow isTotal label={text.toShare} amount={toShare} />
        </>
      )}
      <AppText color="onSurfaceVariant" testID="why-share">
        {toShare > 0 ? share : text.nothingToShare}
      </AppText>
      <AmountRow label={text.base} amount={terms.base} testID="why-base" />
      {terms.cut > 0 && less(text.cut, terms.cut, "cut")}
      {terms.shortfall > 0 &&
        less(text.shortfall, terms.shortfall, "shortfall")}
      <AmountRow
        isTotal
        label={copy.today.limit}
        amount={terms.limit}
        color="primary"
        testID="why-limit"
      />
      <AmountRow
        label={text.weekLeft}
        amount={todayFigures(budget, today).weekLeft}
        testID="week-left"
      />
      <OverdraftNotice />
    </Sheet>
  );
}
