import { randomUUID } from "node:crypto";
import type { ApiContext } from "@tackwake/api/src/context";
import { generateSecret, hashText } from "@tackwake/api/src/secrets";
import { type Session, userSchema } from "@tackwake/contracts";

/** Signs in the sample account named `displayName` without a code, creating it on first use. */
export async function signInSampleAccount(
  { storage: { accounts }, clock }: Pick<ApiContext, "storage" | "clock">,
  displayName: string,
): Promise<Session> {
  const createdAt = clock.now();
  const user = await accounts.findOrInsertUser(`sample:${displayName}`, {
    id: randomUUID(),
    displayName,
    unitPref: "kn",
    createdAt,
  });
  const token = generateSecret();
  await accounts.insertToken({ tokenHash: hashText(token), userId: user.id, createdAt });
  return { token, user: userSchema.parse(user) };
}
