import { expect, test } from "vitest";
import { httpListener } from "../../../../../test/support/httpListener";
import { NOON } from "../../../../../test/support/sailing";
import { createOpenMeteo } from "./openMeteo";

const place = { lat: 54.47391, lon: 10.26789 };
const span = { fromT: NOON, toT: NOON + 600_000 };
const current = {
  time: NOON / 1000,
  interval: 900,
  wind_speed_10m: 12.3,
  wind_gusts_10m: null,
  wind_direction_10m: 360,
};

async function openMeteo(answer, key = null) {
  const { url, requests } = await httpListener(answer);
  return { wind: createOpenMeteo({ url, key }), requests };
}

test("asks for knots at a rounded position, and keeps an unknown gust unknown", async () => {
  const { wind, requests } = await openMeteo(() => [200, { current }]);
  expect(await wind.current(place)).toEqual({
    t: NOON,
    speedKn: 12.3,
    gustKn: null,
    dirDeg: 0,
    source: "open-meteo",
  });
  expect(requests[0].query).toEqual({
    latitude: "54.47",
    longitude: "10.27",
    current: "wind_speed_10m,wind_gusts_10m,wind_direction_10m",
    wind_speed_unit: "kn",
    timeformat: "unixtime",
    cell_selection: "sea",
  });
});

test.each([
  [200, { current: { ...current, wind_speed_10m: null } }],
  [429, { error: true, reason: "Minutely API request limit exceeded" }],
])("a reply of %i without wind is a failure, not a calm", async (status, body) => {
  const { wind } = await openMeteo(() => [status, body]);
  await expect(wind.current(place)).rejects.toThrow();
});

test("past wind comes from the first archive that has it", async () => {
  const hourly = (value) => ({
    time: [NOON / 1000 - 7200, NOON / 1000],
    wind_speed_10m: [value, value],
    wind_gusts_10m: [value, value],
    wind_direction_10m: [value, value],
  });
  const replies = [
    [400, { error: true, reason: "out of allowed range" }],
    [200, { hourly: hourly(null) }],
    [200, { hourly: hourly(9) }],
  ];
  const { wind, requests } = await openMeteo(() => replies.shift(), "paid");
  expect(await wind.past(place, span)).toEqual([
    { t: NOON, speedKn: 9, gustKn: 9, dirDeg: 9, source: "open-meteo" },
  ]);
  expect(requests[2]).toMatchObject({
    path: "/v1/archive",
    query: { start_date: "2027-07-14", end_date: "2027-07-14", apikey: "paid" },
  });
});

test("an overloaded service is a failure, so past wind is asked for again later", async () => {
  const { wind } = await openMeteo(() => [503, { error: true }]);
  await expect(wind.past(place, span)).rejects.toThrow("503");
});
