import { Asset } from "expo-asset";
import {
  type GeoJSONSource,
  type LayerSpecification,
  Map,
  type Marker,
  type StyleSpecification,
} from "maplibre-gl";
import type { Camera } from "./camera";
import { GLIDE_MS, type MapCanvasProps, type Overlay, placedLayers, SOURCE_TOLERANCE } from "./scene";
import { SPRITES } from "./sprites";

/** Further than this in zoom, a glide is only a blur. */
const FURTHEST_GLIDE = 5;

interface Drawing {
  ground: StyleSpecification;
  overlays: readonly Overlay[];
}

/** maplibre-gl, brought up to date with as little work as each change needs. */
export class WebMap {
  private readonly map: Map;
  private ready = false;
  private wanted: Drawing | null = null;
  private drawn: (Drawing & { look: string }) | null = null;

  constructor(
    container: HTMLElement,
    { lon, lat, zoom }: Camera,
    events: Pick<Required<MapCanvasProps>, "onSettle" | "onDrag" | "onTap">,
  ) {
    const map = new Map({
      container,
      center: [lon, lat],
      zoom,
      style: { version: 8, sources: {}, layers: [] },
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
    this.map = map;
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // Otherwise a drag on the map also swipes the tabs.
    for (const type of ["mousedown", "touchstart", "touchmove"]) {
      container.addEventListener(type, (event) => event.stopPropagation(), { passive: true });
    }

    map.on("movestart", ({ originalEvent }) => originalEvent && events.onDrag());
    map.on("wheel", events.onDrag);
    map.on("moveend", () => {
      const centre = map.getCenter().wrap();
      events.onSettle({ lat: centre.lat, lon: centre.lng, zoom: map.getZoom() });
    });
    map.on("click", ({ lngLat }) => events.onTap({ lat: lngLat.lat, lon: lngLat.wrap().lng }));
    // A tile that fails leaves the chart background, which needs no report.
    map.on("error", (event) => "tile" in event || console.error(event.error));
    void map.once("style.load", () => void this.loadSprites());
  }

  draw(ground: StyleSpecification, overlays: readonly Overlay[]): void {
    this.wanted = { ground, overlays };
    if (!this.ready) return;

    const { drawn } = this;
    const layers = overlays.flatMap(placedLayers) as LayerSpecification[];
    const look = JSON.stringify(layers);
    this.drawn = { ground, overlays, look };
    if (drawn?.ground === ground && drawn.look === look) {
      overlays.forEach(({ id, data }, index) => {
        if (data !== drawn.overlays[index]!.data) this.map.getSource<GeoJSONSource>(id)?.setData(data);
      });
      return;
    }
    const sources = { ...ground.sources };
    for (const { id, data } of overlays) sources[id] = { type: "geojson", data, tolerance: SOURCE_TOLERANCE };
    this.map.setStyle({ ...ground, sources, layers: [...ground.layers, ...layers] });
  }

  moveTo({ lon, lat, zoom }: Camera): void {
    // maplibre-gl ignores a resize that comes with its first frame.
    const { clientWidth, clientHeight } = this.map.getContainer();
    const canvas = this.map.getCanvas();
    if (clientWidth > 0 && (canvas.clientWidth !== clientWidth || canvas.clientHeight !== clientHeight))
      this.map.resize();
    const near = Math.abs(zoom - this.map.getZoom()) < FURTHEST_GLIDE;
    this.map.easeTo({ center: [lon, lat], zoom, duration: near ? GLIDE_MS : 0, easing: (share) => share });
  }

  addMarker(marker: Marker): void {
    marker.addTo(this.map);
  }

  remove(): void {
    this.wanted = null;
    this.map.remove();
  }

  private async loadSprites(): Promise<void> {
    await Promise.allSettled(
      Object.entries(SPRITES).map(async ([name, asset]) => {
        const { data } = await this.map.loadImage(Asset.fromModule(asset).uri);
        this.map.addImage(name, data, { sdf: true });
      }),
    );
    this.ready = true;
    if (this.wanted) this.draw(this.wanted.ground, this.wanted.overlays);
  }
}
