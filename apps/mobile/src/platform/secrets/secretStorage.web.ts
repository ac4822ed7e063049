import AsyncStorage from "@react-native-async-storage/async-storage";
import type { StateStorage } from "zustand/middleware";

/** A browser has no keychain. */
export const secretStorage: StateStorage = AsyncStorage;
