import { ApiError, type ErrorCode } from "@tackwake/contracts";
import { WatchTripError } from "@tackwake/sailing";
import { GpxError } from "@tackwake/sailing/gpx";
import { NetworkError } from "../platform/backend/backendTransport";
import { type Message, messages } from "./catalogue";

/** An error that carries its own message for the user. */
export class UserFacingError extends Error {
  constructor(readonly userMessage: Message) {
    super(userMessage.title);
  }
}

export const API_ERROR_MESSAGES: Record<ErrorCode, Message> = {
  invalid_input: messages.requestRefused,
  wrong_sign_in_code: messages.wrongSignInCode,
  unauthorized: messages.signedOut,
  forbidden: messages.notAllowed,
  removed_from_race: messages.removedFromRace,
  not_found: messages.requestRefused,
  course_not_found: messages.courseGone,
  room_not_found: messages.roomGone,
  geometry_locked: messages.courseLocked,
  race_changed: messages.raceChanged,
  race_full: messages.raceFull,
  race_over: messages.raceOver,
  payload_too_large: messages.uploadTooLarge,
  time_not_verified: messages.timeNotVerified,
  rate_limited: messages.tooManyTries,
  internal_error: messages.serverFailed,
  delivery_failed: messages.codeNotSent,
  unavailable: messages.serverFailed,
};

const WATCH_TRIP_MESSAGES: Record<WatchTripError["reason"], Message> = {
  tooLarge: messages.watchTripTooLarge,
  newerVersion: messages.watchTripNewer,
  invalidHeader: messages.watchTripDamaged,
};

export function getErrorMessage(error: unknown): Message {
  if (error instanceof UserFacingError) return error.userMessage;
  if (error instanceof GpxError) return { tone: "problem", title: error.message, advice: error.reason };
  if (error instanceof WatchTripError) return WATCH_TRIP_MESSAGES[error.reason];
  if (error instanceof ApiError) return API_ERROR_MESSAGES[error.code];
  if (error instanceof NetworkError) return messages.noConnection;
  const isOutOfSpace = /disk is full|disk I\/O error|QuotaExceeded|no space left/i.test(String(error));
  return isOutOfSpace ? messages.storageFull : messages.unexpected;
}
