import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";
import type { ReceiveFixes } from "./locationService";
import { toFix } from "./toFix";

export const LOCATION_TASK = "tackwake-location";

/** Call it as the entry loads: the system drops a task that is not defined when its first event arrives. */
export function defineLocationTask(receive: ReceiveFixes): void {
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, async ({ data }) => {
    // An error event carries no fixes, and Record notices the silence.
    if (data?.locations) await receive(data.locations.map(toFix));
  });
}
