import { watchLinkModule } from "../../../modules/watch-link";
import type { Clock } from "./clock";

export const deviceClock: Clock = { now: Date.now, getUptimeMs: () => watchLinkModule.getUptimeMs() };
