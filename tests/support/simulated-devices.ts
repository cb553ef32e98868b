// Models of AsyncStorage on each platform, from its source. Every touch of the
// disk goes through `step`, which a test can make fail. `disk` outlives a launch.

const IOS_INLINE_LIMIT = 1_024;
const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;

export const blankDisk = () => ({
  items: new Map(),
  files: new Map(),
  hasMarker: false,
});

const markerOn = (disk, step) => ({
  isSet: () => disk.hasMarker,
  set(hasData) {
    if (disk.hasMarker === hasData) return;
    step("write");
    disk.hasMarker = hasData;
  },
});

/** Entries are written one by one, until the quota of characters is met. */
function web({ items, quota = Infinity }, step) {
  const setItem = async (key, value) => {
    step("write");
    const sizes = [...new Map(items).set(key, value)].map(
      ([k, v]) => k.length + v.length
    );
    if (sizes.reduce((a, b) => a + b) > quota)
      throw new Error("QuotaExceededError");
    items.set(key, value);
  };
  const values = {
    setItem,
    async multiSet(entries) {
      for (const entry of entries) await setItem(...entry);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        step("remove");
        items.delete(key);
      }
    },
    async getItem(key) {
      step("read", key);
      return items.get(key) ?? null;
    },
    async getAllKeys() {
      step("read");
      return [...items.keys()];
    },
  };
  return { values };
}

/** Each call is one transaction. A huge row saves, and cannot be read. */
function android(disk, step) {
  const { items } = disk;
  const { values } = web(disk, step);
  return {
    marker: markerOn(disk, step),
    values: {
      ...values,
      async multiSet(entries) {
        step("write");
        for (const [key, value] of entries) items.set(key, value);
      },
      async multiRemove(keys) {
        step("remove");
        for (const key of keys) items.delete(key);
      },
      async getItem(key) {
        const value = await values.getItem(key);
        if (Buffer.byteLength(value ?? "") > ANDROID_ROW_LIMIT)
          throw new Error("Row too big");
        return value;
      },
    },
  };
}

/**
 * Small values live in a manifest and large ones in files. Memory changes
 * before the disk does, and stays changed when the write fails.
 */
function ios(disk, step) {
  const IN_FILE = null;
  const manifest = new Map(disk.items);
  const cache = new Map();
  const saveManifest = () => {
    step("write");
    disk.items = new Map(manifest);
  };
  const dropFile = (key) => {
    if (manifest.get(key) !== IN_FILE) return;
    step("remove");
    disk.files.delete(key);
    cache.delete(key);
  };
  const multiSet = async (entries) => {
    let failure;
    for (const [key, value] of entries) {
      if (value.length <= IOS_INLINE_LIMIT) {
        dropFile(key);
        manifest.set(key, value);
        continue;
      }
      cache.set(key, value);
      try {
        step("write");
        disk.files.set(key, value);
        manifest.set(key, IN_FILE);
      } catch (error) {
        failure = error;
      }
    }
    saveManifest();
    if (failure) throw failure;
  };
  const values = {
    multiSet,
    setItem: (key, value) => multiSet([[key, value]]),
    async multiRemove(keys) {
      for (const key of keys) {
        dropFile(key);
        manifest.delete(key);
      }
      saveManifest();
    },
    async getItem(key) {
      if (manifest.get(key) !== IN_FILE) return manifest.get(key) ?? null;
      if (!cache.has(key)) {
        // A failed read loses the key, so that a retry returns null.
        manifest.delete(key);
        step("read", key);
        if (!disk.files.has(key)) return null;
        manifest.set(key, IN_FILE);
        cache.set(key, disk.files.get(key));
      }
      return cache.get(key);
    },
    getAllKeys: async () => [...manifest.keys()],
  };
  return { values, marker: markerOn(disk, step) };
}

/** IndexedDB: transactions, and no limit on a row. */
const indexedDb = (disk, step) => ({
  isAtomic: true,
  values: {
    ...android(disk, step).values,
    getItem: web(disk, step).values.getItem,
  },
});

export const PLATFORMS = { web, indexedDb, android, ios };
