import { misfit } from '@/core/editing/shapes/typedLength';
import { RADIANS_PER_DEGREE } from '@/core/geometry/sphere';
import { formatLength, formatNumber } from '@/core/units/format';
import type { Measurement } from '@/types/constraints.types';
import type { Layer } from '@/types/drawing.types';
import type { Surface } from '@/types/geometry.types';
import type { Notation } from '@/types/units.types';

import { getPlanePoints, measureDimension, wrapAngle } from './dimensions';
import { findSlip } from './findSlip';
import { getMeasurements, omitDimension } from './measurements';
import { moveVertices } from './moveVertices';
import { createRowSpace } from './rowSpace';
import { getPlaneTargets, solveLayer } from './solveLayer';
import { solvePoints } from './solvePoints';
import { formatDimensionName, formatMeasurement } from './wording';

/** The solver's time grows with the cube of this count. */
const MAX_MEASUREMENTS = 120;
/** Finding a slip takes a solver run for each suspect. */
const MAX_MEASUREMENTS_FOR_SLIP = 40;
/** A smaller difference is ordinary measuring error: a share of a length, or radians. */
const MAX_MEASURING_ERROR = 0.003;
/** No typing error elsewhere explains a length above this multiple of the drawn one. */
const MAX_SLIP_FACTOR = 20;

export interface Correction {
  label: string;
  /** Has the new measurement, and lacks the one that is the likely slip. */
  layer: Layer;
}

export type MeasurementResult =
  | { ok: true; value: Layer }
  | { ok: false; reason: string; correction?: Correction; isWithinError?: boolean };

interface MeasurementOptions {
  notation: Notation;
  /** See `solveLayer`. */
  followsSketch?: boolean;
}

/** Returns the value nearest to that of `added` that `others` allow. */
function findNearestValue(
  surface: Surface,
  layer: Layer,
  others: Measurement[],
  added: Measurement,
): number {
  const start = getPlanePoints(surface, layer);
  const isDetermined = createRowSpace(start, others).getIndependence(added) === 0;
  if (isDetermined) return measureDimension(surface, layer, added);
  const { points } = solvePoints(start, getPlaneTargets(surface, layer, start, [...others, added]));
  return measureDimension(surface, moveVertices(surface, layer, points), added);
}

function explainConflict(
  surface: Surface,
  layer: Layer,
  others: Measurement[],
  added: Measurement,
  notation: Notation,
): MeasurementResult {
  const { leadingUnit, decimalMark } = notation;
  const formatValue = (measurement: Measurement, value = measurement.value): string =>
    formatMeasurement(surface, layer, { ...measurement, value }, notation);

  const nearest = findNearestValue(surface, layer, others, added);
  const isAngle = added.kind === 'angle';
  const gap = Math.abs(isAngle ? wrapAngle(added.value - nearest) : added.value - nearest);
  const gapText = isAngle
    ? `${formatNumber(gap / RADIANS_PER_DEGREE, decimalMark, 3)}°`
    : formatLength(gap, leadingUnit, decimalMark);
  if (gap <= MAX_MEASURING_ERROR * (isAngle ? 1 : added.value)) {
    const reason = `That agrees with the others to ${gapText}, so the shape stays as it is.`;
    return { ok: false, reason, isWithinError: true };
  }

  if (others.length >= MAX_MEASUREMENTS_FOR_SLIP) {
    const reason = `That disagrees by ${gapText} with the others, which allow ${formatValue(added, nearest)}.`;
    return { ok: false, reason };
  }

  const isOutlier =
    !isAngle && added.value > MAX_SLIP_FACTOR * measureDimension(surface, layer, added);
  const slip = isOutlier ? null : findSlip(surface, layer, others, added, leadingUnit);
  const opening = `The measurements disagree by ${gapText}. The likely slip is`;
  if (!slip || slip.measurement === added) {
    return {
      ok: false,
      reason: `${opening} this one: the others allow ${formatValue(added, nearest)}.`,
    };
  }
  const { measurement } = slip;
  const name = formatDimensionName(measurement);
  const implied = formatValue(measurement, measureDimension(surface, slip.layer, measurement));
  return {
    ok: false,
    reason: `${opening} ${name}, typed as ${formatValue(measurement)}.`,
    correction: { label: `Make ${name} ${implied}`, layer: slip.layer },
  };
}

/** Adjusts `layer` to `measurement` while every other typed value holds, or says why it cannot. */
export function applyMeasurement(
  surface: Surface,
  layer: Layer,
  measurement: Measurement,
  { notation, followsSketch = false }: MeasurementOptions,
): MeasurementResult {
  const others = omitDimension(getMeasurements(surface, layer), measurement);
  if (others.length >= MAX_MEASUREMENTS) {
    return { ok: false, reason: `A shape can adjust to ${MAX_MEASUREMENTS} typed values at most` };
  }
  const solved = solveLayer(surface, layer, [...others, measurement], followsSketch);
  if (solved) return { ok: true, value: solved };
  return others.length > 0
    ? explainConflict(surface, layer, others, measurement, notation)
    : misfit(measurement.value, measureDimension(surface, layer, measurement));
}
