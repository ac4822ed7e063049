import { z } from "zod";

/** The year 2100. Bounds every timestamp, so that all of them fit a PostgreSQL column. */
const MAX_TIMESTAMP = 4_102_444_800_000;
/** Control characters, unpaired surrogates, line separators and text direction overrides. */
const FORBIDDEN_CHARACTERS = /[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069]/u;

export const idSchema = z.uuid().toLowerCase();
/** Milliseconds since 1970, UTC. */
export const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);
export const sequenceNumberSchema = z.int32().min(0);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const latLonSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export const sixDigitCodeSchema = z.string().regex(/^\d{6}$/, "Enter the six digits.");
/** A bearer token or a room ticket: 32 random bytes in base64url. */
export const secretSchema = z.string().regex(/^[\w-]{43}$/);

/** Single-line user text. Its length is counted in code points, as PostgreSQL counts it. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  const lengthMessage = `Use ${minLength} to ${maxLength} characters.`;
  return z
    .string()
    .trim()
    .max(4 * maxLength, { error: lengthMessage, abort: true })
    .normalize()
    .refine((text) => [...text].length >= minLength && [...text].length <= maxLength, lengthMessage)
    .refine((text) => !FORBIDDEN_CHARACTERS.test(text), "Remove the line breaks and control characters.");
}
