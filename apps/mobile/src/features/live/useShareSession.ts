import { messages } from "../../messages/catalogue";
import { tell } from "../../messages/tell";
import { provided } from "../../platform/provided";
import { useServices } from "../../platform/useServices";
import type { ShareSession } from "./shareSession";

export const [ShareSessionContext, useShareSession] = provided<ShareSession>("ShareSession");

/** Returns a function that opens the share sheet, or copies the text and says so where there is none. */
export function useShareText(): (text: string) => Promise<void> {
  const services = useServices();
  return async (text) => {
    if ((await services.text.shareText(text)) === "copied") tell(messages.copied);
  };
}
