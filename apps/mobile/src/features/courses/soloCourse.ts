import type { CourseInput } from "@tackwake/contracts";
import { type CourseProgress, INITIAL_COURSE_PROGRESS, SoloTimer } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import { ActiveStateSlot } from "../../storage/activeState";
import type { Recording } from "../../storage/recording";
import type { FeatureContext } from "../featureContext";
import type { PointConsumer } from "../record/liveTrip";
import type { RecorderObserver } from "../record/recorder";
import { CourseAnnouncer } from "./courseAnnouncer";

export interface CourseSelection {
  course: CourseInput;
  /** The user under whom the time is posted. */
  userId: string;
}

/** Times and announces the course that is selected on Record. */
export class SoloCourse implements RecorderObserver {
  readonly state = createStore<{ selection: CourseSelection | null; progress: CourseProgress }>(() => ({
    selection: null,
    progress: INITIAL_COURSE_PROGRESS,
  }));
  private readonly slot: ActiveStateSlot<CourseSelection>;
  private courseAnnouncer: CourseAnnouncer | null = null;
  private hasCompletedRun = false;

  constructor(private readonly context: FeatureContext) {
    const { recorder, database } = context;
    this.slot = new ActiveStateSlot(database, "course");
    recorder.addObserver(this);
    recorder.live.addConsumerFactory(() => this.createConsumer());
    recorder.state.subscribe(({ recording }, previous) => {
      if (recording?.stoppedAt !== previous.recording?.stoppedAt) this.updateAudioDemand();
    });
  }

  async onRestore(): Promise<void> {
    const selection = await this.slot.readValue();
    if (selection) this.applySelection(selection);
  }

  async onSave({ tripId }: Recording): Promise<void> {
    await this.linkToTrip(tripId);
    await this.saveSelection(null);
  }

  /** A run already completed on the previous course stays with the trip. */
  async selectCourse(selection: CourseSelection | null): Promise<void> {
    await this.context.recorder.recoverState();
    const { recording } = this.context.recorder.state.getState();
    if (recording && this.hasCompletedRun) await this.linkToTrip(recording.tripId);
    await this.saveSelection(selection);
  }

  private async linkToTrip(tripId: string): Promise<void> {
    const { selection } = this.state.getState();
    if (!selection) return;
    await this.context.tripRepository.linkCourse({
      ...selection,
      tripId,
      raceId: "",
      fromT: null,
      toT: null,
    });
  }

  private async saveSelection(selection: CourseSelection | null): Promise<void> {
    if (selection === this.state.getState().selection) return;
    this.applySelection(selection);
    await this.slot.writeValue(selection);
  }

  private applySelection(selection: CourseSelection | null): void {
    this.courseAnnouncer = selection && new CourseAnnouncer(this.context.announcer, selection.course);
    this.hasCompletedRun = false;
    this.state.setState({ selection, progress: INITIAL_COURSE_PROGRESS });
    this.updateAudioDemand();
    void this.context.recorder.live.rebuildFigures();
  }

  private updateAudioDemand(): void {
    const { announcer, recorder } = this.context;
    void announcer.setDemand("course", this.courseAnnouncer !== null && recorder.getActiveTripId() !== null);
  }

  private createConsumer(): PointConsumer | null {
    const { selection } = this.state.getState();
    if (!selection) return null;
    const timer = new SoloTimer(selection.course);
    return {
      addPoint: (point) => timer.addPoint(point),
      publishResult: (boat) => {
        this.hasCompletedRun = timer.runs.length > 0;
        if (timer.progress !== this.state.getState().progress)
          this.state.setState({ progress: timer.progress });
        this.courseAnnouncer?.handleProgress(timer.progress, boat);
      },
    };
  }
}
