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

/**
 * A computation that yields between short steps, optionally with its progress from 0 to 1. One
 * implementation then serves both `runSteps`, which blocks, and `runStepsInTask`, which does not.
 */
export type Steps<Result = void> = Generator<number | void, Result, void>;
