import { getDocumentAsync } from "expo-document-picker";

import type { PickedFile } from "./read-backup";

let lastDownload = "";

export async function shareFile(name: string, text: string): Promise<void> {
  clearCachedFiles();
  lastDownload = URL.createObjectURL(
    new Blob([text], { type: "application/json" })
  );
  const link = document.createElement("a");
  link.href = lastDownload;
  link.download = name;
  link.click();
}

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
