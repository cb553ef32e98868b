import { Refusal, type Problem } from "@/lib/engine/basics/refusal";
import { WriteFailure } from "@/lib/storage/storage-errors";
import { actions } from "@/lib/store";

import { useCopy } from "./use-copy";
import { useMoney } from "./use-money";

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
