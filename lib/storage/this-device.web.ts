import AsyncStorage from "@react-native-async-storage/async-storage";

import type { StorageDevice } from "./device";

const LOCK = "paycheck-cycle-budget";
/** Other tabs see a localStorage write a moment late, so the lock lingers. */
const LINGER_MS = 100;

let release: (() => void) | undefined;
let lingering: ReturnType<typeof setTimeout> | undefined;

const takeLock = () =>
  new Promise<() => void>((granted, refused) => {
    navigator.locks
      .request(LOCK, () => new Promise<void>((done) => granted(done)))
      .catch(refused);
  });

async function exclusively<Result>(
  task: () => Promise<Result>
): Promise<Result> {
  clearTimeout(lingering);
  release ??= await takeLock();
  try {
    return await task();
  } finally {
    lingering = setTimeout(() => {
      release?.();
      release = undefined;
    }, LINGER_MS);
  }
}

export const thisDevice: StorageDevice = {
  values: AsyncStorage,
  // Browsers offer locks on https and localhost only.
  exclusively: window.isSecureContext ? exclusively : undefined,
};

export function onOutsideChange(listener: () => void): () => void {
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}
