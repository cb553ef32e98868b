import { useRef, useState } from "react";

import { explain, pointTo, SAVE_FAILED } from "@/constants/copy/problems";
import { Refusal, type Field } from "@/lib/engine/basics/refusal";
import { actions } from "@/lib/store";

/** True of any amount that is half typed, so not said until a save is tried. */
const UNFINISHED = ["amountMissing", "amountBadlyGrouped", "amountTooSmall"];

export interface Submission {
  isBusy: boolean;
  /** Ignored while an earlier one is under way, so a double tap saves once. */
  submit(save: () => Promise<unknown> | void): void;
  errorFor(field: Field): string | undefined;
  /** What to say beside the main button, where the field may be out of view. */
  formError?: string;
  /** Forgets that a save was tried, for a form that moves to another step. */
  reset(): void;
}

const explainFailure = (error: unknown): string =>
  error instanceof Refusal ? explain(error.problem) : SAVE_FAILED;

/** For a one-tap change, which has no form to show its failure in. */
export const toastFailure = (error: unknown): void =>
  actions.showToast({ message: explainFailure(error) });

/** `refusal` is what the engine says of the form's input as it stands. */
export function useSubmit(
  refusal?: Refusal,
  describe: (error: unknown) => string = explainFailure
): Submission {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [wasTried, setTried] = useState(false);
  const [failure, setFailure] = useState<string>();

  const submit: Submission["submit"] = (save) => {
    if (isRunning.current) return;
    setTried(true);
    setFailure(undefined);
    if (refusal) return;
    isRunning.current = true;
    setBusy(true);
    new Promise((resolve) => resolve(save()))
      .catch((error: unknown) => setFailure(describe(error)))
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  };

  // While saving, the input is being judged against data that includes it.
  const isUnfinished =
    !wasTried && UNFINISHED.includes(refusal?.problem.kind ?? "");
  const shown = isBusy || isUnfinished ? undefined : refusal;
  let formError = failure;
  if (shown?.field === "form") formError = explain(shown.problem);
  else if (shown && wasTried) formError = pointTo(shown.field);

  return {
    isBusy,
    submit,
    errorFor: (field) =>
      shown?.field === field ? explain(shown.problem) : undefined,
    formError,
    reset() {
      setTried(false);
      setFailure(undefined);
    },
  };
}
