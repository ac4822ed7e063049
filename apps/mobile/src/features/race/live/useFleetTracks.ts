import { type Position, toPosition } from "@tackwake/contracts";
import { useEffect, useState } from "react";
import type { RoomConnection } from "../../../api/roomConnection";
import { useRecorder } from "../../record/useRecorder";
import type { FleetTracks } from "../fleet/boatPose";
import { addLivePositions } from "../fleet/liveFleet";
import type { OwnBoat } from "../participation";

/** Collects the fleet's recent positions. The map is mutated without a render; its readers redraw on their own clock. */
export function useFleetTracks(connection: RoomConnection, ownBoat: OwnBoat | null): FleetTracks {
  const { live } = useRecorder();
  const [tracks] = useState(() => new Map<number, Position[]>());
  useEffect(
    () => connection.addEventListener((events) => addLivePositions(tracks, events)),
    [connection, tracks],
  );

  // The own boat comes straight from the recorder, so that she keeps moving out of coverage.
  useEffect(() => {
    if (!ownBoat?.isEntered || ownBoat.fixOffsetMs === null) return;
    const { trackId, fixOffsetMs } = ownBoat;
    return live.state.subscribe(({ boat }) => {
      if (boat) addLivePositions(tracks, [{ type: "position", trackId, ...toPosition(boat, fixOffsetMs) }]);
    });
  }, [live, tracks, ownBoat]);
  return tracks;
}
