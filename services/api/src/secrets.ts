import { createHash, randomBytes, randomInt } from "node:crypto";

/** From 000001 to 999999. */
export function generateSixDigitCode(): string {
  return String(randomInt(1, 1_000_000)).padStart(6, "0");
}

export function generateSecret(): string {
  return randomBytes(32).toString("base64url");
}

export function hashText(text: string): string {
  return createHash("sha256").update(text).digest("base64url");
}
