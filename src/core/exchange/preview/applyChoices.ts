import type { Layer } from '@/types/drawing.types';
import type { ImportChoices, PreparedImport } from '@/types/import.types';

import { getShapeName } from '../reading/shapes/names';

export const createDefaultChoices = ({ nameColumn }: PreparedImport): ImportChoices => ({
  excluded: new Set(),
  cutouts: new Set(),
  nameColumn,
});

/** The index of the smallest included area around shape `index`. */
export const findOuterArea = (
  { containers }: PreparedImport,
  { excluded, cutouts }: ImportChoices,
  index: number,
): number | undefined =>
  containers[index].find((other) => !excluded.has(other) && !cutouts.has(other));

/** The layers to add. A layer that the choices do not change keeps its identity. */
export function applyChoices(prepared: PreparedImport, choices: ImportChoices): Layer[] {
  const { layers, shapes } = prepared;
  const { excluded, cutouts, nameColumn } = choices;
  const excludedIds = new Set<string | null>([...excluded].map((index) => layers[index].id));
  return layers.flatMap((layer, index): Layer | Layer[] => {
    if (excluded.has(index) || excludedIds.has(layer.cutFromId)) return [];
    const named =
      nameColumn === prepared.nameColumn
        ? layer
        : { ...layer, name: getShapeName(shapes[index], nameColumn) || `Layer ${index + 1}` };
    const outer = cutouts.has(index) ? findOuterArea(prepared, choices, index) : undefined;
    return outer === undefined ? named : { ...named, role: 'cutout', cutFromId: layers[outer].id };
  });
}
