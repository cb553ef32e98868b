import type { ReactElement } from "react";

import { navigationRef, returnToToday } from "@/app/navigation/navigation-ref";
import { Button } from "@/components/ui/button";
import { ErrorNotice } from "@/components/ui/notice";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useTask } from "@/hooks/use-task";
import { isIncomeDue, periodSpan } from "@/lib/engine/periods/period";
import { undoableClose } from "@/lib/engine/periods/undo-close";
import { actions } from "@/lib/store";

interface UndoCloseButtonProps {
  /** Shows only if this is the period that would come back. */
  periodId?: string;
  testID?: string;
}

export function UndoCloseButton({
  periodId,
  testID = "undo-close",
}: UndoCloseButtonProps): ReactElement | null {
  const copy = useCopy();
  const text = copy.period;
  const { run, isBusy, error } = useTask();
  const latest = undoableClose(useBudget().budget);
  if (!latest || latest.period.id !== (periodId ?? latest.period.id))
    return null;

  const undo = async () => {
    const body = text.undoBody(copy.dates.range(periodSpan(latest.period)));
    if (
      !(await actions.confirm({ title: text.undoTitle, body, yes: text.undo }))
    )
      return;
    const { period } = (await actions.undoClose(latest)).open;
    const { today } = actions.readClock();
    returnToToday();
    // Where the income is due, Today is the form already.
    if (!isIncomeDue(period, today) && latest.period.nextIncomeDate <= today)
      navigationRef.navigate("Payday");
  };
  return (
    <>
      <Button
        look="outlined"
        icon="undo"
        title={text.undo}
        isBusy={isBusy}
        onPress={() => run(undo)}
        testID={testID}
      />
      <ErrorNotice text={error} />
    </>
  );
}
