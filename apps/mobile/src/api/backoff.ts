/** Exponential back-off with jitter, in real time. */
export class Backoff {
  private failureCount = 0;
  private retryAtMs = 0;

  constructor(
    private readonly initialDelayMs: number,
    private readonly maxDelayMs: number,
  ) {}

  isDue(): boolean {
    return performance.now() >= this.retryAtMs;
  }

  recordFailure(): void {
    const delayMs = Math.min(this.maxDelayMs, this.initialDelayMs * 2 ** this.failureCount++);
    this.retryAtMs = performance.now() + delayMs * (0.5 + Math.random() / 2);
  }

  resetDelay(): void {
    this.failureCount = 0;
    this.retryAtMs = 0;
  }
}
