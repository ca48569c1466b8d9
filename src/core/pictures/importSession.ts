import type { ImportStep, PictureServices } from '@/types/pictures.types';
import type { PixelServices } from '@/types/pixels.types';
import type { BaseServices } from '@/types/services.types';

/** One attempt at an import, from the picker to the stored picture. */
export interface ImportSession {
  services: BaseServices & PictureServices & Pick<PixelServices, 'paintScene'>;
  signal: AbortSignal;
  show(step: ImportStep): void;
  /** The files stored so far, which go again unless the import succeeds. */
  made: string[];
}

export type ImportWork<Result> = (session: ImportSession) => Promise<Result | null>;

/** Shows a step and waits for its answer. Rejects if the import is cancelled first. */
export const ask = <Answer>(
  { signal, show }: ImportSession,
  question: (onAnswer: (answer: Answer) => void) => ImportStep,
): Promise<Answer> =>
  new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Error('The import was cancelled'));
    if (signal.aborted) return giveUp();
    signal.addEventListener('abort', giveUp);
    show(question(resolve));
  });

/** Resolves to null if the user cancels. Only an import that succeeds leaves files behind. */
export async function runImport<Result>(
  start: Omit<ImportSession, 'made'>,
  editState: ImportWork<Result>,
): Promise<Result | null> {
  const made: string[] = [];
  try {
    const result = await editState({ ...start, made });
    if (start.signal.aborted) return null;
    made.length = 0;
    return result;
  } catch (error) {
    if (start.signal.aborted) return null;
    throw error;
  } finally {
    await Promise.all(made.map((name) => start.services.files.release(name)));
  }
}
