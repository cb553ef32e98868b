import { mkdirSync } from "node:fs";
import { readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

/** A file for each key, replaced by rename, much as iOS keeps large values. */
export function fileValues(folder) {
  mkdirSync(folder, { recursive: true });
  const pathOf = (key) => join(folder, encodeURIComponent(key));
  const setItem = async (key, value) => {
    await writeFile(`${pathOf(key)}.part`, value);
    await rename(`${pathOf(key)}.part`, pathOf(key));
  };
  return {
    setItem,
    multiSet: (entries) =>
      Promise.all(entries.map((entry) => setItem(...entry))),
    multiRemove: (keys) =>
      Promise.all(keys.map((key) => rm(pathOf(key), { force: true }))),
    getItem: (key) =>
      readFile(pathOf(key), "utf8").catch((error) =>
        error.code === "ENOENT" ? null : Promise.reject(error)
      ),
    getAllKeys: async () => (await readdir(folder)).map(decodeURIComponent),
  };
}
