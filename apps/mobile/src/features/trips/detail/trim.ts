import { clamp, indexFrom, nearestInTime, type TimeSpan, type TrackPoint } from "@tackwake/sailing";

export type TrimEnd = keyof TimeSpan;

export function nearerEnd({ fromT, toT }: TimeSpan, t: number): TrimEnd {
  return t < (fromT + toT) / 2 ? "fromT" : "toT";
}

/** Moves one end to the nearest point, always leaving two points or more. */
export function moveEnd(points: readonly TrackPoint[], span: TimeSpan, end: TrimEnd, t: number): TimeSpan {
  const [earliestT, latestT] =
    end === "fromT"
      ? [-Infinity, points[indexFrom(points, span.toT) - 1]!.t]
      : [points[indexFrom(points, span.fromT) + 1]!.t, Infinity];
  return { ...span, [end]: clamp(nearestInTime(points, t)!.t, earliestT, latestT) };
}

/** Moves one end by at least `byMs`, so that it also steps over a gap. */
export function nudgeEnd(
  points: readonly TrackPoint[],
  span: TimeSpan,
  end: TrimEnd,
  byMs: number,
): TimeSpan {
  const index = byMs > 0 ? indexFrom(points, span[end] + byMs) : indexFrom(points, span[end] + byMs + 1) - 1;
  return moveEnd(points, span, end, points[clamp(index, 0, points.length - 1)]!.t);
}
