import { type Context, createContext, use } from "react";

/** A context that the shell fills with one part of the runtime, and the hook that reads it. */
export function provided<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useProvided(): Value {
    const value = use(context);
    if (!value) throw new Error(`${name} was not provided`);
    return value;
  }
  return [context, useProvided];
}
