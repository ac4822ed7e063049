import type {
  GpsMode,
  LocationAccess,
  LocationService,
  ReceiveFixes,
} from "@tackwake/mobile/src/platform/location/locationService";
import { type Fix, MINUTE_MS } from "@tackwake/sailing";
import { type ActiveCourse, CourseRoute } from "../simulator/courseRoute";
import { DaySail, replay } from "../simulator/routes";
import type { World } from "../simulator/world";

/** When the clock skips further than this, the boat does not sail the time in between. */
const LONGEST_CATCH_UP_MS = 15 * MINUTE_MS;

/** A receiver on the simulated boat. On the "device" route it hands over to the real one. */
export class SimulatedLocation implements LocationService {
  private mode: GpsMode = "off";
  private receive: ReceiveFixes | null = null;
  private daySail: DaySail | null = null;
  private readonly courseRoute: CourseRoute;
  private sailedUntil: number | null = null;

  constructor(
    private readonly world: World,
    private readonly real: LocationService,
  ) {
    this.courseRoute = new CourseRoute(world);
  }

  private get isReal(): boolean {
    return this.world.controls.getState().route === "device";
  }

  async access(): Promise<LocationAccess> {
    const { permission, precise, switchedOn } = this.world.controls.getState();
    return this.isReal ? this.real.access() : { permission, precise, switchedOn };
  }

  async ask(): Promise<void> {
    if (this.isReal) return this.real.ask();
    this.world.controls.setState(({ permission }) =>
      permission === "unasked" ? { permission: "always" } : {},
    );
  }

  /** As if the sailor had mended things there. */
  readonly openSettings = async (page: "app" | "location"): Promise<void> => {
    if (this.isReal) return this.real.openSettings?.(page);
    this.world.controls.setState(
      page === "app" ? { permission: "always", precise: true } : { switchedOn: true },
    );
  };

  async run(mode: GpsMode, receive: ReceiveFixes): Promise<void> {
    this.mode = mode;
    this.receive = receive;
    this.world.observed.setState({ gpsMode: mode });
    const onDevClock = (fix: Fix): Fix => ({
      ...fix,
      t: fix.t + this.world.getTime() - Date.now(),
    });
    await this.real.run(this.isReal ? mode : "off", (fixes) => receive(fixes.map(onDevClock)));
  }

  async advanceToPresent(isRecording: boolean, activeCourse: ActiveCourse | null): Promise<void> {
    const { controls } = this.world;
    const now = this.world.getTime();
    const fromT = Math.max(this.sailedUntil ?? now, now - LONGEST_CATCH_UP_MS);
    this.sailedUntil = now;
    if (isRecording && controls.getState().replayStartT === null)
      controls.setState({ replayStartT: now + 1 });

    const fixes = this.generateFixes(activeCourse, fromT, now);
    const { gpsSignal, switchedOn, precise, locked } = controls.getState();
    const listening = this.mode === "background" || (this.mode === "screenOn" && !locked);
    if (!listening || !gpsSignal || !switchedOn) return;
    await this.receive?.(precise ? fixes : fixes.map((fix) => ({ ...fix, accuracyM: 2000 })));
  }

  private generateFixes(activeCourse: ActiveCourse | null, fromT: number, toT: number): Fix[] {
    const { controls, gpx, sail } = this.world;
    const { route, replayStartT } = controls.getState();
    const { fixes: recorded } = gpx.getState();
    if (route === "device") return [];
    if (route === "gpx" && recorded.length > 0)
      return replay(recorded, replayStartT).fixesBetween(fromT, toT);

    if (route === "course" && activeCourse) {
      this.daySail = null;
      return this.courseRoute.generateFixes(activeCourse, fromT, toT);
    }
    this.courseRoute.resetPilot();
    this.daySail ??= new DaySail(() => controls.getState().breeze, sail.getState());
    const fixes = this.daySail.fixesBetween(fromT, toT);
    if (fixes.length > 0) sail.setState(this.daySail.progress);
    return fixes;
  }
}
