import { type StoreApi, useStore } from "zustand";
import { UNITS, type Units } from "../format/units";
import { provided } from "../platform/provided";
import type { Preferences } from "./preferences";

export const [PreferencesContext, usePreferences] = provided<StoreApi<Preferences>>("Preferences");

export function useUnits(): Units {
  return UNITS[useStore(usePreferences(), ({ unitPref }) => unitPref)];
}
