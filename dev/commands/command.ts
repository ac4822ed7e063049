import { resolve } from "node:path";
import { GpxError } from "@tackwake/sailing/gpx";
import { z } from "zod";

/** npm runs scripts from the project's root, wherever the user stands. */
export function userPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? ".", path);
}

/** Prints JSON alone on standard output, or the cause on standard error. */
export function printAsJson(command: () => unknown): void {
  try {
    console.log(JSON.stringify(command(), null, 2));
  } catch (error) {
    console.error(describe(error));
    process.exitCode = 1;
  }
}

function describe(error: unknown): string {
  if (error instanceof GpxError) return `${error.message}\n${error.reason}`;
  if (error instanceof z.ZodError) return z.prettifyError(error);
  return error instanceof Error ? error.message : String(error);
}
