import { focusedLayer } from '@/core/drawing/editState';
import { getLayerOutline } from '@/core/outline/editing/layerOutlines';
import { toPolygon } from '@/core/outline/editing/outlinePolygons';
import { addSeed, DEFAULT_SIZE_FACTOR, pruneReview } from '@/core/outline/editing/review';
import { selectEditState } from '@/store/editor/editorSelectors';
import type { CallOptions } from '@/types/bridge.types';
import type { ImageSheet, Sheet } from '@/types/drawing.types';
import type { Box } from '@/types/geometry.types';
import type { FoundOutline } from '@/types/outline.types';
import type { Review, ReviewSearch } from '@/types/outliner.types';

import type { OutlinerContext } from './outlinerContext';

/** An empty review: of the rooms in `visibleBox`, or of the objects like the selected layer. */
export function createReview(context: OutlinerContext, visibleBox: Box): Review | null {
  const editState = selectEditState(context.store.getState());
  const sheet = context.getImageSheet();
  if (!editState || !sheet) return null;
  const layer = focusedLayer(editState);
  const isRooms = context.state.get().searchKind === 'rooms';
  if (!isRooms && !layer.closed) return null;
  const search: ReviewSearch = isRooms
    ? { kind: 'rooms', box: visibleBox }
    : {
        kind: 'similar',
        example: { localUri: sheet.image.localUri, corners: toPolygon(getLayerOutline(layer))[0] },
        metersPerPixel: sheet.scale?.metersPerPixel ?? null,
      };
  return {
    search,
    sheetId: sheet.id,
    isAllSheets: false,
    sizeFactor: DEFAULT_SIZE_FACTOR,
    found: {},
    searchedUris: {},
    corrections: [],
    undoneCorrections: [],
    stepId: context.getLastStepId(),
  };
}

async function searchSheet(
  { providers, state }: OutlinerContext,
  sheet: ImageSheet,
  search: ReviewSearch,
  options: CallOptions,
): Promise<FoundOutline[]> {
  const { settings } = state.get();
  for (const provider of providers) {
    const found =
      search.kind === 'rooms'
        ? provider.findRooms?.(sheet, { ...settings, box: search.box }, options)
        : provider.findSimilar?.(sheet, { ...settings, example: search.example }, options);
    if (found) return found;
  }
  return [];
}

/** Fills the open review from its sheets, with the current settings. */
export async function searchSheets(context: OutlinerContext, signal: AbortSignal): Promise<void> {
  const { store, state, updateState } = context;
  const { review } = state.get();
  if (!review) return;
  const getSheets = (): Sheet[] => store.getState().editor.project?.sheets ?? [];
  const sheets = getSheets()
    .filter((sheet) => sheet.source === 'image')
    .filter(({ id }) => review.isAllSheets || id === review.sheetId);

  const found: Review['found'] = {};
  const searchedUris = { ...review.searchedUris };
  for (const [index, sheet] of sheets.entries()) {
    const onProgress = (fraction: number): void =>
      updateState({ progress: (index + fraction) / sheets.length });
    onProgress(0);
    const outlines = await searchSheet(context, sheet, review.search, { signal, onProgress });
    found[sheet.id] = outlines.map(addSeed);
    searchedUris[sheet.id] = sheet.image.localUri;
  }
  const current = state.get().review;
  if (current?.search !== review.search) return;
  updateState({ review: pruneReview({ ...current, found, searchedUris }, getSheets()) });
}
