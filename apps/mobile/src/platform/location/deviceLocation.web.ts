import type { LocationService } from "./locationService";
import { toFix } from "./toFix";

const PERMISSIONS = { prompt: "unasked", denied: "denied", granted: "whileInUse" } as const;

/** The browser's own API, because expo-location's web watch never asks for high accuracy. */
export function createDeviceLocation(): LocationService {
  let watchId: number | null = null;
  // Safari and Firefox keep saying "prompt" after an answer that holds for this visit only.
  let answer: PermissionState = "prompt";
  return {
    async access() {
      const { state } = await navigator.permissions.query({ name: "geolocation" });
      return {
        permission: PERMISSIONS[state === "prompt" ? answer : state],
        precise: true,
        switchedOn: true,
      };
    },

    async ask() {
      answer = await new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          () => resolve("granted"),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? "denied" : "granted"),
          { timeout: 1000, maximumAge: Infinity },
        ),
      );
    },

    openSettings: null,

    async run(mode, receive) {
      if (watchId !== null) navigator.geolocation.clearWatch(watchId);
      watchId =
        mode === "off"
          ? null
          : navigator.geolocation.watchPosition((position) => void receive([toFix(position)]), null, {
              enableHighAccuracy: true,
            });
    },
  };
}
