import type { AccountStore, RateLimitStore } from "@tackwake/api/src/stores/accountStore";
import type { Tables } from "./tables";

export function createAccountStore(tables: Tables): AccountStore {
  const { users, signInCodes, tokens } = tables;
  return {
    async saveSignInCode(code) {
      signInCodes.deleteRows({ addressHash: code.addressHash });
      signInCodes.insertRow(code);
    },

    async consumeSignInCode(addressHash, codeHash, now) {
      const code = signInCodes.findRow({ addressHash });
      if (!code || code.attemptsLeft === 0 || code.expiresAt <= now) return false;
      const isMatch = code.codeHash === codeHash;
      signInCodes.updateRows({ addressHash }, { attemptsLeft: isMatch ? 0 : code.attemptsLeft - 1 });
      return isMatch;
    },

    deleteExpiredSignInCodes: async (now) => signInCodes.deleteRows(({ expiresAt }) => expiresAt <= now),

    async findOrInsertUser(addressHash, newUser) {
      if (!users.findRow({ addressHash })) users.insertRow({ ...newUser, addressHash });
      return users.findRow({ addressHash })!;
    },

    updateUser: async (id, changes) => users.updateRows({ id }, changes),

    async deleteUser(userId) {
      users.deleteRows({ id: userId });
      for (const table of [tokens, tables.times, tables.entries]) table.deleteRows({ userId });
      tables.shares.deleteRows({ ownerId: userId });
      tables.courses.updateRows({ ownerId: userId }, { ownerId: null });
      tables.races.updateRows({ hostId: userId }, { hostId: null });
      tables.deleteOrphans();
    },

    insertToken: async (token) => tokens.insertRow(token),

    async findUserByToken(tokenHash) {
      const token = tokens.findRow({ tokenHash });
      return token && users.findRow({ id: token.userId });
    },

    deleteToken: async (tokenHash) => tokens.deleteRows({ tokenHash }),
  };
}

export function createRateLimitStore({ rateLimits }: Tables): RateLimitStore {
  const deleteExpiredRows = (now: number): void => rateLimits.deleteRows(({ expiresAt }) => expiresAt <= now);
  function readHitCount(key: string, now: number): number {
    deleteExpiredRows(now);
    return rateLimits.findRow({ key })?.hitCount ?? 0;
  }

  return {
    async addHit(key, windowMs, now) {
      const hitCount = readHitCount(key, now) + 1;
      if (hitCount === 1) rateLimits.insertRow({ key, hitCount, expiresAt: now + windowMs });
      else rateLimits.updateRows({ key }, { hitCount });
      return hitCount;
    },
    getHitCount: async (key, now) => readHitCount(key, now),
    deleteExpiredCounters: async (now) => deleteExpiredRows(now),
  };
}
