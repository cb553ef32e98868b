import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { PickedFile } from "./read-backup";

const EXPORTS = "exports";
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKED = "DocumentPicker";

/** Resolves on cancel too, so it does not mean that the file was kept. */
export async function shareFile(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    mimeType: "application/json",
    UTI: "public.json",
  });
}

export async function pickFile(): Promise<PickedFile | undefined> {
  // Any type, because providers mislabel JSON.
  const { assets } = await getDocumentAsync({ type: "*/*" });
  return assets?.[0] && new File(assets[0].uri);
}

export function clearCachedFiles(): void {
  for (const name of [EXPORTS, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
