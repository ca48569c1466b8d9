export type Task = (signal: AbortSignal) => Promise<void> | void;

export interface TaskQueue {
  /** Runs `task` after the earlier ones. A task that is already waiting is not added again. */
  enqueue(task: Task): void;
  /** Aborts the running task and drops the waiting ones. */
  cancel(): void;
}

export function createTaskQueue(
  onBusyChange: (isBusy: boolean) => void,
  onError: () => void,
): TaskQueue {
  const tasks: Task[] = [];
  let controller: AbortController | null = null;

  async function drainQueue(): Promise<void> {
    onBusyChange(true);
    for (let task = tasks.shift(); task; task = tasks.shift()) {
      controller = new AbortController();
      try {
        await task(controller.signal);
      } catch {
        if (!controller.signal.aborted) onError();
      }
    }
    controller = null;
    onBusyChange(false);
  }

  return {
    enqueue(task) {
      if (!tasks.includes(task)) tasks.push(task);
      if (!controller) void drainQueue();
    },
    cancel() {
      tasks.length = 0;
      controller?.abort();
    },
  };
}
