import type { Scheduler, Steps, TaskContext } from '@/types/tasks.types';

/** A phone resumes after a yield only at its next frame, so a shorter slice would mostly wait. */
const TIME_SLICE_MS = 30;

export class TaskCancelledError extends Error {
  constructor() {
    super("The task's signal was aborted");
  }
}

export function createTaskContext(
  scheduler: Scheduler,
  signal: AbortSignal,
  onProgress?: (fraction: number) => void,
): TaskContext {
  let sliceEnd = scheduler.now() + TIME_SLICE_MS;
  const shouldYield = (): boolean => signal.aborted || scheduler.now() >= sliceEnd;
  return {
    signal,
    shouldYield,
    async checkpoint(fraction) {
      if (!shouldYield()) return;
      if (fraction !== undefined) onProgress?.(fraction);
      await scheduler.yieldToEventLoop();
      if (signal.aborted) throw new TaskCancelledError();
      sliceEnd = scheduler.now() + TIME_SLICE_MS;
    },
  };
}

/** A context for one phase of `task`, whose progress from 0 to 1 is reported as `start` to `end`. */
export const createSubtask = (task: TaskContext, start: number, end: number): TaskContext => ({
  ...task,
  checkpoint: (fraction) =>
    task.checkpoint(fraction === undefined ? undefined : start + fraction * (end - start)),
});

export function runSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function runStepsInTask<Result>(
  steps: Steps<Result>,
  task: TaskContext,
): Promise<Result> {
  let fraction: number | undefined;
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    fraction = step.value ?? fraction;
    if (task.shouldYield()) await task.checkpoint(fraction);
  }
  return step.value;
}
