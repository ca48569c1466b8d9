import { POINTS_PER_STEP } from '@/core/steps';
import { runStepsInTask } from '@/core/tasks';
import type { FileBytes } from '@/types/files.types';
import type { Steps, TaskContext } from '@/types/tasks.types';

export type WriteText = (text: string) => void;

const CHUNK_LENGTH = 256 * 1024;

/** Returns a UTF-8 file that runs the steps, in `task`, while it is being saved. */
export const streamText =
  (task: TaskContext, createSteps: (write: WriteText) => Steps<unknown>): FileBytes =>
  async (writeChunk) => {
    const encoder = new TextEncoder();
    let texts: string[] = [];
    let length = 0;
    function writePendingText(): void {
      writeChunk(encoder.encode(texts.join('')));
      texts = [];
      length = 0;
    }
    const write: WriteText = (text) => {
      if (length >= CHUNK_LENGTH) writePendingText();
      texts.push(text);
      length += text.length;
    };
    await runStepsInTask(createSteps(write), task);
    writePendingText();
  };

/** Writes a list of any length in batches, with `separator` between them. */
export function* writeBatches<Item>(
  write: WriteText,
  items: readonly Item[],
  separator: string,
  formatBatch: (batch: Item[]) => string,
): Steps {
  for (let start = 0; start < items.length; start += POINTS_PER_STEP) {
    if (start > 0) write(separator);
    write(formatBatch(items.slice(start, start + POINTS_PER_STEP)));
    yield;
  }
}
