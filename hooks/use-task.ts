import { useRef, useState } from "react";

import { type Problem, Refusal } from "@/lib/engine/basics/refusal";
import { WriteFailure } from "@/lib/storage/device";
import { actions } from "@/lib/store";

import { useCopy, useMoney } from "./use-copy";

export interface Task {
  /** Ignored while an earlier run is under way, so a task never runs twice. */
  run(work: () => Promise<unknown> | void): void;
  isBusy: boolean;
  /** Why the last run failed. */
  error?: string;
}

/** Work that ends sooner is never shown as busy: a spinner would only flicker. */
const SLOW_MS = 100;

export function useTask(
  describe?: (error: unknown) => string | undefined
): Task {
  const explain = useExplain();
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown }>();

  const run: Task["run"] = (work) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setFailure(undefined);
    const slow = setTimeout(() => setBusy(true), SLOW_MS);
    new Promise((resolve) => resolve(work()))
      .catch((cause: unknown) => setFailure({ cause }))
      .finally(() => {
        clearTimeout(slow);
        isRunning.current = false;
        setBusy(false);
      });
  };

  const error =
    failure && (describe?.(failure.cause) ?? explain.failure(failure.cause));
  return { run, isBusy, error };
}

export interface Explainer {
  problem(problem: Problem): string;
  /** Why a change was not saved. */
  failure(error: unknown): string;
}

/** The edge at which the engine's problem codes become words. */
export function useExplain(): Explainer {
  const { problems } = useCopy();
  const money = useMoney();
  const problem = (code: Problem) => problems.explain(code, money.won);
  return {
    problem,
    failure(error) {
      if (error instanceof Refusal) return problem(error.problem);
      return problems.notSaved[
        error instanceof WriteFailure ? error.fault : "failed"
      ];
    },
  };
}

/** For a one-tap change, which has no form to show its failure in. */
export function useFailureToast(): (error: unknown) => void {
  const explain = useExplain();
  return (error) => actions.showToast({ message: explain.failure(error) });
}
