import type { RacePhase, RaceRoom } from "@tackwake/contracts";
import type { ConnectionState } from "../../../api/roomConnection";
import type { OwnBoat } from "../participation";

/** What every part of the Race Live screen needs to know. */
export interface RaceView {
  ticket: string;
  room: RaceRoom;
  connectionStatus: ConnectionState["status"];
  serverT: number;
  phase: RacePhase;
  userId: string;
  isHost: boolean;
  /** This phone's boat in this race. Null for a spectator. */
  boat: OwnBoat | null;
}
