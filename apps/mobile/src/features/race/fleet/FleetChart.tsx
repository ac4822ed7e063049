import { type RaceRoom, TRACKING_GRACE_MS } from "@tackwake/contracts";
import {
  boundsOf,
  distanceM,
  getCourseLengthM,
  getCoursePoints,
  type LatLon,
  SECOND_MS,
} from "@tackwake/sailing";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useUser } from "../../../api/useAccount";
import { RoundButton } from "../../../design-system/Button";
import { useColours } from "../../../design-system/useColours";
import { Chart } from "../../../map/Chart";
import { findTapped } from "../../../map/findTapped";
import { useViewport } from "../../../map/useViewport";
import { useCourseDrawing } from "../../courses/courseDrawing";
import { type FleetTracks, getBoatPose } from "./boatPose";
import { createFleetOverlay, createTrailOverlay, type FleetBoat, placeBoatLabels } from "./fleetDrawing";

const FOLLOW_ZOOM = 15.5;
const FIT_INSETS = { top: 64, right: 64, bottom: 64 };
/** A boat further than this beyond the course, such as one still in harbour, does not widen the view. */
const MAX_FIT_DISTANCE_M = 1000;

export interface FleetChartProps {
  room: RaceRoom;
  tracks: FleetTracks;
  /** The server time to draw. Live tracks are mutated, so they are read again whenever it changes. */
  t: number;
  /** Boats stop where they were at this time. */
  maxT?: number;
  /** Null fits the fleet and the course. */
  followedTrackId: number | null;
  onFollow(trackId: number | null): void;
  pills?: ReactNode;
  banners?: ReactNode;
  buttons?: ReactNode;
}

function getFleetBoats(
  { entries }: RaceRoom,
  tracks: FleetTracks,
  t: number,
  userId: string | undefined,
): FleetBoat[] {
  return entries.flatMap((entry) => {
    // A finisher's track ends on purpose, so she does not age like a boat that has lost signal.
    const pose = getBoatPose(
      tracks.get(entry.trackId),
      Math.min(t, (entry.finishT ?? Infinity) + TRACKING_GRACE_MS),
    );
    return pose ? { ...pose, entry, isOwn: entry.userId === userId } : [];
  });
}

export function FleetChart({
  room,
  tracks,
  t,
  maxT = Infinity,
  followedTrackId,
  onFollow,
  buttons,
  ...chart
}: FleetChartProps): ReactElement {
  const colours = useColours();
  const userId = useUser()?.id;
  const courseDrawing = useCourseDrawing(room.course);
  const boats = useMemo(
    () => getFleetBoats(room, tracks, Math.min(t, maxT), userId),
    [room, tracks, t, maxT, userId],
  );
  const hulls = useMemo(() => createFleetOverlay(boats, colours), [boats, colours]);
  const followed = boats.find(({ entry }) => entry.trackId === followedTrackId);
  const own = boats.find(({ isOwn }) => isOwn);

  // Trails and the fitted view change little within a second, and cost more than the hulls.
  const secondT = Math.floor(t / SECOND_MS) * SECOND_MS;
  const trails = useMemo(
    () => createTrailOverlay(room.entries, userId, tracks, Math.min(secondT, maxT), colours),
    [room, userId, tracks, secondT, maxT, colours],
  );
  const fleetBounds = useMemo(() => {
    const maxDistanceM = getCourseLengthM(room.course) + MAX_FIT_DISTANCE_M;
    const nearBoats = getFleetBoats(room, tracks, Math.min(secondT, maxT), userId).filter(
      (boat) => distanceM(boat, room.course.startA) <= maxDistanceM,
    );
    return boundsOf([...getCoursePoints(room.course), ...nearBoats]);
  }, [room, tracks, secondT, maxT, userId]);
  const subject = followed ? { lat: followed.lat, lon: followed.lon, zoom: FOLLOW_ZOOM } : fleetBounds;
  const viewport = useViewport(subject, { insets: FIT_INSETS, resumeOn: followedTrackId });

  function followBoat(trackId: number | null): void {
    onFollow(trackId);
    viewport.resume();
  }

  function handleTap(position: LatLon): void {
    const tapped = findTapped(boats, position, viewport.camera);
    if (tapped) followBoat(tapped.entry.trackId);
  }

  const boatsByPriority = [...new Set([own, followed, ...boats])].filter((boat) => boat !== undefined);
  return (
    <Chart
      {...chart}
      label="Map of the race"
      viewport={viewport}
      overlays={[courseDrawing.overlay, trails, hulls]}
      labels={[
        ...courseDrawing.labels.filter(({ kind }) => kind === "mark"),
        ...placeBoatLabels(boatsByPriority, viewport.camera, viewport.size),
      ]}
      onTap={handleTap}
      buttons={
        <>
          {own && (
            <RoundButton
              floating
              icon="locate"
              label="Follow me"
              active={followed === own && !viewport.dragged}
              onPress={() => followBoat(own.entry.trackId)}
            />
          )}
          <RoundButton
            floating
            icon="scan"
            label="Fit the fleet"
            active={!followed && !viewport.dragged}
            onPress={() => followBoat(null)}
          />
          {buttons}
        </>
      }
    />
  );
}
