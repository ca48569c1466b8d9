import { createSubtask, createTaskContext, TaskCancelledError } from '@/core/tasks';

import { createTestTask } from '../support/tasks';

test('a task yields once for each elapsed time slice', async () => {
  let time = 0;
  const scheduler = { now: () => time, yieldToEventLoop: jest.fn() };
  const task = createTaskContext(scheduler, new AbortController().signal);
  for (; time <= 300; time++) await task.checkpoint();
  expect(scheduler.yieldToEventLoop).toHaveBeenCalledTimes(10);
});

test('a checkpoint rejects once the signal is aborted', async () => {
  const task = createTestTask(2);
  await task.checkpoint();
  await expect(task.checkpoint()).rejects.toThrow(TaskCancelledError);
});

test("a subtask reports its progress within the parent's range", async () => {
  const task = createTestTask();
  await createSubtask(createSubtask(task, 0.5, 1), 0, 0.5).checkpoint(0.5);
  expect(task.fractions).toEqual([0.625]);
});
