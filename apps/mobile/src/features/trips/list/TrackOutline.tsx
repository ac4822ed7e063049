import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { HEAT_COLOURS } from "../../../design-system/colours";
import { radius, space } from "../../../design-system/tokens";
import { useColours } from "../../../design-system/useColours";
import { OUTLINE_SIZE, pathsByBand } from "../outline";

const MARGIN = 14;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${OUTLINE_SIZE + 2 * MARGIN} ${OUTLINE_SIZE + 2 * MARGIN}`;

export function TrackOutline({ outline, size }: { outline: string; size: number }): ReactElement {
  const { sea, surface } = useColours();
  const paths = pathsByBand(outline);
  return (
    <View aria-hidden style={{ backgroundColor: sea, borderRadius: radius.card - space.half }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={3.5}>
          <Path d={paths.join("")} stroke={surface} strokeWidth={7} />
          {paths.map((path, band) =>
            path ? <Path key={band} d={path} stroke={HEAT_COLOURS[band]} /> : null,
          )}
        </G>
      </Svg>
    </View>
  );
}
