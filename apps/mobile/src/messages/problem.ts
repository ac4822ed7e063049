import { GpxError } from "@tackwake/sailing/gpx";
import { type Message, messages } from "./catalogue";

/** A failure that has its own words for the sailor. */
export class Problem extends Error {
  constructor(readonly said: Message) {
    super(said.title);
  }
}

export function messageFor(error: unknown): Message {
  if (error instanceof Problem) return error.said;
  if (error instanceof GpxError) return { tone: "problem", title: error.message, advice: error.reason };
  const outOfSpace = /disk is full|disk I\/O error|QuotaExceeded|no space left/i.test(String(error));
  return outOfSpace ? messages.storageFull : messages.unexpected;
}
