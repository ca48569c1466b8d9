import { contactBetween } from '@/core/geometry/contact';
import { findCrossings, updateCrossings } from '@/core/geometry/crossings';
import { sampleLayer } from '@/core/geometry/sampling';
import { outermostWinding } from '@/core/geometry/winding';
import type { Layer, Vertex } from '@/types/drawing.types';
import type { Point, Position, Surface } from '@/types/geometry.types';
import type { Chart, Crossing, Region, Ring, Space } from '@/types/measure.types';

import { enclosedArea } from './enclosedArea';
import { linkPreviousVersion } from './intersectionCache';
import { PIXEL_SPACE } from './pixelSpace';
import { fillRing, regionIn } from './regions';
import { measureRing, replaceMiddle, straightened, unchangedBetween } from './ring';
import { SPHERE_SPACE } from './sphereSpace';

/** Metres. A piece this long bends in a chart by 15 millionths of its distance from the centre. */
const STRAIGHT_PIECE = 100_000;

/** A closed outline as it was checked for crossings. */
interface Checked {
  ring: Ring;
  chart: Chart;
  flat: Point[];
  /** Null for a scribble that has too many. */
  crossings: Crossing[] | null;
}

/** What is known of one layer's shape by itself. On an image it is all in pixels. */
export interface Outline {
  area: number;
  length: number;
  crossings: Position[];
  /** Null for an open shape, one with no inside, and a scribble. */
  region: Region | null;
  sampled: Ring | undefined;
  checked: Checked | undefined;
}

const NOTHING: Outline = {
  area: 0,
  length: 0,
  crossings: [],
  region: null,
  sampled: undefined,
  checked: undefined,
};

export const spaceOf = (surface: Surface): Space =>
  surface.kind === 'map' ? SPHERE_SPACE : PIXEL_SPACE;

/** What one unit of the surface's space measures. */
export const metresPerUnit = (surface: Surface): number =>
  surface.kind === 'map' ? 1 : surface.distance({ x: 0, y: 0 }, { x: 1, y: 0 });

function checkCrossings(space: Space, sampled: Ring, earlier: Checked | undefined): Checked {
  const distinct =
    sampled.shortestEdge > 0
      ? sampled.points
      : sampled.points.filter((_, edge) => sampled.lengths[edge] > 0);
  const points = straightened(space, sampled, distinct, STRAIGHT_PIECE);
  const ring =
    points.length === sampled.points.length ? sampled : measureRing(space, points, earlier?.ring);
  const chart = space.chartFor(ring);
  if (!earlier?.crossings || earlier.chart.name !== chart.name) {
    const flat = points.map(chart.toPlane);
    return { ring, chart, flat, crossings: findCrossings(flat) };
  }

  const unchanged = unchangedBetween(earlier.ring.points, points);
  const changedPoints = points.slice(unchanged.head, points.length - unchanged.tail);
  const flat = replaceMiddle(earlier.flat, unchanged, changedPoints.map(chart.toPlane));
  return {
    ring,
    chart,
    flat,
    crossings: updateCrossings(flat, unchanged, earlier.crossings, earlier.flat.length),
  };
}

/**
 * Returns the position of a crossing. Great circles are slightly curved in the ring's chart, so on
 * a map the two edges are intersected again in a chart that is centred on the first estimate.
 */
function locateCrossing(space: Space, { ring, chart }: Checked, crossing: Crossing): Position {
  const estimate = chart.fromPlane(crossing.at);
  if (space === PIXEL_SPACE) return estimate;
  const localChart = space.chartAround(estimate);
  const projectVertex = (index: number): Point =>
    localChart.toPlane(ring.points[index % ring.points.length]);
  const [first, second] = crossing.edges;
  const contact = contactBetween(
    projectVertex(first),
    projectVertex(first + 1),
    projectVertex(second),
    projectVertex(second + 1),
  );
  return contact ? localChart.fromPlane(contact.at) : estimate;
}

function regionInside(
  space: Space,
  { ring, flat, crossings }: Checked,
  places: Position[],
): Region | null {
  if (!crossings) return null;
  if (crossings.some(({ side }) => side === 0)) return fillRing(space, ring);
  if (crossings.length === 0) return ring.signedArea === 0 ? null : regionIn(ring);
  return regionIn(ring, enclosedArea(space, ring, crossings, places, outermostWinding(flat)));
}

function measureOutline(surface: Surface, layer: Layer, earlier: Outline | undefined): Outline {
  const space = spaceOf(surface);
  const isCurved = layer.segments.some(({ control }) => control);
  const points = isCurved ? sampleLayer(surface, layer) : layer.vertices;
  const sampled = measureRing(space, points, earlier?.sampled);
  if (!layer.closed || sampled.perimeter === 0) {
    return { ...NOTHING, sampled, length: sampled.perimeter - sampled.lengths[points.length - 1] };
  }

  const checked = checkCrossings(space, sampled, earlier?.checked);
  const crossings =
    checked.crossings?.map((crossing) => locateCrossing(space, checked, crossing)) ?? [];
  const region = regionInside(space, checked, crossings);
  if (region && earlier?.region) linkPreviousVersion(space, region, earlier.region);
  return {
    area: Math.abs(sampled.signedArea),
    length: sampled.perimeter,
    crossings,
    region,
    sampled,
    checked,
  };
}

const measured = new WeakMap<Vertex[], { surface: Surface; layer: Layer; outline: Outline }>();
/** An edit seldom moves both ends of a shape, so one of them leads to its outline before the edit. */
const latestEndingAt = new WeakMap<Vertex, Outline>();

export function outlineOf(surface: Surface, layer: Layer): Outline {
  const { vertices, segments, closed } = layer;
  if (vertices.length === 0) return NOTHING;
  const known = measured.get(vertices);
  if (
    known?.layer.segments === segments &&
    known.layer.closed === closed &&
    // Only the sampling of a curve depends on the surface.
    (known.surface === surface || known.outline.sampled?.points === vertices)
  ) {
    return known.outline;
  }

  const [first, last] = [vertices[0], vertices[vertices.length - 1]];
  const outline = measureOutline(
    surface,
    layer,
    latestEndingAt.get(first) ?? latestEndingAt.get(last),
  );
  measured.set(vertices, { surface, layer, outline });
  latestEndingAt.set(first, outline).set(last, outline);
  return outline;
}
