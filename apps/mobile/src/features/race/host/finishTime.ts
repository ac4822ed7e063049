import { DateTime } from "luxon";
import { z } from "zod";

const TIME_OF_DAY = /^([01]?\d|2[0-3])[:. ]?([0-5]\d)[:. ]?([0-5]\d)$/;

/** Parses a local time of day as its first occurrence after `gunT`, which must not be after `now`. */
export function createFinishTimeSchema(gunT: number, now: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(TIME_OF_DAY, "Enter the time of day, like 18:42:07.")
    .transform((text) => {
      const [hour, minute, second] = TIME_OF_DAY.exec(text)!.slice(1).map(Number);
      const onGunDay = DateTime.fromMillis(gunT).set({ hour, minute, second, millisecond: 0 });
      return (onGunDay.toMillis() > gunT ? onGunDay : onGunDay.plus({ days: 1 })).toMillis();
    })
    .pipe(z.number().max(now, "The finish must lie between the gun and now."));
}
