import { useRef, useState } from "react";

import { useExplain } from "./use-explain";

export interface Task {
  /** Ignored while an earlier run is under way, so a task never runs twice. */
  run(work: () => Promise<unknown> | void): void;
  isBusy: boolean;
  /** Why the last run failed. */
  error?: string;
}

export function useTask(describe?: (error: unknown) => string): Task {
  const explain = useExplain();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown }>();

  const run: Task["run"] = (work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(undefined);
    setBusy(true);
    new Promise((resolve) => resolve(work()))
      .catch((cause: unknown) => setFailure({ cause }))
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  };

  const error = failure && (describe ?? explain.failure)(failure.cause);
  return { run, isBusy, error };
}
