import type { User } from "@tackwake/contracts";

export interface SignInCode {
  addressHash: string;
  codeHash: string;
  attemptsLeft: number;
  expiresAt: number;
}

export interface StoredToken {
  tokenHash: string;
  userId: string;
  createdAt: number;
}

export interface AccountStore {
  /** Replaces any earlier code for the address. */
  saveSignInCode(code: SignInCode): Promise<void>;
  /** Atomically spends one attempt, or all of them on a match. Returns true on a match. */
  consumeSignInCode(addressHash: string, codeHash: string, now: number): Promise<boolean>;
  deleteExpiredSignInCodes(now: number): Promise<void>;
  /** Returns the address's user, inserting `newUser` if it has none. */
  findOrInsertUser(addressHash: string, newUser: User): Promise<User>;
  updateUser(id: string, changes: Partial<Pick<User, "displayName" | "unitPref">>): Promise<void>;
  /** Cascades to tokens, times, entries and shared trips. Courses and hosted races lose their owner. */
  deleteUser(id: string): Promise<void>;
  insertToken(token: StoredToken): Promise<void>;
  findUserByToken(tokenHash: string): Promise<User | null>;
  deleteToken(tokenHash: string): Promise<void>;
}

/** Counters in fixed windows that open at the first hit. */
export interface RateLimitStore {
  /** Atomically adds a hit and returns the new count. */
  addHit(key: string, windowMs: number, now: number): Promise<number>;
  getHitCount(key: string, now: number): Promise<number>;
  deleteExpiredCounters(now: number): Promise<void>;
}
