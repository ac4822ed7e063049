import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useUser } from "../../api/useAccount";
import { Banner } from "../../design-system/Banner";
import { Icon } from "../../design-system/Icon";
import { PressableCard } from "../../design-system/PressableCard";
import { Section } from "../../design-system/Section";
import { Column, Row } from "../../design-system/Stack";
import { Text } from "../../design-system/Text";
import { space } from "../../design-system/tokens";
import { messages } from "../../messages/catalogue";
import { useServices } from "../../platform/useServices";
import { useIsSeen } from "../../platform/useWhileSeen";
import type { ArchivedRace } from "../../storage/races";
import type { Participation } from "./participation";
import { RACES_KEY } from "./raceArchive";
import { formatRaceDate } from "./results/ArchivedRaceLoader";
import { getResultRows } from "./results/resultRows";
import { useRaceSession } from "./useRaceSession";

function formatOwnResult({ room, userId }: ArchivedRace): string {
  if (room.race.state !== "finished") return "Under way";
  if (room.race.gunT === null) return "Abandoned";
  const ownRow = getResultRows(room).find(({ entry }) => entry.userId === userId);
  if (!ownRow) return "Results";
  return ownRow.rank === null
    ? ownRow.result
    : `Place ${ownRow.rank} of ${room.entries.length} in ${ownRow.result}`;
}

function RaceCard({ race, onPress }: { race: ArchivedRace; onPress(): void }): ReactElement {
  return (
    <PressableCard onPress={onPress}>
      <Row gap={space.oneAndHalf}>
        <Icon name="flag" size={24} colour="tertiary" />
        <Column grow>
          <Text variant="strong">{`${race.room.course.name} · ${formatOwnResult(race)}`}</Text>
          <Text variant="caption" muted>
            {formatRaceDate(race, useServices().clock.now())}
          </Text>
        </Column>
        <Icon name="chevron-forward" colour="onSurfaceVariant" />
      </Row>
    </PressableCard>
  );
}

export function RecentRaces(): ReactElement | null {
  const navigation = useNavigation();
  const { archive } = useRaceSession();
  const userId = useUser()?.id ?? "";
  const { data: races } = useQuery({
    queryKey: [RACES_KEY, "recent", userId],
    queryFn: () => archive.listRecentRaces(userId),
    enabled: useIsSeen(),
  });
  if (!races?.length) return null;

  function openRace({ ticket, room: { race } }: ArchivedRace): void {
    if (race.state === "finished") navigation.navigate("RaceResults", { raceId: race.id });
    else navigation.navigate("Race", { ticket });
  }

  return (
    <Section title="Your races">
      <Column>
        {races.map((race) => (
          <RaceCard key={race.room.race.id} race={race} onPress={() => openRace(race)} />
        ))}
      </Column>
    </Section>
  );
}

export function TripRaces({ tripId }: { tripId: string }): ReactElement[] {
  const navigation = useNavigation();
  const { archive } = useRaceSession();
  const { data: races = [] } = useQuery({
    queryKey: [RACES_KEY, "tripId", tripId],
    queryFn: () => archive.listRaces("tripId", tripId),
  });
  return races.map((race) => (
    <RaceCard
      key={race.room.race.id}
      race={race}
      onPress={() => navigation.navigate("RaceResults", { raceId: race.room.race.id })}
    />
  ));
}

export function ActiveRaceBanner({
  participation: { ticket, room },
}: {
  participation: Participation;
}): ReactElement {
  const navigation = useNavigation();
  const message =
    room.race.state === "finished" ? messages.awaitingNextRace : messages.inRace(room.course.name);
  return (
    <Banner
      floating
      message={message}
      wayOut={{ label: "Open", onPress: () => navigation.navigate("Race", { ticket }) }}
    />
  );
}
