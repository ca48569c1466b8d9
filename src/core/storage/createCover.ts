import simplify from 'simplify-js';

import { isDrawn } from '@/core/drawing/layers';
import { writePoint } from '@/core/drawing/svgPath';
import { mergeBoxes } from '@/core/geometry/boxes';
import { getCoarseOutline } from '@/core/geometry/coarseOutline';
import { getSurface } from '@/core/surfaces/getSurface';
import type { Project, Sheet } from '@/types/drawing.types';
import type { Box, Point } from '@/types/geometry.types';
import type { ProjectCover } from '@/types/storage.types';

/** The side of the square that a cover's paths are drawn in. */
export const COVER_SIZE = 96;
const SHAPES_MARGIN = 10;
const MAX_LAYER_COUNT = 50;
/** In characters. Start-up reads every project's cover. */
const MAX_PATH_LENGTH = 1000;

/** Returns the first sheet that has a shape, or else the first sheet. */
export const getCoverSheet = ({ sheets }: Project): Sheet =>
  sheets.find(({ layers }) => layers.some(isDrawn)) ?? sheets[0];

function getCaption(sheet: Sheet): string | null {
  if (sheet.source === 'map')
    return (
      sheet.map.formattedAddress ??
      `${sheet.map.centerLat.toFixed(4)}, ${sheet.map.centerLng.toFixed(4)}`
    );
  return sheet.source === 'image' ? sheet.fileName : null;
}

/** Returns the function that centres `box` in the cover, `margin` from its edges. */
function createProjection(
  { minX, minY, maxX, maxY }: Box,
  margin: number,
): (point: Point) => Point {
  const scale = (COVER_SIZE - 2 * margin) / (Math.max(maxX - minX, maxY - minY) || 1);
  return ({ x, y }) => ({
    x: COVER_SIZE / 2 + (x - (minX + maxX) / 2) * scale,
    y: COVER_SIZE / 2 + (y - (minY + maxY) / 2) * scale,
  });
}

function createPaths(sheet: Sheet, showsPicture: boolean): ProjectCover['paths'] {
  const layers = sheet.layers.filter(isDrawn).slice(0, MAX_LAYER_COUNT);
  const outlines = layers.map((layer) => getCoarseOutline(getSurface(sheet), layer));
  const project =
    sheet.source === 'image' && showsPicture
      ? createProjection(
          { minX: 0, minY: 0, maxX: sheet.image.widthPx, maxY: sheet.image.heightPx },
          0,
        )
      : createProjection(mergeBoxes(outlines.map(({ box }) => box)), SHAPES_MARGIN);

  const paths: ProjectCover['paths'] = [];
  let totalLength = 0;
  layers.forEach(({ color, closed, role }, index) => {
    const points = simplify(outlines[index].points.map(project), 0.7, true);
    const data = `M${points.map((point) => writePoint(point, 1)).join(' ')}${closed ? 'Z' : ''}`;
    if (totalLength + data.length > MAX_PATH_LENGTH) return;
    totalLength += data.length;
    const isFilled = closed && role === 'area';
    const sameStyle = paths.find((path) => path.color === color && path.isFilled === isFilled);
    if (sameStyle) sameStyle.data += data;
    else paths.push({ color, isFilled, data });
  });
  return paths;
}

export function createCover(project: Project): ProjectCover {
  const sheet = getCoverSheet(project);
  const thumbnailUri = sheet.source === 'image' ? sheet.thumbnailUri : null;
  return {
    caption: getCaption(sheet),
    thumbnailUri,
    paths: createPaths(sheet, thumbnailUri !== null),
  };
}
