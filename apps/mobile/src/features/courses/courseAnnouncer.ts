import {
  type CourseGeometry,
  type CourseProgress,
  compassDeg,
  getGuidance,
  type Guidance,
  type LatLon,
} from "@tackwake/sailing";
import { ALERT, type Announcement, type Announcer, CONFIRMATION } from "../../platform/sound/announcer";

const CALL_DISTANCES_M = [200, 50];

type Progress = CourseProgress & { isOverEarly?: boolean };

function formatGuidance({ target, markNumber, distanceM, bearingDeg }: Guidance): string {
  const names = {
    start: "Startlinie",
    finish: "Ziel",
    gate: `Tor ${markNumber}`,
    port: `Tonne ${markNumber} an Backbord`,
    starboard: `Tonne ${markNumber} an Steuerbord`,
  };
  return `${names[target]}, ${Math.round(distanceM / 10) * 10} Meter, ${compassDeg(Math.round(bearingDeg))} Grad`;
}

function getProgressAnnouncement(
  previous: Progress,
  progress: Progress,
  guidance: Guidance,
): Announcement | null {
  if (progress.finishT !== null)
    return progress.finishT === previous.finishT ? null : { ...CONFIRMATION, words: "Im Ziel" };
  if (progress.isOverEarly && !previous.isOverEarly)
    return { ...ALERT, words: "Frühstart. Zurück hinter die Linie" };
  const roundedCount = progress.roundingTimes.length;
  if (progress.isMarkMissed && !previous.isMarkMissed) {
    return { ...ALERT, words: `Tonne ${roundedCount + 1} nicht gerundet` };
  }
  if (roundedCount > previous.roundingTimes.length) {
    return { ...CONFIRMATION, words: `Gerundet. ${formatGuidance(guidance)}` };
  }
  const hasStarted = progress.startT !== null && progress.startT !== previous.startT;
  return hasStarted ? { ...CONFIRMATION, words: `Gestartet. ${formatGuidance(guidance)}` } : null;
}

/** Guides a sailor who cannot see the screen, by sound, haptics and German speech. */
export class CourseAnnouncer {
  private previous: Progress | null = null;
  /** The smallest distance to the current target at which a call was due or made. */
  private calledDistanceM = Infinity;

  constructor(
    private readonly announcer: Announcer,
    private readonly course: CourseGeometry,
  ) {}

  /** The first call only sets the baseline, so a relaunch repeats no announcement. */
  handleProgress(progress: Progress, boat: LatLon | null): void {
    const { previous } = this;
    this.previous = progress;
    if (!boat) return;
    const guidance = getGuidance(this.course, progress, boat);
    const announcement =
      previous && (getProgressAnnouncement(previous, progress, guidance) ?? this.getDistanceCall(guidance));
    if (announcement || !previous) this.calledDistanceM = guidance.distanceM;
    if (announcement) this.announcer.playAnnouncement(announcement);
  }

  private getDistanceCall(guidance: Guidance): Announcement | null {
    const isDue = CALL_DISTANCES_M.some(
      (limitM) => guidance.distanceM <= limitM && this.calledDistanceM > limitM,
    );
    return isDue && guidance.target !== "start" ? { words: formatGuidance(guidance) } : null;
  }
}
