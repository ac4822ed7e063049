import { type Position, toPosition } from "@tackwake/contracts";
import { useEffect, useState } from "react";
import type { RoomConnection } from "../../../api/roomConnection";
import { useRecorder } from "../../record/useRecorder";
import type { FleetTracks } from "../fleet/boatPose";
import { addLivePositions } from "../fleet/liveFleet";
import { useRaceSession } from "../useRaceSession";

/** Collects the fleet's recent positions. The map is mutated without a render; its readers redraw on their own clock. */
export function useFleetTracks(connection: RoomConnection): FleetTracks {
  const { live } = useRecorder();
  const raceSession = useRaceSession();
  const [tracks] = useState(() => new Map<number, Position[]>());
  useEffect(
    () => connection.addEventListener((events) => addLivePositions(tracks, events)),
    [connection, tracks],
  );

  // The own boat comes straight from the recorder, so that she keeps moving out of coverage.
  useEffect(
    () =>
      live.state.subscribe(({ boat: point }) => {
        const boat = raceSession.state.getState().participation?.boat;
        if (!point || !boat?.isEntered || boat.fixOffsetMs === null) return;
        addLivePositions(tracks, [
          { type: "position", trackId: boat.trackId, ...toPosition(point, boat.fixOffsetMs) },
        ]);
      }),
    [live, tracks, raceSession],
  );
  return tracks;
}
