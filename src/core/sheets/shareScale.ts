import { carryScale, type PictureWithScales } from '@/core/pictures/carryScale';
import { ask, type ImportSession } from '@/core/pictures/importSession';
import { NO_SCALES } from '@/core/scale/findPrintedScales';
import type { ImageSheet, Sheet, SheetDraft } from '@/types/drawing.types';
import type { ImageSource, PdfServices } from '@/types/pictures.types';
import type { Scale } from '@/types/scale.types';

const addPrintedScales = async (
  image: ImageSource,
  services: PdfServices,
  signal?: AbortSignal,
): Promise<PictureWithScales> => ({
  image,
  printed: await services.readPageScales(image, { signal }).catch(() => NO_SCALES),
});

/** The size of a pixel of the picked file, rounded so that equal sizes compare equal. */
const getFilePixelSize = ({ image, scale }: Pick<ImageSheet, 'image' | 'scale'>): string | null =>
  scale && (scale.metersPerPixel / image.reduction).toPrecision(9);

/** Returns the other pictures of the same kind that have the scale of `sheet`, or none as it has. */
export const findScalePeers = (sheet: ImageSheet, sheets: readonly Sheet[]): ImageSheet[] =>
  sheets
    .filter((other) => other.source === 'image')
    .filter(
      ({ id, image, scale }) =>
        id !== sheet.id &&
        !image.straightening &&
        !sheet.image.straightening &&
        (image.mime === 'pdf') === (sheet.image.mime === 'pdf') &&
        getFilePixelSize({ image, scale }) === getFilePixelSize(sheet),
    );

/** Resolves to `scale` of `from` as it holds for each of `peers`, by id. Where it does not, there is no entry. */
export async function carryScaleToPeers(
  scale: Scale,
  from: ImageSource,
  peers: readonly ImageSheet[],
  services: PdfServices,
): Promise<Map<string, Scale>> {
  const origin = await addPrintedScales(from, services);
  const scales = new Map<string, Scale>();
  for (const { id, image } of peers) {
    const target = await addPrintedScales(image, services);
    // In a set that states its scales, a page that states none may have any.
    if (origin.printed.scales.length > 0 && target.printed.scales.length === 0) continue;
    const carried = carryScale(scale, origin, target);
    if (carried) scales.set(id, carried);
  }
  return scales;
}

/** Asks whether the new sheets keep the scale of `from`, if it can hold for any of them. */
export async function offerScale(
  session: ImportSession,
  from: Sheet,
  drafts: SheetDraft[],
): Promise<SheetDraft[]> {
  if (from.source !== 'image' || !from.scale || drafts.length === 0) return drafts;
  const { services, signal } = session;
  const origin = await addPrintedScales(from.image, services, signal);
  const scaledDrafts = [...drafts];
  // One at a time, because each PDF that is being read is in memory.
  for (const [index, draft] of drafts.entries()) {
    if (draft.source !== 'image' || signal.aborted) continue;
    const target = await addPrintedScales(draft.image, services, signal);
    scaledDrafts[index] = { ...draft, scale: carryScale(from.scale, origin, target) };
  }
  if (!scaledDrafts.some((draft) => draft.source === 'image' && draft.scale)) return drafts;
  const isPdf = from.image.mime === 'pdf';
  const keepsScale = await ask<boolean>(session, (onAnswer) => ({
    kind: 'keepScale',
    isPdf,
    onAnswer,
  }));
  return keepsScale ? scaledDrafts : drafts;
}
