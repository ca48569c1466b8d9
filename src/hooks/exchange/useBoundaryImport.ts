import { useEffect, useEffectEvent, useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { waitForPaint } from '@/controllers/tasks/eventLoop';
import { createDefaultChoices } from '@/core/exchange/preview/applyChoices';
import { TOO_LARGE } from '@/core/exchange/reading/ImportError';
import { createSubtask, TaskCancelledError } from '@/core/tasks';
import { useTask } from '@/hooks/useTask';
import type { Layer } from '@/types/drawing.types';
import type { ByteSource } from '@/types/files.types';
import type {
  Ask,
  ImportChoices,
  PreparedImport,
  Question,
  ImportErrorKind,
} from '@/types/import.types';
import type { TaskContext } from '@/types/tasks.types';

const TRY_AGAIN = "It couldn't be read. Try again.";
/** The share of the progress that parsing takes. The rest is the building of layers. */
const READING_SHARE = 0.7;

export interface ImportFailure {
  origin: 'text' | 'file';
  reason: string;
  kind: ImportErrorKind;
  surveyText?: string;
}

export type ImportStep =
  | { kind: 'choosing'; failure?: ImportFailure }
  | { kind: 'reading'; fraction?: number }
  | { kind: 'asking'; question: Question; onAnswer: (index: number) => void }
  | { kind: 'found'; prepared: PreparedImport; choices: ImportChoices };

interface BoundaryImport {
  step: ImportStep;
  handleReadText: (text: string) => Promise<void>;
  handlePickFile: () => Promise<void>;
  handleChoose: (choices: ImportChoices) => void;
  /** Returns to the choice of a source, and cancels any reading. */
  handleBack: () => void;
}

/** Takes a file or typed corners as far as layers that could join `existing`. Reads `initialFile` at once. */
export function useBoundaryImport(
  existing: readonly Layer[],
  initialFile?: ByteSource,
): BoundaryImport {
  const { pickDocument, device } = useServices();
  const { runningTask, runTask } = useTask();
  const [step, setStep] = useState<ImportStep>({ kind: initialFile ? 'reading' : 'choosing' });

  const showFailure = (
    origin: ImportFailure['origin'],
    reason: string,
    kind: ImportErrorKind = 'invalid',
  ): void => setStep({ kind: 'choosing', failure: { origin, reason, kind } });

  const createAsk =
    ({ signal }: TaskContext): Ask =>
    (question) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) throw new TaskCancelledError();
        signal.addEventListener('abort', () => reject(new TaskCancelledError()));
        const onAnswer = (index: number): void => {
          setStep({ kind: 'reading' });
          resolve(question.options[index].answer);
        };
        setStep({ kind: 'asking', question, onAnswer });
      });

  async function readSource(
    origin: ImportFailure['origin'],
    loadSource: () => Promise<string | Uint8Array>,
  ): Promise<void> {
    setStep({ kind: 'reading' });
    const nextStep = await runTask(async (task): Promise<ImportStep | null> => {
      const { readBoundaries, prepareImport } = await import('@/core/exchange/textFormats');
      const context = { ...createSubtask(task, 0, READING_SHARE), ask: createAsk(task) };
      const result = await readBoundaries(await loadSource(), context);
      if (!result.ok) return { kind: 'choosing', failure: { ...result, origin } };
      const building = createSubtask(task, READING_SHARE, 1);
      const prepared = await prepareImport(result.value, existing, device.newId, building);
      return task.signal.aborted
        ? null
        : { kind: 'found', prepared, choices: createDefaultChoices(prepared) };
    });
    setStep(nextStep ?? { kind: 'choosing' });
  }

  async function readFile(file: ByteSource): Promise<void> {
    if (file.size > LIMITS.fileBytes) showFailure('file', `${TOO_LARGE}.`);
    else await readSource('file', () => file.read());
  }

  const readInitialFile = useEffectEvent((file: ByteSource) =>
    readFile(file).catch(() => showFailure('file', TRY_AGAIN)),
  );
  useEffect(() => {
    if (initialFile) void waitForPaint().then(() => readInitialFile(initialFile));
  }, [initialFile]);

  async function pickAndRead(): Promise<void> {
    // Phones have no MIME type for GPX or GeoJSON, and would grey such files out.
    const file = await pickDocument(['*/*']);
    if (file) await readFile(file).finally(file.discard);
  }

  return {
    step: step.kind === 'reading' ? { ...step, fraction: runningTask?.fraction } : step,
    handleReadText: (text) =>
      readSource('text', async () => text).catch(() => showFailure('text', TRY_AGAIN)),
    handlePickFile: () => pickAndRead().catch(() => showFailure('file', TRY_AGAIN)),
    handleChoose: (choices) =>
      setStep((current) => (current.kind === 'found' ? { ...current, choices } : current)),
    handleBack() {
      runningTask?.onCancel();
      setStep({ kind: 'choosing' });
    },
  };
}
