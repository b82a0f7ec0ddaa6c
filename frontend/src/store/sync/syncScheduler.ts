const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs sync rounds one at a time, and repeats a failed round with exponential backoff. */
export class SyncScheduler {
  private lastRound: Promise<void> = Promise.resolve();
  private hasWaitingRound = false;
  private isStopped = false;
  private retryDelayMs = MIN_RETRY_DELAY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  /** `runRound` resolves to false when it must be repeated, and never rejects. */
  constructor(private readonly runRound: () => Promise<boolean>) {}

  /** Resolves after a round that started later than this call. */
  requestRound(): Promise<void> {
    if (!this.hasWaitingRound) {
      this.hasWaitingRound = true;
      this.lastRound = this.lastRound.then(() => this.startRound());
    }
    return this.lastRound;
  }

  /** Resolves when the running round has ended. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.lastRound;
    clearTimeout(this.retryTimer);
  }

  private async startRound(): Promise<void> {
    this.hasWaitingRound = false;
    clearTimeout(this.retryTimer);
    if (this.isStopped) return;

    if (await this.runRound()) {
      this.retryDelayMs = MIN_RETRY_DELAY_MS;
    } else {
      this.retryTimer = setTimeout(() => void this.requestRound(), this.retryDelayMs);
      this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }
}
