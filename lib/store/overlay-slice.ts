import type { SliceOf } from "./types";

interface Toast {
  message: string;
  action?: { label: string; run(): void };
}

interface Question {
  title: string;
  body: string;
  yes: string;
  isDestructive?: boolean;
  /** A word that must be typed before the answer can be yes. */
  typed?: string;
}

export interface OverlaySlice {
  toast?: Toast;
  question?: Question & { answer(yes: boolean): void };
  /** The sheet the user opened over the tabs. */
  sheet?: "income" | "why";
  showToast(toast: Toast | undefined): void;
  showSheet(sheet: OverlaySlice["sheet"]): void;
  confirm(question: Question): Promise<boolean>;
}

export const overlaySlice: SliceOf<OverlaySlice> = (set, get) => ({
  showToast: (toast) => set({ toast }),
  showSheet: (sheet) => set({ sheet }),

  confirm: (question) =>
    new Promise((resolve) => {
      get().question?.answer(false);
      const answer = (yes: boolean) => {
        set({ question: undefined });
        resolve(yes);
      };
      set({ question: { ...question, answer } });
    }),
});
