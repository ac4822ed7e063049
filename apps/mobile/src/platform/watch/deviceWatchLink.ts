import { File } from "expo-file-system";
import { watchLinkModule } from "../../../modules/watch-link";
import type { WatchLink } from "./watchLink";

export const deviceWatchLink: WatchLink | null = {
  sendMessage: (message) => watchLinkModule.sendMessage(message),
  queueMessage: (key, message) => watchLinkModule.queueMessage(key, message),

  async listInboxFiles() {
    const files = (await watchLinkModule.listInboxFiles()).map((uri) => new File(uri));
    return files.map((file) => ({
      sizeBytes: file.size,
      readText: () => file.text(),
      deleteFile: () => file.delete(),
    }));
  },

  addMessageListener(listener) {
    watchLinkModule.addListener("onMessage", ({ message }) => listener(message));
  },

  addTripListener(listener) {
    watchLinkModule.addListener("onTripReceived", listener);
  },
};
