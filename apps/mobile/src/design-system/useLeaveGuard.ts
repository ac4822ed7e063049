import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirm } from "./Confirm";

/** Asks before unsaved work is left behind. Call the result once it is saved, to leave without a question. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (saved.current) return navigation.dispatch(action);
    const question = {
      title: "Discard your changes?",
      consequence: "They have not been saved.",
      yes: "Discard",
      no: "Keep editing",
    };
    void confirm(question).then((discard) => discard && navigation.dispatch(action));
  });
  return () => void (saved.current = true);
}
