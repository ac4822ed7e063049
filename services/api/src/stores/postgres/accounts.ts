import type { User } from "@tackwake/contracts";
import type { AccountStore, RateLimitStore } from "../accountStore";
import type { SqlClient } from "./sqlClient";

const SELECT_USER = "SELECT id, display_name, unit_pref, created_at FROM users";

export function createAccountStore(sql: SqlClient): AccountStore {
  return {
    saveSignInCode: (code) => sql.upsertRow("sign_in_codes", "address_hash", code),

    async consumeSignInCode(addressHash, codeHash, now) {
      const row = await sql.queryRow<{ isMatch: boolean }>(
        `UPDATE sign_in_codes SET attempts_left = CASE WHEN code_hash = $2 THEN 0 ELSE attempts_left - 1 END
         WHERE address_hash = $1 AND attempts_left > 0 AND expires_at > $3
         RETURNING code_hash = $2 AS is_match`,
        [addressHash, codeHash, now],
      );
      return row?.isMatch ?? false;
    },

    deleteExpiredSignInCodes: (now) => sql.execute("DELETE FROM sign_in_codes WHERE expires_at <= $1", [now]),

    async findOrInsertUser(addressHash, newUser) {
      await sql.insertRow("users", { ...newUser, addressHash }, "ON CONFLICT (address_hash) DO NOTHING");
      return (await sql.queryRow<User>(`${SELECT_USER} WHERE address_hash = $1`, [addressHash]))!;
    },

    updateUser: (id, changes) => sql.updateRows("users", { id }, changes),
    deleteUser: (id) => sql.execute("DELETE FROM users WHERE id = $1", [id]),
    insertToken: (token) => sql.insertRow("tokens", token),

    findUserByToken: (tokenHash) =>
      sql.queryRow(`${SELECT_USER} WHERE id = (SELECT user_id FROM tokens WHERE token_hash = $1)`, [
        tokenHash,
      ]),

    deleteToken: (tokenHash) => sql.execute("DELETE FROM tokens WHERE token_hash = $1", [tokenHash]),
  };
}

export function createRateLimitStore(sql: SqlClient): RateLimitStore {
  return {
    async addHit(key, windowMs, now) {
      const row = await sql.queryRow<{ hitCount: number }>(
        `INSERT INTO rate_limits AS stored (key, hit_count, expires_at) VALUES ($1, 1, $2)
         ON CONFLICT (key) DO UPDATE SET
           hit_count = CASE WHEN stored.expires_at > $3 THEN stored.hit_count + 1 ELSE 1 END,
           expires_at = CASE WHEN stored.expires_at > $3 THEN stored.expires_at ELSE $2 END
         RETURNING hit_count`,
        [key, now + windowMs, now],
      );
      return row!.hitCount;
    },

    async getHitCount(key, now) {
      const row = await sql.queryRow<{ hitCount: number }>(
        "SELECT hit_count FROM rate_limits WHERE key = $1 AND expires_at > $2",
        [key, now],
      );
      return row?.hitCount ?? 0;
    },

    deleteExpiredCounters: (now) => sql.execute("DELETE FROM rate_limits WHERE expires_at <= $1", [now]),
  };
}
