import type { HttpRequest } from "@tackwake/contracts";

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** The server gave no answer, or something else answered in its place. */
export class NetworkError extends Error {}

export interface BackendTransport {
  /** The server's origin, which also serves the pages that links open. */
  readonly baseUrl: string;
  /** Resolves with any HTTP status. Rejects with `NetworkError`. */
  sendRequest(request: HttpRequest, token: string | null): Promise<{ status: number; body: unknown }>;
  openSocket(protocols: string[], handlers: SocketHandlers): Socket;
}
