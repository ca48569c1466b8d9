import { shapeThrough, type Shape } from '@/core/drawing/layers';
import { CURVE_PIECES } from '@/core/geometry/bezier';
import { segmentMiddle } from '@/core/geometry/sampling';
import type { Layer } from '@/types/drawing.types';
import type { EditContext } from '@/types/editing.types';
import type { Position, Surface } from '@/types/geometry.types';

import { chartAt } from './chart';
import { directionTo, joinAlong, ORIGIN } from './directions';
import { controlFor } from './segments';

const ARCS = 16;
const STEP = (2 * Math.PI) / ARCS;
/** The part of its chord times its height that a curve encloses, as it is measured. */
const FULLNESS = (2 / 3) * (1 - 1 / CURVE_PIECES ** 2);
/** A curve's middle lies just over one radius out, by what makes the measured area exact. */
const BULGE =
  Math.cos(STEP / 2) + (STEP - Math.sin(STEP)) / 2 / (FULLNESS * 2 * Math.sin(STEP / 2));
/** As a part of the longer diameter. */
const ON_ELLIPSE = 1e-5;

export interface Ellipse {
  centre: Position;
  /** A place that the first diameter points at. */
  towards: Position;
  diameters: [number, number];
}

/** The ellipse whose diameters end at four places, given in order around it. */
export function ellipseBetween(surface: Surface, [a, b, c, d]: Position[]): Ellipse {
  const first = surface.distance(a, c);
  return {
    centre: surface.advance(a, c, first / 2),
    towards: a,
    diameters: [first, surface.distance(b, d)],
  };
}

function arcsOf(surface: Surface, ellipse: Ellipse): { start: Position; middle: Position }[] {
  const { lift, put, metresPerUnit } = chartAt(surface, ellipse.centre);
  const axis = directionTo(ORIGIN, lift(ellipse.towards));
  const [along, across] = ellipse.diameters.map((metres) => metres / 2 / metresPerUnit);
  const at = (angle: number, out: number): Position =>
    put(joinAlong(axis, { x: out * along * Math.cos(angle), y: out * across * Math.sin(angle) }));
  return Array.from({ length: ARCS }, (_, arc) => ({
    start: at(arc * STEP, 1),
    middle: at((arc + 0.5) * STEP, BULGE),
  }));
}

export function ellipseShape({ surface, newId }: EditContext, ellipse: Ellipse): Shape {
  const arcs = arcsOf(surface, ellipse);
  const corners = arcs.map(({ start }) => start);
  const controls = arcs.map(({ start, middle }, arc) =>
    controlFor(surface, start, middle, corners[(arc + 1) % ARCS]),
  );
  return shapeThrough(corners, true, newId, controls);
}

/** An ellipse is stored as plain curves, and is one for as long as none of them is moved. */
export function ellipseOf(surface: Surface, layer: Layer): Ellipse | null {
  if (!layer.closed || layer.vertices.length !== ARCS) return null;
  const ends = layer.vertices.filter((_, at) => at % (ARCS / 4) === 0);
  const ellipse = ellipseBetween(surface, ends);
  const slack = Math.max(...ellipse.diameters) * ON_ELLIPSE;
  const fits = arcsOf(surface, ellipse).every(
    ({ start, middle }, arc) =>
      surface.distance(start, layer.vertices[arc]) <= slack &&
      surface.distance(middle, segmentMiddle(surface, layer, arc)) <= slack,
  );
  return fits ? ellipse : null;
}
