import { findInteriorPoint } from '@/core/geometry/interiorPoints';
import { getSignedArea } from '@/core/geometry/polygons';
import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Sheet } from '@/types/drawing.types';
import type { ProjectEdit } from '@/types/editing.types';
import type { FoundOutline } from '@/types/outline.types';
import type { EditableOutline, Review } from '@/types/outliner.types';

import { stopAtOutlines } from './corrections';
import { listOutlines, writeOutlines } from './layerOutlines';
import { getOutlineArea, toPolygon } from './outlinePolygons';

/** The stops of the size slider. */
export const SIZE_FACTORS = [1.25, 1.5, 2, 3, 4, 6, 8, 12, 20, 50, 100];
export const DEFAULT_SIZE_FACTOR = 20;
/** An outline with less than this share outside the existing layers is one of them, found again. */
const MIN_NEW_SHARE = 0.5;

const candidateCache = new WeakMap<Review, WeakMap<Sheet, EditableOutline[]>>();

/** Gives `outline` the point from which a later change of the settings redraws it. */
export const addSeed = (outline: FoundOutline): EditableOutline => ({
  ...outline,
  seed: findInteriorPoint(toPolygon(outline)),
});

/**
 * Removes the sheets that were deleted, or whose picture was replaced, since `review` searched them.
 * Returns null if the review began on one of them.
 */
export function pruneReview(review: Review, sheets: readonly Sheet[]): Review | null {
  const uris = new Map(
    sheets.filter((sheet) => sheet.source === 'image').map(({ id, image }) => [id, image.localUri]),
  );
  const staleIds = Object.keys(review.searchedUris).filter(
    (id) => review.searchedUris[id] !== uris.get(id),
  );
  if (staleIds.length === 0) return review;
  if (staleIds.includes(review.sheetId)) return null;

  const isCurrent = (sheetId: string): boolean => !staleIds.includes(sheetId);
  const omitStale = <Value>(bySheetId: Record<string, Value>): Record<string, Value> =>
    Object.fromEntries(Object.entries(bySheetId).filter(([sheetId]) => isCurrent(sheetId)));
  return {
    ...review,
    found: omitStale(review.found),
    searchedUris: omitStale(review.searchedUris),
    corrections: review.corrections.filter(({ sheetId }) => isCurrent(sheetId)),
    undoneCorrections: [],
  };
}

function filterBySize(found: FoundOutline[], review: Review, sheet: Sheet): FoundOutline[] {
  const { search, sizeFactor } = review;
  if (search.kind !== 'similar' || sheet.source !== 'image') return found;
  const magnification =
    search.metersPerPixel && sheet.scale ? search.metersPerPixel / sheet.scale.metersPerPixel : 1;
  const exampleArea = Math.abs(getSignedArea(search.example.corners)) * magnification ** 2;
  return found.filter((outline) => {
    const ratio = getOutlineArea(outline) / exampleArea;
    // Only a part of an object at the border is in the picture.
    const minRatio = (outline.isCutByBorder ? 0.5 : 1) / sizeFactor;
    return ratio >= minRatio && ratio <= sizeFactor;
  });
}

function computeCandidates(review: Review, sheet: Sheet): EditableOutline[] {
  const found = review.found[sheet.id];
  if (!found) return [];
  const existing = listOutlines(sheet);
  const outlines = filterBySize(found, review, sheet).flatMap((outline) => {
    const part = stopAtOutlines(outline, existing);
    return part && getOutlineArea(part) >= MIN_NEW_SHARE * getOutlineArea(outline) ? part : [];
  });
  return review.corrections
    .filter(({ sheetId }) => sheetId === sheet.id)
    .reduce((corrected, { apply }) => apply(corrected), outlines);
}

/** What `review` offers on `sheet`: new outlines of the chosen size, with the user's corrections. */
export function listCandidates(review: Review, sheet: Sheet): EditableOutline[] {
  const bySheet = getOrCompute(candidateCache, review, () => new WeakMap());
  return getOrCompute(bySheet, sheet, () => computeCandidates(review, sheet));
}

/** Makes layers of the candidates on every sheet, except the unsure ones. */
export const keepCandidates =
  (review: Review, sensitivity: number): ProjectEdit =>
  (project, { newId }) => ({
    ...project,
    sheets: project.sheets.map((sheet) => {
      const outlines = listCandidates(review, sheet).filter(({ isUnsure }) => !isUnsure);
      if (outlines.length === 0) return sheet;
      return { ...sheet, layers: writeOutlines(sheet.layers, outlines, sensitivity, newId).layers };
    }),
  });
