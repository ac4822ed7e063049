import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand/vanilla";
import type { Account } from "../api/account";
import type { ConnectionPool } from "../api/connectionPool";
import type { Message } from "../messages/catalogue";
import type { Services } from "../platform/services";
import type { Announcer } from "../platform/sound/announcer";
import type { Preferences } from "../preferences/preferences";
import type { Database } from "../storage/database";
import type { UploadQueue } from "../sync/uploadQueue";
import type { Recorder } from "./record/recorder";
import type { TripRepository } from "./trips/tripRepository";

/** The part of the runtime that the timer, course, race, share and watch features are built on. */
export interface FeatureContext {
  services: Services;
  database: Database;
  queries: QueryClient;
  preferences: StoreApi<Preferences>;
  /** The latest message from code that has no screen. The root shows it as a toast. */
  notices: StoreApi<{ message: Message | null }>;
  account: Account;
  uploads: UploadQueue;
  connections: ConnectionPool;
  announcer: Announcer;
  tripRepository: TripRepository;
  recorder: Recorder;
}
