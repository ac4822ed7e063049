import { mean } from "../series";
import type { Maneuver, ManeuverType } from "./maneuver";

export interface ManeuverSummary {
  count: number;
  /** Averages; null where there is nothing to average. */
  retentionPct: number | null;
  lostM: number | null;
}

export function summariseManeuvers(maneuvers: readonly Maneuver[], type: ManeuverType): ManeuverSummary {
  const ofType = maneuvers.filter((maneuver) => maneuver.type === type);
  const lossesM = ofType.flatMap(({ lostM }) => lostM ?? []);
  return {
    count: ofType.length,
    retentionPct: ofType.length > 0 ? mean(ofType.map(({ retentionPct }) => retentionPct)) : null,
    lostM: lossesM.length > 0 ? mean(lossesM) : null,
  };
}
