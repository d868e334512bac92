/** Consecutive failed flushes from which saving counts as failing. */
const FAILED_FLUSH_THRESHOLD = 3;

type Write = () => Promise<void>;

/** Runs storage operations one at a time, and keeps each write until it has succeeded. */
export class WriteQueue {
  private readonly pendingWrites = new Map<string, Write>();
  private lastOperation: Promise<unknown> = Promise.resolve();
  private queuedFlush: Promise<void> | null = null;
  private failedFlushCount = 0;

  constructor(private readonly onFlushed: (isFailing: boolean) => void) {}

  /** Runs `operation` once every earlier operation has settled. */
  runExclusive<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  /** Replaces the pending write of `key`, and starts a flush. */
  scheduleWrite(key: string, write: Write): void {
    this.pendingWrites.set(key, write);
    void this.flush();
  }

  /** Tries every pending write and never rejects. Calls made before it starts share one flush. */
  flush(): Promise<void> {
    this.queuedFlush ??= this.runExclusive(() => {
      this.queuedFlush = null;
      return this.runPendingWrites();
    });
    return this.queuedFlush;
  }

  discardPendingWrites(): void {
    this.pendingWrites.clear();
    this.failedFlushCount = 0;
  }

  private async runPendingWrites(): Promise<void> {
    let hasFailed = false;
    for (const [key, write] of [...this.pendingWrites]) {
      try {
        await write();
        // A write that was scheduled for `key` in the meantime stays pending.
        if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
      } catch {
        hasFailed = true;
      }
    }
    this.failedFlushCount = hasFailed ? this.failedFlushCount + 1 : 0;
    this.onFlushed(this.failedFlushCount >= FAILED_FLUSH_THRESHOLD);
  }
}
