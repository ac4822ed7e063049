import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileService } from "./fileService";

export const deviceFiles: FileService = {
  async pick() {
    // Asking for GPX by type greys those very files out on Android.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    return {
      name: assets[0].name,
      sizeBytes: copy.size,
      read: () => copy.bytes().finally(() => copy.delete()),
    };
  },

  async openUri(uri) {
    const file = new File(uri);
    // iOS leaves a copy in the app's Inbox directory. An Android content URI belongs to the sender, and may have no name.
    const isOwnCopy = uri.startsWith("file:") && uri.includes("Inbox/");
    return {
      name: /\.gpx$/i.test(file.name) ? file.name : "",
      sizeBytes: file.size,
      read: () => file.bytes().finally(() => isOwnCopy && file.delete()),
    };
  },

  async share({ name, mimeType, uti, content }) {
    // The receiving app may read the file after the sheet has closed, so it stays until the next share.
    const folder = new Directory(Paths.cache, "shared");
    if (folder.exists) folder.delete();
    folder.create();
    const file = new File(folder, name);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },
};
