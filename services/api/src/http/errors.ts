import { ApiError } from "@tackwake/contracts";
import type { FastifyBaseLogger, FastifyError } from "fastify";
import pg from "pg";

/** SQLSTATE classes that a retry can cure: connection, rollback, resources, prerequisite state, operator action. */
const TRANSIENT_SQL_STATE = /^(08|40|53|55|57)/;

/** Logs the type, code and stack frames. The message is left out, because drivers put values and addresses in it. */
export function logError(log: FastifyBaseLogger, error: unknown): void {
  const { name, code, stack = "" } = error as Partial<FastifyError>;
  const frames = stack.split("\n").filter((line) => line.startsWith("    at "));
  log.error({ error: { name, code, frames } }, "error");
}

export function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError("payload_too_large", error.message);
  if (error.statusCode && error.statusCode < 500) return new ApiError("invalid_input", error.message);
  // The driver and the network report a lost connection as a plain Error, or one per address tried.
  const isTransient =
    error instanceof pg.DatabaseError
      ? TRANSIENT_SQL_STATE.test(error.code)
      : error.constructor === Error || error instanceof AggregateError;
  return isTransient
    ? new ApiError("unavailable", "The database is unavailable", { cause: error })
    : new ApiError("internal_error", "The request failed unexpectedly", { cause: error });
}
