import type { ReactElement } from "react";

import { IncomeDateField } from "@/components/form/income-date-field";
import { MakeUsualSwitch } from "@/components/form/make-usual-switch";
import { TitledCard } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { scheduleOf } from "@/lib/engine/periods/payday";

import type { PaydayPartProps } from "./income-card";

const MOST_NAMED = 4;

export function NextPaydayCard({ payday }: PaydayPartProps): ReactElement {
  const copy = useCopy();
  const text = copy.period;
  const { budget, today } = useBudget();
  const { rhythm } = scheduleOf(budget.open.period);
  const { plan, form, outlook, opening, isOwnDate } = payday;
  const skipped = opening?.skippedPaydays ?? [];
  const named = skipped.slice(0, MOST_NAMED).map(copy.dates.full);
  return (
    <TitledCard icon="calendar-clock" title={copy.schedule.next}>
      <IncomeDateField
        today={today}
        rhythm={rhythm}
        value={plan.values.nextIncomeDate}
        range={outlook.nextDateRange}
        onChange={(nextIncomeDate) => plan.set({ nextIncomeDate })}
        error={form.errorFor("nextIncomeDate")}
        testID="income-next-date"
      />
      {skipped.length > 0 && (
        <Notice
          tone="warning"
          text={text.skips(named.join(", "), skipped.length - named.length)}
          testID="income-skipped"
        />
      )}
      {isOwnDate && rhythm !== "varies" && (
        <MakeUsualSwitch
          value={plan.values.makesUsual}
          onChange={(makesUsual) => plan.set({ makesUsual })}
          testID="income-make-usual"
        />
      )}
    </TitledCard>
  );
}
