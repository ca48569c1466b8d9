import { leastBy } from '@/core/editing/shapes/lists';
import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { metresPer } from '@/core/units/convert';
import type { Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';
import type { DisplayUnit } from '@/types/units.types';

import { getPlanePoints, measureDimension } from './dimensions';
import { getSketchPoints } from './measurements';
import { createRowSpace } from './rowSpace';
import { getSketchDeviation } from './sketchFit';
import { solveLayer } from './solveLayer';

/** The standard deviation of a sketched corner. */
const SKETCH_ANGLE_ERROR = 8 * RADIANS_PER_DEGREE;
/** The relative error of a correct tape measurement. */
const TAPE_ERROR = 0.002;
/** The log-likelihood ratio in favour of a value that one typing error would explain. */
const TYPING_ERROR_EVIDENCE = 3;
/** Each suspect takes a solver run. */
const MAX_SUSPECTS = 12;

export interface Slip {
  measurement: Measurement;
  /** The layer that satisfies every other measurement. */
  layer: Layer;
}

/** Lists the numbers that differ from `typed` by one digit, one transposition or a factor of ten. */
function listTypingErrors(typed: number): number[] {
  const text = String(Number(typed.toPrecision(6)));
  const digitIndices = [...text].flatMap((character, index) => (/\d/.test(character) ? index : []));
  const variants = digitIndices.flatMap((index, position) => {
    const replaced = [...'0123456789'].map(
      (digit) => text.slice(0, index) + digit + text.slice(index + 1),
    );
    const nextIndex = digitIndices[position + 1] ?? index;
    const transposed = [...text];
    [transposed[index], transposed[nextIndex]] = [text[nextIndex], text[index]];
    return [...replaced, transposed.join('')];
  });
  return [...variants.map(Number), typed * 10, typed / 10];
}

/** Returns those of `others` without which `added` would be free to change. */
function findSuspects(
  surface: Surface,
  layer: Layer,
  others: Measurement[],
  added: Measurement,
): Measurement[] {
  if (others.length <= MAX_SUSPECTS) return others;
  const countSharedVertices = ({ indices }: Measurement): number =>
    indices.filter((index) => added.indices.includes(index)).length;
  const points = getPlanePoints(surface, layer);
  return [...others]
    .sort((a, b) => countSharedVertices(b) - countSharedVertices(a))
    .slice(0, 3 * MAX_SUSPECTS)
    .filter((suspect) => {
      const rest = others.filter((other) => other !== suspect);
      return createRowSpace(points, rest).getIndependence(added) > 0;
    })
    .slice(0, MAX_SUSPECTS);
}

/**
 * Returns the measurement that most likely makes `added` conflict with `others`. Each is left out
 * in turn, and scored by how well the rest match the sketch and by whether a typing error fits.
 */
export function findSlip(
  surface: Surface,
  layer: Layer,
  others: Measurement[],
  added: Measurement,
  unit: DisplayUnit,
): Slip {
  const sketch = getSketchPoints(surface, layer);
  const candidates = findSuspects(surface, layer, others, added).map((measurement) => {
    const rest = [...others.filter((other) => other !== measurement), added];
    const solved = solveLayer(surface, layer, rest, false);
    return solved && { measurement, layer: solved };
  });

  function getCost({ measurement, layer: solved }: Slip): number {
    const implied = measureDimension(surface, solved, measurement) / metresPer(unit);
    const isTypingError =
      measurement.kind !== 'angle' &&
      listTypingErrors(measurement.value / metresPer(unit)).some(
        (variant) => Math.abs(variant - implied) <= implied * TAPE_ERROR,
      );
    const deviation = getSketchDeviation(layer, getPlanePoints(surface, solved), sketch);
    return deviation / (2 * SKETCH_ANGLE_ERROR ** 2) - (isTypingError ? TYPING_ERROR_EVIDENCE : 0);
  }

  const newest = { measurement: added, layer };
  return leastBy([newest, ...candidates], getCost) ?? newest;
}
