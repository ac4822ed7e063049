import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

export interface TextSharing {
  /** Opens the share sheet. Where there is none, it copies `text` and resolves with "copied". */
  shareText(text: string): Promise<"shared" | "copied">;
  copyText(text: string): Promise<void>;
}

async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error("The clipboard refused the text");
}

export const deviceTextSharing: TextSharing = {
  copyText,
  async shareText(text) {
    if (Platform.OS === "web" && !navigator.share) {
      await copyText(text);
      return "copied";
    }
    await Share.share({ message: text }).catch((error: Error) => {
      // A browser rejects when the user closes the sheet.
      if (error.name !== "AbortError") throw error;
    });
    return "shared";
  },
};
