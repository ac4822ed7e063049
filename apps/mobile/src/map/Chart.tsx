import type { LatLon } from "@tackwake/sailing";
import type { StyleSpecification } from "maplibre-gl";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { SHEET_OVERLAP } from "../design-system/Sheet";
import { Column, Row } from "../design-system/Stack";
import { space } from "../design-system/tokens";
import { useColours } from "../design-system/useColours";
import { HeatLegend, MapCredit, ScaleBar } from "./ChartMargin";
import { graticuleAround, graticuleOverlay } from "./graticule";
import { MapCanvas } from "./MapCanvas";
import type { MapLabel, Overlay } from "./scene";
import { useBasemap } from "./useBasemap";
import type { Viewport } from "./useViewport";

interface ChartProps {
  label: string;
  viewport: Viewport;
  overlays: readonly Overlay[];
  labels?: readonly MapLabel[];
  onTap?(position: LatLon): void;
  pills?: ReactNode;
  banners?: ReactNode;
  buttons?: ReactNode;
  heatLegend?: boolean;
}

/** The map of every screen: sea, graticule and scale with no network, and tiles where there are some. */
export function Chart({
  label,
  viewport,
  overlays,
  labels = [],
  onTap,
  pills,
  banners,
  buttons,
  heatLegend,
}: ChartProps): ReactElement {
  const { size, aim, camera, onLayout, onSettle, onDrag } = viewport;
  const colours = useColours();
  const basemap = useBasemap();
  const ground = useMemo(
    (): StyleSpecification => ({
      version: 8,
      sources: basemap?.sources ?? {},
      layers: [
        { id: "sea", type: "background", paint: { "background-color": colours.sea } },
        ...(basemap?.layers ?? []),
      ],
    }),
    [basemap, colours],
  );
  const [lat, lon, spacingDeg] = graticuleAround(camera);
  const graticule = useMemo(
    () => graticuleOverlay(lat, lon, spacingDeg, colours),
    [lat, lon, spacingDeg, colours],
  );

  return (
    <View
      role="region"
      aria-label={label}
      onLayout={onLayout}
      style={[styles.chart, { backgroundColor: colours.sea }]}
    >
      {size.width > 0 && (
        <MapCanvas
          ground={ground}
          overlays={[graticule, ...overlays]}
          labels={labels}
          camera={aim}
          onSettle={onSettle}
          onDrag={onDrag}
          onTap={onTap}
        />
      )}
      <Column style={styles.margin}>
        {basemap && <MapCredit basemap={basemap} camera={camera} size={size} />}
        <Row spread style={styles.keys}>
          <ScaleBar camera={camera} />
          {heatLegend && <HeatLegend />}
        </Row>
      </Column>
      <Row style={styles.top}>
        <Column grow gap={space.one} style={styles.seeThrough}>
          {pills && (
            <Row wrap style={styles.seeThrough}>
              {pills}
            </Row>
          )}
          {banners}
        </Column>
        <Column gap={space.one}>{buttons}</Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, overflow: "hidden" },
  top: {
    position: "absolute",
    top: space.oneAndHalf,
    left: space.oneAndHalf,
    right: space.oneAndHalf,
    alignItems: "flex-start",
    pointerEvents: "box-none",
  },
  seeThrough: { pointerEvents: "box-none" },
  margin: {
    position: "absolute",
    left: space.one,
    right: space.one,
    bottom: SHEET_OVERLAP + space.half,
    alignItems: "flex-start",
    pointerEvents: "none",
  },
  keys: { alignSelf: "stretch", alignItems: "flex-end" },
});
