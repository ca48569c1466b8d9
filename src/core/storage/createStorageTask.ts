import { createTaskContext } from '@/core/tasks';
import type { KeyValueStore } from '@/types/storage.types';
import type { TaskContext } from '@/types/tasks.types';

/** A task that shows no progress and is never cancelled. */
export const createStorageTask = ({ scheduler }: KeyValueStore): TaskContext =>
  createTaskContext(scheduler, new AbortController().signal);
