import { useEffect, useRef, useState } from 'react';

import { EVENT_LOOP_SCHEDULER, waitForPaint } from '@/controllers/tasks/eventLoop';
import { createTaskContext, TaskCancelledError } from '@/core/tasks';
import type { TaskContext } from '@/types/tasks.types';

export interface RunningTask {
  /** From 0 to 1. Undefined until the task reports it. */
  fraction?: number;
  onCancel: () => void;
}

export interface TaskRunner {
  /** The props for `TaskProgress`, or null while no task runs. */
  runningTask: RunningTask | null;
  /** Resolves to null if `work` is cancelled, or if another task of this hook is running. */
  runTask: <Result>(work: (task: TaskContext) => Promise<Result>) => Promise<Result | null>;
}

/** Runs one long task at a time, and cancels it when the component unmounts. */
export function useTask(): TaskRunner {
  const [runningTask, setRunningTask] = useState<RunningTask | null>(null);
  const activeController = useRef<AbortController>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  const runTask: TaskRunner['runTask'] = async (work) => {
    if (activeController.current) return null;
    const controller = (activeController.current = new AbortController());
    const onCancel = (): void => controller.abort();
    const reportProgress = (exactFraction: number): void => {
      const fraction = Math.floor(exactFraction * 100) / 100;
      setRunningTask((shown) => (shown?.fraction === fraction ? shown : { fraction, onCancel }));
    };
    setRunningTask({ onCancel });
    try {
      await waitForPaint();
      const task = createTaskContext(EVENT_LOOP_SCHEDULER, controller.signal, reportProgress);
      await task.checkpoint();
      return await work(task);
    } catch (error) {
      if (error instanceof TaskCancelledError) return null;
      throw error;
    } finally {
      activeController.current = null;
      setRunningTask(null);
    }
  };

  return { runningTask, runTask };
}
