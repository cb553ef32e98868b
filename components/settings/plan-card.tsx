import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/value-row";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useMoney } from "@/hooks/use-money";
import { scheduleOf } from "@/lib/engine/periods/payday";

export function PlanCard(): ReactElement {
  const copy = useCopy();
  const text = copy.settings;
  const navigation = useNavigation();
  const money = useMoney();
  const { settings, open } = useBudget().budget;
  const { rhythm, payday, usualPayDate } = scheduleOf(open.period);
  return (
    <TitledCard icon="tune" title={text.plan}>
      <ValueRow
        label={copy.schedule.title}
        value={copy.schedule.usual[rhythm](
          payday,
          copy.dates.weekday(usualPayDate)
        )}
        testID="plan-schedule"
      />
      <ValueRow
        label={copy.nextIncomeDate}
        value={copy.dates.withWeekday(open.period.nextIncomeDate)}
      />
      <ValueRow
        label={copy.savingsGoal}
        value={money.won(open.period.savingsGoal)}
      />
      <ValueRow
        label={text.weekdayWeight}
        value={String(settings.weekdayWeight)}
      />
      <ValueRow
        label={text.weekendWeight}
        value={String(settings.weekendWeight)}
      />
      <Button
        icon="pencil"
        title={text.changePlan}
        onPress={() => navigation.navigate("Plan")}
        testID="open-plan"
      />
      <Button
        look="outlined"
        icon="chat-question"
        title={text.replayCoach}
        onPress={() => navigation.navigate("Coach")}
        testID="replay-coach"
      />
      <AppText kind="caption">{text.replayHint}</AppText>
    </TitledCard>
  );
}
