import { SECOND_MS } from "@tackwake/sailing";
import Toast from "react-native-toast-message";
import { Cancelled } from "../platform/pace";
import type { Message } from "./catalogue";
import { getErrorMessage } from "./errors";

export function tell(message: Message): void {
  Toast.show({ type: "message", props: message, visibilityTime: (message.advice ? 8 : 3) * SECOND_MS });
}

export function tellFailure(error: unknown): void {
  if (!(error instanceof Cancelled)) tell(getErrorMessage(error));
}
