import { createStore, delMany, get, keys, set, setMany } from "idb-keyval";

import type { StorageDevice } from "./device";

const NAME = "paycheck-cycle-budget";

const database = createStore(NAME, "values");
// Opens it.
database("readonly", () => undefined).catch(() => undefined);
const otherTabs = new BroadcastChannel(NAME);

/**
 * Releases up to 1.1.0 used local storage. Its keys are copied in one
 * transaction, and each is removed only once its copy has been read back.
 */
async function moveFromLocalStorage(): Promise<void> {
  const old = Object.entries(localStorage).filter(([key]) =>
    key.startsWith(NAME)
  );
  if (old.length === 0) return;
  if ((await keys(database)).length === 0) {
    const db = await database("readonly", (store) => store.transaction.db);
    const copying = db.transaction("values", "readwrite", {
      durability: "strict",
    });
    await setMany(old, async (_mode, write) =>
      write(copying.objectStore("values"))
    );
  }
  for (const [key, text] of old) {
    if ((await get(key, database)) === text) localStorage.removeItem(key);
  }
}

let hasMoved = false;

async function afterMove<Result>(task: () => Promise<Result>): Promise<Result> {
  if (!hasMoved) await moveFromLocalStorage();
  hasMoved = true;
  return task();
}

export const thisDevice: StorageDevice = {
  values: {
    getItem: async (key) => (await get<string>(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database),
    async multiSet(entries) {
      await setMany(entries, database);
      otherTabs.postMessage(null);
    },
    multiRemove: (removed) => delMany(removed, database),
    getAllKeys: () => keys<string>(database),
  },
  isAtomic: true,
  // Browsers offer locks on https and localhost only.
  exclusively: async (task) =>
    window.isSecureContext
      ? navigator.locks.request(NAME, () => afterMove(task))
      : afterMove(task),
};

export function onOutsideChange(listener: () => void): () => void {
  otherTabs.addEventListener("message", listener);
  return () => otherTabs.removeEventListener("message", listener);
}
