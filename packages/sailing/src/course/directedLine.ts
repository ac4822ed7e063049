import { type LatLon, type Offset, offsetBetween } from "../geometry/earth";

/** Real finishers' tracks miss the end of a line by 3 to 7 m. */
export const LINE_EXTENSION_M = 10;

/** A start line, finish line or gate, which counts in one direction only. */
export class DirectedLine {
  private readonly lengthM: number;
  /** Unit vector from `endA` to `endB`. */
  private readonly direction: Offset;
  private sign = 1;

  /** `reference` lies on the side that a boat reaches by crossing ("ahead") or leaves ("behind"). */
  constructor(
    private readonly endA: LatLon,
    endB: LatLon,
    reference: LatLon,
    referenceSide: "ahead" | "behind",
  ) {
    const { eastM, northM } = offsetBetween(endA, endB);
    this.lengthM = Math.hypot(eastM, northM);
    this.direction = { eastM: eastM / this.lengthM, northM: northM / this.lengthM };
    const isReferenceAhead = this.getDistanceAheadM(reference) > 0;
    if (isReferenceAhead !== (referenceSide === "ahead")) this.sign = -1;
  }

  /** Perpendicular distance, negative behind the line. */
  getDistanceAheadM(position: LatLon): number {
    const { eastM, northM } = offsetBetween(this.endA, position);
    return this.sign * (northM * this.direction.eastM - eastM * this.direction.northM);
  }

  /** Distance along the line beyond its nearer end; 0 between the ends. */
  getDistanceOutsideM(position: LatLon): number {
    return this.getOverhangM(this.getDistanceAlongM(position));
  }

  /** Returns the fraction of the segment at which it crosses the line forwards, or null. */
  findCrossing(from: LatLon, to: LatLon): number | null {
    const toAheadM = this.getDistanceAheadM(to);
    if (toAheadM <= 0) return null;
    const fromAheadM = this.getDistanceAheadM(from);
    if (fromAheadM > 0) return null;
    const fraction = -fromAheadM / (toAheadM - fromAheadM);
    const alongM = this.getDistanceAlongM(from) * (1 - fraction) + this.getDistanceAlongM(to) * fraction;
    return this.getOverhangM(alongM) <= LINE_EXTENSION_M ? fraction : null;
  }

  private getDistanceAlongM(position: LatLon): number {
    const { eastM, northM } = offsetBetween(this.endA, position);
    return eastM * this.direction.eastM + northM * this.direction.northM;
  }

  private getOverhangM(alongM: number): number {
    return Math.max(0, -alongM, alongM - this.lengthM);
  }
}
