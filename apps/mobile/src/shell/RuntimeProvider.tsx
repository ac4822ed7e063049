import { QueryClientProvider } from "@tanstack/react-query";
import type { Context, ReactElement, ReactNode } from "react";
import { RecorderContext } from "../features/record/useRecorder";
import { LogbookContext } from "../features/trips/useLogbook";
import { ServicesContext } from "../platform/useServices";
import { PreferencesContext } from "../preferences/usePreferences";
import type { Runtime } from "./runtime";

function providing<Value>(Provider: Context<Value | null>, value: Value): (children: ReactNode) => ReactNode {
  return function provide(children) {
    return <Provider value={value}>{children}</Provider>;
  };
}

/** Hands each feature its part of the runtime. */
export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: Runtime;
  children: ReactNode;
}): ReactElement {
  const providers = [
    providing(ServicesContext, runtime.services),
    providing(PreferencesContext, runtime.preferences),
    providing(LogbookContext, runtime.logbook),
    providing(RecorderContext, runtime.recorder),
  ];
  return (
    <QueryClientProvider client={runtime.queries}>
      {providers.reduce<ReactNode>((inner, provide) => provide(inner), children)}
    </QueryClientProvider>
  );
}
