import { QueryClientProvider } from "@tanstack/react-query";
import type { Context, ReactElement, ReactNode } from "react";
import { AccountContext } from "../api/useAccount";
import { ConnectionPoolContext } from "../api/useRoom";
import { CourseRepositoryContext, SoloCourseContext } from "../features/courses/useCourses";
import { ShareSessionContext } from "../features/live/useShareSession";
import { AccountActionsContext } from "../features/profile/AccountSection";
import { RaceSessionContext } from "../features/race/useRaceSession";
import { RecorderContext } from "../features/record/useRecorder";
import { CountdownContext } from "../features/timer/useCountdown";
import { TripRepositoryContext } from "../features/trips/useTripRepository";
import { provided } from "../platform/provided";
import { ServicesContext } from "../platform/useServices";
import { PreferencesContext } from "../preferences/usePreferences";
import { UploadQueueContext } from "../sync/useUploads";
import type { Runtime } from "./runtime";

export const [RuntimeContext, useRuntime] = provided<Runtime>("Runtime");

function createWrapper<Value>(
  Provider: Context<Value | null>,
  value: Value,
): (children: ReactNode) => ReactNode {
  return function wrapChildren(children) {
    return <Provider value={value}>{children}</Provider>;
  };
}

/** Provides each feature's part of the runtime. */
export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const wrappers = [
    createWrapper(RuntimeContext, runtime),
    createWrapper(ServicesContext, runtime.services),
    createWrapper(PreferencesContext, runtime.preferences),
    createWrapper(AccountContext, runtime.account),
    createWrapper(AccountActionsContext, runtime.accountActions),
    createWrapper(UploadQueueContext, runtime.uploads),
    createWrapper(ConnectionPoolContext, runtime.connections),
    createWrapper(TripRepositoryContext, runtime.tripRepository),
    createWrapper(RecorderContext, runtime.recorder),
    createWrapper(CountdownContext, runtime.countdown),
    createWrapper(CourseRepositoryContext, runtime.courseRepository),
    createWrapper(SoloCourseContext, runtime.soloCourse),
    createWrapper(RaceSessionContext, runtime.raceSession),
    createWrapper(ShareSessionContext, runtime.shareSession),
  ];
  return (
    <QueryClientProvider client={runtime.queries}>
      {wrappers.reduce<ReactNode>((inner, wrapChildren) => wrapChildren(inner), children)}
    </QueryClientProvider>
  );
}
