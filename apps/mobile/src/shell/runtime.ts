import { QueryClient } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import { Account } from "../api/account";
import type { ApiClient } from "../api/apiClient";
import { ConnectionPool } from "../api/connectionPool";
import { ServerClock } from "../api/serverClock";
import { CourseRepository, COURSES_KEY } from "../features/courses/courseRepository";
import { SoloCourse } from "../features/courses/soloCourse";
import type { FeatureContext } from "../features/featureContext";
import { ShareSession } from "../features/live/shareSession";
import { type AccountActions, createAccountActions } from "../features/profile/accountActions";
import { RaceSession } from "../features/race/raceSession";
import { Recorder } from "../features/record/recorder";
import { CountdownController } from "../features/timer/countdownController";
import { syncTrip } from "../features/trips/syncTrip";
import { TripRepository } from "../features/trips/tripRepository";
import { WatchSync } from "../features/watch/watchSync";
import type { Message } from "../messages/catalogue";
import { onRegained } from "../platform/device/device";
import type { Services } from "../platform/services";
import { Announcer } from "../platform/sound/announcer";
import { createPreferences } from "../preferences/preferences";
import { Database } from "../storage/database";
import { getRefusalMessage } from "../sync/refusalMessage";
import { readTrackExcerpt } from "../sync/trackExcerpt";
import { UploadQueue } from "../sync/uploadQueue";
import type { Upload } from "../sync/uploads";

/** Everything that runs with no screen mounted. The background task and the root share one. */
export interface Runtime extends FeatureContext {
  countdown: CountdownController;
  courseRepository: CourseRepository;
  soloCourse: SoloCourse;
  raceSession: RaceSession;
  shareSession: ShareSession;
  /** Null in a browser. */
  watchSync: WatchSync | null;
  accountActions: AccountActions;
}

export function createRuntime(services: Services): Runtime {
  const { clock, backend, sound, watch } = services;
  const queries = new QueryClient({
    defaultOptions: { queries: { networkMode: "always", retry: false, refetchOnWindowFocus: false } },
  });
  const database = new Database(services.openSqlite);
  const preferences = createPreferences(services.keyValues);
  const account = new Account(services);
  const uploads: UploadQueue = new UploadQueue(services, account, (client, upload) =>
    sendUpload(runtime, client, upload),
  );
  const tripRepository = new TripRepository(services, database, queries, uploads);
  const isMuted = (): boolean => preferences.getState().isMuted;
  const context: FeatureContext = {
    services,
    database,
    queries,
    preferences,
    account,
    uploads,
    tripRepository,
    notices: createStore<{ message: Message | null }>(() => ({ message: null })),
    connections: new ConnectionPool({ backend, clock, account, serverClock: new ServerClock(clock) }),
    announcer: new Announcer(sound, isMuted, () => handleNativeTick(runtime)),
    recorder: new Recorder(services, database, tripRepository),
  };

  const countdown = new CountdownController(context);
  const soloCourse = new SoloCourse(context);
  const features = {
    ...context,
    countdown,
    soloCourse,
    courseRepository: new CourseRepository(context),
    raceSession: new RaceSession(context, countdown, soloCourse),
    shareSession: new ShareSession(context),
    watchSync: watch && new WatchSync(context, watch, countdown),
  };
  const runtime: Runtime = { ...features, accountActions: createAccountActions(features) };
  subscribeToEvents(runtime);
  return runtime;
}

/** Audio status events and fixes call this, because Android freezes JS timers in the background. */
function handleNativeTick({ countdown, connections }: Runtime): void {
  countdown.handleTick();
  connections.checkConnections();
}

function subscribeToEvents(runtime: Runtime): void {
  const { services, account, uploads, connections, announcer, recorder, queries } = runtime;
  const loadSession = (): void => void account.loadSession().catch(() => undefined);
  function resumeNetworking(): void {
    connections.reconnectAll();
    void uploads.flushUploads();
    void runtime.accountActions.completeSignOuts();
    void queries.invalidateQueries({ queryKey: [COURSES_KEY] });
  }

  loadSession();
  recorder.gps.state.subscribe(() => {
    handleNativeTick(runtime);
    loadSession();
    void announcer.updateSession();
    void uploads.sendDueUploads();
    void runtime.raceSession.archive.retryDueDownloads();
  });
  uploads.state.subscribe((current, previous) => {
    const refused = current.uploads.find((upload) => upload.refusal && !previous.uploads.includes(upload));
    if (refused?.userId === account.getUserId())
      runtime.notices.setState({ message: getRefusalMessage(refused) });
  });
  account.state.subscribe(({ session }, previous) => {
    if (session?.token !== previous.session?.token) resumeNetworking();
  });
  // Going offline also counts, so that no socket looks connected until its heartbeat expires.
  services.device.state.subscribe(({ online }, previous) => {
    if (online !== previous.online) resumeNetworking();
  });
  onRegained(services.device, "inFront", () => runtime.countdown.pingWatch());
}

async function sendUpload(runtime: Runtime, client: ApiClient, upload: Upload): Promise<void> {
  const { id, userId, type, payload } = upload;
  switch (type) {
    case "saveCourse":
      await runtime.courseRepository.uploadCourse(client, userId, id, payload);
      break;
    case "deleteCourse":
      await runtime.courseRepository.uploadDeletion(client, payload.id);
      break;
    case "syncTrip":
      // A result that the host has changed since must not be posted as a time.
      await runtime.raceSession.archive.refreshRecentRaces();
      await syncTrip(runtime, client, userId, payload);
      break;
    case "completeEntry": {
      const { raceId, track, ...fields } = payload;
      await client.callEndpoint("completeEntry", {
        ...fields,
        id: raceId,
        track: await readTrackExcerpt(runtime.database, track),
      });
      return;
    }
    case "endShare":
      await client.callEndpoint("endShare", {
        ...payload,
        track: await readTrackExcerpt(runtime.database, payload.track),
      });
      return;
  }
  // Awaited, so that a course is in the fetched list before it leaves the queue.
  await runtime.queries.invalidateQueries({ queryKey: [COURSES_KEY] });
}
