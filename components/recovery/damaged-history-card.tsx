import type { ReactElement } from "react";

import { returnToToday } from "@/app/navigation/navigation-ref";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { TitledCard } from "@/components/ui/card";
import { ErrorNotice } from "@/components/ui/notice";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useClosedLedgers } from "@/hooks/use-closed-ledgers";
import { useCopy } from "@/hooks/use-copy";
import { useTask } from "@/hooks/use-task";
import { periodNames } from "@/lib/format/names";
import { actions } from "@/lib/store";

/** For an app that works, but for some of its closed periods. */
export function DamagedHistoryCard(): ReactElement {
  const copy = useCopy();
  const text = copy.recovery;
  const { run, error } = useTask();
  const { unreadable, isLoading } = useClosedLedgers(
    useBudget().budget.history
  );
  const names = periodNames(unreadable, copy.dates);

  const drop = async () => {
    const question = {
      title: text.dropTitle,
      body: text.dropBody(names),
      yes: text.drop,
      isDestructive: true,
    };
    if (!(await actions.confirm(question))) return;
    await actions.removePeriods(unreadable);
    returnToToday();
  };
  return (
    <TitledCard
      icon="database-alert"
      title={text.stillWorks}
      accent={palette.orange}
      testID="recovery"
    >
      {unreadable.length === 0 ? (
        <AppText>{isLoading ? copy.loading : text.allReadable}</AppText>
      ) : (
        <>
          <AppText>{text.historyUnreadable(names)}</AppText>
          <Button
            look="outlined"
            title={copy.retry}
            onPress={() => run(() => actions.loadClosed(unreadable, true))}
            testID="recovery-retry"
          />
          <Button
            look="outlined"
            accent={palette.red}
            title={text.drop}
            onPress={() => run(drop)}
            testID="recovery-drop"
          />
        </>
      )}
      <ErrorNotice text={error} />
      <Button
        title={copy.period.backToToday}
        onPress={returnToToday}
        testID="recovery-back"
      />
    </TitledCard>
  );
}
