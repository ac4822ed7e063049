import type { ReactElement } from "react";
import { useConnectionPool } from "../../../api/useRoom";
import { usePolledTime } from "../../../platform/useWhileSeen";
import { FleetChart, type FleetChartProps } from "../fleet/FleetChart";
import { startFrameTimer } from "../fleet/frameTimer";

/** A boat moves about one point per frame at the follow zoom. */
const FRAME_INTERVAL_MS = 200;
/** The fleet is drawn slightly in the past, so that most boats are between two known positions. */
const RENDER_DELAY_MS = 1500;

export function LiveFleetChart(props: Omit<FleetChartProps, "t" | "maxT">): ReactElement {
  const { serverClock } = useConnectionPool();
  const serverT = usePolledTime(() => serverClock.getServerT(), FRAME_INTERVAL_MS, startFrameTimer);
  return <FleetChart {...props} t={serverT - RENDER_DELAY_MS} maxT={props.room.race.endedAt ?? Infinity} />;
}
