import { MINUTE_MS, SECOND_MS } from "@tackwake/sailing";
import { createStore } from "zustand/vanilla";
import type { Account } from "../api/account";
import { type ApiClient, isPermanentFailure } from "../api/apiClient";
import { Backoff } from "../api/backoff";
import { createQueue } from "../platform/queue";
import type { Services } from "../platform/services";
import type { Upload, UploadPayloads, UploadType } from "./uploads";

const STORAGE_KEY = "uploads";

export type UploadSender = (client: ApiClient, upload: Upload) => Promise<void>;

/** Persists uploads and sends them in order, each only under the user who queued it. */
export class UploadQueue {
  readonly state = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  private readonly enqueueWrite = createQueue();
  private readonly backoff = new Backoff(2 * SECOND_MS, MINUTE_MS);
  private isLoaded = false;
  private activeRun: Promise<void> | null = null;

  constructor(
    private readonly services: Services,
    private readonly account: Account,
    private readonly sendUpload: UploadSender,
  ) {}

  /** Resolves once the upload is persisted. If that fails it rejects, and the upload is still sent. */
  async addUpload<Type extends UploadType>(
    userId: string,
    type: Type,
    payload: UploadPayloads[Type],
  ): Promise<void> {
    const upload = { id: this.services.newId(), userId, type, payload } as Upload;
    await this.updateUploads((uploads) => [...uploads, upload]).finally(() => void this.flushUploads());
  }

  removeUploads(isMatch: (upload: Upload) => boolean): Promise<void> {
    return this.updateUploads((uploads) => uploads.filter((upload) => !isMatch(upload)));
  }

  async retryUpload(id: string): Promise<void> {
    await this.setRefusal(id, undefined);
    await this.flushUploads();
  }

  /** Tries at once, whatever the back-off. Resolves when the queue is empty or an attempt has failed. */
  async flushUploads(): Promise<void> {
    await this.activeRun;
    this.backoff.resetDelay();
    await this.sendDueUploads();
  }

  /** Cheap when there is nothing to do, so timers and fixes can both call it. */
  async sendDueUploads(): Promise<void> {
    if (!this.backoff.isDue()) return;
    this.activeRun ??= this.sendUploadsAs(this.account.getUserId() ?? "", this.account.getClient())
      .catch(() => this.backoff.recordFailure())
      .finally(() => (this.activeRun = null));
    await this.activeRun;
  }

  /** Sends the uploads of `userId`, whose token `client` holds. Rejects if one must be retried. */
  async sendUploadsAs(userId: string, client: ApiClient): Promise<void> {
    if (!this.isLoaded) await this.enqueueWrite(() => this.loadUploads());
    for (let upload = this.findNextUpload(userId); upload; upload = this.findNextUpload(userId)) {
      const { id } = upload;
      try {
        await this.sendUpload(client, upload);
        await this.removeUploads((candidate) => candidate.id === id);
      } catch (error) {
        if (!isPermanentFailure(error)) throw error;
        await this.setRefusal(id, error.code);
      }
      this.backoff.resetDelay();
    }
  }

  private findNextUpload(userId: string): Upload | undefined {
    return this.state.getState().uploads.find((upload) => upload.userId === userId && !upload.refusal);
  }

  private setRefusal(id: string, refusal: Upload["refusal"]): Promise<void> {
    return this.updateUploads((uploads) =>
      uploads.map((upload) => (upload.id === id ? { ...upload, refusal } : upload)),
    );
  }

  private async loadUploads(): Promise<void> {
    if (this.isLoaded) return;
    const json = await this.services.keyValues.getItem(STORAGE_KEY);
    this.state.setState({ uploads: json ? JSON.parse(json) : [] });
    this.isLoaded = true;
  }

  private updateUploads(transform: (uploads: Upload[]) => Upload[]): Promise<void> {
    return this.enqueueWrite(async () => {
      await this.loadUploads();
      const uploads = transform(this.state.getState().uploads);
      this.state.setState({ uploads });
      await this.services.keyValues.setItem(STORAGE_KEY, JSON.stringify(uploads));
    });
  }
}
