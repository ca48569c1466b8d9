import { useEffect, useEffectEvent, useState } from 'react';

import { useOpenProject } from '@/contexts/EditorContext';
import { useServices } from '@/contexts/ServicesContext';
import { carryScale, type PictureWithScales } from '@/core/pictures/carryScale';
import { importNextPage } from '@/core/pictures/importPdf';
import { importPicture } from '@/core/pictures/importPicture';
import type { ImportWork } from '@/core/pictures/importSession';
import { siblingName } from '@/core/pictures/siblingName';
import { NO_SCALES } from '@/core/scale/findPrintedScales';
import { useBeginProject } from '@/hooks/useBeginProject';
import type { ImageSheetSource, ImageSheet } from '@/types/drawing.types';
import type { ImageSource, PictureOrigin } from '@/types/pictures.types';

import { useImportFlow, type ImportFlow } from './useImportFlow';

interface Sibling {
  flow: ImportFlow;
  /** The new picture with this project's scale, while the user decides whether to keep that. */
  offer: ImageSheetSource | null;
  handlePick: (origin: PictureOrigin) => void;
  handleBegin: (ground: ImageSheetSource) => void;
  handleClose: () => void;
}

/** Starts a project on the next page or picture. A PDF goes to its page chooser at once. */
export function useSibling({ image, scale }: ImageSheet, onClose: () => void): Sibling {
  const { name } = useOpenProject();
  const { files, readPageScales } = useServices();
  const beginProject = useBeginProject();
  const [offer, setOffer] = useState<ImageSheetSource | null>(null);

  function handleBegin(ground: ImageSheetSource): void {
    const { pdfUri, pdfPage } = ground.image;
    beginProject(siblingName(name, pdfUri === image.pdfUri ? pdfPage : null), ground);
  }

  function handleClose(): void {
    const unused = offer ? [offer.image.localUri, offer.image.pdfUri] : [];
    unused.forEach((file) => file && file !== image.pdfUri && files.release(file));
    onClose();
  }

  const { handleStart, ...flow } = useImportFlow<ImageSheetSource>((ground) =>
    ground.scale ? setOffer(ground) : handleBegin(ground),
  );

  const addPrintedScales = async (picture: ImageSource): Promise<PictureWithScales> => ({
    image: picture,
    printed: scale ? await readPageScales(picture).catch(() => NO_SCALES) : NO_SCALES,
  });

  const importWith = (editState: ImportWork<ImageSource>): void =>
    handleStart(async (session) => {
      const next = await editState(session);
      if (!next) return null;
      const carried = carryScale(
        scale,
        await addPrintedScales(image),
        await addPrintedScales(next),
      );
      return { source: 'image', image: next, scale: carried };
    });

  const offerPages = useEffectEvent(() => {
    const { pdfUri, pdfPage } = image;
    if (pdfUri && pdfPage) importWith((session) => importNextPage(session, pdfUri, pdfPage));
  });
  useEffect(() => offerPages(), []);

  return {
    flow: { ...flow, handleCancel: onClose },
    offer,
    handlePick: (origin) => importWith((session) => importPicture(session, origin)),
    handleBegin,
    handleClose,
  };
}
