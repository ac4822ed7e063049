import type { ReactElement } from "react";
import type { ConnectionState } from "../../api/roomConnection";
import { Loading, Placard } from "../../design-system/Placard";
import { messages } from "../../messages/catalogue";

/** Fills the screen while there is no room to show. */
export function RoomPlaceholder({ status }: Pick<ConnectionState, "status">): ReactElement {
  if (status === "notFound") return <Placard icon="radio-outline" {...messages.roomGone} />;
  if (status === "disconnected") return <Placard icon="cloud-offline-outline" {...messages.reconnecting} />;
  return <Loading label="Connecting" />;
}
