import { getDocumentAsync } from "expo-document-picker";

import { FILE_TYPES, type OutgoingFile } from "./outgoing-file";
import type { PickedFile } from "./read-backup";

let lastDownload = "";

export const offersFolder: boolean = false;

export async function shareFile({
  name,
  type,
  text,
}: OutgoingFile): Promise<boolean | undefined> {
  clearCachedFiles();
  lastDownload = URL.createObjectURL(
    new Blob([text], { type: FILE_TYPES[type].mimeType })
  );
  const link = document.createElement("a");
  link.href = lastDownload;
  link.download = name;
  link.click();
  return true;
}

export const saveToFolder = (file: OutgoingFile): Promise<boolean> =>
  shareFile(file).then(Boolean);

export async function pickFile(): Promise<PickedFile | undefined> {
  const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
  const file = assets?.[0]?.file;
  return (
    file && {
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
    }
  );
}

export function clearCachedFiles(): void {
  URL.revokeObjectURL(lastDownload);
}
