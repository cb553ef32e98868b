import type { StateCreator } from "zustand";

import type { Category } from "@/types";

export interface Toast {
  message: string;
  isWarning?: boolean;
  action?: { label: string; run(): void };
}

interface Question {
  title: string;
  body?: string;
  yes: string;
  /** A second answer, besides cancelling. */
  other?: string;
  isDestructive?: boolean;
  /** A word that must be typed before the answer can be yes. */
  typed?: string;
  /** The test ids of the two answers. */
  testIDs?: [yes: string, other: string];
}

type Answer = "yes" | "other" | undefined;
type OpenSheet = { name: "why" } | { name: "move"; category: Category };

export interface OverlaySlice {
  toast?: Toast;
  question?: Question & { answer(answer: Answer): void };
  sheet?: OpenSheet;
  showToast(toast: Toast | undefined): void;
  showSheet(sheet: OpenSheet | undefined): void;
  /** Undefined if the user cancels. */
  ask(question: Question): Promise<Answer>;
  confirm(question: Question): Promise<boolean>;
}

export const overlaySlice: StateCreator<OverlaySlice> = (set, get) => ({
  showToast: (toast) => set({ toast }),
  showSheet: (sheet) => set(sheet ? { sheet, toast: undefined } : { sheet }),

  ask: (question) =>
    new Promise((resolve) => {
      get().question?.answer(undefined);
      const answer = (given: Answer) => {
        set({ question: undefined });
        resolve(given);
      };
      set({ question: { ...question, answer } });
    }),

  confirm: async (question) => (await get().ask(question)) === "yes",
});
