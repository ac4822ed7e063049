import { type EndpointInput, hasErrorCode, type Recipient, type Session } from "@tackwake/contracts";
import { createStore } from "zustand/vanilla";
import { createQueue } from "../platform/queue";
import type { Services } from "../platform/services";
import { ApiClient } from "./apiClient";

const STORAGE_KEY = "account";

interface StoredAccount {
  session: Session | null;
  /** Tokens of sessions that were signed out while offline. */
  unrevokedTokens: string[];
}

/** The signed-in user and the bearer token, kept in secure storage. */
export class Account {
  readonly state = createStore<StoredAccount & { isLoaded: boolean }>(() => ({
    isLoaded: false,
    session: null,
    unrevokedTokens: [],
  }));
  private readonly enqueue = createQueue();

  constructor(private readonly services: Services) {}

  getUserId(): string | null {
    return this.state.getState().session?.user.id ?? null;
  }

  getToken(): string | null {
    return this.state.getState().session?.token ?? null;
  }

  /** Returns a client for the current session, or for a guest. */
  getClient(): ApiClient {
    const token = this.getToken();
    return new ApiClient(this.services.backend, token, () => this.discardRejectedToken(token));
  }

  /** A failed read, as before the first unlock, rejects and can be retried. It does not mean signed out. */
  loadSession(): Promise<void> {
    return this.enqueue(async () => {
      if (this.state.getState().isLoaded) return;
      const json = await this.services.secrets.getItem(STORAGE_KEY);
      this.state.setState({ ...(json ? JSON.parse(json) : {}), isLoaded: true });
    });
  }

  /** Resolves with true if this created the account. */
  async signIn(recipient: Recipient, code: string): Promise<boolean> {
    const { isNewUser, ...session } = await this.getClient().callEndpoint("createSession", {
      recipient,
      code,
    });
    await this.setSession(session);
    return isNewUser;
  }

  setSession(session: Session): Promise<void> {
    return this.saveState({ session });
  }

  async updateProfile(changes: EndpointInput<"updateAccount">): Promise<void> {
    const token = this.getToken();
    const user = await this.getClient().callEndpoint("updateAccount", changes);
    if (token && token === this.getToken()) await this.setSession({ token, user });
  }

  async signOut(): Promise<void> {
    const { session, unrevokedTokens } = this.state.getState();
    if (!session) return;
    await this.saveState({ session: null, unrevokedTokens: [...unrevokedTokens, session.token] });
    await this.revokeTokens();
  }

  /** Tokens that cannot be revoked now are kept for the next call. */
  async revokeTokens(): Promise<void> {
    for (const token of this.state.getState().unrevokedTokens) {
      try {
        await new ApiClient(this.services.backend, token).callEndpoint("deleteSession", {});
      } catch (error) {
        if (!hasErrorCode(error, "unauthorized")) return;
      }
      const unrevokedTokens = this.state.getState().unrevokedTokens.filter((other) => other !== token);
      await this.saveState({ unrevokedTokens });
    }
  }

  async deleteAccount(): Promise<void> {
    await this.getClient().callEndpoint("deleteAccount", {});
    await this.saveState({ session: null });
  }

  /** Signs out after a 401, unless that answered an earlier session's request. */
  discardRejectedToken(token: string | null): void {
    if (token !== null && token === this.getToken()) this.saveState({ session: null }).catch(() => undefined);
  }

  private async saveState(changes: Partial<StoredAccount>): Promise<void> {
    this.state.setState({ ...changes, isLoaded: true });
    const { session, unrevokedTokens } = this.state.getState();
    const json = JSON.stringify({ session, unrevokedTokens });
    await this.enqueue(async () => this.services.secrets.setItem(STORAGE_KEY, json));
  }
}
