import { create } from "zustand";

import type { useInstall as onPhones } from "./install";

export const useInstall: typeof onPhones = create(() => ({
  canOffer: matchMedia("(pointer: coarse) and (display-mode: browser)").matches,
}));

window.addEventListener("beforeinstallprompt", (event) => {
  event.preventDefault();
  useInstall.setState({
    prompt() {
      void (event as Event & { prompt(): Promise<void> }).prompt();
      useInstall.setState({ prompt: undefined });
    },
  });
});

// Both need https or localhost.

export function keepOffline(): void {
  if (!__DEV__)
    navigator.serviceWorker?.register("sw.js").catch(() => undefined);
}

/** Asks the browser to spare the data in its clean-ups. */
export async function askToKeepData(): Promise<void> {
  useInstall.setState({
    isDataSafe: (await navigator.storage?.persist()) ?? false,
  });
}
