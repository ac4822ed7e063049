import { openDatabaseAsync } from "expo-sqlite";
import { messages } from "../../messages/catalogue";
import { UserFacingError } from "../../messages/errors";
import { DATABASE_FILE, type Sql } from "./sql";

/** A page that is being reloaded lets go of its lock within this time. */
const HANDOVER_MS = 2000;

let holdsLock = false;

/** SQLite works in one tab only, and a second tab that tries is broken until it is reloaded. */
export async function openSqlite(): Promise<Sql> {
  if (!isSecureContext) throw new UserFacingError(messages.needsHttps);
  holdsLock ||= await takeLockForGood();
  if (!holdsLock) throw new UserFacingError(messages.openInAnotherTab);
  // Otherwise the browser may clear the trips when it runs short of space.
  void navigator.storage.persist();
  return openDatabaseAsync(DATABASE_FILE);
}

function takeLockForGood(): Promise<boolean> {
  return new Promise((resolve) => {
    const hold = (): Promise<never> => new Promise(() => resolve(true));
    navigator.locks
      .request(DATABASE_FILE, { signal: AbortSignal.timeout(HANDOVER_MS) }, hold)
      .catch(() => resolve(false));
  });
}
