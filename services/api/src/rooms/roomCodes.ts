import { randomUUID } from "node:crypto";
import { ApiError, type Room } from "@tackwake/contracts";
import type { Handler } from "../context";
import { consumeQuota, type Quota, requireQuota } from "../rateLimits";
import { generateSecret, generateSixDigitCode } from "../secrets";
import type { RoomRecord } from "../stores/roomStore";
import type { Stores } from "../stores/stores";

const MAX_CODE_DRAWS = 20;

interface CodeAssignment {
  roomId: string;
  code: string;
}

export function isRoomOpen({ closesAt }: RoomRecord, now: number): boolean {
  return closesAt === null || now < closesAt;
}

async function assignCode({ rooms }: Stores, roomId: string): Promise<CodeAssignment> {
  for (let drawCount = 0; drawCount < MAX_CODE_DRAWS; drawCount++) {
    const code = generateSixDigitCode();
    if (await rooms.claimCode(roomId, code)) return { roomId, code };
  }
  throw new ApiError("unavailable", `No free code was found in ${MAX_CODE_DRAWS} draws`);
}

export async function openRoom(stores: Stores, kind: Room["kind"]): Promise<CodeAssignment> {
  const id = randomUUID();
  await stores.rooms.insertRoom({ id, kind, ticket: generateSecret(), closesAt: null });
  return assignCode(stores, id);
}

/** The room keeps its code unless that has already returned to the pool. */
export async function reopenRoom(stores: Stores, roomId: string): Promise<CodeAssignment> {
  await stores.rooms.setClosingTime(roomId, null);
  const room = await stores.rooms.findRoom("id", roomId);
  return room?.code ? { roomId, code: room.code } : assignCode(stores, roomId);
}

export const lookUpCode: Handler<"lookUpCode"> = async ({ storage }, { input, user, clientAddress, now }) => {
  const quotas: Quota[] = [
    { limit: "wrongCodesPerMinute", subject: clientAddress },
    { limit: "wrongCodesPerDay", subject: clientAddress },
    user ? { limit: "wrongCodesPerDay", subject: user.id } : { limit: "wrongCodesByAllGuests", subject: "" },
  ];
  // The lock keeps parallel guesses from all passing the check before the first is counted.
  const room = await storage.runExclusive(clientAddress, async (stores) => {
    for (const quota of quotas) await requireQuota(stores, quota, now);
    const found = await stores.rooms.findRoom("code", input.code);
    if (found && isRoomOpen(found, now)) return found;
    for (const quota of quotas) await consumeQuota(stores, quota, now);
    return null;
  });
  if (!room) throw new ApiError("room_not_found", "No live race or shared trip has this code");
  if (room.kind === "race" && !user) throw new ApiError("unauthorized", "A race requires a bearer token");
  return { kind: room.kind, ticket: room.ticket };
};
