import { useState } from "react";

import { Refusal, type Field, type Problem } from "@/lib/engine/basics/refusal";

import { useCopy } from "./use-copy";
import { useExplain } from "./use-explain";
import type { Task } from "./use-task";

/** True of input that is half typed, so not said until a save is tried. */
const UNFINISHED: Problem["kind"][] = [
  "amountMissing",
  "amountBadlyGrouped",
  "amountTooSmall",
];

export interface FormCheck {
  /** Whether the input can be saved. From then on, every problem is shown. */
  validate(): boolean;
  errorFor(field: Field): string | undefined;
  /** What to say beside the main button, where the field may be out of view. */
  error?: string;
  /** Forgets that a save was tried, for a form that moves to another step. */
  reset(): void;
}

/**
 * Shows what the engine says of a form's input as it stands. While the form is
 * saving it says nothing, since the data may already include that input.
 */
export function useFormCheck(
  refusal: Refusal | undefined,
  { isBusy }: Task
): FormCheck {
  const { problems } = useCopy();
  const explain = useExplain();
  const [wasTried, setTried] = useState(false);

  const isUnfinished =
    refusal && !wasTried && UNFINISHED.includes(refusal.problem.kind);
  const shown = isBusy || isUnfinished ? undefined : refusal;
  let error: string | undefined;
  if (shown?.field === "form") error = explain.problem(shown.problem);
  else if (shown && wasTried) error = problems.pointTo(shown.field);

  return {
    validate() {
      setTried(true);
      return refusal === undefined;
    },
    errorFor: (field) =>
      shown?.field === field ? explain.problem(shown.problem) : undefined,
    error,
    reset: () => setTried(false),
  };
}
