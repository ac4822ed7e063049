import type { AddressInfo } from "node:net";
import { type AppOptions, buildApp } from "@tackwake/api/src/app";
import type { ApiContext } from "@tackwake/api/src/context";
import type { Storage } from "@tackwake/api/src/stores/stores";
import type { FastifyInstance } from "fastify";
import { createStore } from "zustand/vanilla";
import { readClock, REAL_TIME } from "../stand-ins/devClock";
import { type DevServerState, registerDevRoutes } from "./devRoutes";
import { signInSampleAccount } from "./sampleAccounts";
import { Scripts } from "./scripts";

const MAX_INBOX_LENGTH = 3;

/** The real server with the dev clock, an inbox instead of mail and SMS, and the simulator's routes. */
export async function buildDevServer(storage: Storage, options: AppOptions): Promise<FastifyInstance> {
  const state = createStore<DevServerState>(() => ({ clock: REAL_TIME, inbox: [] }));
  async function addToInbox({ to, text }: DevServerState["inbox"][number]): Promise<void> {
    state.setState(({ inbox }) => ({ inbox: [{ to, text }, ...inbox].slice(0, MAX_INBOX_LENGTH) }));
  }
  const context: ApiContext = {
    storage,
    clock: { now: () => readClock(state.getState().clock) },
    mailer: { sendMail: addToInbox },
    smsSender: { sendSms: addToInbox },
  };

  const app = await buildApp(context, options);
  const scripts = new Scripts(
    context,
    () => `http://127.0.0.1:${(app.server.address() as AddressInfo).port}`,
  );
  app.addHook("preClose", async () => scripts.stopScripts());
  registerDevRoutes(app, state, {
    setClock: (clock) => state.setState({ clock }),
    signIn: (displayName) => signInSampleAccount(context, displayName),
    publishSampleCourses: () => scripts.publishSampleCourses(),
    addFleet: (ticket, breeze) => scripts.addFleet(ticket, breeze),
    hostRace: (breeze) => scripts.hostRace(breeze),
    shareTrip: (breeze) => scripts.shareTrip(breeze),
  });
  return app;
}
