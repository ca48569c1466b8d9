import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { runImport, type ImportWork } from '@/core/pictures/importSession';
import { faultOf, type PictureFault } from '@/core/pictures/PictureFault';
import type { ImportStep } from '@/types/pictures.types';

export interface ImportFlow {
  step: ImportStep | null;
  fault: PictureFault | null;
  handleCancel: () => void;
}

/** Runs one import at a time. `ImportSteps` shows its progress, questions and faults. */
export function useImportFlow<Result>(
  onImported: (result: Result) => void,
): ImportFlow & { handleStart: (editState: ImportWork<Result>) => void } {
  const services = useServices();
  const [step, setStep] = useState<ImportStep | null>(null);
  const [fault, setFault] = useState<PictureFault | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function handleCancel(): void {
    running.current?.abort();
    setStep(null);
    setFault(null);
  }

  async function handleStart(editState: ImportWork<Result>): Promise<void> {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const show = (next: ImportStep | null): void => void (signal.aborted || setStep(next));
    const result = await runImport({ services, signal, show }, editState).catch((error: unknown) =>
      setFault(faultOf(error)),
    );
    show(null);
    if (!result) return;
    setFault(null);
    onImported(result);
  }

  return { step, fault, handleStart, handleCancel };
}
