import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmDialog } from "../design-system/Confirm";
import { useFontsSettled } from "../design-system/fonts";
import { ThemeProvider } from "../design-system/ThemeProvider";
import { Toasts } from "../design-system/Toasts";
import { TouchShield } from "../design-system/TouchLock";
import { useColours } from "../design-system/useColours";
import { tell } from "../messages/tell";
import { Navigator } from "./Navigator";
import type { Runtime } from "./runtime";
import { RuntimeProvider } from "./RuntimeProvider";

export function Root({ runtime }: { runtime: Runtime }): ReactElement {
  useEffect(() => runtime.notices.subscribe(({ message }) => message && tell(message)), [runtime]);
  const fontsSettled = useFontsSettled();
  return (
    <GestureHandlerRootView role="main" style={{ flex: 1, backgroundColor: useColours().surface }}>
      <StatusBar style="auto" />
      {fontsSettled && (
        <SafeAreaProvider>
          <RuntimeProvider runtime={runtime}>
            <ThemeProvider>
              <Navigator />
              <ConfirmDialog />
              <Toasts />
              <TouchShield />
            </ThemeProvider>
          </RuntimeProvider>
        </SafeAreaProvider>
      )}
    </GestureHandlerRootView>
  );
}
