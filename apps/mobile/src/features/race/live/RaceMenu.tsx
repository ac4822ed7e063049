import { useNavigation } from "@react-navigation/native";
import { isDecisionAllowed } from "@tackwake/contracts";
import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { APP_LINK_BASE, formatRoomLink } from "../../../api/links";
import { confirm } from "../../../design-system/Confirm";
import { type MenuChoice, MoreMenu } from "../../../design-system/MoreMenu";
import { isRacing } from "../participation";
import { useConfirmLeavingRace, useRaceSession } from "../useRaceSession";
import type { RaceView } from "./raceView";

const SIGNALS = [
  {
    type: "postpone",
    label: "Postpone",
    icon: "pause-outline",
    consequence: "The countdown stops on every phone.",
  },
  {
    type: "recall",
    label: "General recall",
    icon: "refresh-outline",
    consequence: "This start and every rounding since are void.",
  },
  {
    type: "end",
    label: "End the race",
    icon: "flag-outline",
    consequence: "Boats that have not finished are scored DNF.",
  },
  {
    type: "abandon",
    label: "Abandon",
    icon: "close-circle-outline",
    consequence: "The race ends with no results.",
  },
] as const;

export async function openRaceInApp(ticket: string): Promise<void> {
  await Linking.openURL(formatRoomLink(APP_LINK_BASE, { kind: "race", ticket }));
}

export function RaceMenu({ view }: { view: RaceView }): ReactElement | null {
  const navigation = useNavigation();
  const raceSession = useRaceSession();
  const confirmLeavingRace = useConfirmLeavingRace();
  const { room, ticket, serverT, isHost, phase } = view;

  const choices: MenuChoice[] = [];
  if (isHost && (phase === "lobby" || phase === "finished")) {
    choices.push({
      label: phase === "lobby" ? "Change course" : "Race again on another course",
      icon: "map-outline",
      onPress: () => navigation.navigate("RaceCourse", { ticket, course: room.course }),
    });
  }
  for (const { type, label, icon, consequence } of SIGNALS) {
    if (!isHost || !isDecisionAllowed(type, room.race, serverT)) continue;
    const submitSignal = async (): Promise<void> => {
      if (await confirm({ title: `${label}?`, consequence, yes: label }))
        await raceSession.submitDecision(room, { type });
    };
    choices.push({ label, icon, onPress: submitSignal });
  }
  if (isRacing(view)) {
    choices.push({
      label: "Retire",
      icon: "exit-outline",
      onPress: async () => (await confirmLeavingRace()) && raceSession.retireBoat(),
    });
  } else if (view.boat) {
    choices.push({
      label: "Skip the next races",
      icon: "exit-outline",
      onPress: () => raceSession.leaveRace(),
    });
  }
  if (Platform.OS === "web") {
    choices.push({
      label: "Open in the app",
      icon: "phone-portrait-outline",
      onPress: () => openRaceInApp(ticket),
    });
  }
  return choices.length > 0 ? <MoreMenu choices={choices} /> : null;
}
