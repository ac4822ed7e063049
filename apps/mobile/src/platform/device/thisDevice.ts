import NetInfo from "@react-native-community/netinfo";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";
import { createQueue } from "../queue";
import type { Device, DeviceState } from "./device";

const AWAKE_TAG = "sailing";

export function createThisDevice(): Device {
  const state = createStore<DeviceState>(() => ({
    inFront: AppState.currentState !== "background",
    online: true,
  }));
  AppState.addEventListener("change", (status) => state.setState({ inFront: status !== "background" }));
  // By default the library tests the connection against a server of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => state.setState({ online: isConnected !== false }));

  const inTurn = createQueue();
  return {
    state,
    keepScreenAwake(awake) {
      // A browser may refuse the lock, and complains about releasing one that it does not hold.
      inTurn(() => (awake ? activateKeepAwakeAsync(AWAKE_TAG) : deactivateKeepAwake(AWAKE_TAG))).catch(
        () => undefined,
      );
    },
  };
}
