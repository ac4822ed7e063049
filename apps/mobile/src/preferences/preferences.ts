import type { UnitPref } from "@tackwake/contracts";
import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

export interface Preferences {
  unitPref: UnitPref;
  /** Silences speech and sounds on the phone. Haptics still play. */
  isMuted: boolean;
}

export function createPreferences(keyValues: StateStorage): StoreApi<Preferences> {
  return createStore(
    persist((): Preferences => ({ unitPref: "kn", isMuted: false }), {
      name: "preferences",
      storage: createJSONStorage(() => keyValues),
    }),
  );
}
