import type { StoreApi } from "zustand/vanilla";

export interface DeviceState {
  inFront: boolean;
  online: boolean;
}

export interface Device {
  state: StoreApi<DeviceState>;
  keepScreenAwake(awake: boolean): void;
}

/** Calls back each time the app returns to the front, or the network comes back. */
export function onRegained(device: Device, what: keyof DeviceState, callback: () => void): () => void {
  return device.state.subscribe((now, before) => {
    if (now[what] && !before[what]) callback();
  });
}
