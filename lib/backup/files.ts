import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { FILE_TYPES, type OutgoingFile } from "./outgoing-file";
import type { PickedFile } from "./read-backup";

/** Android's picker refuses Download and the storage root, so it starts here. */
const DOCUMENTS =
  "content://com.android.externalstorage.documents/document/primary%3ADocuments";
const EXPORTS = "exports";
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKED = "DocumentPicker";

/** Android's share sheet may have no way to keep a file on the phone. */
export const offersFolder: boolean = Platform.OS === "android";

/** Resolves to undefined: the share sheet does not say whether the file was kept. */
export async function shareFile({
  name,
  type,
  text,
}: OutgoingFile): Promise<boolean | undefined> {
  const file = new File(Paths.cache, EXPORTS, name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, FILE_TYPES[type]);
  return undefined;
}

/** False if the user picks no folder. */
export async function saveToFolder({
  name,
  type,
  text,
}: OutgoingFile): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync(DOCUMENTS).catch(
    (error: { code?: string }) => {
      if (error.code !== "ERR_PICKER_CANCELLED") throw error;
    }
  );
  await folder?.createFile(name, FILE_TYPES[type].mimeType).write(text);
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
