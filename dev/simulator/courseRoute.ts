import type { Runtime } from "@tackwake/mobile/src/shell/runtime";
import type { CourseGeometry, Fix } from "@tackwake/sailing";
import { CoursePilot } from "./coursePilot";
import type { World } from "./world";

export interface ActiveCourse {
  course: CourseGeometry & { id: string };
  isRace: boolean;
  gunT: number | null;
}

/** The course that the app has selected or is racing on. */
export function getActiveCourse({ soloCourse, raceSession }: Runtime): ActiveCourse | null {
  const { participation } = raceSession.state.getState();
  if (participation?.boat)
    return { course: participation.room.course, isRace: true, gunT: participation.room.race.gunT };
  const { selection } = soloCourse.state.getState();
  return selection && { course: selection.course, isRace: false, gunT: null };
}

/** Sails the simulated boat round the app's active course. */
export class CourseRoute {
  private pilot: CoursePilot | null = null;
  private pilotKey = "";

  constructor(private readonly world: World) {}

  resetPilot(): void {
    this.pilotKey = "";
  }

  generateFixes({ course, isRace, gunT }: ActiveCourse, fromT: number, toT: number): Fix[] {
    const { controls, sail } = this.world;
    const { skipsMarks } = controls.getState();
    const pilotKey = [course.id, isRace, skipsMarks].join();
    if (!this.pilot || pilotKey !== this.pilotKey) {
      this.pilotKey = pilotKey;
      this.pilot = new CoursePilot(
        course,
        () => controls.getState().breeze,
        { seed: fromT % 1000, skipsMarks },
        sail.getState().pose,
      );
      if (!isRace) this.pilot.startSoloRun();
    }
    this.pilot.setGun(gunT);
    const fixes = this.pilot.fixesBetween(fromT, toT);
    if (fixes.length > 0) sail.setState({ pose: this.pilot.pose });
    return fixes;
  }
}
