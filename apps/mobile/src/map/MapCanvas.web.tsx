import "maplibre-gl/dist/maplibre-gl.css";
import { Marker } from "maplibre-gl";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { createPortal } from "react-dom";
import { type Camera, WHOLE_SEA } from "./camera";
import { MapLabelView } from "./MapLabelView";
import { LABEL_OFFSETS, type MapCanvasProps, type MapLabel } from "./scene";
import { WebMap } from "./webMap";

function WebLabel({ map, label }: { map: WebMap; label: MapLabel }): ReactElement {
  const { lat, lon, anchor, text, kind } = label;
  const [marker] = useState(() => {
    const element = document.createElement("div");
    element.style.pointerEvents = "none";
    element.setAttribute("role", "note");
    return new Marker({ element, anchor, offset: LABEL_OFFSETS[anchor] });
  });
  useEffect(() => void marker.setLngLat([lon, lat]), [marker, lat, lon]);
  useEffect(() => {
    map.addMarker(marker);
    return () => void marker.remove();
  }, [map, marker]);
  return createPortal(<MapLabelView text={text} kind={kind} />, marker.getElement());
}

export function MapCanvas({
  ground,
  overlays,
  labels,
  camera,
  onSettle,
  onDrag,
  onTap,
}: MapCanvasProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<WebMap | null>(null);
  const handleSettle = useEffectEvent(onSettle);
  const handleDrag = useEffectEvent(onDrag);
  const handleTap = useEffectEvent<NonNullable<typeof onTap>>((position) => onTap?.(position));
  const getInitialCamera = useEffectEvent((): Camera => camera ?? WHOLE_SEA);

  useEffect(() => {
    const created = new WebMap(container.current!, getInitialCamera(), {
      onSettle: (settledCamera) => handleSettle(settledCamera),
      onDrag: () => handleDrag(),
      onTap: (position) => handleTap(position),
    });
    setMap(created);
    return () => created.remove();
  }, []);
  useEffect(() => map?.draw(ground, overlays), [map, ground, overlays]);
  useEffect(() => void (camera && map?.moveTo(camera)), [map, camera]);

  return (
    <div ref={container} style={{ position: "absolute", inset: 0 }}>
      {map && labels.map((label) => <WebLabel key={label.id + label.anchor} map={map} label={label} />)}
    </div>
  );
}
