import { INITIAL_RACE_PROGRESS, type RaceProgress, RaceScorer } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { CourseAnnouncer } from "../courses/courseAnnouncer";
import type { FeatureContext } from "../featureContext";
import type { PointConsumer } from "../record/liveTrip";
import type { Participation } from "./participation";

/** Scores the user's own boat on the phone, so that guidance is instant and works out of coverage. */
export class OwnRaceProgress {
  /** Its times are on the server's clock. */
  readonly state = createStore<{ progress: RaceProgress }>(() => ({ progress: INITIAL_RACE_PROGRESS }));
  private scoringKey = "";
  private createConsumer: () => PointConsumer | null = () => null;

  constructor(private readonly context: FeatureContext) {
    context.recorder.live.addConsumerFactory(() => this.createConsumer());
  }

  /** Rescores the trip if the gun or the boat's clock offset has changed. */
  setParticipation(participation: Participation | null): void {
    const boat = participation?.boat;
    const gunT = boat?.isEntered ? participation!.room.race.gunT : null;
    const offsetMs = boat?.fixOffsetMs ?? 0;
    const scoringKey = gunT === null ? "" : `${gunT}:${offsetMs}`;
    if (scoringKey === this.scoringKey) return;
    this.scoringKey = scoringKey;
    this.createConsumer =
      gunT === null ? () => null : this.createConsumerFactory(participation!, gunT, offsetMs);
    this.state.setState({ progress: INITIAL_RACE_PROGRESS });
    void this.context.recorder.live.rebuildFigures();
  }

  private createConsumerFactory(
    { room, boat: ownBoat }: Participation,
    gunT: number,
    offsetMs: number,
  ): () => PointConsumer {
    const courseAnnouncer = new CourseAnnouncer(this.context.announcer, room.course);
    return () => {
      const scorer = new RaceScorer(room.course, gunT);
      return {
        addPoint(point) {
          const t = point.t + offsetMs;
          if (t >= ownBoat!.trackedFromT) scorer.addPoint({ ...point, t });
        },
        publishResult: (boat) => {
          if (scorer.progress !== this.state.getState().progress)
            this.state.setState({ progress: scorer.progress });
          courseAnnouncer.handleProgress(scorer.progress, boat);
        },
      };
    };
  }
}
