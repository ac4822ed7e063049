import { useNavigation } from "@react-navigation/native";
import type { RaceRoom } from "@tackwake/contracts";
import type { ReactElement } from "react";
import { Button } from "../../../design-system/Button";
import { useServices } from "../../../platform/useServices";
import { useShareText } from "../../live/useShareSession";
import { formatResults } from "./resultRows";

export function ResultActions({
  room,
  hasReplay,
}: {
  room: RaceRoom;
  hasReplay: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const { clock } = useServices();
  const shareText = useShareText();
  if (room.race.gunT === null) return null;
  return (
    <>
      {room.race.state === "finished" && (
        <Button grow label="Share results" onPress={() => shareText(formatResults(room, clock.now()))} />
      )}
      {hasReplay && (
        <Button
          grow
          label="Replay"
          onPress={() => navigation.navigate("RaceReplay", { raceId: room.race.id })}
        />
      )}
    </>
  );
}
