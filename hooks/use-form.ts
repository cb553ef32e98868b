import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useDeferredValue, useRef, useState } from "react";

import { attempt, type Problem } from "@/lib/engine/basics/refusal";
import { blankBudget } from "@/lib/engine/periods/plan";
import { actions, useAppStore } from "@/lib/store";
import type {
  Budget,
  BudgetWithHistory,
  Change,
  Moment,
  Revision,
} from "@/types";

import { preview, useToday } from "./use-budget";
import { useCopy } from "./use-copy";
import { type Task, useExplain, useTask } from "./use-task";

export interface FormOptions<Values, Result extends Revision> {
  /** Values that the user has not touched follow these as they change. */
  defaults: Values | ((edits: Partial<Values>) => Values);
  /** The one change that is previewed on every keystroke, and committed on Save. */
  change(values: Values, budget: BudgetWithHistory, moment: Moment): Result;
  onSaved?(after: Budget, values: Values): void;
  /** For setup, which has no stored budget to change. */
  base?: BudgetWithHistory;
  commit?(change: Change): Promise<Budget>;
}

/** What a control needs to show and edit one value. */
export interface Bound<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

export interface Form<Values, Result = Budget> {
  values: Values;
  edits: Partial<Values>;
  isEdited: boolean;
  set(changes: Partial<Values>): void;
  field<Name extends keyof Values & string>(name: Name): Bound<Values[Name]>;
  /** The budget that saving would leave. Missing while the input is refused. */
  after?: Result;
  /** The same, were these values different. */
  afterWith(changes: Partial<Values>): Result | undefined;
  errorFor(field: string): string | undefined;
  /** What to say beside the main button, where the field may be out of view. */
  error?: string;
  /** Whether the input can be saved. If not, every problem is shown from then on. */
  check(): boolean;
  /** `ask` may put a last question: its answer joins the values, and none cancels. */
  save(ask?: () => Promise<Partial<Values> | undefined>): void;
  /** For the form's other buttons, which need no valid input. */
  run: Task["run"];
  isBusy: boolean;
}

/** True of input that is half typed, so not said until a save is tried. */
const UNFINISHED: Problem["kind"][] = [
  "amountMissing",
  "amountBadlyGrouped",
  "amountTooSmall",
  "refundTargetMissing",
  "unpaidMissing",
];

export function useForm<Values extends object, Result extends Revision>({
  defaults,
  change,
  onSaved,
  base,
  commit = actions.commit,
}: FormOptions<Values, Result>): Form<Values, Result> {
  const { problems } = useCopy();
  const explain = useExplain();
  const task = useTask();
  // Deferred, so that after a save Today redraws before the form that is closing.
  const stored = useDeferredValue(useAppStore((state) => state.budget));
  const today = useToday();
  const [edits, setEdits] = useState<Partial<Values>>({});
  const [wasTried, setTried] = useState(false);

  const opening = typeof defaults === "function" ? defaults(edits) : defaults;
  const values = { ...opening, ...edits };
  const previewOf = (given: Values) =>
    attempt(() =>
      preview(
        base ?? stored ?? blankBudget(today),
        (budget, at) => change(given, budget, at),
        today
      )
    );
  const { value: after, refusal } = previewOf(values);
  // While it saves, the data may already include the input.
  const isQuiet =
    task.isBusy ||
    (!wasTried && refusal && UNFINISHED.includes(refusal.problem.kind));
  const shown = isQuiet ? undefined : refusal;
  const errorFor = (name: string) =>
    shown?.field === name ? explain.problem(shown.problem) : undefined;
  const set = (changes: Partial<Values>) =>
    setEdits((before) => ({ ...before, ...changes }));
  function check() {
    setTried(refusal !== undefined);
    return refusal === undefined;
  }

  return {
    values,
    edits,
    isEdited: (Object.keys(edits) as (keyof Values)[]).some(
      (name) => edits[name] !== opening[name]
    ),
    set,
    field: (name) => ({
      value: values[name],
      onChange: (value) => setEdits((before) => ({ ...before, [name]: value })),
      error: errorFor(name),
    }),
    after,
    afterWith: (changes) => previewOf({ ...values, ...changes }).value,
    errorFor,
    error:
      task.error ??
      (shown && shown.field !== "form" && wasTried
        ? problems.checkField
        : errorFor("form")),
    check,
    save(ask) {
      if (!check()) return;
      task.run(async () => {
        const answer = ask ? await ask() : {};
        if (!answer) return;
        const final = { ...values, ...answer };
        const saved = await commit((budget, at) => change(final, budget, at));
        onSaved?.(saved, final);
      });
    },
    run: task.run,
    isBusy: task.isBusy,
  };
}

interface ScreenFormOptions<
  Values,
  Result extends Revision,
> extends FormOptions<Values, Result> {
  /** Whether edits to these values are worth asking about before they are dropped. */
  guards?(values: Values): boolean;
}

export interface ScreenForm<Values, Result = Budget> extends Form<
  Values,
  Result
> {
  /** Closes the screen without asking. */
  leave(): void;
}

/** A form that is a screen: it closes once it is saved, and asks before its input is dropped. */
export function useScreenForm<Values extends object, Result extends Revision>({
  guards,
  onSaved,
  ...options
}: ScreenFormOptions<Values, Result>): ScreenForm<Values, Result> {
  const copy = useCopy();
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  function leave() {
    isLeaving.current = true;
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  }
  const form = useForm({
    ...options,
    onSaved(after, values) {
      leave();
      onSaved?.(after, values);
    },
  });
  usePreventRemove(
    form.isEdited && (guards?.(form.values) ?? true),
    async ({ data }) => {
      if (isLeaving.current || (await actions.confirm(copy.discard)))
        navigation.dispatch(data.action);
    }
  );
  return { ...form, leave };
}
