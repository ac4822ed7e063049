import { clamp, SECOND_MS, turnDeg } from "@tackwake/sailing";
import axios from "axios";
import { z } from "zod";
import type { MapView, TileService } from "./tileService";

const GOOGLE_TILES_URL = "https://tile.googleapis.com";
const DEEPEST_ZOOM = 22;

const sessionReply = z.object({ session: z.string(), expiry: z.coerce.number() });
const viewportReply = z.object({ copyright: z.string() });

interface GoogleTilesOptions {
  key: string | null;
  /** Gives the headers that a key restricted to this app needs. */
  identifyApp(): Record<string, string>;
  url?: string;
}

function viewportOf({ bounds, zoom }: MapView): Record<string, number> {
  const wholeWorld = bounds.east - bounds.west >= 360;
  return {
    // MapLibre counts zoom in tiles of 512 px, and Google in tiles of 256.
    zoom: clamp(Math.round(zoom + 1), 0, DEEPEST_ZOOM),
    north: bounds.north,
    south: bounds.south,
    west: wholeWorld ? -179.9 : turnDeg(0, bounds.west),
    east: wholeWorld ? 179.9 : turnDeg(0, bounds.east),
  };
}

export function createGoogleTiles({
  key,
  identifyApp,
  url = GOOGLE_TILES_URL,
}: GoogleTilesOptions): TileService {
  return {
    async basemap(dark) {
      if (!key) return null;
      const google = axios.create({
        baseURL: url,
        params: { key },
        headers: identifyApp(),
        timeout: 15 * SECOND_MS,
      });
      const request = {
        mapType: "roadmap",
        language: "en-GB",
        region: "DE",
        scale: "scaleFactor2x",
        highDpi: true,
      };
      const { session, expiry } = sessionReply.parse((await google.post("/v1/createSession", request)).data);
      const tiles = [`${url}/v1/2dtiles/{z}/{x}/{y}?${new URLSearchParams({ session, key }).toString()}`];

      return {
        provider: "Google Maps",
        expiresAt: expiry * SECOND_MS,
        sources: { google: { type: "raster", tiles, tileSize: 256, maxzoom: DEEPEST_ZOOM } },
        layers: [
          {
            id: "google",
            type: "raster",
            source: "google",
            paint: { "raster-brightness-max": dark ? 0.4 : 1 },
          },
        ],
        async copyright(view) {
          const { data } = await google.get<unknown>("/tile/v1/viewport", {
            params: { session, ...viewportOf(view) },
          });
          return viewportReply.parse(data).copyright;
        },
      };
    },
  };
}
