import { MOVING_KN, type TrackPoint } from "../track/fix";
import { knots, SECOND_MS } from "../units";
import { TopSpeed } from "./topSpeed";

export interface TripStatistics {
  distanceM: number;
  durationS: number;
  maxSpeedKn: number;
  avgSpeedKn: number;
}

/** The boat's log: distance, time and speeds so far. */
export class TripLog {
  private readonly top = new TopSpeed();
  private firstT: number | undefined;
  private lastT = 0;
  private distanceM = 0;
  private movingM = 0;
  private movingMs = 0;

  push(point: TrackPoint): void {
    if (this.firstT === undefined) this.firstT = point.t;
    else this.addStep(point, point.t - this.lastT);
    this.lastT = point.t;
  }

  get statistics(): TripStatistics {
    const avgSpeedKn = this.movingMs > 0 ? knots(this.movingM, this.movingMs) : 0;
    return {
      distanceM: this.distanceM,
      durationS: Math.round((this.lastT - (this.firstT ?? 0)) / SECOND_MS),
      // A track too short or sparse to show a burst still proves that she reached her average.
      maxSpeedKn: Math.max(this.top.speedKn, avgSpeedKn),
      avgSpeedKn,
    };
  }

  private addStep(point: TrackPoint, stepMs: number): void {
    const { stepM, speedKn, afterGap } = point;
    this.top.push(point);
    this.distanceM += stepM;
    // Her speed at the end of a gap says nothing about the time within it.
    if ((afterGap ? knots(stepM, stepMs) : speedKn) < MOVING_KN) return;
    this.movingM += stepM;
    this.movingMs += stepMs;
  }
}
