import { hasArea } from '@/core/drawing/layerKinds';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerScale } from '@/core/surfaces/layerScale';
import { runSteps } from '@/core/tasks';
import type { Layer, ScaleRegion, Sheet } from '@/types/drawing.types';
import type { LayerFigures, SheetFigures } from '@/types/figures.types';
import type { Surface } from '@/types/geometry.types';
import type { NetRegion } from '@/types/measure.types';
import type { Steps } from '@/types/tasks.types';

import {
  clipCutouts,
  createCutoutLookup,
  type ClippedCutouts,
  type Cutout,
  type CutoutLookup,
} from './cutouts';
import { createPreviousVersionCache, haveSameItems } from './listChanges';
import { metresPerUnit, spaceOf, type Outline } from './outline';
import { getLayerOutline } from './pathOutline';
import { ROUNDING } from './regions';

export const isCounted = (layer: Layer): boolean => layer.visible && hasArea(layer);

const NO_CUTOUTS: readonly Cutout[] = [];

/** Returns exactly 0 if the difference is negative or only rounding error. */
export const subtractArea = (area: number, removedArea: number): number =>
  removedArea < area * (1 - ROUNDING) ? area - removedArea : 0;

interface LayerMeasurement {
  layer: Layer;
  outline: Outline;
  /** Metres per unit of the sheet's space. */
  unit: number;
  figures: LayerFigures;
  /** What the layer removes from others, as a cut-out or by being taken out of them. */
  cutouts: readonly Cutout[];
  /** Null unless the layer is an area or a path with an interior. */
  clipped: ClippedCutouts | null;
}

/** All that is known of a sheet without measuring the overlaps between its areas. */
export interface SheetMeasurement {
  surface: Surface;
  scaleRegions: ScaleRegion[] | null;
  /** In the order of the sheet's layers. */
  measurements: LayerMeasurement[];
  cutouts: Cutout[];
  findCutouts: CutoutLookup;
  total: number;
  /** Null until `measureSheetInSteps` has measured the overlaps too. */
  figures: SheetFigures | null;
}

export const getSurfaceArea = ({ slope }: Pick<Layer, 'slope'>, planArea: number): number =>
  slope === undefined ? planArea : planArea * Math.hypot(1, slope);

function listCutouts(layer: Layer, { region }: Outline): readonly Cutout[] {
  if (!region || !layer.visible) return NO_CUTOUTS;
  if (layer.role === 'cutout') return [{ region, cutFromId: layer.cutFromId }];
  return layer.takenOutOfIds?.map((cutFromId) => ({ region, cutFromId })) ?? NO_CUTOUTS;
}

function measureGrossArea(sheet: Sheet, surface: Surface, layer: Layer): LayerMeasurement {
  const outline = getLayerOutline(sheet, layer, surface);
  const { area, length, crossings, checked, region } = outline;
  const unit =
    getLayerScale(sheet, layer).scaleRegion?.scale.metersPerPixel ?? metresPerUnit(surface);
  const gross = area * unit * unit;
  const crossesItself = checked?.crossings === null || crossings.length > 0;
  const edgeLength =
    layer.closed || !region ? length : region.rings.reduce((sum, ring) => sum + ring.perimeter, 0);
  return {
    layer,
    outline,
    unit,
    figures: {
      gross,
      net: gross,
      surface: getSurfaceArea(layer, gross),
      perimeter: length * unit,
      edgeLength: edgeLength * unit,
      crossesItself,
      crossings,
    },
    cutouts: listCutouts(layer, outline),
    clipped: null,
  };
}

function applyCutouts(measurement: LayerMeasurement, clipped: ClippedCutouts): LayerMeasurement {
  if (measurement.clipped === clipped) return measurement;
  const { layer, outline, unit, cutouts } = measurement;
  const net = subtractArea(outline.area, clipped.cutoutArea) * unit * unit;
  const figures =
    net === measurement.figures.net
      ? measurement.figures
      : { ...measurement.figures, net, surface: getSurfaceArea(layer, net) };
  return { layer, outline, unit, figures, cutouts, clipped };
}

/** Reuses from `previous` each layer that has kept its distance from either end of the list. */
function* computeMeasurement(
  sheet: Sheet,
  surface: Surface,
  previous: SheetMeasurement | undefined,
): Steps<SheetMeasurement> {
  const { layers } = sheet;
  const space = spaceOf(surface);
  const known = previous?.measurements ?? [];
  const measurements: LayerMeasurement[] = [];
  const cutouts: Cutout[] = [];
  for (let index = 0; index < layers.length; index++) {
    const layer = layers[index];
    const indexFromEnd = Math.max(0, index + known.length - layers.length);
    let measurement = known[known[index]?.layer === layer ? index : indexFromEnd];
    if (measurement?.layer !== layer) {
      measurement = measureGrossArea(sheet, surface, layer);
      yield;
    }
    measurements.push(measurement);
    if (measurement.cutouts.length > 0) cutouts.push(...measurement.cutouts);
  }

  const hasSameCutouts = previous && haveSameItems(cutouts, previous.cutouts);
  const findCutouts = hasSameCutouts
    ? previous.findCutouts
    : yield* createCutoutLookup(space, cutouts, layers.length - cutouts.length);
  let total = 0;
  for (let index = 0; index < layers.length; index++) {
    const { layer, outline, clipped } = measurements[index];
    if (!hasArea(layer)) continue;
    if (outline.region && !(clipped && hasSameCutouts)) {
      const candidates = findCutouts(layer.id, outline.region);
      const reclipped = yield* clipCutouts(
        space,
        outline.region,
        candidates,
        known[index]?.clipped,
      );
      measurements[index] = applyCutouts(measurements[index], reclipped);
      yield;
    }
    if (isCounted(layer)) total += measurements[index].figures.net;
  }
  const scaleRegions = getScaleRegions(sheet);
  return { surface, scaleRegions, measurements, cutouts, findCutouts, total, figures: null };
}

function getScaleRegions(sheet: Sheet): ScaleRegion[] | null {
  return sheet.source === 'image' ? sheet.scaleRegions : null;
}

const measurementsByLayers = new WeakMap<Layer[], SheetMeasurement>();
const previousMeasurements = createPreviousVersionCache<Layer, SheetMeasurement>();

/** The result keeps its identity until a layer or a scale changes. */
export function* measureLayersInSteps(sheet: Sheet): Steps<SheetMeasurement> {
  const { layers } = sheet;
  const surface = getSurface(sheet);
  const keepIfSameScale = (cached?: SheetMeasurement): SheetMeasurement | undefined =>
    cached?.surface === surface && cached.scaleRegions === getScaleRegions(sheet)
      ? cached
      : undefined;

  const cached = keepIfSameScale(measurementsByLayers.get(layers));
  if (cached) return cached;
  const previous = keepIfSameScale(previousMeasurements.get(layers));
  const measurement = yield* computeMeasurement(sheet, surface, previous);
  measurementsByLayers.set(layers, measurement);
  previousMeasurements.set(layers, measurement);
  return measurement;
}

/** Returns null if the layer has no interior. */
export function getNetRegion(sheet: Sheet, layer: Layer): NetRegion | null {
  const { surface, findCutouts } = runSteps(measureLayersInSteps(sheet));
  const { region } = getLayerOutline(sheet, layer);
  if (!region) return null;
  if (!hasArea(layer)) return { region, cutouts: [] };
  return runSteps(clipCutouts(spaceOf(surface), region, findCutouts(layer.id, region))).netRegion;
}
