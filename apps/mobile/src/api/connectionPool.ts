import { type ConnectionDependencies, RoomConnection } from "./roomConnection";
import type { ServerClock } from "./serverClock";

interface PooledConnection {
  connection: RoomConnection;
  leases: Set<{ includePositions: boolean }>;
}

/** Gives the recorder and the screens one shared socket per room. */
export class ConnectionPool {
  readonly serverClock: ServerClock;
  private readonly pooledByTicket = new Map<string, PooledConnection>();

  constructor(private readonly dependencies: ConnectionDependencies) {
    this.serverClock = dependencies.serverClock;
  }

  /** The connection stays closed until it is acquired. */
  getConnection(ticket: string): RoomConnection {
    return this.getPooled(ticket).connection;
  }

  /** Keeps the room's socket open until the returned function is called. */
  acquireConnection(ticket: string, { includePositions }: { includePositions: boolean }): () => void {
    const { connection, leases } = this.getPooled(ticket);
    const lease = { includePositions };
    leases.add(lease);
    // Subscribing again also gives the new holder a snapshot.
    if (includePositions) connection.setIncludePositions(true);
    connection.connect();
    return () => {
      leases.delete(lease);
      if (leases.size === 0) connection.disconnect();
      if (includePositions)
        connection.setIncludePositions([...leases].some((other) => other.includePositions));
    };
  }

  checkConnections(): void {
    for (const { connection } of this.pooledByTicket.values()) connection.checkConnection();
  }

  reconnectAll(): void {
    for (const { connection } of this.pooledByTicket.values()) connection.reconnect();
  }

  private getPooled(ticket: string): PooledConnection {
    if (!this.pooledByTicket.has(ticket)) {
      this.pooledByTicket.set(ticket, {
        connection: new RoomConnection(this.dependencies, ticket),
        leases: new Set(),
      });
    }
    return this.pooledByTicket.get(ticket)!;
  }
}
