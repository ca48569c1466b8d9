import { multiply } from '@/core/geometry/vectors';
import type { Box } from '@/types/geometry.types';
import type { PlanGeometry, PlanScale } from '@/types/plan.types';

import { mergeCutPens } from '../extraction/pens';
import { scaleBox } from '../planeMath';
import {
  combineSearches,
  createBoxBand,
  getBandLength,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import { findBoxings, findFinishes, findGlazingFrames } from './completeWalls';
import { estimateScale } from './estimateScale';
import { findArcs, getSegmentRange, type Arc } from './findArcs';
import { findDoors, removeLeaves, type Door } from './findDoors';
import { findJunctions } from './findJunctions';
import { findLettering } from './findLettering';
import { findOpenings } from './findOpenings';
import { findPatterns } from './findPatterns';
import { findPolylines } from './findPolylines';
import { findScatteredSwings } from './findScatteredSwings';
import { findMixedPairs, findSpans, findThresholds } from './findSpans';
import { findUnpairedFaces } from './findUnpairedFaces';
import { isTooDense } from './isTooDense';
import { mergeLines, type Line } from './mergeLines';
import { mergeLayerPens } from './mergeLayerPens';
import { isCertainOpening, type Opening } from './openings';
import { restoreStrokes } from './restoreStrokes';
import { selectWalls } from './selectWalls';
import { crossesWall, isInWalls, isTick } from './stripNetworks';
import { findSlits } from './wallBreaks';

/** What a page's paths mean, in millimetres of the building. */
export interface WallModel {
  /** Millimetres per picture pixel. */
  scale: number;
  /** `scale` is not the sheet's own. */
  isScaleEstimated: boolean;
  bounds: Box;
  imageBoxes: Box[];
  /** The lines are too dense for walls to be looked for. */
  isOverLimit: boolean;
  hasWalls: boolean;
  doorCount: number;
  doors: Door[];
  arcs: Arc[];
  /** The solid lines, without hatching. */
  searchLines: BandSearch<Line>;
  /** The dashes and the hatching. */
  searchPatterns: BandSearch<Line>;
  searchWalls: BandSearch<Band>;
  searchPartitions: BandSearch<Band>;
  /** Single lines from wall to wall. */
  searchSpans: BandSearch<Band>;
  searchOpenings: BandSearch<Opening>;
}

/** In picture pixels. Printer drivers round coordinates to 600 dpi. */
const COORDINATE_ERROR = 0.1;
const MIN_TOLERANCE = 4;
const MIN_SYMBOL_LINE_LENGTH = 100;
const MIN_VECTOR_DOOR_COUNT = 4;

const scaleArc = (arc: Arc, scale: number): Arc => ({
  ...arc,
  center: multiply(arc.center, scale),
  radius: arc.radius * scale,
  points: arc.points.map((point) => multiply(point, scale)),
});

function buildAtScale(
  page: PlanGeometry,
  pixelArcs: Arc[],
  { millimetresPerPixel: scale, isAssumed }: PlanScale,
): WallModel {
  const tolerance = Math.max(MIN_TOLERANCE, COORDINATE_ERROR * scale);
  const polylines = findPolylines(page);
  const geometry = restoreStrokes(page, polylines, scale);
  const arcs = (geometry === page ? pixelArcs : findArcs(geometry)).map((arc) =>
    scaleArc(arc, scale),
  );

  const isSkipped = new Uint8Array(geometry.penIndices.length);
  for (const range of [...arcs.map(getSegmentRange), ...findLettering(polylines, scale)])
    isSkipped.fill(1, ...range);
  const mergedLines = mergeLines(geometry, isSkipped, scale, tolerance);
  const isOverLimit = isTooDense(mergedLines);
  const allLines = isOverLimit ? [] : mergedLines;
  const { dashes, hatching } = findPatterns(allLines, tolerance);
  const solidLines = allLines.filter((line) => !dashes.has(line));
  const searchLines = indexBands(
    solidLines.filter(
      (line) => getBandLength(line) >= MIN_SYMBOL_LINE_LENGTH && !hatching.has(line),
    ),
  );
  const doors = findDoors(
    [
      ...arcs,
      ...findScatteredSwings(
        geometry,
        isSkipped,
        solidLines.filter((line) => !hatching.has(line)),
        scale,
      ),
    ],
    searchLines,
  );
  const lines = removeLeaves(solidLines, doors);

  const selection = selectWalls(lines, hatching, doors, searchLines, scale);
  const cores = [...selection.strips, ...selection.strokes];
  const searchCores = indexBands(cores);
  const plainLines = lines.filter((line) => !hatching.has(line));
  const { faces, uncertainFaces } = findUnpairedFaces(selection, plainLines, arcs, searchCores);
  const partitions = selection.partitions.filter(
    (strip) =>
      !isInWalls(strip, searchCores) &&
      !crossesWall(strip, searchCores) &&
      !isTick(strip, searchCores),
  );
  const searchWalls = indexBands([
    ...cores,
    ...faces,
    ...findSlits(cores, searchCores),
    ...findJunctions(cores, searchCores),
    ...findFinishes(lines, searchCores, selection),
    ...findBoxings(partitions, searchCores, selection),
    ...findGlazingFrames(partitions, indexBands(faces), searchCores),
  ]);
  const spans = findSpans(plainLines, searchCores);
  const searchPartitions = indexBands([
    ...partitions,
    ...uncertainFaces,
    ...findMixedPairs(spans, selection.purePens),
  ]);
  const openings = findOpenings(cores, faces, partitions, doors, {
    searchWalls,
    searchPartitions,
    searchLines,
    searchDashes: indexBands([...dashes]),
  });

  const thresholds = findThresholds(
    plainLines,
    searchWalls,
    indexBands(openings.filter(isCertainOpening)),
  );

  const doorCount = openings.filter(({ kind }) => kind === 'door' || kind === 'doorway').length;
  const imageBoxes = geometry.imageBoxes.map((box) => scaleBox(box, scale));
  const overImages = new Set(imageBoxes.flatMap((box) => searchCores(createBoxBand(box))));
  // A shaded view is printed as images, with only its grids, tags and dimensions as paths.
  const isAnnotatedImage = overImages.size > cores.length / 2 && doorCount < MIN_VECTOR_DOOR_COUNT;
  const { width, height } = geometry.size;
  return {
    scale,
    isScaleEstimated: isAssumed,
    bounds: { minX: 0, minY: 0, maxX: width * scale, maxY: height * scale },
    imageBoxes,
    isOverLimit,
    hasWalls: cores.length > 0 && !isAnnotatedImage,
    doorCount,
    doors,
    arcs,
    searchLines,
    searchPatterns: indexBands([...dashes, ...hatching]),
    searchWalls,
    searchPartitions: combineSearches(searchPartitions, indexBands(thresholds)),
    searchSpans: indexBands(spans),
    searchOpenings: indexBands(openings),
  };
}

/** Uses the scale that the page's doors imply instead of `scale`, if more doors then fit its walls. */
export function buildWallModel(page: PlanGeometry, scale: PlanScale): WallModel {
  const geometry = { ...page, pens: mergeCutPens(mergeLayerPens(page.pens)) };
  const arcs = findArcs(geometry);
  const model = buildAtScale(geometry, arcs, scale);
  const millimetresPerPixel = estimateScale(geometry, arcs, scale.millimetresPerPixel);
  if (millimetresPerPixel === null) return model;
  const rescaled = buildAtScale(geometry, arcs, { millimetresPerPixel, isAssumed: true });
  return rescaled.doorCount > model.doorCount ? rescaled : model;
}
