import { getElapsedS, getGuidance, getStartApproach, isStillRacing, SECOND_MS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { Figure } from "../../../design-system/Figure";
import { Column, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { space } from "../../../design-system/tokens";
import { stopwatch } from "../../../format/times";
import { NO_READING, type Reading } from "../../../format/units";
import { useWhileSeen } from "../../../platform/useWhileSeen";
import { useServerT } from "../../../api/useRoom";
import { useUnits } from "../../../preferences/usePreferences";
import { GuidancePanel } from "../../courses/GuidancePanel";
import { useCurrentFix } from "../../record/useCurrentFix";
import { useRecorder } from "../../record/useRecorder";
import { formatRemainingTime } from "../../timer/useCountdown";
import { findEntry } from "../participation";
import { isProvisional } from "../results/resultRows";
import { useRaceSession } from "../useRaceSession";
import type { RaceView } from "./raceView";

const COUNTDOWN_REFRESH_MS = 100;

function Heading({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <Column gap={2}>
      <Text variant="headline" role="heading">
        {title}
      </Text>
      <Text variant="caption" muted>
        {text}
      </Text>
    </Column>
  );
}

function LobbyHeader({ room: { race }, isHost, boat }: RaceView): ReactElement {
  const titles = { postponed: "Postponed", recalled: "General recall", abandoned: "Race abandoned" };
  const title = race.signal ? titles[race.signal] : "Waiting for the start";
  if (isHost)
    return (
      <Heading
        title={title}
        text="Invite the fleet, then start the sequence. Every phone counts down to the same gun."
      />
    );
  const hostText = `${race.hostName ?? "The host"} runs this race and starts the sequence.`;
  return (
    <Heading
      title={title}
      text={boat?.isEntered ? `${hostText} You will hear it, also with the phone in your pocket.` : hostText}
    />
  );
}

function formatTimeToBurn(timeToBurnS: number): Reading {
  const seconds = Math.round(Math.abs(timeToBurnS));
  return seconds < 100 ? { value: String(seconds), unit: "s" } : { value: stopwatch(seconds) };
}

function SequenceHeader({ room, boat }: RaceView): ReactElement {
  const units = useUnits();
  const remainingMs = room.race.gunT! - useServerT(COUNTDOWN_REFRESH_MS);
  const { boat: point } = useWhileSeen(useRecorder().live.state);
  const hasFix = useCurrentFix() !== null;
  const approach =
    boat?.isEntered && hasFix && point ? getStartApproach(room.course, point, remainingMs) : null;
  const timeToBurnS = approach?.timeToBurnS ?? null;
  return (
    <Row spread wrap style={{ alignItems: "flex-end", rowGap: 0 }}>
      <Figure size="hero" label="To the start" reading={{ value: formatRemainingTime(remainingMs) }} />
      {approach && (
        <Row gap={space.two} style={{ paddingBottom: space.half }}>
          <Figure
            label={approach.isOverLine ? "Over line" : "To line"}
            reading={units.distance(approach.distanceM)}
          />
          <Figure
            label={(timeToBurnS ?? 0) < 0 ? "Late by" : "To burn"}
            reading={timeToBurnS === null ? NO_READING : formatTimeToBurn(timeToBurnS)}
          />
        </Row>
      )}
    </Row>
  );
}

function RacingHeader({
  room,
  boat,
  userId,
  serverT,
  ownRank,
}: RaceView & { ownRank: number | null }): ReactElement {
  const { progress } = useWhileSeen(useRaceSession().ownProgress.state);
  const { boat: point } = useWhileSeen(useRecorder().live.state);
  const hasFix = useCurrentFix() !== null;
  const { entries, course } = room;
  const gunT = room.race.gunT!;
  const entry = findEntry(room, userId);
  const place = (
    <Figure
      label="Place"
      reading={ownRank === null ? NO_READING : { value: String(ownRank), unit: `/${entries.length}` }}
    />
  );

  const finishT = entry?.finishT ?? (boat?.isEntered ? progress.finishT : null);
  if (boat?.isEntered && entry && isStillRacing(entry) && finishT === null) {
    return (
      <GuidancePanel guidance={hasFix && point ? getGuidance(course, progress, point) : null}>
        {place}
      </GuidancePanel>
    );
  }
  const finishedCount = entries.filter(({ status }) => status === "finished").length;
  return (
    <Row spread style={{ alignItems: "flex-end" }}>
      {finishT === null ? (
        <Figure size="hero" label="Race time" reading={{ value: stopwatch((serverT - gunT) / SECOND_MS) }} />
      ) : (
        <Figure
          size="hero"
          label="You finished in"
          reading={{ value: stopwatch(getElapsedS({ startT: gunT, finishT })) }}
        />
      )}
      {finishT === null ? (
        <Figure label="Finished" reading={{ value: String(finishedCount), unit: `/${entries.length}` }} />
      ) : (
        place
      )}
    </Row>
  );
}

export function ResultsHeading({ room }: Pick<RaceView, "room">): ReactElement {
  if (room.race.gunT === null) return <Heading title="Race abandoned" text="There are no results." />;
  return isProvisional(room) ? (
    <Heading
      title="Provisional results"
      text="A boat's track has not arrived. It still counts if it comes within 48 hours."
    />
  ) : (
    <Heading title="Results" text="Times run from the gun. Tap a boat for her leg times." />
  );
}

/** The top of the sheet, which follows the race's phase. */
export function RaceHeader({ view, ownRank }: { view: RaceView; ownRank: number | null }): ReactElement {
  switch (view.phase) {
    case "lobby":
      return <LobbyHeader {...view} />;
    case "sequence":
      return <SequenceHeader {...view} />;
    case "racing":
      return <RacingHeader {...view} ownRank={ownRank} />;
    case "finished":
      return <ResultsHeading room={view.room} />;
  }
}
