import type { LatLng } from '@/types/geometry.types';
import type { Ask, Findings, FoundShape, ReadContext, SourceFeature } from '@/types/import.types';

import { counted } from '../../wording';
import { limitVertices } from '../ImportError';
import { requireArray } from '../json';
import { collectParts } from './collectParts';
import {
  createPolygonShapes,
  createRing,
  getPartSuffix,
  MIN_CORNER_COUNT,
  readPositions,
  removeRepeats,
  type Polygon,
} from './corners';
import { findCopies } from './findCopies';
import { followRecipes } from './followRecipes';
import { isClosedLine, JOIN_RULES, joinLines, type Line } from './joinLines';
import { nestRings } from './nesting';
import { outlineWalk } from './outlineWalk';

/** As shares of a shape's size: rounding in another format, and a second lap on foot. */
const COPY_TOLERANCE = 0.002;
const LAP_TOLERANCE = 0.08;

/** What one feature has been found to hold. */
interface Content {
  feature: SourceFeature;
  polygons: Polygon[];
  /** Lines that go around an area. */
  walks: LatLng[][];
  walkedPolygons: Polygon[];
  rulers: LatLng[][];
}

const canEnclose = ({ corners }: Line): boolean => corners.length >= MIN_CORNER_COUNT;

/** With a degenerate outer ring the rings stay together, so that its holes are skipped with it. */
function createPolygons(rings: LatLng[][]): Polygon[] {
  const polygon = rings.map(createRing);
  return polygon[0].length < MIN_CORNER_COUNT ? [polygon] : nestRings(polygon);
}

async function resolveOpenLines(lines: Line[], contents: Content[], ask: Ask): Promise<void> {
  const tracks = joinLines(lines, JOIN_RULES.track);
  const parts = tracks.length < lines.length ? joinLines(lines, JOIN_RULES.pause) : tracks;
  const trackCount = tracks.filter(canEnclose).length;
  const partCount = parts.filter(canEnclose).length;
  const separateAreas = {
    label: counted(partCount, 'separate area'),
    detail: 'Close each part of a track on its own',
    answer: parts,
  };
  const walks =
    trackCount > 0 &&
    (await ask({
      text: `This holds ${counted(trackCount, 'open line')}. Is it an area or a length that you want?`,
      options: [
        { label: 'Area', detail: 'The ground that each line goes around', answer: tracks },
        ...(partCount > trackCount ? [separateAreas] : []),
        { label: 'Length', detail: 'Keep each line open, as a ruler', answer: null },
      ],
    }));
  for (const line of walks || joinLines(lines, JOIN_RULES.ruler)) {
    const content = contents[line.featureIndex];
    if (walks && canEnclose(line)) content.walks.push(line.corners);
    else if (line.corners.length > 1) content.rulers.push(line.corners);
  }
}

function outlineWalks(walks: readonly LatLng[][]): Polygon[] {
  const rings = walks.flatMap(outlineWalk);
  const repeatedLaps = findCopies(rings, LAP_TOLERANCE);
  return nestRings(rings.filter((_, index) => !repeatedLaps.has(index)));
}

/** Polygons that a file holds twice, and lines that only trace a polygon's outline or its holes. */
function findCopiedPolygons(contents: readonly Content[]): Set<Polygon> {
  const listRings = (polygons: Polygon[], { visible }: SourceFeature, isLine: boolean) =>
    polygons.flatMap((polygon) =>
      polygon.map((ring, index) => ({ ring, polygon, visible, isLine, isHole: index > 0 })),
    );
  const entries = [
    ...contents.flatMap(({ polygons, feature }) => listRings(polygons, feature, false)),
    ...contents.flatMap(({ walkedPolygons, feature }) => listRings(walkedPolygons, feature, true)),
  ];
  const canReplace = (originalIndex: number, copyIndex: number): boolean => {
    const [original, copy] = [entries[originalIndex], entries[copyIndex]];
    if (copy.isHole || original.visible !== copy.visible) return false;
    return copy.isLine || (!original.isHole && original.polygon.length === copy.polygon.length);
  };
  const copies = findCopies(
    entries.map(({ ring }) => ring),
    COPY_TOLERANCE,
    canReplace,
  );
  return new Set([...copies].map((index) => entries[index].polygon));
}

function createShapes(content: Content, copies: ReadonlySet<Polygon>): FoundShape[] {
  const { attributes, folder, visible } = content.feature;
  const details = { attributes, folder, visible };
  const polygons = [...content.polygons, ...content.walkedPolygons].filter(
    (polygon) => !copies.has(polygon),
  );
  const getSuffix = (index: number): string =>
    getPartSuffix(index, polygons.length + content.rulers.length);
  return [
    ...polygons.flatMap((polygon, index) =>
      createPolygonShapes(polygon, details, getSuffix(index)),
    ),
    ...content.rulers.map((corners, index): FoundShape => {
      const nameSuffix = getSuffix(polygons.length + index);
      return { ...details, corners, nameSuffix, role: 'ruler', closed: false };
    }),
  ];
}

const askToJoinPoints = (count: number, ask: Ask): Promise<boolean> =>
  ask({
    text: `This holds ${counted(count, 'separate point')}. Are they the corners of one shape?`,
    options: [
      { label: 'Join the points', detail: 'In the order that they are listed', answer: true },
      { label: 'Skip the points', answer: false },
    ],
  });

async function readContents(features: readonly SourceFeature[], context: ReadContext) {
  const contents: Content[] = [];
  const openLines: Line[] = [];
  const points: LatLng[] = [];
  let vertexCount = 0;
  for (const feature of features) {
    const parts = collectParts(feature.geometry, (positions) => {
      // A ring's last position repeats its first, and makes no vertex.
      limitVertices((vertexCount += Math.max(1, requireArray(positions).length - 1)));
      return readPositions(positions, feature.crs);
    });
    const featureIndex = contents.length;
    const lines = parts.lines.map((line) => ({ corners: removeRepeats(line), featureIndex }));
    const walks: LatLng[][] = [];
    for (const line of joinLines(lines, JOIN_RULES.touching)) {
      if (isClosedLine(line)) walks.push(line.corners);
      else openLines.push(line);
    }
    for (const point of parts.points) points.push(point);
    const polygons = parts.polygons.flatMap(createPolygons);
    contents.push({ feature, polygons, walks, walkedPolygons: [], rulers: [] });
    if (context.shouldYield()) await context.checkpoint();
  }
  return { contents, openLines, points };
}

export async function readFeatures(
  features: readonly SourceFeature[],
  context: ReadContext,
): Promise<Findings> {
  const { rebuilt, others, appliedCutoutCount } = followRecipes(features);
  const { contents, openLines, points } = await readContents(others, context);
  await resolveOpenLines(openLines, contents, context.ask);
  for (const content of contents.filter(({ walks }) => walks.length > 0)) {
    await context.checkpoint();
    content.walkedPolygons = outlineWalks(content.walks);
  }
  await context.checkpoint();
  const copies = findCopiedPolygons(contents);
  await context.checkpoint();
  const shapes = [...rebuilt, ...contents.flatMap((content) => createShapes(content, copies))];

  const arePointsJoined =
    points.length >= MIN_CORNER_COUNT &&
    !shapes.some(({ closed }) => closed) &&
    (await askToJoinPoints(points.length, context.ask));
  if (arePointsJoined) shapes.push({ corners: createRing(points), role: 'area', closed: true });

  const emptyCount = others.filter(({ geometry }) => !geometry).length;
  const skipped = [
    points.length > 0 && !arePointsJoined && counted(points.length, 'separate point'),
    emptyCount > 0 && `${counted(emptyCount, 'item')} with no outline`,
    copies.size > 0 && `${counted(copies.size, 'copy', 'copies')} of another outline`,
    appliedCutoutCount > 0 &&
      `${counted(appliedCutoutCount, 'cut-out')} that the areas already leave out`,
  ];
  const crsNames = new Set(others.flatMap(({ crs }) => crs?.name ?? []));
  return {
    shapes,
    skipped: skipped.filter((phrase) => phrase !== false),
    crsName: [...crsNames].join(', ') || undefined,
  };
}
