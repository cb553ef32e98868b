import type { KeyValueStore } from "./device";

/** Stands in for AsyncStorage: `new BudgetStore({ values: memoryValues() })`. */
export function memoryValues(items = new Map<string, string>()): KeyValueStore {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    multiSet: async (entries) => entries.forEach(([k, v]) => items.set(k, v)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}
