import { SPEED_BANDS_KN } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { HEAT_COLOURS } from "../design-system/colours";
import { Column, Row } from "../design-system/Stack";
import { Text } from "../design-system/Text";
import { radius, space } from "../design-system/tokens";
import { useColours } from "../design-system/useColours";
import type { Size } from "../design-system/useSize";
import type { Basemap } from "../platform/tiles/tileService";
import { useUnits } from "../preferences/usePreferences";
import { type Camera, metresPerPoint } from "./camera";
import { useCopyright } from "./useBasemap";

const LONGEST_SCALE_PT = 90;

function roundDown(length: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(length));
  return [5, 2, 1].find((step) => step * magnitude <= length)! * magnitude;
}

export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const { distanceUnit, distanceUnitM } = useUnits();
  const longestM = LONGEST_SCALE_PT * metresPerPoint(camera);
  const [unit, unitM] = longestM < distanceUnitM ? ["m", 1] : [distanceUnit, distanceUnitM];
  const length = roundDown(longestM / unitM);
  const width = (length * unitM) / metresPerPoint(camera);
  return (
    <Plate label={`Scale: ${length} ${unit}`}>
      <Text variant="small">{`${length} ${unit}`}</Text>
      <View style={[styles.scale, { width, borderColor: useColours().onSurfaceVariant }]} />
    </Plate>
  );
}

export function HeatLegend(): ReactElement {
  const units = useUnits();
  const limits = SPEED_BANDS_KN.map((speedKn) => units.speed(speedKn, 0).value);
  return (
    <Plate label={`Speed colours, blue to red: from ${limits.join(", ")} ${units.speedUnit}`}>
      <Row gap={0}>
        {limits.map((limit, band) => (
          <Column key={limit} gap={2} style={styles.band}>
            <View style={{ height: 6, backgroundColor: HEAT_COLOURS[band] }} />
            <Text variant="small">{band < limits.length - 1 ? limit : `${limit}+ ${units.speedUnit}`}</Text>
          </Column>
        ))}
      </Row>
    </Plate>
  );
}

export function MapCredit({
  basemap,
  camera,
  size,
}: {
  basemap: Basemap;
  camera: Camera;
  size: Size;
}): ReactElement {
  const credit = [basemap.provider, useCopyright(basemap, camera, size)].filter(Boolean).join(" · ");
  return (
    <Plate label={credit}>
      <Text variant="small">{credit}</Text>
    </Plate>
  );
}

/** Keeps small print readable over a track or a coast. */
function Plate({
  label,
  children,
}: {
  label: string;
  children: ReactElement | ReactElement[];
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.plate, { backgroundColor: `${useColours().sea}D9` }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: space.half, borderRadius: radius.small / 2 },
  scale: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
  band: { minWidth: 24 },
});
