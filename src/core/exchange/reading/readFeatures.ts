import { fitName } from '@/core/parsing/parseName';
import type { Ask, Findings, FoundShape, MapFeature } from '@/types/exchange.types';
import type { LatLng } from '@/types/geometry.types';

import { counted, printable } from '../wording';
import { areaThrough, FEWEST_CORNERS, requireArray, placeAt, withoutRepeats } from './corners';
import { followRecipes } from './followRecipes';
import { limitVertices, quote, Refusal } from './Refusal';

/** Properties that may hold a name, the likeliest first. */
const NAME_KEYS = [/^name$/i, /^(title|label|nom|nombre|nome|naam)$/i, /name$/i, /^name/i, /^id$/i];
/** Far more than a layer's name keeps, and little enough to tidy quickly. */
const LONGEST_NAME = 500;

function nameOf({ properties, id }: MapFeature): string {
  const named = Object.entries({ id, ...properties }).filter(
    ([, value]) => typeof value === 'number' || (typeof value === 'string' && value !== ''),
  );
  for (const pattern of NAME_KEYS) {
    const entry = named.find(([key]) => pattern.test(key));
    if (entry) return printable(String(entry[1]).slice(0, LONGEST_NAME));
  }
  return '';
}

export const typeOf = (object: unknown): string =>
  String((object as { type?: unknown } | null)?.type)
    .trim()
    .toLowerCase();

interface Parts {
  polygons: LatLng[][][];
  lines: LatLng[][];
  points: LatLng[][];
}

function collectParts(
  geometry: unknown,
  parts: Parts,
  read: (positions: unknown) => LatLng[],
): void {
  if (!geometry) return;
  const { type, coordinates, geometries } = geometry as Record<string, unknown>;
  const kind = typeOf(geometry);
  if (kind === 'geometrycollection') {
    for (const member of requireArray(geometries)) collectParts(member, parts, read);
    return;
  }
  if (type === undefined) throw new Refusal('It is JSON, but not GeoJSON. Save it as GeoJSON.');
  if (!/^(multi)?(polygon|linestring|point)$/.test(kind)) {
    throw new Refusal(`${quote(String(type))} is no GeoJSON type.`);
  }
  for (const part of kind.startsWith('multi') ? requireArray(coordinates) : [coordinates]) {
    if (requireArray(part).length === 0) continue;
    if (kind.endsWith('polygon')) parts.polygons.push(requireArray(part).map(read));
    else if (kind.endsWith('linestring')) parts.lines.push(read(part));
    else parts.points.push(read([part]));
  }
}

const numbered = (name: string, word: string, index: number, count: number): string =>
  name && fitName(name, `${word}${count > 1 ? ` ${index + 1}` : ''}`);

function polygonShapes([outer, ...holes]: LatLng[][], name: string): FoundShape[] {
  const area = areaThrough(outer, name);
  const cutouts = holes.map((hole, index): FoundShape => {
    const outline = areaThrough(hole, numbered(name, ' hole', index, holes.length));
    return { ...outline, role: 'cutout', cutFrom: area };
  });
  return [area, ...cutouts];
}

function lineShape(places: LatLng[], name: string): FoundShape {
  const corners = withoutRepeats(places);
  const area = areaThrough(corners, name);
  const isLoop = area.corners.length < corners.length && area.corners.length >= FEWEST_CORNERS;
  return isLoop ? area : { name, corners, role: 'ruler', closed: false };
}

const couldClose = ({ role, corners }: FoundShape): boolean =>
  role === 'ruler' && corners.length >= FEWEST_CORNERS;

async function settleOpenLines(shapes: FoundShape[], ask: Ask): Promise<FoundShape[]> {
  const count = shapes.filter(couldClose).length;
  if (count === 0) return shapes;
  const shouldClose = await ask({
    text: `This holds ${counted(count, 'open line')}. Is it an area or a length that you want?`,
    options: [
      { label: 'Area', detail: "Join each line's end to its start", answer: true },
      { label: 'Length', detail: 'Keep each line open, as a ruler', answer: false },
    ],
  });
  return shapes.map((shape) =>
    shouldClose && couldClose(shape) ? areaThrough(shape.corners, shape.name) : shape,
  );
}

const wantsPointsJoined = (count: number, ask: Ask): Promise<boolean> =>
  ask({
    text: `This holds ${counted(count, 'separate point')}. Are they the corners of one shape?`,
    options: [
      { label: 'Join the points', detail: 'In the order that they are listed', answer: true },
      { label: 'Skip the points', answer: false },
    ],
  });

export async function readFeatures(features: readonly MapFeature[], ask: Ask): Promise<Findings> {
  const { rebuilt, others, spentCutouts } = followRecipes(
    features.map((feature) => ({ ...feature, name: nameOf(feature) })),
  );
  let vertexCount = 0;
  const read = (positions: unknown): LatLng[] => {
    // A ring's last position repeats its first, and makes no vertex.
    limitVertices((vertexCount += Math.max(1, requireArray(positions).length - 1)));
    return requireArray(positions).map(placeAt);
  };

  const points: LatLng[][] = [];
  const drawn = others.flatMap(({ geometry, name }) => {
    const parts: Parts = { polygons: [], lines: [], points };
    collectParts(geometry, parts, read);
    const { polygons, lines } = parts;
    const nameAt = (at: number): string => numbered(name, '', at, polygons.length + lines.length);
    return [
      ...polygons.flatMap((rings, index) => polygonShapes(rings, nameAt(index))),
      ...lines.map((line, index) => lineShape(line, nameAt(polygons.length + index))),
    ];
  });

  const shapes = [...rebuilt, ...(await settleOpenLines(drawn, ask))];
  const arePointsJoined =
    points.length >= FEWEST_CORNERS &&
    !shapes.some(({ closed }) => closed) &&
    (await wantsPointsJoined(points.length, ask));
  if (arePointsJoined) shapes.push(areaThrough(points.flat(), ''));

  const shapeless = others.filter(({ geometry }) => !geometry).length;
  const skipped = [
    points.length > 0 && !arePointsJoined && counted(points.length, 'separate point'),
    shapeless > 0 && `${counted(shapeless, 'item')} with no outline`,
    spentCutouts > 0 && `${counted(spentCutouts, 'cut-out')} that the areas already leave out`,
  ];
  return { shapes, skipped: skipped.filter((phrase) => phrase !== false) };
}
