import { StackActions, useNavigation } from "@react-navigation/native";
import { useConnectionPool } from "../../api/useRoom";
import { confirm } from "../../design-system/Confirm";
import { messages } from "../../messages/catalogue";
import { UserFacingError } from "../../messages/errors";
import { provided } from "../../platform/provided";
import { isRacing } from "./participation";
import type { RaceSession } from "./raceSession";

export const [RaceSessionContext, useRaceSession] = provided<RaceSession>("RaceSession");

/** Returns a function that resolves with true if the user is not racing, or agrees to retire. */
export function useConfirmLeavingRace(): () => Promise<boolean> {
  const raceSession = useRaceSession();
  return async () => {
    const { participation } = raceSession.state.getState();
    // Out of coverage, only the phone knows that she has finished.
    const hasFinished = raceSession.ownProgress.state.getState().progress.finishT !== null;
    if (!participation || !isRacing(participation) || hasFinished) return true;
    const consequence = `You get no result in the race on ${participation.room.course.name}.`;
    return confirm({ title: "Retire from your race?", consequence, yes: "Retire", no: "Keep racing" });
  };
}

/** Returns a function that switches the room's open race to a course, or starts the next race on it. */
export function useSetRaceCourse(): (ticket: string, courseId: string) => Promise<void> {
  const navigation = useNavigation();
  const raceSession = useRaceSession();
  const pool = useConnectionPool();
  return async (ticket, courseId) => {
    const { room } = pool.getConnection(ticket).state.getState();
    if (room?.kind !== "race") throw new UserFacingError(messages.roomGone);
    if (room.race.state === "finished") await raceSession.hostRace(courseId, room.race.id);
    else await raceSession.submitDecision(room, { type: "changeCourse", courseId });
    navigation.dispatch(StackActions.popTo("Race", { ticket }));
  };
}
