import { MINUTE_MS } from "@tackwake/sailing";
import { getDocumentAsync } from "expo-document-picker";
import type { FileService } from "./fileService";

export const deviceFiles: FileService = {
  async pick() {
    const file = (await getDocumentAsync({ type: "*/*", base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async share({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  },
};
