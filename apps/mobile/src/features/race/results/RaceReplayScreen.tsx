import type { StaticScreenProps } from "@react-navigation/native";
import type { RaceRoom } from "@tackwake/contracts";
import { MINUTE_MS, SECOND_MS } from "@tackwake/sailing";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "../../../design-system/Button";
import { Figure } from "../../../design-system/Figure";
import { Failed, Loading, Placard } from "../../../design-system/Placard";
import { readingColumn, usePagePadding } from "../../../design-system/Screen";
import { Segments } from "../../../design-system/Segments";
import { FixedSheet } from "../../../design-system/Sheet";
import { Slider } from "../../../design-system/Slider";
import { Column, Row } from "../../../design-system/Stack";
import { space } from "../../../design-system/tokens";
import { stopwatch } from "../../../format/times";
import { messages } from "../../../messages/catalogue";
import type { ArchivedRace } from "../../../storage/races";
import type { FleetTracks } from "../fleet/boatPose";
import { FleetChart } from "../fleet/FleetChart";
import { startFrameTimer } from "../fleet/frameTimer";
import { useRaceSession } from "../useRaceSession";
import { ArchivedRaceLoader } from "./ArchivedRaceLoader";

const FRAME_INTERVAL_MS = 100;
const RATE_OPTIONS = [5, 20, 60].map((value) => ({ value, label: `×${value}` }));

function ReplayPlayer({
  room,
  gunT,
  tracks,
}: {
  room: RaceRoom;
  gunT: number;
  tracks: FleetTracks;
}): ReactElement {
  const fromT = gunT - MINUTE_MS;
  const toT = Math.max(gunT, ...[...tracks.values()].map((positions) => positions.at(-1)!.t));
  const [t, setT] = useState(gunT);
  const [rate, setRate] = useState(20);
  const [isPaused, setIsPaused] = useState(true);
  const [followedTrackId, setFollowedTrackId] = useState<number | null>(null);
  const isPlaying = !isPaused && t < toT;
  useEffect(() => {
    if (!isPlaying) return;
    return startFrameTimer(FRAME_INTERVAL_MS, (elapsedMs) =>
      setT((previous) => Math.min(toT, previous + rate * elapsedMs)),
    );
  }, [isPlaying, rate, toT]);

  function togglePlayback(): void {
    if (t >= toT) setT(fromT);
    setIsPaused(isPlaying);
  }

  const raceTime = `${t < gunT ? "−" : ""}${stopwatch(Math.abs(t - gunT) / SECOND_MS)}`;
  return (
    <>
      <FleetChart
        room={room}
        tracks={tracks}
        t={t}
        followedTrackId={followedTrackId}
        onFollow={setFollowedTrackId}
      />
      <FixedSheet>
        <Column style={[readingColumn, usePagePadding(), { paddingTop: space.one }]}>
          <Figure label="Race time" reading={{ value: raceTime }} />
          <Slider
            label="Replay position"
            valueText={raceTime}
            fraction={(t - fromT) / (toT - fromT)}
            onChange={(fraction) => setT(fromT + fraction * (toT - fromT))}
          />
          <Row>
            <Column grow>
              <Segments label="Replay speed" options={RATE_OPTIONS} value={rate} onChange={setRate} />
            </Column>
            <Button
              look="primary"
              icon={isPlaying ? "pause" : "play"}
              label={isPlaying ? "Pause" : "Play"}
              style={{ minWidth: 112 }}
              onPress={togglePlayback}
            />
          </Row>
        </Column>
      </FixedSheet>
    </>
  );
}

function RaceReplay({ race }: { race: ArchivedRace }): ReactElement {
  const { archive } = useRaceSession();
  const { id, gunT } = race.room.race;
  const {
    data: tracks,
    error,
    refetch,
  } = useQuery({ queryKey: ["fleetTracks", id], queryFn: () => archive.readFleetTracks(race), gcTime: 0 });
  if (error) return <Failed error={error} retry={refetch} />;
  if (!tracks) return <Loading label="Loading the fleet's tracks" />;
  if (tracks.size === 0 || gunT === null) return <Placard icon="play-outline" {...messages.replayGone} />;
  return <ReplayPlayer room={race.room} gunT={gunT} tracks={tracks} />;
}

export function RaceReplayScreen({ route }: StaticScreenProps<{ raceId: string }>): ReactElement {
  return (
    <ArchivedRaceLoader raceId={route.params.raceId}>
      {(race) => <RaceReplay race={race} />}
    </ArchivedRaceLoader>
  );
}
