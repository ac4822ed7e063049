import { type HostDecision, isDecisionAllowed, type RaceRoom } from "@tackwake/contracts";
import { getLegTimesS } from "@tackwake/sailing";
import type { ReactElement } from "react";
import { useUser } from "../../api/useAccount";
import { useConnectionPool } from "../../api/useRoom";
import { BottomModal } from "../../design-system/BottomModal";
import { Button } from "../../design-system/Button";
import { confirm } from "../../design-system/Confirm";
import { Text } from "../../design-system/Text";
import { LegTimes } from "../courses/LegTimes";
import { SetResultForm } from "./host/SetResultForm";
import { useRaceSession } from "./useRaceSession";

interface BoatModalProps {
  room: RaceRoom;
  trackId: number | null;
  onFollow?(trackId: number): void;
  onDecided?(): unknown;
  onClose(): void;
}

/** One boat's leg times, and what the host can decide about her. Renders nothing if `trackId` has no entry. */
export function BoatModal({
  room,
  trackId,
  onFollow,
  onDecided,
  onClose,
}: BoatModalProps): ReactElement | null {
  const raceSession = useRaceSession();
  const { serverClock } = useConnectionPool();
  const user = useUser();
  const { race, course, entries } = room;
  const entry = entries.find((candidate) => candidate.trackId === trackId);
  if (!entry) return null;

  const { userId, displayName } = entry;
  const canDecide = (type: HostDecision["type"]): boolean =>
    race.hostId === user?.id && isDecisionAllowed(type, race, serverClock.getServerT());
  const legTimesS =
    race.gunT === null
      ? []
      : getLegTimesS(race.gunT, {
          ...entry,
          finishT: entry.nextMark === course.marks.length ? entry.finishT : null,
        });

  async function submitDecision(decision: HostDecision): Promise<void> {
    await raceSession.submitDecision(room, decision);
    await onDecided?.();
    onClose();
  }

  async function removeBoat(): Promise<void> {
    const question = {
      title: `Remove ${displayName}?`,
      consequence: "She cannot join this race again.",
      yes: "Remove",
    };
    if (await confirm(question)) await submitDecision({ type: "removeBoat", userId });
  }

  function followBoat(): void {
    onFollow?.(trackId!);
    onClose();
  }

  return (
    <BottomModal title={displayName} onClose={onClose}>
      {legTimesS.length > 0 ? (
        <LegTimes legTimesS={legTimesS} markCount={course.marks.length} />
      ) : (
        <Text muted>She has not completed a leg.</Text>
      )}
      {onFollow && <Button icon="locate" label="Follow on the map" onPress={followBoat} />}
      {canDecide("setResult") && (
        <SetResultForm
          room={room}
          entry={entry}
          onSubmit={(result, finishT) => submitDecision({ type: "setResult", userId, result, finishT })}
        />
      )}
      {canDecide("removeBoat") && (
        <Button look="plain" icon="person-remove-outline" label="Remove from the race" onPress={removeBoat} />
      )}
    </BottomModal>
  );
}
