import { indexBoxes } from '@/core/geometry/boxIndex';
import { getSignedArea, offsetPolygons } from '@/core/geometry/polygons';
import type { FoundOutline, OutlineSettings } from '@/types/outline.types';

import { stopAtOutlines } from '../editing/corrections';
import { getOutlineBox, toOutline, toPolygon } from '../editing/outlinePolygons';
import { getMedianColour } from '../raster/colours';
import { toPoint } from '../raster/grid';
import { getColourAt, type Level } from '../raster/level';
import { findBlobSeeds } from './blobSeeds';
import { createCandidates, outlineEdgeContour, type Candidate } from './candidates';
import { getRingEllipticity } from './ellipses';
import { toPicturePoint, toRgb } from './field';
import type { Ellipse } from './moments';
import { cropWithin, type ObjectModel } from './objectModel';
import { getObjectOptions, type ObjectOptions } from './options';
import { sampleRuns } from './runs';
import { measureNoise, toFieldPoint } from './sampleField';
import { segmentObjects, type Segmentation } from './segmentObjects';
import { selectObjects } from './selectObjects';
import { outlineBlob, traceEdge } from './traceObject';

const WHOLE_PICTURE = { minX: 0, minY: 0, maxX: Infinity, maxY: Infinity };
/** Small objects justify a finer level, which takes longer and about 30 bytes a cell. */
const MAX_CELLS = { largeObjects: 1_500_000, smallObjects: 4_500_000 };
const MAX_SMALL_RADIUS_PX = 16;
const MIN_AREA_CELLS = 14;
/** Only a round example shows that a lobed region is a clump, and not a leaf. */
const MIN_ROUND_ELLIPTICITY = 0.85;
/** In radii of the example. */
const SEED_RADII = { min: 0.45, max: 5 };
/** A seed's least prominence, in multiples of the example's contrast and of the noise. */
const MIN_PROMINENCE = { contrast: 0.035, noise: 1.5 };
/** An edge contour's least height, as a share of the example's. */
const MIN_HEIGHT_SHARE = 0.17;
/** Clipping straightens a shared edge by less than this, which would leave an overlap. */
const CLEARANCE_PX = 0.1;
const COLOUR_SAMPLE_COUNT = 50;
/** About 30° between two directions in colour space. */
const MIN_HUE_COSINE = 0.87;

/** True if the candidate differs from the background in about the same hue as the example does. */
function hasSimilarHue(
  { crop, heights }: Segmentation,
  { runs }: Candidate,
  model: ObjectModel,
): boolean {
  const colours = sampleRuns(runs, COLOUR_SAMPLE_COUNT).map((index) =>
    getColourAt(crop.level, toPicturePoint(crop, toPoint(heights, index))),
  );
  const background = toRgb(model.backgroundColour);
  const [own, expected] = [getMedianColour(colours), model.colour].map((colour) =>
    toRgb(colour).map((value, channel) => value - background[channel]),
  );
  const product = own.reduce((sum, value, channel) => sum + value * expected[channel], 0);
  // Uneven light can reverse the step of a grey object, so its sign is ignored.
  return Math.abs(product) >= MIN_HUE_COSINE * Math.hypot(...own) * Math.hypot(...expected);
}

const addClearance = (outline: FoundOutline): FoundOutline[] =>
  offsetPolygons([toPolygon(outline)], CLEARANCE_PX).map(toOutline);

/** Clips each of `outlines` to those before it. */
function removeOverlaps(outlines: FoundOutline[]): FoundOutline[] {
  const searchBoxes = indexBoxes(outlines.map(getOutlineBox));
  const clipped: (FoundOutline | null)[] = [];
  for (const outline of outlines) {
    const neighbours = searchBoxes(getOutlineBox(outline)).flatMap((index) => clipped[index] ?? []);
    clipped.push(stopAtOutlines(outline, neighbours.flatMap(addClearance)));
  }
  return clipped.filter((outline) => outline !== null);
}

function listSeeds(
  { crop, heights }: Segmentation,
  model: ObjectModel,
  options: ObjectOptions,
): Ellipse[] {
  const radius = model.radius / crop.level.scale;
  return findBlobSeeds(
    heights,
    {
      min: SEED_RADII.min * radius,
      max: SEED_RADII.max * radius,
    },
    Math.max(
      MIN_PROMINENCE.contrast * options.contrastFactor * model.contrast,
      MIN_PROMINENCE.noise * measureNoise(heights),
    ),
  );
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
  const { crop, heights } = segmentation;
  const blobs = [...segmentation.blobs.values()].filter(({ area }) => area >= MIN_AREA_CELLS);
  const regions = blobs.map(({ firstIndex }) =>
    traceEdge(segmentation, firstIndex).map((point) => toFieldPoint(crop, point)),
  );

  const isRound = getRingEllipticity(model.example) >= MIN_ROUND_ELLIPTICITY;
  const minHeight = MIN_HEIGHT_SHARE * options.contrastFactor * model.contrast;
  const candidates = createCandidates(
    heights,
    regions,
    isRound ? listSeeds(segmentation, model, options) : [],
  ).filter(
    ({ regionIndex, area, height }) =>
      regionIndex !== null || (area >= MIN_AREA_CELLS && height >= minHeight),
  );
  const example = {
    area: Math.abs(getSignedArea(model.example)) / crop.level.scale ** 2,
    level: model.contrast,
  };
  const outlines = (isRound ? selectObjects(heights, candidates, example, options) : candidates)
    .filter((object) => hasSimilarHue(segmentation, object, model))
    .flatMap((object) =>
      object.regionIndex === null
        ? outlineEdgeContour(crop, object, options)
        : (outlineBlob(segmentation, blobs[object.regionIndex], options) ?? []),
    );
  return removeOverlaps(outlines).sort((a, b) => getOutlineBox(a).minY - getOutlineBox(b).minY);
}
