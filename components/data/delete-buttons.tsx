import type { ReactElement } from "react";

import { TaskButton } from "@/components/ui/task-button";
import { palette } from "@/constants/theme";
import { useBudget } from "@/hooks/use-budget";
import { useCopy } from "@/hooks/use-copy";
import { actions, useAppStore } from "@/lib/store";

/** Half of the history, within these. One period may not free enough for a close. */
const [FEWEST_REMOVED, MOST_REMOVED] = [2, 12];

interface DeleteAllButtonProps {
  title: string;
}

export function DeleteAllButton({ title }: DeleteAllButtonProps): ReactElement {
  const text = useCopy().settings;
  const deleteAll = async () => {
    if (await actions.confirm(text.deleteQuestion)) await actions.deleteAll();
  };
  return (
    <TaskButton
      icon="delete-forever"
      accent={palette.red}
      title={title}
      work={deleteAll}
      testID="delete-all"
    />
  );
}

/** Offered only for periods that have just been exported. */
export function MakeRoomButton(): ReactElement | null {
  const { backup: text, dates } = useCopy();
  const { history } = useBudget().budget;
  const exported = useAppStore((state) => state.exported);
  const count = Math.min(
    MOST_REMOVED,
    Math.max(FEWEST_REMOVED, history.length >> 1)
  );
  const oldest = history
    .slice(0, count)
    .filter(({ key }) => exported.some((each) => each.key === key));
  const [first, last] = [oldest[0], oldest.at(-1)];
  if (!first || !last) return null;

  const remove = async () => {
    const range = dates.range({
      first: first.period.startDate,
      last: last.period.nextIncomeDate,
    });
    const question = {
      title: text.makeRoomTitle,
      body: text.makeRoomBody(oldest.length, range),
      yes: text.makeRoomYes,
      isDestructive: true,
    };
    if (!(await actions.confirm(question))) return;
    await actions.removePeriods(oldest);
    actions.showToast({ message: text.roomMade });
  };
  return (
    <TaskButton
      icon="broom"
      accent={palette.muted}
      title={text.makeRoom}
      work={remove}
      testID="make-room"
    />
  );
}
