import { expect, test } from "vitest";
import { httpListener } from "../../../../../test/support/httpListener";
import { createGoogleTiles } from "./googleTiles";

const identifyApp = () => ({ "X-Ios-Bundle-Identifier": "app.tackwake" });

test("opens a session, and names its tiles and their copyright", async () => {
  const { url, requests } = await httpListener(({ method }) => [
    200,
    method === "POST" ? { session: "S+1", expiry: "1900000000" } : { copyright: "Map data ©2027" },
  ]);
  const basemap = await createGoogleTiles({ key: "K", identifyApp, url }).basemap(false);
  expect(basemap).toMatchObject({
    expiresAt: 1_900_000_000_000,
    sources: { google: { tileSize: 256, tiles: [`${url}/v1/2dtiles/{z}/{x}/{y}?session=S%2B1&key=K`] } },
  });

  expect(await basemap.copyright({ zoom: 12, bounds: { west: 179, east: 181, south: -1, north: 1 } })).toBe(
    "Map data ©2027",
  );
  expect(requests).toMatchObject([
    {
      path: "/v1/createSession",
      query: { key: "K" },
      headers: { "x-ios-bundle-identifier": "app.tackwake" },
    },
    { path: "/tile/v1/viewport", query: { key: "K", session: "S+1", zoom: "13", west: "179", east: "-179" } },
  ]);
});

test("with no key, Google is never called", async () => {
  const { url, requests } = await httpListener(() => [403, {}]);
  expect(await createGoogleTiles({ key: null, identifyApp, url }).basemap(false)).toBeNull();
  expect(requests).toEqual([]);
});
