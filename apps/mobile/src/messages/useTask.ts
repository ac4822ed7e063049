import { useRef, useState } from "react";
import { tellFailure } from "./tell";

/** Runs work once at a time, however often it is asked for, and tells the sailor if it fails. */
export function useTask(work: () => unknown): { run(): void; busy: boolean } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const mark = (isRunning: boolean): void => setBusy((running.current = isRunning));

  function run(): void {
    if (running.current) return;
    const result = work();
    if (!(result instanceof Promise)) return;
    mark(true);
    void result.catch(tellFailure).finally(() => mark(false));
  }
  return { run, busy };
}
