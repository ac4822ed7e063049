import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { Failed, Loading, Placard } from "../../../design-system/Placard";
import { Screen } from "../../../design-system/Screen";
import { day, timeOfDay } from "../../../format/times";
import { messages } from "../../../messages/catalogue";
import { useServices } from "../../../platform/useServices";
import type { ArchivedRace } from "../../../storage/races";
import { RACES_KEY } from "../raceArchive";
import { useRaceSession } from "../useRaceSession";

export function formatRaceDate({ room: { race } }: ArchivedRace, now: number): string {
  const t = race.gunT ?? race.createdAt;
  return `Race ${race.raceNumber} · ${day(t, now)}, ${timeOfDay(t)}`;
}

interface ArchivedRaceLoaderProps {
  raceId: string;
  children(race: ArchivedRace): ReactElement;
}

/** A screen for a race that is stored on the phone, so it works offline. */
export function ArchivedRaceLoader({ raceId, children }: ArchivedRaceLoaderProps): ReactElement {
  const { archive } = useRaceSession();
  const { clock } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: [RACES_KEY, "id", raceId],
    queryFn: () => archive.listRaces("id", raceId),
  });
  const race = data?.[0];

  function renderContent(): ReactElement {
    if (race) return children(race);
    if (error) return <Failed error={error} retry={refetch} />;
    return data ? (
      <Placard icon="flag-outline" {...messages.replayGone} />
    ) : (
      <Loading label="Opening the race" />
    );
  }

  return (
    <Screen title={race?.room.course.name ?? "Race"} subtitle={race && formatRaceDate(race, clock.now())}>
      {renderContent()}
    </Screen>
  );
}
