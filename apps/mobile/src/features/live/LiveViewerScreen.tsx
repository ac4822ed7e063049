import type { StaticScreenProps } from "@react-navigation/native";
import type { LiveSession } from "@tackwake/contracts";
import { SECOND_MS } from "@tackwake/sailing";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useEffect, useId, useState } from "react";
import { useStore } from "zustand";
import type { ConnectionState } from "../../api/roomConnection";
import { useAccount } from "../../api/useAccount";
import { useRoom, useServerT } from "../../api/useRoom";
import { Banner } from "../../design-system/Banner";
import { formatCode } from "../../design-system/CodeField";
import { MapLayout } from "../../design-system/MapLayout";
import { Pill } from "../../design-system/Pill";
import { Placard } from "../../design-system/Placard";
import { Screen } from "../../design-system/Screen";
import { useServices } from "../../platform/useServices";
import { FollowChart } from "../record/FollowChart";
import { RoomPlaceholder } from "./RoomPlaceholder";
import { SharedTrack } from "./sharedTrack";
import { ViewerDetails, ViewerFigures } from "./ViewerFigures";
import { getViewerWarning } from "./viewerStatus";

interface LiveViewerProps {
  session: LiveSession;
  connectionStatus: ConnectionState["status"];
  track: SharedTrack;
}

function LiveViewer({ session, connectionStatus, track }: LiveViewerProps): ReactElement {
  const { figures, newest } = useStore(track.state);
  const serverT = useServerT(SECOND_MS);
  const boat = figures.boat ?? newest;
  const warning = getViewerWarning({
    session,
    connectionStatus,
    newestT: boat?.t ?? session.lastPointAt,
    serverT,
  });
  if (connectionStatus === "notFound" && warning) return <Placard icon="radio-outline" {...warning} />;
  return (
    <MapLayout
      map={
        <FollowChart
          label="Map of the shared trip"
          track={figures.track}
          boat={boat}
          pills={!warning && <Pill dot="success" label="Live" />}
          banners={warning && <Banner floating message={warning} />}
        />
      }
      header={<ViewerFigures boat={boat} isLive={!warning} serverT={serverT} />}
      bodyFraction={0.2}
    >
      <ViewerDetails boat={boat} figures={figures} />
    </MapLayout>
  );
}

/** Uses no SQLite and no account, so a link opens in any browser tab. */
export function LiveViewerScreen({ route }: StaticScreenProps<{ ticket: string }>): ReactElement {
  const { ticket } = route.params;
  const { device } = useServices();
  const account = useAccount();
  const { status, room, connection } = useRoom(ticket);
  const [track] = useState(() => new SharedTrack(device, ticket));
  useEffect(
    () => connection.addEventListener((events) => void track.handleEvents(events)),
    [connection, track],
  );
  const session = room?.kind === "share" ? room.session : null;
  // Runs after each connect and at the end, and retries with back-off until it succeeds.
  useQuery({
    queryKey: ["sharedHistory", useId(), session?.state],
    queryFn: () => track.downloadHistory(account.getClient()).then(() => true),
    enabled: status === "connected",
    retry: true,
    gcTime: 0,
  });

  return (
    <Screen title="Live trip" subtitle={session ? `Code ${formatCode(session.code)}` : undefined}>
      {session ? (
        <LiveViewer session={session} connectionStatus={status} track={track} />
      ) : (
        <RoomPlaceholder status={room ? "notFound" : status} />
      )}
    </Screen>
  );
}
