import { create } from "zustand";

// The phone app is installed already, and nothing cleans its data up.

/** `canOffer` in a phone's browser; `prompt` where that can install at a tap. */
export const useInstall = create<{
  canOffer: boolean;
  prompt?(): void;
  isDataSafe?: boolean;
}>(() => ({ canOffer: false }));

export function keepOffline(): void {}

export async function askToKeepData(): Promise<void> {}
