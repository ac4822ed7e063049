import type { UnitPref } from "@tackwake/contracts";
import { NAUTICAL_MILE_M } from "@tackwake/sailing";

/** A figure and its unit, apart so that they can be set in different type. */
export interface Reading {
  value: string;
  unit?: string;
}

export const NO_READING: Reading = { value: "–" };

const SHORT_DISTANCE_M = 1000;

export function inWords({ value, unit }: Reading): string {
  return unit ? `${value} ${unit}` : value;
}

export function metres(distanceM: number): Reading {
  return { value: distanceM.toFixed(0), unit: "m" };
}

export function percent(sharePct: number): Reading {
  return { value: sharePct.toFixed(0), unit: "%" };
}

export class Units {
  constructor(
    readonly speedUnit: string,
    readonly distanceUnit: string,
    readonly distanceUnitM: number,
  ) {}

  speed(speedKn: number, decimals = 1): Reading {
    return {
      value: ((speedKn * NAUTICAL_MILE_M) / this.distanceUnitM).toFixed(decimals),
      unit: this.speedUnit,
    };
  }

  distance(distanceM: number): Reading {
    if (Math.round(distanceM) < SHORT_DISTANCE_M) return metres(distanceM);
    const length = distanceM / this.distanceUnitM;
    return { value: length.toFixed(length < 10 ? 2 : 1), unit: this.distanceUnit };
  }
}

export const UNITS: Record<UnitPref, Units> = {
  kn: new Units("kn", "nm", NAUTICAL_MILE_M),
  kmh: new Units("km/h", "km", 1000),
};
