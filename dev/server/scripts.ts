import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import type { ApiContext } from "@tackwake/api/src/context";
import type { Course } from "@tackwake/contracts";
import { HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import type { Breeze } from "../simulator/dinghy";
import { DaySail } from "../simulator/routes";
import { SAMPLE_COURSES } from "../simulator/sampleCourses";
import { signInSampleAccount } from "./sampleAccounts";
import { ScriptedClient } from "./scriptedClient";
import { FLEET_NAMES, ScriptedBoat } from "./scriptedFleet";

const STEP_INTERVAL_MS = 250;
/** When the clock skips further than this, the boats do not sail the time in between. */
const MAX_CATCH_UP_MS = 15 * MINUTE_MS;
const SHARED_TRIP_DURATION_MS = HOUR_MS;
const HOST_NAME = "Race Officer";

type ScriptStep = (fromT: number, toT: number) => Promise<void>;

/** Plays other sailors through the server's real REST routes and socket. */
export class Scripts {
  private readonly clients = new Set<ScriptedClient>();
  private readonly fleetTickets = new Set<string>();

  constructor(
    private readonly context: ApiContext,
    private readonly getServerUrl: () => string,
  ) {}

  stopScripts(): void {
    for (const client of this.clients) this.removeClient(client);
  }

  /** Resolves with the first sample course. */
  async publishSampleCourses(): Promise<Course> {
    const { api } = await this.createClient(HOST_NAME);
    const { courses: existing } = await api.callEndpoint("listCourses", { scope: "mine" });
    const courses = Object.entries(SAMPLE_COURSES).map(([name, geometry]) => {
      const id = existing.find((course) => course.name === name)?.id ?? randomUUID();
      return api.callEndpoint("saveCourse", { ...geometry, id, name, isPublic: true });
    });
    return (await Promise.all(courses))[0]!;
  }

  async addFleet(ticket: string, breeze: Breeze): Promise<void> {
    if (this.fleetTickets.has(ticket)) return;
    this.fleetTickets.add(ticket);
    for (const name of FLEET_NAMES) {
      const client = await this.createClient(name);
      const boat = new ScriptedBoat(name, client, ticket, breeze);
      void this.runScript(client, (fromT, toT) => boat.advanceBoat(fromT, toT));
    }
  }

  /** Opens a race with the fleet, whose host starts the sequence once another boat joins. Resolves with its code. */
  async hostRace(breeze: Breeze): Promise<string> {
    const host = await this.createClient(HOST_NAME);
    const course = await this.publishSampleCourses();
    const { ticket, room } = await host.api.callEndpoint("createRace", {
      id: randomUUID(),
      courseId: course.id,
    });
    await this.addFleet(ticket, breeze);
    host.connectToRoom(ticket);
    void this.runScript(host, async () => {
      if (!host.getRaceRoom()?.entries.some(({ displayName }) => !FLEET_NAMES.includes(displayName))) return;
      const decision = { type: "startSequence", sequenceLengthS: 300, finishWindowMin: 10 } as const;
      await host.api.callEndpoint("submitDecision", { id: room.race.id, decisionNumber: 1, decision });
      this.removeClient(host);
    });
    return room.race.code;
  }

  /** Shares a trip that began ten minutes ago and stops after an hour. Resolves with its code. */
  async shareTrip(breeze: Breeze): Promise<string> {
    const sailor = await this.createClient("Solo Sailor");
    const { id, code } = await sailor.startShare();
    const route = new DaySail(() => breeze);
    const startT = this.context.clock.now();
    sailor.addFixes(route.fixesBetween(startT - 10 * MINUTE_MS, startT));
    void this.runScript(sailor, async (fromT, toT) => {
      if (toT < startT + SHARED_TRIP_DURATION_MS) return sailor.addFixes(route.fixesBetween(fromT, toT));
      await sailor.api.callEndpoint("endShare", { id, endReason: "tripStopped", endedAt: toT });
      this.removeClient(sailor);
    });
    return code;
  }

  private async createClient(displayName: string): Promise<ScriptedClient> {
    const { token } = await signInSampleAccount(this.context, displayName);
    return new ScriptedClient(this.getServerUrl(), token);
  }

  private removeClient(client: ScriptedClient): void {
    client.closeClient();
    this.clients.delete(client);
  }

  /** Calls `runStep` with each stretch of the dev clock, until `client` is removed or its room is gone. */
  private async runScript(client: ScriptedClient, runStep: ScriptStep): Promise<void> {
    this.clients.add(client);
    let fromT = this.context.clock.now();
    try {
      while (this.clients.has(client) && client.connection?.state.getState().status !== "notFound") {
        const toT = this.context.clock.now();
        await runStep(Math.max(fromT, toT - MAX_CATCH_UP_MS), toT);
        fromT = toT;
        await sleep(STEP_INTERVAL_MS);
      }
    } catch (error) {
      if (this.clients.has(client)) console.error(`A scripted sailor has stopped: ${String(error)}`);
    }
    this.removeClient(client);
  }
}
