import { useState } from "react";

export interface Draft<Values> {
  values: Values;
  set(changes: Partial<Values>): void;
  isEdited: boolean;
}

/** A form's values. Those not yet touched follow the defaults as they change. */
export function useDraft<Values extends object>(
  defaults: Values,
  firstEdits: Partial<Values> = {}
): Draft<Values> {
  const [edits, setEdits] = useState(firstEdits);
  return {
    values: { ...defaults, ...edits },
    set: (changes) => setEdits((before) => ({ ...before, ...changes })),
    isEdited: (Object.keys(edits) as (keyof Values)[]).some(
      (key) => edits[key] !== defaults[key]
    ),
  };
}
