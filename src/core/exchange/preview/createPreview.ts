import { describeLayer } from '@/core/drawing/describeLayer';
import { createSheet } from '@/core/drawing/sheets';
import { measureSheet } from '@/core/measure/measureSheet';
import { areaFigure, inOneLine } from '@/core/results/wording';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { ImportChoices, PreparedImport } from '@/types/import.types';
import type { Notation } from '@/types/units.types';

import { createImportMap } from '../importedLayers';
import { counted, kindOf, printable } from '../wording';
import { applyChoices, findOuterArea } from './applyChoices';

const MAX_SKIPPED_LINES = 5;
const MAX_FOLDER_NAME_LENGTH = 120;
/** Neighbouring fields overlap by slivers wherever their shared edge was rounded. */
const MIN_OVERLAP_SHARE = 1e-4;

export interface PreviewRow {
  /** The index of the shape. */
  index: number;
  layer: Layer;
  figure: string;
  isIncluded: boolean;
  /** The name of the area that this one lies in, and so can be cut out of. */
  outerName?: string;
}

export interface PreviewFolder {
  name: string;
  rows: PreviewRow[];
}

export interface Preview {
  /** The layers to add. */
  layers: Layer[];
  found: string;
  total: string | null;
  overlap: string | null;
  folders: PreviewFolder[];
  crosses: boolean;
  skipped: string;
}

export function createPreviewSheet(layers: Layer[]): Sheet {
  const source = createImportMap([], { width: 1, height: 1 });
  return { ...createSheet(source, () => ''), layers };
}

function countKinds(layers: readonly Layer[]): string {
  const kinds = layers.map((layer) => kindOf(layer).toLowerCase());
  return [...new Set(kinds)]
    .map((kind) => counted(kinds.filter((each) => each === kind).length, kind))
    .join(', ');
}

function listSkipped(skipped: readonly string[]): string {
  const restCount = skipped.length - MAX_SKIPPED_LINES;
  const rest = restCount > 0 ? [`and ${counted(restCount, 'more', 'more')}`] : [];
  return [...skipped.slice(0, MAX_SKIPPED_LINES), ...rest].join('\n');
}

/** What an import would add under `choices`, in words. */
export function createPreview(
  prepared: PreparedImport,
  choices: ImportChoices,
  notation: Notation,
): Preview {
  const layers = applyChoices(prepared, choices);
  const figures = measureSheet(createPreviewSheet(layers));
  const included = new Map(layers.map((layer) => [layer.id, layer]));
  const getLayer = (index: number): Layer =>
    included.get(prepared.layers[index].id) ?? prepared.layers[index];
  // A cut-out cannot have cut-outs of its own.
  const idsWithHoles = new Set(
    prepared.layers.filter(({ id }) => included.has(id)).map(({ cutFromId }) => cutFromId),
  );

  const folders = new Map<string, PreviewRow[]>();
  prepared.shapes.forEach(({ folder = '' }, index) => {
    const layer = getLayer(index);
    const isIncluded = included.has(layer.id);
    const outer =
      isIncluded && !idsWithHoles.has(layer.id)
        ? findOuterArea(prepared, choices, index)
        : undefined;
    const row: PreviewRow = {
      index,
      layer,
      isIncluded,
      outerName: outer === undefined ? undefined : getLayer(outer).name,
      // Only the rows on screen are formatted.
      get figure() {
        if (!isIncluded) return 'Left out';
        const size = describeLayer(layer, figures.layers.get(layer.id), notation);
        return layer.visible ? size : `${size}, hidden and not counted`;
      },
    };
    if (!folders.get(folder)?.push(row)) folders.set(folder, [row]);
  });

  const { total, covers } = figures;
  const overlapArea = total - (covers ?? total);
  return {
    layers,
    found: `Found ${countKinds(prepared.layers)}`,
    total: prepared.layers.some(({ closed }) => closed)
      ? inOneLine(areaFigure('Total', total, notation))
      : null,
    overlap:
      overlapArea > total * MIN_OVERLAP_SHARE
        ? inOneLine(areaFigure('Overlap', overlapArea, notation))
        : null,
    folders: [...folders].map(([name, rows]) => ({
      name: printable(name.slice(-MAX_FOLDER_NAME_LENGTH)),
      rows,
    })),
    crosses: [...figures.layers.values()].some(({ crossesItself }) => crossesItself),
    skipped: listSkipped(prepared.skipped),
  };
}
