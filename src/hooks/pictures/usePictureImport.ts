import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { importPicture } from '@/core/pictures/importPicture';
import { runImport, type ImportSession } from '@/core/pictures/importSession';
import { faultOf, type PictureFault } from '@/core/pictures/PictureFault';
import type { ImageSource, ImportStep, PictureOrigin } from '@/types/pictures.types';

type ImportWork = (session: ImportSession) => Promise<ImageSource | null>;

export interface PictureImport {
  step: ImportStep | null;
  fault: PictureFault | null;
  handlePick: (origin: PictureOrigin) => void;
  /** Runs an import that starts elsewhere than at a picker. */
  handleStart: (work: ImportWork) => void;
  handleCancel: () => void;
}

/** Picks and imports a picture or a PDF page. `ImportSteps` shows its questions and faults. */
export function usePictureImport(onImported: (image: ImageSource) => void): PictureImport {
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

  async function handleStart(work: ImportWork): Promise<void> {
    handleCancel();
    const { signal } = (running.current = new AbortController());
    const show = (next: ImportStep | null): void => void (signal.aborted || setStep(next));
    const image = await runImport({ services, signal, show }, work).catch((error: unknown) =>
      setFault(faultOf(error)),
    );
    show(null);
    if (image) onImported(image);
  }

  return {
    step,
    fault,
    handlePick: (origin) => handleStart((session) => importPicture(session, origin)),
    handleStart,
    handleCancel,
  };
}
