import { Refusal } from "@/lib/engine/basics/refusal";
import { undoClose } from "@/lib/engine/periods/closing";
import { withSettings } from "@/lib/engine/periods/period";
import { blankBudget } from "@/lib/engine/periods/plan";
import { applyChange } from "@/lib/engine/periods/settle";
import type { IndexEntry } from "@/lib/storage/stored-format";
import type { AppStore, Slice } from "@/lib/store";
import type { Budget, Change, Settings } from "@/types";

type Preferences = Pick<
  Settings,
  | "amountsHidden"
  | "reminderEnabled"
  | "reminderTime"
  | "language"
  | "theme"
  | "billsAsked"
  | "explainsKept"
  | "caughtUpOn"
>;

/** The changes that need more than `commit`. Each rejects with a Refusal or a WriteFailure. */
export interface BudgetSlice {
  /** The eye's position where it could not be stored. */
  amountsHidden?: boolean;
  /** Stores the first budget: what the change makes of a blank one. */
  start(change: Change): Promise<Budget>;
  undoClose(entry: IndexEntry): Promise<Budget>;
  /** Gives the way back, which holds until the period is changed again. */
  commitUndoably(change: Change): Promise<() => Promise<Budget>>;
  setPreferences(preferences: Partial<Preferences>): Promise<Budget>;
  hideAmounts(amountsHidden: boolean): void;
}

export const areAmountsHidden = (state: AppStore): boolean =>
  state.amountsHidden ?? state.budget?.settings.amountsHidden === true;

export const budgetSlice: Slice<BudgetSlice> = (set, get) => ({
  async start(change) {
    const clock = get().readClock();
    const budget = await get().store.create(
      applyChange(blankBudget(clock.today), change, clock)
    );
    get().setBudget(budget);
    return budget;
  },
  async undoClose(entry) {
    await get().loadClosed([entry]);
    const closed = get().closedByKey.get(entry.key);
    if (!closed) throw new Refusal("form", { kind: "nothingToUndo" });

    return get().commit((budget, at) => undoClose(budget, closed, at));
  },
  async commitUndoably(change) {
    let before: Budget;
    const { open } = await get().commit((budget, at) =>
      change((before = budget), at)
    );
    return () =>
      get().commit((budget) => {
        if (budget.open !== open)
          throw new Refusal("form", { kind: "changedElsewhere" });
        return { ...before, settings: budget.settings };
      });
  },
  setPreferences: (preferences) =>
    get().commit((budget) => withSettings(budget, preferences)),
  hideAmounts(amountsHidden) {
    get()
      .setPreferences({ amountsHidden })
      .then(
        () => set({ amountsHidden: undefined }),
        () => set({ amountsHidden })
      );
  },
});
