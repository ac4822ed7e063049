export interface InboxFile {
  sizeBytes: number;
  readText(): Promise<string>;
  deleteFile(): void;
}

/** The phone's end of docs/watch-protocol.md. */
export interface WatchLink {
  /** Dropped if no watch is reachable. */
  sendMessage(message: string): void;
  /** Delivered when the watch is next connected. Replaces an undelivered message with the same `key`. */
  queueMessage(key: string, message: string): Promise<void>;
  listInboxFiles(): Promise<InboxFile[]>;
  addMessageListener(listener: (message: string) => void): void;
  addTripListener(listener: () => void): void;
}
