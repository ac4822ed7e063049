import { compassDeg, during, HOUR_MS, type LatLon, SECOND_MS, type WindSample } from "@tackwake/sailing";
import axios, { isAxiosError } from "axios";
import { z } from "zod";
import type { WindService } from "./windService";

const VARIABLES = "wind_speed_10m,wind_gusts_10m,wind_direction_10m";
const TIMEOUT_MS = 15 * SECOND_MS;

interface Api {
  host: string;
  path: string;
}

const FORECAST: Api = { host: "api", path: "/v1/forecast" };
/** Finest first. They reach back about three months, to 2016 and to 1940. */
const HISTORY: Api[] = [
  FORECAST,
  { host: "historical-forecast-api", path: "/v1/forecast" },
  { host: "archive-api", path: "/v1/archive" },
];
/** The dates are outside that API's range, or the plan does not include it. */
const NOT_THERE = [400, 403];

const value = z.number().nullable();
const currentReply = z.object({
  current: z.object({
    time: z.number(),
    wind_speed_10m: z.number(),
    wind_gusts_10m: value,
    wind_direction_10m: z.number(),
  }),
});
const hourlyReply = z.object({
  hourly: z.object({
    time: z.array(z.number()),
    wind_speed_10m: z.array(value),
    wind_gusts_10m: z.array(value),
    wind_direction_10m: z.array(value),
  }),
});

function toSample(timeS: number, speedKn: number, gustKn: number | null, dirDeg: number): WindSample {
  return {
    t: timeS * SECOND_MS,
    speedKn,
    gustKn,
    dirDeg: compassDeg(Math.round(dirDeg)),
    source: "open-meteo",
  };
}

function hourlySamples(reply: unknown): WindSample[] {
  const { hourly } = hourlyReply.parse(reply);
  return hourly.time.flatMap((timeS, hour) => {
    const speedKn = hourly.wind_speed_10m[hour] ?? null;
    const dirDeg = hourly.wind_direction_10m[hour] ?? null;
    return speedKn === null || dirDeg === null
      ? []
      : toSample(timeS, speedKn, hourly.wind_gusts_10m[hour] ?? null, dirDeg);
  });
}

function utcDate(t: number): string {
  return new Date(t).toISOString().slice(0, 10);
}

/** `key` selects the paid service. `url` names an own Open-Meteo server. */
export function createOpenMeteo({ url, key }: { url: string | null; key: string | null }): WindService {
  async function get({ host, path }: Api, place: LatLon, query: Record<string, string>): Promise<unknown> {
    const origin = url ?? `https://${key ? "customer-" : ""}${host}.open-meteo.com`;
    const params = {
      // About a kilometre. The service keeps positions in its logs.
      latitude: place.lat.toFixed(2),
      longitude: place.lon.toFixed(2),
      wind_speed_unit: "kn",
      timeformat: "unixtime",
      cell_selection: "sea",
      apikey: key,
      ...query,
    };
    return (await axios.get<unknown>(origin + path, { params, timeout: TIMEOUT_MS })).data;
  }

  return {
    async current(place) {
      const { current } = currentReply.parse(await get(FORECAST, place, { current: VARIABLES }));
      return toSample(
        current.time,
        current.wind_speed_10m,
        current.wind_gusts_10m,
        current.wind_direction_10m,
      );
    },

    async past(place, span) {
      const fromT = span.fromT - HOUR_MS;
      const toT = span.toT + HOUR_MS;
      const query = { hourly: VARIABLES, start_date: utcDate(fromT), end_date: utcDate(toT) };
      for (const api of HISTORY) {
        try {
          const samples = during(hourlySamples(await get(api, place, query)), fromT, toT);
          if (samples.length > 0) return samples;
        } catch (error) {
          if (!isAxiosError(error) || !NOT_THERE.includes(error.response?.status ?? 0)) throw error;
        }
      }
      return [];
    },
  };
}
