import type { RaceRoom } from "@tackwake/contracts";
import { type Fix, MINUTE_MS, SECOND_MS } from "@tackwake/sailing";
import { CoursePilot, type PilotOptions } from "../simulator/coursePilot";
import type { Breeze } from "../simulator/dinghy";
import type { ScriptedClient } from "./scriptedClient";

export const FLEET_NAMES =
  "Albatross,Sea Fox,Kestrel,Pintail,Skua,Möwe,Fulmar,Tern,Petrel,Gannet,Puffin,Eider".split(",");
const OVER_EARLY_BOAT = "Kestrel";
const LOST_SIGNAL_BOAT = "Skua";
/** Measured from the gun. */
const DEAD_SPOT = { fromMs: 2 * MINUTE_MS, toMs: 4.5 * MINUTE_MS };

/** One boat of the scripted fleet. She enters every race in the room, and sails it. */
export class ScriptedBoat {
  private pilot: CoursePilot | null = null;
  private room: RaceRoom | null = null;
  private unsentFixes: Fix[] = [];
  private readonly pilotOptions: PilotOptions;

  constructor(
    private readonly name: string,
    private readonly client: ScriptedClient,
    private readonly ticket: string,
    private readonly breeze: Breeze,
  ) {
    const index = FLEET_NAMES.indexOf(name);
    const earlyStartMs = name === OVER_EARLY_BOAT ? 20 * SECOND_MS : -(index % 4) * 2 * SECOND_MS;
    this.pilotOptions = { seed: index, speedFactor: 1.04 - 0.015 * index, earlyStartMs };
    client.connectToRoom(ticket);
  }

  async advanceBoat(fromT: number, toT: number): Promise<void> {
    const previous = this.room;
    const room = this.client.getRaceRoom();
    if (!room || room.race.state === "finished") return;
    if (room.race.id !== previous?.race.id) await this.client.joinRace(this.ticket, room.race.id);
    this.room = room;
    if (!this.pilot || room.course.id !== previous?.course.id) {
      this.pilot = new CoursePilot(room.course, () => this.breeze, this.pilotOptions, this.pilot?.pose);
    }
    this.pilot.setGun(room.race.gunT);
    this.unsentFixes.push(...this.pilot.fixesBetween(fromT, toT));

    const raceTimeMs = toT - (room.race.gunT ?? Infinity);
    const isInDeadSpot =
      this.name === LOST_SIGNAL_BOAT && raceTimeMs > DEAD_SPOT.fromMs && raceTimeMs < DEAD_SPOT.toMs;
    if (!isInDeadSpot) this.client.addFixes(this.unsentFixes.splice(0));
  }
}
