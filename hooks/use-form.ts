import { Refusal } from "@/lib/engine/basics/refusal";

import { useFormCheck, type FormCheck } from "./use-form-check";
import { useTask, type Task } from "./use-task";

export interface Form extends Omit<FormCheck, "validate"> {
  submit: Task["run"];
  /** For the form's other buttons, which need no valid input. */
  run: Task["run"];
  isBusy: boolean;
}

/** A form's check, and the task that its buttons run. */
export function useForm(refusal: Refusal | undefined): Form {
  const task = useTask();
  const { validate, ...check } = useFormCheck(refusal, task);
  return {
    ...check,
    submit(save) {
      if (validate()) task.run(save);
    },
    run: task.run,
    isBusy: task.isBusy,
    error: task.error ?? check.error,
  };
}
