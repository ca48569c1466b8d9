import { boxAround, boxesMeet } from '@/core/geometry/boxes';
import { outlineOf } from '@/core/measure/outline';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Box } from '@/types/geometry.types';

import { isPath } from './layerKinds';

/** A list longer than this is narrowed to the layers that the cut-out lies on. */
const EASY_TO_SCAN = 12;

/** The layers that a cut-out could be tied to. */
export function areasAround(cutout: Layer, sheet: Sheet): Layer[] {
  const isTied = ({ id }: Layer): boolean => id === cutout.cutFromId;
  const areas = sheet.layers.filter(
    (layer) => isTied(layer) || ((layer.role === 'area' || isPath(layer)) && layer !== cutout),
  );
  if (areas.length <= EASY_TO_SCAN) return areas;

  const surface = getSurface(sheet);
  const getBox = (layer: Layer): Box => outlineOf(surface, layer).sampled?.box ?? boxAround([]);
  const reach = getBox(cutout);
  return areas.filter((area) => isTied(area) || boxesMeet(reach, getBox(area)));
}
