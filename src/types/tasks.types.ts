/** The clock and the event loop, which `core` may not use directly. */
export interface Scheduler {
  /** Milliseconds, from any origin. */
  now(): number;
  /** Resolves after pending input and rendering have been handled. */
  yieldToEventLoop(): Promise<void>;
}

/** Passed to long work on the JavaScript thread, which calls `checkpoint` between short steps. */
export interface TaskContext {
  signal: AbortSignal;
  /** Whether `checkpoint` would yield or throw. A hot loop tests it to avoid an `await` per item. */
  shouldYield(): boolean;
  /**
   * Once the time slice has elapsed, reports `fraction` (0 to 1) and yields to the event loop.
   * Rejects with a `TaskCancelledError` if `signal` is aborted.
   */
  checkpoint(fraction?: number): Promise<void>;
}
