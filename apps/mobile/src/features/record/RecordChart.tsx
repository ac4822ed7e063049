import { type ReactElement, useMemo, useState } from "react";
import { RoundButton } from "../../design-system/Button";
import { Pill } from "../../design-system/Pill";
import { TouchLock } from "../../design-system/TouchLock";
import { useColours } from "../../design-system/useColours";
import { Chart } from "../../map/Chart";
import { boatOverlay, heatOverlay } from "../../map/trackOverlays";
import { useViewport } from "../../map/useViewport";
import { useWhileSeen } from "../../platform/useWhileSeen";
import { GpsPill, RecordBanner } from "./RecordStatus";
import { useRecorder } from "./useRecorder";

const SAILING_ZOOM = 14.5;
/** From further out, Follow zooms back in. */
const WIDEST_FOLLOW_ZOOM = 8;

export function RecordChart({ sailing }: { sailing: boolean }): ReactElement {
  const colours = useColours();
  const recorder = useRecorder();
  const { track, boat: lastPoint } = useWhileSeen(recorder.live.state);
  const { fix } = useWhileSeen(recorder.gps.state);
  const boat = lastPoint ?? fix;

  const [zoom, setZoom] = useState(SAILING_ZOOM);
  const viewport = useViewport(boat && { lat: boat.lat, lon: boat.lon, zoom });
  function follow(): void {
    setZoom(viewport.camera.zoom < WIDEST_FOLLOW_ZOOM ? SAILING_ZOOM : viewport.camera.zoom);
    viewport.resume();
  }

  const { pastHours, thisHour, thisMinute } = track;
  const overlays = [
    useMemo(() => heatOverlay("past-hours", pastHours, colours), [pastHours, colours]),
    useMemo(() => heatOverlay("this-hour", thisHour, colours), [thisHour, colours]),
    useMemo(() => heatOverlay("this-minute", thisMinute, colours), [thisMinute, colours]),
    useMemo(() => boatOverlay(boat, colours), [boat, colours]),
  ];

  return (
    <Chart
      label="Map of your track"
      viewport={viewport}
      overlays={overlays}
      heatLegend={lastPoint !== null}
      pills={
        <>
          {sailing && <Pill dot="error" label="Recording" />}
          <GpsPill />
        </>
      }
      banners={<RecordBanner />}
      buttons={
        <>
          <RoundButton
            floating
            icon="locate"
            label="Follow the boat"
            active={!viewport.dragged}
            onPress={follow}
          />
          <TouchLock floating />
        </>
      }
    />
  );
}
