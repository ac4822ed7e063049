import type { StaticScreenProps } from "@react-navigation/native";
import { getRacePhase, type RaceRoom, type User } from "@tackwake/contracts";
import { SECOND_MS } from "@tackwake/sailing";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";
import type { ConnectionState } from "../../../api/roomConnection";
import { useRoom, useServerT } from "../../../api/useRoom";
import { BottomModal } from "../../../design-system/BottomModal";
import { Button, RoundButton } from "../../../design-system/Button";
import { formatCode } from "../../../design-system/CodeField";
import { MapLayout } from "../../../design-system/MapLayout";
import { Screen } from "../../../design-system/Screen";
import { TouchLock } from "../../../design-system/TouchLock";
import { counted } from "../../../messages/catalogue";
import { useWhileSeen } from "../../../platform/useWhileSeen";
import { useUnits } from "../../../preferences/usePreferences";
import { Invitation } from "../../live/Invitation";
import { RoomPlaceholder } from "../../live/RoomPlaceholder";
import { SignInGate } from "../../profile/SignInGate";
import { BoatList } from "../BoatList";
import { BoatModal } from "../BoatModal";
import type { FleetTracks } from "../fleet/boatPose";
import { useRaceSession } from "../useRaceSession";
import { getFleetRows } from "./fleetRows";
import { LiveFleetChart } from "./LiveFleetChart";
import { hasFooter, RaceFooter } from "./RaceFooter";
import { RaceHeader } from "./RaceHeader";
import { openRaceInApp, RaceMenu } from "./RaceMenu";
import { PhasePill, RaceBanners } from "./RaceStatus";
import type { RaceView } from "./raceView";
import { useFleetTracks } from "./useFleetTracks";

interface LiveRaceProps {
  ticket: string;
  user: User;
  room: RaceRoom;
  tracks: FleetTracks;
  connectionStatus: ConnectionState["status"];
}

function LiveRace({ ticket, user, room, tracks, connectionStatus }: LiveRaceProps): ReactElement {
  const { race, course, entries } = room;
  const units = useUnits();
  const serverT = useServerT(SECOND_MS);
  const { participation } = useWhileSeen(useRaceSession().state);
  const boat = participation?.boat?.raceId === race.id ? participation.boat : null;
  const isHost = race.hostId === user.id;
  const view: RaceView = {
    ticket,
    room,
    connectionStatus,
    serverT,
    phase: getRacePhase(race, serverT),
    userId: user.id,
    isHost,
    boat,
  };

  const [followedTrackId, setFollowedTrackId] = useState<number | null>(null);
  const [selectedTrackId, setSelectedTrackId] = useState<number | null>(null);
  const [isInviting, setIsInviting] = useState(
    isHost && race.state === "open" && race.raceNumber === 1 && entries.length === 0,
  );
  const rows = getFleetRows(view, tracks, units);

  return (
    <Screen
      title={course.name}
      subtitle={`Race ${race.raceNumber} · Code ${formatCode(race.code)} · ${counted(entries.length, "boat")}`}
      actions={
        <>
          <RoundButton icon="person-add-outline" label="Invite" onPress={() => setIsInviting(true)} />
          <RaceMenu view={view} />
        </>
      }
    >
      <MapLayout
        map={
          <LiveFleetChart
            room={room}
            tracks={tracks}
            followedTrackId={followedTrackId}
            onFollow={setFollowedTrackId}
            pills={<PhasePill view={view} />}
            banners={<RaceBanners view={view} />}
            buttons={<TouchLock floating />}
          />
        }
        header={
          <RaceHeader
            view={view}
            ownRank={rows.find(({ entry }) => entry.userId === user.id)?.rank ?? null}
          />
        }
        bodyFraction={view.phase === "finished" ? 0.4 : 0.22}
        footer={hasFooter(view) && <RaceFooter view={view} />}
      >
        <BoatList
          rows={rows}
          emptyText={view.phase === "finished" ? "" : "No boat has joined yet."}
          onSelect={setSelectedTrackId}
        />
      </MapLayout>
      <BoatModal
        room={room}
        trackId={selectedTrackId}
        onFollow={setFollowedTrackId}
        onClose={() => setSelectedTrackId(null)}
      />
      {isInviting && (
        <BottomModal title="Invite to this race" onClose={() => setIsInviting(false)}>
          <Invitation kind="race" code={race.code} ticket={ticket} />
        </BottomModal>
      )}
    </Screen>
  );
}

function ConnectedRace({ ticket, user }: { ticket: string; user: User }): ReactElement {
  const { status, room: liveRoom, connection } = useRoom(ticket);
  // After a relaunch out of coverage, the stored race still gives the course and the guidance.
  const { participation } = useWhileSeen(useRaceSession().state);
  const room = liveRoom ?? (participation?.ticket === ticket ? participation.room : null);
  // Collected here, because the snapshot's positions can arrive before the race has rendered.
  const tracks = useFleetTracks(connection);
  if (room?.kind === "race" && status !== "notFound") {
    return (
      <LiveRace
        key={room.race.id}
        ticket={ticket}
        user={user}
        room={room}
        tracks={tracks}
        connectionStatus={status}
      />
    );
  }
  return (
    <Screen title="Race">
      <RoomPlaceholder status={room ? "notFound" : status} />
    </Screen>
  );
}

export function RaceScreen({ route }: StaticScreenProps<{ ticket: string }>): ReactElement {
  return (
    <SignInGate
      screenTitle="Race"
      purpose="join or watch this race"
      alternative={
        Platform.OS === "web" && (
          <Button label="Open in the app" onPress={() => openRaceInApp(route.params.ticket)} />
        )
      }
    >
      {(user) => <ConnectedRace ticket={route.params.ticket} user={user} />}
    </SignInGate>
  );
}
