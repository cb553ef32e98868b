import type { ReactElement } from "react";

import { Sheet } from "@/components/animated";
import { ExtrasRows } from "@/components/periods/extras-rows";
import { OverdraftNotice } from "@/components/periods/overdraft-notice";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { ValueRow } from "@/components/ui/value-row";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { limitTerms } from "@/lib/engine/limits/limit-terms";
import { todayFigures } from "@/lib/engine/limits/today";

export function WhySheet(): ReactElement | null {
  const copy = useCopy();
  const text = copy.today.terms;
  const money = useMoney();
  const { budget, today } = useBudget();
  const terms = limitTerms(budget, today);
  if (!terms) return null;
  const { debt, toShare, daysLeft, weight, weightToEnd } = terms;
  const pot = money.won(toShare);
  const share = terms.isEven
    ? text.evenShare(daysLeft, pot)
    : text.share(daysLeft, weight, weightToEnd, pot);
  const less = (label: string, amount: number, name: string) => (
    <ValueRow label={label} value={money.won(-amount)} testID={`why-${name}`} />
  );

  return (
    <Sheet title={copy.today.why}>
      <ValueRow
        label={text.startBalance}
        value={money.won(terms.startBalance)}
        testID="why-start"
      />
      {less(copy.savingsGoal, terms.savingsGoal, "goal")}
      <ExtrasRows extras={terms.extras} name="why" />
      {less(text.bills, terms.bills, "bills")}
      {less(text.spentBefore, terms.spentBefore, "spent")}
      <ValueRow
        isTotal
        label={text.moneyLeft}
        value={money.won(terms.moneyLeft)}
        testID="why-left"
      />
      {debt > 0 && (
        <>
          <ValueRow
            label={text.debt}
            value={money.signed(debt)}
            testID="why-debt"
          />
          <ValueRow isTotal label={text.toShare} value={money.won(toShare)} />
        </>
      )}
      <AppText color={palette.muted} testID="why-share">
        {toShare > 0 ? share : text.nothingToShare}
      </AppText>
      <ValueRow
        label={text.base}
        value={money.won(terms.base)}
        testID="why-base"
      />
      {terms.cut > 0 && less(text.cut, terms.cut, "cut")}
      {terms.shortfall > 0 &&
        less(text.shortfall, terms.shortfall, "shortfall")}
      <ValueRow
        isTotal
        label={copy.today.limit}
        value={money.won(terms.limit)}
        color={palette.green}
        testID="why-limit"
      />
      <ValueRow
        label={text.weekLeft}
        value={money.won(todayFigures(budget, today).weekLeft)}
        testID="week-left"
      />
      <OverdraftNotice />
      <Notice text={text.steady} />
    </Sheet>
  );
}
