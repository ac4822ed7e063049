import type { Room } from "@tackwake/contracts";

export interface RoomLink {
  kind: Room["kind"];
  ticket: string;
}

/** As a base URL, it makes a link that opens the installed app. */
export const APP_LINK_BASE = "tackwake:/";

export function formatRoomLink(baseUrl: string, { kind, ticket }: RoomLink): string {
  return `${baseUrl}/${kind === "race" ? "race" : "live"}/${ticket}`;
}

export function parseRoomLink(url: string): RoomLink | null {
  const match = /\/(live|race)\/([\w-]+)\/?(?:[?#].*)?$/.exec(url);
  return match && { kind: match[1] === "race" ? "race" : "share", ticket: match[2]! };
}
