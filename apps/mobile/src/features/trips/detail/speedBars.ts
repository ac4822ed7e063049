import { indexFrom, knots, type TimeSpan, type TrackPoint } from "@tackwake/sailing";

/** The average speed in each of `count` equal stretches of time. */
export function speedBars(points: readonly TrackPoint[], { fromT, toT }: TimeSpan, count: number): number[] {
  const barMs = (toT - fromT) / count;
  return Array.from({ length: count }, (_, bar) => {
    const first = indexFrom(points, fromT + bar * barMs);
    const end = indexFrom(points, fromT + (bar + 1) * barMs);
    if (end === first) {
      const [before, after] = [points[first - 1], points[first]];
      return before && after ? knots(after.stepM, after.t - before.t) : 0;
    }
    let sumKn = 0;
    for (let index = first; index < end; index++) sumKn += points[index]!.speedKn;
    return sumKn / (end - first);
  });
}
