import type { Position, ServerEvent } from "@tackwake/contracts";
import { indexFrom, SECOND_MS } from "@tackwake/sailing";

export const TRAIL_DURATION_MS = 40 * SECOND_MS;

/** Adds the events' positions to `tracks`, dropping repeats and whatever is too old for a trail. */
export function addLivePositions(tracks: Map<number, Position[]>, events: readonly ServerEvent[]): void {
  for (const event of events) {
    if (event.type !== "position") continue;
    const positions = tracks.get(event.trackId) ?? [];
    const index = indexFrom(positions, event.t);
    if (positions[index]?.t !== event.t) positions.splice(index, 0, event);
    positions.splice(0, indexFrom(positions, positions.at(-1)!.t - TRAIL_DURATION_MS));
    tracks.set(event.trackId, positions);
  }
}
