import { useEffect } from "react";
import { provided } from "../platform/provided";
import { useIsSeen, useNow, useWhileSeen } from "../platform/useWhileSeen";
import type { ConnectionPool } from "./connectionPool";
import type { ConnectionState, RoomConnection } from "./roomConnection";

export const [ConnectionPoolContext, useConnectionPool] = provided<ConnectionPool>("ConnectionPool");

/** Subscribes to a room's state and positions while the screen is visible. A locked phone receives no positions. */
export function useRoom(ticket: string): ConnectionState & { connection: RoomConnection } {
  const pool = useConnectionPool();
  const connection = pool.getConnection(ticket);
  const isVisible = useIsSeen();
  useEffect(() => {
    if (isVisible) return pool.acquireConnection(ticket, { includePositions: true });
  }, [pool, ticket, isVisible]);
  return { ...useWhileSeen(connection.state), connection };
}

export function useServerT(intervalMs: number): number {
  return useNow(intervalMs) + useConnectionPool().serverClock.getWallOffsetMs();
}
