import "maplibre-gl/dist/maplibre-gl.css";
import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { type Camera, WHOLE_SEA } from "./camera";
import type { MapCanvasProps } from "./scene";
import { WebMap } from "./webMap";

export function MapCanvas({
  ground,
  overlays,
  camera,
  onSettle,
  onDrag,
  onTap,
}: MapCanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<WebMap>(null);
  const settled = useEffectEvent(onSettle);
  const dragged = useEffectEvent(onDrag);
  const tapped = useEffectEvent<NonNullable<typeof onTap>>((place) => onTap?.(place));
  const firstCamera = useEffectEvent((): Camera => camera ?? WHOLE_SEA);

  useEffect(() => {
    const created = new WebMap(container.current!, firstCamera(), {
      onSettle: (at) => settled(at),
      onDrag: () => dragged(),
      onTap: (place) => tapped(place),
    });
    map.current = created;
    return () => created.remove();
  }, []);
  useEffect(() => map.current?.draw(ground, overlays), [ground, overlays]);
  useEffect(() => void (camera && map.current?.moveTo(camera)), [camera]);

  return <div ref={container} style={{ position: "absolute", inset: 0 }} />;
}
