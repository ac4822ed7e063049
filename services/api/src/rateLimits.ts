import { ApiError } from "@tackwake/contracts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@tackwake/sailing";
import { hashText } from "./secrets";
import type { Stores } from "./stores/stores";

export const RATE_LIMITS = {
  signInCodesPerRecipient: { maxCount: 5, windowMs: HOUR_MS },
  /** High enough for a full fleet that signs in on the club's Wi-Fi. */
  signInCodesPerAddress: { maxCount: 300, windowMs: HOUR_MS },
  wrongCodesPerMinute: { maxCount: 10, windowMs: MINUTE_MS },
  wrongCodesPerDay: { maxCount: 100, windowMs: DAY_MS },
  wrongCodesByAllGuests: { maxCount: 1000, windowMs: HOUR_MS },
  roomsPerUser: { maxCount: 60, windowMs: DAY_MS },
  newCoursesPerUser: { maxCount: 200, windowMs: DAY_MS },
  trackUploadsPerUser: { maxCount: 120, windowMs: HOUR_MS },
} as const;

/** One limit applied to one recipient, client address or user. */
export interface Quota {
  limit: keyof typeof RATE_LIMITS;
  subject: string;
}

function getCounterKey({ limit, subject }: Quota): string {
  return hashText(`${limit}:${subject}`);
}

function createLimitError({ limit }: Quota): ApiError {
  const { maxCount, windowMs } = RATE_LIMITS[limit];
  return new ApiError("rate_limited", `${limit} allows ${maxCount} in ${windowMs / MINUTE_MS} minutes`);
}

/** Counts one use, and throws if it exceeds the limit. */
export async function consumeQuota({ rateLimits }: Stores, quota: Quota, now: number): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[quota.limit];
  if ((await rateLimits.addHit(getCounterKey(quota), windowMs, now)) > maxCount)
    throw createLimitError(quota);
}

/** Throws if the quota is used up, without counting a use. */
export async function requireQuota({ rateLimits }: Stores, quota: Quota, now: number): Promise<void> {
  const hitCount = await rateLimits.getHitCount(getCounterKey(quota), now);
  if (hitCount >= RATE_LIMITS[quota.limit].maxCount) throw createLimitError(quota);
}
