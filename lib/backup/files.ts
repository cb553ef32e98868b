import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { FILE_TYPES, type OutgoingFile } from "./outgoing-file";
import type { PickedFile } from "./read-backup";

const EXPORTS = "exports";
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKED = "DocumentPicker";

/** Android's share sheet may have no way to keep a file on the phone. */
export const offersFolder: boolean = Platform.OS === "android";

/** Resolves on cancel too, so it does not mean that the file was kept. */
export async function shareFile({
  name,
  type,
  text,
}: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, FILE_TYPES[type]);
}

/** False if the user picks no folder. */
export async function saveToFolder({
  name,
  type,
  text,
}: OutgoingFile): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch(
    (error: { code?: string }) => {
      if (error.code !== "ERR_PICKER_CANCELLED") throw error;
    }
  );
  folder?.createFile(name, FILE_TYPES[type].mimeType).write(text);
  return folder !== undefined;
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({
    // Any type, because providers mislabel JSON.
    type: "*/*",
    // Android would copy a file of any size before it could be refused.
    copyToCacheDirectory: Platform.OS !== "android",
  });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { size: asset.size ?? file.size, bytes: () => file.bytes() };
}

export function clearCachedFiles(): void {
  for (const name of [EXPORTS, PICKED]) {
    const folder = new Directory(Paths.cache, name);
    try {
      if (folder.exists) folder.delete();
    } catch {
      // A file still in use by the share sheet goes at the next launch.
    }
  }
}
