import type { Fix } from "@tackwake/sailing";
import { z } from "zod";
import { latitudeSchema, longitudeSchema, timestampSchema } from "./primitives";

/** More than 24 h at one fix a second. */
export const MAX_UPLOADED_POSITIONS = 100_000;

/** A usable fix on the wire. Speed and course are null where the receiver gave none. */
export const positionSchema = z.object({
  t: timestampSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  speedKn: z.number().min(0).max(10_000).nullable(),
  cogDeg: z.number().min(0).max(360).nullable(),
});
export type Position = z.infer<typeof positionSchema>;

/** Checks the length before the elements, so that an oversized array is refused without being validated. */
export function createPositionsSchema(maxCount: number): z.ZodType<Position[], Position[]> {
  return z
    .custom<Position[]>((value) => Array.isArray(value) && value.length <= maxCount, {
      error: `Expected an array of at most ${maxCount} positions`,
    })
    .pipe(z.array(positionSchema));
}

function roundTo(value: number, decimalCount: number): number {
  return Math.round(value * 10 ** decimalCount) / 10 ** decimalCount;
}

/** Rounds to about a centimetre, and moves the time by `offsetMs` onto the server's clock. */
export function toPosition({ t, lat, lon, speedKn, cogDeg }: Fix, offsetMs = 0): Position {
  return {
    t: Math.round(t + offsetMs),
    lat: roundTo(lat, 7),
    lon: roundTo(lon, 7),
    speedKn: speedKn !== null && speedKn >= 0 && speedKn <= 10_000 ? roundTo(speedKn, 2) : null,
    cogDeg: cogDeg !== null && cogDeg >= 0 && cogDeg <= 360 ? roundTo(cogDeg, 1) : null,
  };
}

/** The sender has already applied the accuracy filter. */
export function toFix({ t, lat, lon, speedKn, cogDeg }: Position): Fix {
  return { t, lat, lon, speedKn, cogDeg, accuracyM: null };
}
