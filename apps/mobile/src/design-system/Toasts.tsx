import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";
import type { Message } from "../messages/catalogue";
import { Banner } from "./Banner";
import { READING_WIDTH, space } from "./tokens";

/** Clear of the tabs and the header, so that a message never takes a tap meant for them. */
const BELOW_HEADER = 72;

const CONFIG: ToastConfig = {
  message: ({ props, hide, isVisible }) =>
    isVisible && (
      <Pressable
        onPress={() => hide()}
        style={{ width: "100%", maxWidth: READING_WIDTH, paddingHorizontal: space.two }}
      >
        <Banner floating message={props as Message} />
      </Pressable>
    ),
};

export function Toasts(): ReactElement {
  return <Toast type="message" config={CONFIG} topOffset={useSafeAreaInsets().top + BELOW_HEADER} />;
}
