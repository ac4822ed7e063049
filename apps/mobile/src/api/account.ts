import { type EndpointInput, hasErrorCode, type Recipient, type Session } from "@tackwake/contracts";
import { createStore } from "zustand/vanilla";
import { createQueue } from "../platform/queue";
import type { Services } from "../platform/services";
import { ApiClient } from "./apiClient";

const STORAGE_KEY = "account";

interface StoredAccount {
  session: Session | null;
  /** Signed out, but not yet revoked on the server. */
  endedSessions: { token: string; userId: string }[];
}

/** The signed-in user and the bearer token, kept in secure storage. */
export class Account {
  readonly state = createStore<StoredAccount & { isLoaded: boolean }>(() => ({
    isLoaded: false,
    session: null,
    endedSessions: [],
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

  /** Takes effect on the phone at once. `revokeTokens` then tells the server. */
  async signOut(): Promise<void> {
    const { session, endedSessions } = this.state.getState();
    if (session)
      await this.saveState({
        session: null,
        endedSessions: [...endedSessions, { token: session.token, userId: session.user.id }],
      });
  }

  /** Runs `sendLastRequests` for each ended session, then revokes its token. A failure keeps it for the next call. */
  async revokeTokens(sendLastRequests: (userId: string, client: ApiClient) => Promise<void>): Promise<void> {
    for (const { token, userId } of this.state.getState().endedSessions) {
      const client = new ApiClient(this.services.backend, token);
      try {
        await sendLastRequests(userId, client);
        await client.callEndpoint("deleteSession", {});
      } catch (error) {
        if (!hasErrorCode(error, "unauthorized")) return;
      }
      await this.saveState({
        endedSessions: this.state.getState().endedSessions.filter((other) => other.token !== token),
      });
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
    const { session, endedSessions } = this.state.getState();
    const json = JSON.stringify({ session, endedSessions });
    await this.enqueue(async () => this.services.secrets.setItem(STORAGE_KEY, json));
  }
}
