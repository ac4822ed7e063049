import { MINUTE_MS } from "@tackwake/sailing";
import { getDocumentAsync } from "expo-document-picker";
import type { FileService, PickedFile } from "./fileService";

function toPickedFile(name: string, blob: Blob): PickedFile {
  return { name, sizeBytes: blob.size, read: async () => new Uint8Array(await blob.arrayBuffer()) };
}

export const deviceFiles: FileService = {
  async pick() {
    const file = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0]?.file;
    return file ? toPickedFile(file.name, file) : null;
  },

  openUri: async (uri) => toPickedFile("", await (await fetch(uri)).blob()),

  async share({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  },
};
