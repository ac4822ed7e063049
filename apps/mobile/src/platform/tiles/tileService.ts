import type { Bounds } from "@tackwake/sailing";
import type { StyleSpecification } from "maplibre-gl";

export interface MapView {
  bounds: Bounds;
  zoom: number;
}

/** What lies under the track. */
export interface Basemap extends Pick<StyleSpecification, "sources" | "layers"> {
  provider: string;
  expiresAt: number;
  /** The notice that must be shown with this part of the map. */
  copyright(view: MapView): Promise<string>;
}

export interface TileService {
  /** Null when none is configured. */
  basemap(dark: boolean): Promise<Basemap | null>;
}
