import { z } from "zod";

export const ERROR_STATUS_CODES = {
  invalid_input: 400,
  wrong_sign_in_code: 400,
  unauthorized: 401,
  forbidden: 403,
  removed_from_race: 403,
  not_found: 404,
  course_not_found: 404,
  room_not_found: 404,
  geometry_locked: 409,
  race_changed: 409,
  race_full: 409,
  race_over: 409,
  payload_too_large: 413,
  time_not_verified: 422,
  rate_limited: 429,
  internal_error: 500,
  delivery_failed: 502,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  /** For developers. The app chooses its own text by `code`. */
  message: z.string(),
});

/** Thrown by the server's handlers, and by the app's client when it receives one. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
