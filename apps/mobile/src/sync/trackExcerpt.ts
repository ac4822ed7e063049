import { MAX_UPLOADED_POSITIONS, type Position, toPosition } from "@tackwake/contracts";
import { during, isUsable } from "@tackwake/sailing";
import type { Database } from "../storage/database";
import { readFixes } from "../storage/fixes";
import type { TrackExcerpt } from "./uploads";

/** Empty if `excerpt` is null or its trip has been deleted. */
export async function readTrackExcerpt(
  database: Database,
  excerpt: TrackExcerpt | null,
): Promise<Position[]> {
  if (!excerpt) return [];
  const fixes = await readFixes(database, excerpt.tripId);
  const positions = fixes.filter(isUsable).map((fix) => toPosition(fix, excerpt.offsetMs));
  return during(positions, excerpt.fromT, excerpt.toT).slice(-MAX_UPLOADED_POSITIONS);
}
