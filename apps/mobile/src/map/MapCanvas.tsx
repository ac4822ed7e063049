import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  type LayerProps,
  Map,
  Marker,
  type StyleSpecification,
} from "@maplibre/maplibre-react-native";
import { memo, type ReactElement, useMemo, useState } from "react";
import { type Camera as CameraPosition, WHOLE_SEA } from "./camera";
import { MapLabelView } from "./MapLabelView";
import {
  GLIDE_MS,
  LABEL_OFFSETS,
  type MapCanvasProps,
  type Overlay,
  placedLayers,
  SOURCE_TOLERANCE,
} from "./scene";
import { SPRITES } from "./sprites";

const IMAGES = Object.fromEntries(
  Object.entries(SPRITES).map(([name, source]) => [name, { source, sdf: true }]),
);

const DrawnOverlay = memo(function DrawnOverlay({ overlay }: { overlay: Overlay }): ReactElement {
  return (
    <GeoJSONSource id={overlay.id} data={overlay.data} tolerance={SOURCE_TOLERANCE}>
      {placedLayers(overlay).map((layer) => (
        <Layer key={layer.id} {...(layer as LayerProps)} />
      ))}
    </GeoJSONSource>
  );
});

export function MapCanvas({
  ground,
  overlays,
  labels,
  camera,
  onSettle,
  onDrag,
  onTap,
}: MapCanvasProps): ReactElement {
  const [settledCamera, setSettledCamera] = useState(camera ?? WHOLE_SEA);
  // After a style change Android re-adds the overlays in hash order, so a new style gets a new map.
  const styleKey = useMemo(() => JSON.stringify(ground), [ground]);

  function handleSettle(settled: CameraPosition): void {
    setSettledCamera(settled);
    onSettle(settled);
  }

  return (
    <Map
      key={styleKey}
      testID="map"
      mapStyle={ground as StyleSpecification}
      // A surface would not slide with the tabs, or stay under the sheet.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onDrag()}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        handleSettle({ lon: center[0], lat: center[1], zoom })
      }
      onPress={({ nativeEvent: { lngLat } }) => onTap?.({ lon: lngLat[0], lat: lngLat[1] })}
    >
      <Camera
        initialViewState={{ center: [settledCamera.lon, settledCamera.lat], zoom: settledCamera.zoom }}
        {...(camera && {
          center: [camera.lon, camera.lat],
          zoom: camera.zoom,
          duration: GLIDE_MS,
          easing: "linear",
        })}
      />
      <Images images={IMAGES} />
      {overlays.map((overlay) => (
        <DrawnOverlay key={overlay.id} overlay={overlay} />
      ))}
      {labels.map(({ id, lat, lon, anchor, text, kind }) => (
        <Marker
          key={id + anchor}
          lngLat={[lon, lat]}
          anchor={anchor}
          offset={LABEL_OFFSETS[anchor]}
          // A marker consumes the tap that the map would otherwise get.
          onPress={() => onTap?.({ lat, lon })}
        >
          <MapLabelView text={text} kind={kind} />
        </Marker>
      ))}
    </Map>
  );
}
