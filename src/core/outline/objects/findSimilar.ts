import type { FoundOutline, OutlineSettings } from '@/types/outline.types';

import { getCircularity } from '../contour/rings';
import { stopAtOutlines } from '../editing/corrections';
import { getOutlineBox } from '../editing/outlinePolygons';
import { getMedianColour } from '../raster/colours';
import { forEachCell } from '../raster/grid';
import { getColourAt, type Level } from '../raster/level';
import { toPicturePoint, toRgb } from './field';
import { cropWithin, type ObjectModel } from './objectModel';
import { getObjectOptions } from './options';
import { collectBlobs, segmentObjects, type Blob, type Segmentation } from './segmentObjects';
import { splitClumps } from './splitClumps';
import { outlineBlob } from './traceObject';

const WHOLE_PICTURE = { minX: 0, minY: 0, maxX: Infinity, maxY: Infinity };
/** Small objects justify a finer level, which takes longer and about 30 bytes a cell. */
const MAX_CELLS = { largeObjects: 1_500_000, smallObjects: 4_500_000 };
const MAX_SMALL_RADIUS_PX = 16;
const MIN_AREA_CELLS = 14;
/** Only a round example shows that a lobed region is a clump, and not a leaf. */
const MIN_ROUND_CIRCULARITY = 0.6;
const COLOUR_SAMPLE_COUNT = 50;
/** About 30° between two directions in colour space. */
const MIN_HUE_COSINE = 0.87;

/** True if `blob` differs from the background in about the same hue as the example does. */
function hasSimilarHue(
  { crop, heights, labels }: Segmentation,
  blob: Blob,
  model: ObjectModel,
): boolean {
  const colours: number[] = [];
  const sampleStep = Math.ceil(blob.area / COLOUR_SAMPLE_COUNT);
  let cellCount = 0;
  forEachCell(heights, blob, (index, x, y) => {
    if (labels[index] !== blob.label || cellCount++ % sampleStep !== 0) return;
    colours.push(getColourAt(crop.level, toPicturePoint(crop, { x, y })));
  });
  const background = toRgb(model.backgroundColour);
  const [own, expected] = [getMedianColour(colours), model.colour].map((colour) =>
    toRgb(colour).map((value, channel) => value - background[channel]),
  );
  const product = own.reduce((sum, value, channel) => sum + value * expected[channel], 0);
  // Uneven light can reverse the step of a grey object, so its sign is ignored.
  return Math.abs(product) >= MIN_HUE_COSINE * Math.hypot(...own) * Math.hypot(...expected);
}

/** Touching objects are simplified separately, so they overlap slightly. `outlines` run downwards. */
function removeOverlaps(outlines: FoundOutline[]): FoundOutline[] {
  let above: FoundOutline[] = [];
  return outlines.flatMap((outline) => {
    above = above.filter((other) => getOutlineBox(other).maxY >= getOutlineBox(outline).minY);
    const clipped = stopAtOutlines(outline, above);
    if (clipped) above.push(clipped);
    return clipped ?? [];
  });
}

/** Outlines every object of the picture that stands out as `model` does, from top to bottom. */
export function findSimilar(
  levels: readonly Level[],
  model: ObjectModel,
  settings: OutlineSettings,
): FoundOutline[] {
  const options = getObjectOptions(settings);
  const maxCells = MAX_CELLS[model.radius > MAX_SMALL_RADIUS_PX ? 'largeObjects' : 'smallObjects'];
  const segmentation = segmentObjects(cropWithin(levels, WHOLE_PICTURE, maxCells), model, options);
  const { crop, heights, labels, blobs } = segmentation;
  if (getCircularity(model.example) >= MIN_ROUND_CIRCULARITY) {
    splitClumps(heights, labels, [...blobs.values()], model.radius / crop.level.scale);
  }
  const outlines = [...collectBlobs(labels, heights).values()]
    .filter(({ area }) => area >= MIN_AREA_CELLS)
    .filter((blob) => hasSimilarHue(segmentation, blob, model))
    .flatMap((blob) => outlineBlob(segmentation, blob, options) ?? []);
  return removeOverlaps(outlines);
}
