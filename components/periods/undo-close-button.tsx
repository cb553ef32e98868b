import type { ReactElement } from "react";

import { navigate, openBeneath, returnToToday } from "@/app/navigation/routes";
import { Button } from "@/components/ui/button";
import { ErrorNotice, Notice } from "@/components/ui/notice";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { useFailureToast, useTask } from "@/hooks/use-task";
import { undoableClose, undoneForm } from "@/lib/engine/periods/closing";
import { isIncomeDue, periodSpan } from "@/lib/engine/periods/period";
import { redateBudget } from "@/lib/engine/periods/redate";
import { actions } from "@/lib/store";

interface UndoCloseButtonProps {
  /** Shows only if this is the period that would come back. */
  periodId?: string;
  /** What it is for, where that is not plain. */
  hint?: string;
  /** Leaves the screen open, for a form whose input needs the undo. */
  stays?: boolean;
  testID?: string;
}

export function UndoCloseButton({
  periodId,
  hint,
  stays,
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
    if (!stays) returnToToday();
    // Where the income is due, Today is the form already.
    if (isIncomeDue(period, today) || !undoneForm(period, today)) return;
    if (stays) openBeneath("Payday");
    else navigate("Payday");
  };
  return (
    <>
      <Notice text={hint} />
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

/** The way back from a wrong date where there is no close to undo. */
export function RedateButton(): ReactElement | null {
  const text = useCopy().period;
  const toastFailure = useFailureToast();
  if (useBudget().budget.history.length > 0) return null;
  async function redate() {
    if (await actions.confirm(text.redateQuestion))
      await actions.commit((budget) =>
        redateBudget(budget, actions.readClock().today)
      );
  }
  return (
    <Button
      look="outlined"
      icon="calendar-refresh"
      title={text.redate}
      onPress={() => void redate().catch(toastFailure)}
      testID="redate"
    />
  );
}
