import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { importFile } from '@/core/pictures/importFile';
import { faultOf, type PictureFault } from '@/core/pictures/PictureFault';
import type { ImageSource, PictureOrigin } from '@/types/pictures.types';

const MIME_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'application/pdf'];

export interface PictureImport {
  fault: PictureFault | null;
  handlePick: (origin: PictureOrigin) => void;
}

export function usePictureImport(onImported: (image: ImageSource) => void): PictureImport {
  const services = useServices();
  const [fault, setFault] = useState<PictureFault | null>(null);

  async function handlePick(origin: PictureOrigin): Promise<void> {
    setFault(null);
    try {
      const file = await (origin === 'files'
        ? services.pickDocument(MIME_TYPES)
        : services.pickPhoto(origin));
      if (file) onImported(await importFile(file, origin, services));
    } catch (error) {
      setFault(faultOf(error));
    }
  }

  return { fault, handlePick };
}
