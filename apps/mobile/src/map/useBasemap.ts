import { DAY_MS, MINUTE_MS } from "@tackwake/sailing";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Size } from "../design-system/useSize";
import { useDark } from "../design-system/useColours";
import type { Basemap } from "../platform/tiles/tileService";
import { useServices } from "../platform/useServices";
import { boundsInView, type Camera } from "./camera";

/** Null while there is none: no key, no network or a refusal. The chart then draws without it. */
export function useBasemap(): Basemap | null {
  const { tiles, clock } = useServices();
  const dark = useDark();
  const { data } = useQuery({
    queryKey: ["basemap", dark],
    queryFn: () => tiles.basemap(dark),
    staleTime: Infinity,
    gcTime: Infinity,
    refetchInterval: ({ state }) => {
      if (state.data === null) return false;
      const lastsMs = (state.data?.expiresAt ?? 0) - clock.now();
      return lastsMs > 2 * DAY_MS ? DAY_MS : MINUTE_MS;
    },
  });
  return data ?? null;
}

/** Asked for again only when the camera has moved on by about a screen. */
export function useCopyright(basemap: Basemap, camera: Camera, size: Size): string {
  const zoom = Math.round(camera.zoom);
  const area = [camera.lat, camera.lon].map((deg) => Math.round((deg / 360) * 2 ** zoom));
  const { data } = useQuery({
    queryKey: ["copyright", basemap.provider, zoom, area],
    queryFn: () => basemap.copyright({ bounds: boundsInView(camera, size), zoom }),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return data ?? "";
}
