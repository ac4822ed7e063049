import { formatWatchMessage, parseWatchMessage } from "@tackwake/contracts";
import { WatchTripError } from "@tackwake/sailing";
import { getErrorMessage } from "../../messages/errors";
import { createQueue } from "../../platform/queue";
import type { InboxFile, WatchLink } from "../../platform/watch/watchLink";
import type { FeatureContext } from "../featureContext";
import type { CountdownController } from "../timer/countdownController";
import { importWatchTrip } from "./importWatchTrip";

/** The phone's side of the watch link: countdown messages, trips and units. */
export class WatchSync {
  private readonly enqueue = createQueue();

  constructor(
    private readonly context: FeatureContext,
    private readonly link: WatchLink,
    private readonly countdown: CountdownController,
  ) {
    link.addMessageListener((text) => void this.handleMessage(text));
    link.addTripListener(() => void this.importInbox());
    // Loading the stored preferences also counts as a change, so the units are sent at each launch.
    context.preferences.subscribe(() => this.sendUnits());
  }

  /** A file that could not be stored stays in the inbox for the next call. */
  importInbox(): Promise<void> {
    return this.enqueue(async () => {
      for (const file of await this.link.listInboxFiles()) await this.importFile(file);
    }).catch((error: unknown) => this.context.notices.setState({ message: getErrorMessage(error) }));
  }

  private async importFile(file: InboxFile): Promise<void> {
    try {
      const tripId = await importWatchTrip(this.context, file);
      await this.link.queueMessage(
        tripId,
        formatWatchMessage({ type: "stored", tripId, byteCount: file.sizeBytes }),
      );
    } catch (error) {
      if (!(error instanceof WatchTripError)) throw error;
      // Without an acknowledgement the watch keeps the original.
      this.context.notices.setState({ message: getErrorMessage(error) });
    }
    file.deleteFile();
  }

  private async handleMessage(text: string): Promise<void> {
    const message = parseWatchMessage(text);
    if (!message || message.type === "stored" || message.type === "units") return;
    const { recorder } = this.context;
    if (!recorder.state.getState().restored) await recorder.recoverState();
    this.countdown.handleWatchMessage(message);
  }

  private sendUnits(): void {
    const { unitPref } = this.context.preferences.getState();
    this.link.queueMessage("units", formatWatchMessage({ type: "units", unitPref })).catch(() => undefined);
  }
}
