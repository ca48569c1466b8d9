import { focusedLayer } from '@/core/drawing/editState';
import { getLayerOutline } from '@/core/outline/editing/layerOutlines';
import { toPolygon } from '@/core/outline/editing/outlinePolygons';
import { DEFAULT_SIZE_FACTOR } from '@/core/outline/editing/review';
import { selectEditState } from '@/store/editor/editorSelectors';
import type { CallOptions } from '@/types/bridge.types';
import type { ImageSheet } from '@/types/drawing.types';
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
    corrections: {},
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
  const sheets = (store.getState().editor.project?.sheets ?? [])
    .filter((sheet) => sheet.source === 'image')
    .filter(({ id }) => review.isAllSheets || id === review.sheetId);

  const found: Review['found'] = {};
  for (const [index, sheet] of sheets.entries()) {
    const onProgress = (fraction: number): void =>
      updateState({ progress: (index + fraction) / sheets.length });
    onProgress(0);
    found[sheet.id] = await searchSheet(context, sheet, review.search, { signal, onProgress });
  }
  const current = state.get().review;
  if (current?.search === review.search) updateState({ review: { ...current, found } });
}
