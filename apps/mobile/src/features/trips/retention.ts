import { HOUR_MS } from "@tackwake/sailing";
import type { Retention, Trip } from "../../storage/trips";

export const SHORT_RETENTION_MS = 48 * HOUR_MS;

export function retained(retention: Retention, endedAt: number): Pick<Trip, "retention" | "expiresAt"> {
  return { retention, expiresAt: retention === "h48" ? endedAt + SHORT_RETENTION_MS : null };
}
