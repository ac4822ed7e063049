import type { Guidance } from "@tackwake/sailing";
import type { ReactElement, ReactNode } from "react";
import { Figure } from "../../design-system/Figure";
import { Row } from "../../design-system/Stack";
import { space } from "../../design-system/tokens";
import { bearing } from "../../format/directions";
import { NO_READING } from "../../format/units";
import { useUnits } from "../../preferences/usePreferences";

export function formatTarget({ target, markNumber }: Pick<Guidance, "target" | "markNumber">): string {
  if (target === "start") return "Start line";
  if (target === "finish") return "Finish line";
  return target === "gate" ? `Gate ${markNumber} · Sail through` : `Mark ${markNumber} · Leave to ${target}`;
}

/** The next mark, its side, distance and bearing. `guidance` is null without a position. */
export function GuidancePanel({
  guidance,
  children,
}: {
  guidance: Guidance | null;
  children: ReactNode;
}): ReactElement {
  const units = useUnits();
  return (
    <Row spread wrap style={{ alignItems: "flex-end", rowGap: 0 }}>
      <Figure
        size="hero"
        label={guidance ? formatTarget(guidance) : "Waiting for GPS"}
        reading={guidance ? units.distance(guidance.distanceM) : NO_READING}
      />
      <Row gap={space.two} style={{ paddingBottom: space.half }}>
        <Figure label="Bearing" reading={guidance ? { value: bearing(guidance.bearingDeg) } : NO_READING} />
        {children}
      </Row>
    </Row>
  );
}
