import { LAYER_INKS } from '@/constants/layerInks';
import { chainSteps } from '@/core/steps';
import type { Layer } from '@/types/drawing.types';
import type { LayerResult, SheetResults } from '@/types/figures.types';
import type { Steps } from '@/types/tasks.types';
import type { Notation } from '@/types/units.types';

import { addDrawing } from '../report/addDrawing';
import { addKey, type KeyEntry } from '../report/addKey';
import { LINE, type PageFlow } from '../report/PageFlow';
import { addHeading } from './addHeading';

/** In points. */
const MIN_DRAWING_HEIGHT = 380;
const NUMBER_KEY_HEIGHT = 3 * LINE;

const KEY_COLORS = [
  ...LAYER_INKS.map(({ hex }) => hex),
  '#8B5A2B',
  '#023047',
  '#7A8B00',
  '#800040',
];
const NO_MATERIAL_ENTRY: KeyEntry = { text: 'No material quoted', color: '#9AA5AB' };

/** Gives each combination of materials one entry, with the same colour on every sheet. */
function createKeyLookup(): (row: LayerResult) => KeyEntry {
  const entries = new Map<string, KeyEntry>();
  return ({ materials }) => {
    if (materials.length === 0) return NO_MATERIAL_ENTRY;
    const key = materials.map(({ id }) => id).join();
    const entry = entries.get(key) ?? {
      text: materials.map(({ name }) => name).join(' + '),
      color: KEY_COLORS[entries.size % KEY_COLORS.length],
    };
    entries.set(key, entry);
    return entry;
  };
}

/** Drops the hidden layers, and the rulers and unfinished shapes that nothing is priced on. */
function listQuotedSheets(sheets: readonly SheetResults[]): SheetResults[] {
  const drawnSheets = sheets
    .map((results) => ({
      ...results,
      rows: results.rows.filter(
        ({ layer, materials, isCounted }) =>
          layer.visible && (isCounted || layer.closed || materials.length > 0),
      ),
    }))
    .filter(({ hasScale, rows }) => hasScale && rows.length > 0);
  const pricedSheets = drawnSheets.filter(({ rows }) =>
    rows.some(({ materials }) => materials.length > 0),
  );
  return pricedSheets.length > 0 ? pricedSheets : drawnSheets;
}

export function* addMaterialDrawings(
  flow: PageFlow,
  sheets: readonly SheetResults[],
  notation: Notation,
): Steps {
  const getKeyEntry = createKeyLookup();

  function* addSheet(results: SheetResults): Steps {
    const { sheet, rows } = results;
    const keyedRows = rows.filter(
      ({ layer, materials }) => layer.role !== 'cutout' || materials.length > 0,
    );
    const entries = new Map(keyedRows.map((row) => [row.layer, getKeyEntry(row)]));
    const getColor = (layer: Layer): string => (entries.get(layer) ?? NO_MATERIAL_ENTRY).color;

    addHeading(flow, sheets.length > 1 ? sheet.name : 'Plan', MIN_DRAWING_HEIGHT);
    addKey(flow, [...new Set(entries.values())]);
    flow.top += LINE;
    flow.turnFor(MIN_DRAWING_HEIGHT / 2);
    const maxHeight = flow.room - NUMBER_KEY_HEIGHT;
    addKey(flow, yield* addDrawing(flow, results, maxHeight, { notation, getColor }));
  }

  yield* chainSteps(listQuotedSheets(sheets), addSheet);
}
