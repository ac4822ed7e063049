import { createJSONStorage, persist, type StateStorage } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { UnitPref } from "../format/units";

export interface Preferences {
  unitPref: UnitPref;
}

export function createPreferences(keyValues: StateStorage): StoreApi<Preferences> {
  return createStore(
    persist((): Preferences => ({ unitPref: "kn" }), {
      name: "preferences",
      storage: createJSONStorage(() => keyValues),
    }),
  );
}
