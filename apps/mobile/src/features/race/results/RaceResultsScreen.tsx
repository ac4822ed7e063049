import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { Button } from "../../../design-system/Button";
import { Placard } from "../../../design-system/Placard";
import { readingColumn, usePagePadding } from "../../../design-system/Screen";
import { Column, Row } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import type { ArchivedRace } from "../../../storage/races";
import { BoatList } from "../BoatList";
import { BoatModal } from "../BoatModal";
import { ResultsHeading } from "../live/RaceHeader";
import { useRaceSession } from "../useRaceSession";
import { ArchivedRaceLoader } from "./ArchivedRaceLoader";
import { ResultActions } from "./ResultActions";
import { getResultRows } from "./resultRows";

function RaceResults({ race }: { race: ArchivedRace }): ReactElement {
  const { room, ticket, tripId, userId } = race;
  const navigation = useNavigation();
  const padding = usePagePadding();
  const { archive } = useRaceSession();
  const [selectedTrackId, setSelectedTrackId] = useState<number | null>(null);
  // Offline, or once the server has deleted the race, the stored results stand.
  const { refetch, isSuccess: isOnServer } = useQuery({
    queryKey: ["raceRefresh", room.race.id],
    queryFn: () => archive.refreshRace(race).then(() => true),
  });
  const openRace = (
    <Button
      grow
      look="primary"
      label="Open the race"
      onPress={() => navigation.navigate("Race", { ticket })}
    />
  );
  const actions = <ResultActions room={room} hasReplay={tripId !== null} />;

  if (room.race.state !== "finished") {
    return (
      <Placard
        icon="flag-outline"
        title="No results yet."
        advice="The race was still under way when this phone last heard of it."
      >
        {isOnServer && openRace}
        {actions}
      </Placard>
    );
  }
  return (
    <Column grow gap={space.one} style={readingColumn}>
      <Column style={{ paddingHorizontal: space.two }}>
        <ResultsHeading room={room} />
      </Column>
      <BoatList rows={getResultRows(room)} emptyText="" onSelect={setSelectedTrackId} />
      <Row style={padding}>
        {actions}
        {isOnServer && room.race.hostId === userId && openRace}
      </Row>
      <BoatModal
        room={room}
        trackId={selectedTrackId}
        onDecided={refetch}
        onClose={() => setSelectedTrackId(null)}
      />
    </Column>
  );
}

export function RaceResultsScreen({ route }: StaticScreenProps<{ raceId: string }>): ReactElement {
  return (
    <ArchivedRaceLoader raceId={route.params.raceId}>
      {(race) => <RaceResults race={race} />}
    </ArchivedRaceLoader>
  );
}
