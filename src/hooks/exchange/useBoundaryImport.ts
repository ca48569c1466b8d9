import { useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import { layersFor } from '@/core/exchange/importedLayers';
import { TOO_LARGE } from '@/core/exchange/reading/Refusal';
import type { Layer } from '@/types/drawing.types';
import type { Ask, Question } from '@/types/exchange.types';

import { afterPaint } from './afterPaint';

const TRY_AGAIN = "It couldn't be read. Try again.";

export type ImportStep =
  | { kind: 'choosing'; typedError?: string; fileError?: string }
  | { kind: 'reading' }
  | { kind: 'asking'; question: Question; onAnswer: (index: number) => void }
  | { kind: 'found'; layers: Layer[]; skipped: string[] };

interface BoundaryImport {
  step: ImportStep;
  handleReadText: (text: string) => Promise<void>;
  handlePickFile: () => Promise<void>;
  handleBack: () => void;
}

/** Takes a file or typed corners as far as layers that could join `existing`. */
export function useBoundaryImport(existing: readonly Layer[]): BoundaryImport {
  const { pickDocument, device } = useServices();
  const [step, setStep] = useState<ImportStep>({ kind: 'choosing' });

  function showProgress(): Promise<void> {
    setStep({ kind: 'reading' });
    return afterPaint();
  }

  const ask: Ask = async (question) => {
    const index = await new Promise<number>((onAnswer) =>
      setStep({ kind: 'asking', question, onAnswer }),
    );
    await showProgress();
    return question.options[index].answer;
  };

  async function read(source: string | Uint8Array, refuse: (reason: string) => void) {
    await showProgress();
    const { readBoundaries } = await import('@/core/exchange/textFormats');
    const found = await readBoundaries(source, ask);
    if (!found.ok) return refuse(found.reason);
    const { shapes, skipped } = found.value;
    setStep({ kind: 'found', layers: layersFor(shapes, existing, device.newId), skipped });
  }

  const refuseText = (typedError: string): void => setStep({ kind: 'choosing', typedError });
  const refuseFile = (fileError: string): void => setStep({ kind: 'choosing', fileError });

  async function pickAndRead(): Promise<void> {
    // Phones know no type for GPX or GeoJSON, and would grey such files out.
    const file = await pickDocument(['*/*']);
    if (!file) return;
    try {
      if (file.size > LIMITS.fileBytes) refuseFile(`${TOO_LARGE}.`);
      else await read(await file.read(), refuseFile);
    } finally {
      file.discard();
    }
  }

  return {
    step,
    handleReadText: (text) => read(text, refuseText).catch(() => refuseText(TRY_AGAIN)),
    handlePickFile: () => pickAndRead().catch(() => refuseFile(TRY_AGAIN)),
    handleBack: () => setStep({ kind: 'choosing' }),
  };
}
