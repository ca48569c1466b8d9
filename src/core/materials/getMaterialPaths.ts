import { isPath } from '@/core/drawing/layerKinds';
import { writePoint } from '@/core/drawing/svgPath';
import { netOutlines } from '@/core/measure/netOutlines';
import { getScreenOutline } from '@/core/stage/outlineRuns';
import { getSegmentsPath } from '@/core/stage/selectionPaths';
import type { Layer, Sheet } from '@/types/drawing.types';
import type { Viewport } from '@/types/geometry.types';
import type { Material } from '@/types/materials.types';

import { acceptsMaterial, getBasis } from './materialBasis';
import { getOmittedSegments } from './omissions';

/** SVG path data in screen points. */
interface MaterialPaths {
  /** One for each layer, so that overlapping layers do not cancel under the even-odd rule. */
  fills: string[];
  included: string;
  omitted: string;
}

export function getMaterialPaths(
  sheet: Sheet,
  material: Material,
  viewport: Viewport,
): MaterialPaths {
  const isLength = getBasis(material) === 'length';
  const layers = sheet.layers.filter(
    (layer) =>
      layer.visible && layer.materialIds.includes(material.id) && acceptsMaterial(layer, material),
  );
  const usesNetOutline = (layer: Layer): boolean => !isLength || isPath(layer);
  const netPolygons = layers.some(usesNetOutline) ? netOutlines(sheet) : null;

  function getOutlinePath(layer: Layer): string {
    const rings = usesNetOutline(layer) && netPolygons?.get(layer.id)?.flat();
    if (!rings) return getScreenOutline(layer, viewport).path;
    return rings
      .map(
        (ring) => `M${ring.map((position) => writePoint(viewport.toScreen(position))).join('L')}Z`,
      )
      .join('');
  }

  const paths: MaterialPaths = { fills: [], included: '', omitted: '' };
  for (const layer of layers) {
    const omitted = usesNetOutline(layer)
      ? new Set<number>()
      : getOmittedSegments(layer, material.id);
    if (omitted.size > 0) {
      const included = [...layer.segments.keys()].filter((index) => !omitted.has(index));
      paths.included += getSegmentsPath(layer, included, viewport);
      paths.omitted += getSegmentsPath(layer, [...omitted], viewport);
    } else {
      const path = getOutlinePath(layer);
      paths.included += path;
      if (!isLength && (layer.closed || isPath(layer))) paths.fills.push(path);
    }
  }
  return paths;
}
