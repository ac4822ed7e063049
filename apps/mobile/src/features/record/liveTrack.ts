import { Heatmap, type HeatRun, type TrackPoint } from "@tackwake/sailing";

const POINTS_PER_PIECE = 60;
const PIECES_PER_HOUR = 60;

export type TrackParts = Record<"pastHours" | "thisHour" | "thisMinute", HeatRun[]>;

/**
 * The growing heatmap, in three parts: past hours, this hour, this minute. The map is sent only
 * the parts that changed, so a fix costs as little in the tenth hour as in the first.
 */
export class LiveTrack {
  private readonly heatmap = new Heatmap();
  private pastHours: HeatRun[] = [];
  private thisHour: HeatRun[] = [];
  private count = 0;

  push(point: TrackPoint): void {
    this.heatmap.push(point);
    if (++this.count % POINTS_PER_PIECE > 0) return;
    this.thisHour = this.thisHour.concat(this.heatmap.cut());
    if (this.count % (POINTS_PER_PIECE * PIECES_PER_HOUR) > 0) return;
    this.pastHours = this.pastHours.concat(this.thisHour);
    this.thisHour = [];
  }

  /** A part that has not changed is the same array as before. */
  get parts(): TrackParts {
    const thisMinute = this.heatmap.runs.map((run) => ({ ...run, line: [...run.line] }));
    return { pastHours: this.pastHours, thisHour: this.thisHour, thisMinute };
  }
}
