import type { CourseGeometry, LatLon } from "@tackwake/sailing";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { RoundButton } from "../../design-system/Button";
import { useColours } from "../../design-system/useColours";
import { Chart } from "../../map/Chart";
import { boatOverlay, heatOverlay } from "../../map/trackOverlays";
import { useViewport } from "../../map/useViewport";
import { useCourseDrawing } from "../courses/courseDrawing";
import type { TrackParts } from "./liveTrack";

const SAILING_ZOOM = 14.5;
/** From further out, following zooms back in. */
const MIN_FOLLOW_ZOOM = 8;

interface FollowChartProps {
  label: string;
  track: TrackParts;
  boat: (LatLon & { cogDeg: number | null }) | null;
  course?: CourseGeometry | null;
  pills: ReactNode;
  banners: ReactNode;
  buttons?: ReactNode;
}

/** A growing heatmap track on a map that follows the boat until it is dragged. */
export function FollowChart({
  track,
  boat,
  course = null,
  buttons,
  ...chart
}: FollowChartProps): ReactElement {
  const colours = useColours();
  const [zoom, setZoom] = useState(SAILING_ZOOM);
  const viewport = useViewport(boat && { lat: boat.lat, lon: boat.lon, zoom });
  const courseDrawing = useCourseDrawing(course);

  function followBoat(): void {
    setZoom(viewport.camera.zoom < MIN_FOLLOW_ZOOM ? SAILING_ZOOM : viewport.camera.zoom);
    viewport.resume();
  }

  const { pastHours, thisHour, thisMinute } = track;
  const overlays = [
    useMemo(() => heatOverlay("past-hours", pastHours, colours), [pastHours, colours]),
    useMemo(() => heatOverlay("this-hour", thisHour, colours), [thisHour, colours]),
    useMemo(() => heatOverlay("this-minute", thisMinute, colours), [thisMinute, colours]),
    courseDrawing.overlay,
    useMemo(() => boatOverlay(boat, colours), [boat, colours]),
  ];

  return (
    <Chart
      {...chart}
      viewport={viewport}
      overlays={overlays}
      labels={courseDrawing.labels}
      heatLegend={pastHours.length + thisHour.length + thisMinute.length > 0}
      buttons={
        <>
          <RoundButton
            floating
            icon="locate"
            label="Follow the boat"
            active={!viewport.dragged}
            onPress={followBoat}
          />
          {buttons}
        </>
      }
    />
  );
}
