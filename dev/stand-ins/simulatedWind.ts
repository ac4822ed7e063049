import type { WindService } from "@tackwake/mobile/src/platform/wind/windService";
import { distanceM, HOUR_MS, type WindSample } from "@tackwake/sailing";
import { HOME_WATERS } from "../simulator/routes";
import type { World } from "../simulator/world";

const HOME_RANGE_M = 20_000;

/** Reports the panel's breeze. */
export function simulatedWind({ controls, getTime }: World): WindService {
  function answer(times: number[]): WindSample[] {
    const { breeze, offline, windService } = controls.getState();
    if (offline || windService === "refuses") throw new Error("The wind service cannot be reached");
    return times.map((t) => ({ t, ...breeze, gustKn: breeze.speedKn * 1.4, source: "open-meteo" }));
  }

  return {
    current: async () => answer([getTime()])[0]!,
    // An invented wind would turn a real track's tacks into gybes, so only home waters have a past.
    async past(place, { fromT, toT }) {
      const hours = distanceM(place, HOME_WATERS) < HOME_RANGE_M ? Math.ceil((toT - fromT) / HOUR_MS) + 1 : 0;
      return answer(Array.from({ length: hours }, (_, hour) => fromT + hour * HOUR_MS));
    },
  };
}
