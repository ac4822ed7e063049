import type { ReactElement } from "react";
import { Button } from "../../../design-system/Button";
import { Column, Row } from "../../../design-system/Stack";
import { Text } from "../../../design-system/Text";
import { space } from "../../../design-system/tokens";
import { StartSequenceButton } from "../host/StartSequenceButton";
import { findEntry } from "../participation";
import { ResultActions } from "../results/ResultActions";
import { useConfirmLeavingRace, useRaceSession } from "../useRaceSession";
import type { RaceView } from "./raceView";

function canJoin({ phase, boat, room, userId }: RaceView): boolean {
  return phase !== "finished" && !boat?.isEntered && findEntry(room, userId)?.status !== "finished";
}

export function hasFooter(view: RaceView): boolean {
  return canJoin(view) || view.phase === "finished" || (view.isHost && view.phase === "lobby");
}

export function RaceFooter({ view }: { view: RaceView }): ReactElement {
  const raceSession = useRaceSession();
  const confirmLeavingRace = useConfirmLeavingRace();
  const { ticket, room, phase, isHost, userId } = view;

  async function joinRace(): Promise<void> {
    if (await confirmLeavingRace()) await raceSession.joinRace(ticket, room);
  }

  if (phase === "finished") {
    return (
      <Row>
        <ResultActions room={room} hasReplay={findEntry(room, userId) !== undefined} />
        {isHost && (
          <Button
            grow
            look="primary"
            label="Race again"
            onPress={() => raceSession.hostRace(room.course.id, room.race.id)}
          />
        )}
      </Row>
    );
  }
  return (
    <Column gap={space.one}>
      {canJoin(view) && (
        <Text variant="small" muted>
          You are only watching. Joining starts your recording. Everyone signed in with the code sees your
          track, and the other sailors' phones keep it for 48 hours.
        </Text>
      )}
      <Row>
        {canJoin(view) && (
          <Button grow look={isHost ? "tonal" : "primary"} label="Join the race" onPress={joinRace} />
        )}
        {isHost && phase === "lobby" && <StartSequenceButton room={room} />}
      </Row>
    </Column>
  );
}
