import { carryScale, type PictureWithScales } from '@/core/pictures/carryScale';
import { ask, type ImportSession } from '@/core/pictures/importSession';
import { NO_SCALES } from '@/core/scale/findPrintedScales';
import type { Sheet, SheetDraft } from '@/types/drawing.types';
import type { ImageSource, PdfServices } from '@/types/pictures.types';

const addPrintedScales = async (
  image: ImageSource,
  services: PdfServices,
  signal?: AbortSignal,
): Promise<PictureWithScales> => ({
  image,
  printed: await services.readPageScales(image, { signal }).catch(() => NO_SCALES),
});

/** Asks whether the new sheets keep the scale of `from`, if it can hold for any of them. */
export async function offerScale(
  session: ImportSession,
  from: Sheet,
  drafts: SheetDraft[],
): Promise<SheetDraft[]> {
  if (from.source !== 'image' || !from.scale || drafts.length === 0) return drafts;
  const { services, signal } = session;
  const origin = await addPrintedScales(from.image, services, signal);
  const scaledDrafts = await Promise.all(
    drafts.map(async (draft) => {
      if (draft.source !== 'image') return draft;
      const target = await addPrintedScales(draft.image, services, signal);
      return { ...draft, scale: carryScale(from.scale, origin, target) };
    }),
  );
  if (!scaledDrafts.some((draft) => draft.source === 'image' && draft.scale)) return drafts;
  const isPdf = from.image.mime === 'pdf';
  const keepsScale = await ask<boolean>(session, (onAnswer) => ({
    kind: 'keepScale',
    isPdf,
    onAnswer,
  }));
  return keepsScale ? scaledDrafts : drafts;
}
