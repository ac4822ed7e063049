export interface Timed {
  /** Milliseconds since 1970, UTC. */
  t: number;
}

export interface TimeSpan {
  fromT: number;
  toT: number;
}

/** The index of the first item at or after `t`, or the length if there is none. */
export function indexFrom(series: readonly Timed[], t: number): number {
  let low = 0;
  let high = series.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (series[middle]!.t < t) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function nearestInTime<T extends Timed>(series: readonly T[], t: number): T | undefined {
  const index = indexFrom(series, t);
  const before = series[index - 1];
  const after = series[index];
  return before && (!after || t - before.t < after.t - t) ? before : after;
}

/** Both ends are included. */
export function during<T extends Timed>(series: readonly T[], fromT: number, toT: number): T[] {
  return series.slice(indexFrom(series, fromT), indexFrom(series, Math.floor(toT) + 1));
}

export function mean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function median(values: readonly number[]): number {
  const sorted = Float64Array.from(values).sort();
  return (sorted[(sorted.length - 1) >> 1]! + sorted[sorted.length >> 1]!) / 2;
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}
