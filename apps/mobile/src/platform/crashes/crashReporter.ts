export interface CrashReporter {
  reportError(error: unknown): void;
}

/** Hermes prints a frame as "    at name (file:line:column)". */
const STACK_FRAME = /^ {4}at .*(:\d+:\d+|native)\)?$/;

/** Returns an error with the type and the frames of `error`. A message could hold a position, a code or an id. */
export function redactError(error: unknown): Error {
  const label = error instanceof Error ? error.constructor.name : "NonError";
  const stack = error instanceof Error ? (error.stack ?? "").replace(error.message, "") : "";
  const redacted = new Error(label);
  redacted.stack = [`Error: ${label}`, ...stack.split("\n").filter((line) => STACK_FRAME.test(line))].join(
    "\n",
  );
  return redacted;
}
