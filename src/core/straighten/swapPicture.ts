import { focusOn } from '@/core/drawing/editState';
import { withScale } from '@/core/editing/edits';
import type { ImageSheet } from '@/types/drawing.types';
import type { Edit, EditState } from '@/types/editing.types';
import type { ImageSource } from '@/types/pictures.types';

import { carryLayer } from './carryLayer';
import { chain, IDENTITY } from './homography';
import { originalOf, toOriginal } from './original';
import type { StraighteningPlan } from './planStraightening';

/** Puts another view of the same original under the shapes, with no scale or scale regions. */
function withPicture(editState: EditState, image: ImageSource, newId: () => string): EditState {
  const sheet = editState.sheet as ImageSheet;
  const mapping = chain(toOriginal(sheet.image), image.straightening?.fromOriginal ?? IDENTITY);
  const layers = sheet.layers.map((layer) => carryLayer(layer, mapping, newId));
  return {
    sheet: { ...sheet, image, layers, scale: null, scaleRegions: [] },
    focus: focusOn(editState.focus.layerId),
  };
}

/** Swaps in the picture that was warped by a plan and stored as `localUri`. */
export const withStraightened =
  ({ warp, scale }: StraighteningPlan, localUri: string): Edit =>
  (editState, context) => {
    if (editState.sheet.source !== 'image') return editState;
    const { image, scale: shownScale } = editState.sheet;
    const straightening = {
      original: originalOf(image),
      originalScale: image.straightening ? image.straightening.originalScale : shownScale,
      fromOriginal: warp.fromOriginal,
    };
    const warped = {
      ...image,
      localUri,
      widthPx: warp.width,
      heightPx: warp.height,
      straightening,
    };
    return withScale(scale)(withPicture(editState, warped, context.newId), context);
  };

/** Brings back the picture and the scale from before the first straightening. */
export const withOriginal: Edit = (editState, context) => {
  if (editState.sheet.source !== 'image' || !editState.sheet.image.straightening) return editState;
  const { original, originalScale } = editState.sheet.image.straightening;
  const image = { ...editState.sheet.image, ...original, straightening: null };
  const restored = withPicture(editState, image, context.newId);
  return originalScale ? withScale(originalScale)(restored, context) : restored;
};
