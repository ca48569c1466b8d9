// The wall rules were corrected on the labelled sheets, so their faults on a new sheet are simulated.
import { isInRing } from '@/core/geometry/polygons';
import { SOLID_FILL } from '@/core/plan/boundary/measureLines';
import { findMaxBy } from '@/core/plan/collections';
import { getRegionArea, getRingEdges, subtractRings } from '@/core/plan/rooms/regions';
import {
  createEdgeBand,
  createPointBand,
  expandBand,
  getBandCorners,
  getBandLength,
  getBandThickness,
  indexBands,
  toAxisFrame,
  type Band,
} from '@/core/plan/walls/axes';
import type { WallModel } from '@/core/plan/walls/buildWallModel';
import { findStrips, MIN_WALL_THICKNESS, type Strip } from '@/core/plan/walls/findStrips';
import { createLine } from '@/core/plan/walls/mergeLines';
import type { Pen } from '@/types/plan.types';

import type { Example, TrueRoom } from './collectSamples';
import { pickGrey, pickItem, pickNumber, pickSubset, type Random } from './random';

export type Corruption = (example: Example, random: Random) => Example;

const ZONE_RADIUS = 20_000;

const isStrip = (band: Band): band is Strip => 'faces' in band;

/** Loses some walls, openings and doors, and takes some other double lines for walls. */
const loseWalls: Corruption = ({ model, room }, random) => {
  const zone = createPointBand(room.seed, ZONE_RADIUS);
  const walls = model.searchWalls(zone);
  const lostPen = random() < 0.3 ? pickItem(walls.filter(isStrip), random)?.pen : undefined;
  const kept = pickSubset(walls, random() < 0.25 ? 0 : pickNumber(0.5, 1, random), random).filter(
    (wall) => !('pen' in wall) || wall.pen !== lostPen,
  );
  const longLines = model.searchLines(zone).filter((line) => getBandLength(line) > 500);
  const strips = findStrips(longLines, true).filter(
    (strip) => getBandThickness(strip) > MIN_WALL_THICKNESS && getBandLength(strip) > 500,
  );
  const openingFraction = kept.length > 0 ? random() : 0;
  const faulty = {
    ...model,
    doors: random() < 0.3 ? [] : model.doors,
    searchOpenings: indexBands(pickSubset(model.searchOpenings(zone), openingFraction, random)),
    searchWalls: indexBands([...kept, ...pickSubset(strips, 0.15 * random(), random)]),
  };
  return { model: faulty, room };
};

/** A block against `face`, usually in a corner. */
function createBlock(face: Band, length: number, depth: number, random: Random): Band {
  const position = random() < 0.6 ? Math.round(random()) : random();
  const minX = face.minX + position * (getBandLength(face) - length);
  return { ...face, minX, maxX: minX + length, maxY: face.minY + depth };
}

/** A counter, a wardrobe or a bath. */
function createFitting(face: Band, random: Random): Band {
  const maxLength = getBandLength(face);
  const length = random() < 0.3 ? maxLength : pickNumber(1000, maxLength, random);
  return createBlock(face, length, pickNumber(330, 820, random), random);
}

/** A column, or the boxing of a whole wall. */
const createStructure = (face: Band, random: Random): Band =>
  getBandLength(face) < 3000 && random() < 0.4
    ? createBlock(face, getBandLength(face), pickNumber(100, 260, random), random)
    : createBlock(face, pickNumber(250, 800, random), pickNumber(100, 600, random), random);

/** A duct or a beam across the room. */
function createDuct({ seed, ring }: TrueRoom, random: Random): Band {
  const { axis } = createEdgeBand({ from: ring[0], to: ring[1] });
  const { x, y } = toAxisFrame(axis, seed);
  return {
    axis,
    minX: x - pickNumber(1000, 7000, random),
    minY: y,
    maxX: x + pickNumber(3000, 7000, random),
    maxY: y + pickNumber(60, 300, random),
  };
}

/** Blocks against some faces of the room, within it and clear of its doors. */
const placeBlocks = (
  { model, room }: Example,
  create: (face: Band, random: Random) => Band,
  random: Random,
): Band[] =>
  pickSubset(getRingEdges(room.ring), 0.45, random)
    .map((edge) => createEdgeBand(edge))
    .filter((face) => getBandLength(face) > 1200)
    .map((face) => create(face, random))
    .filter(
      (block) =>
        !model.searchOpenings(expandBand(block, -50, 50)).some(({ kind }) => kind === 'door') &&
        getBandCorners(expandBand(block, -30)).every((corner) => isInRing(room.ring, corner)),
    );

/** A new fill in one of `greys`, or the pen of one of `candidates`. */
function pickPen(candidates: { pen: Pen }[], greys: [number, number], random: Random): Pen {
  const pen = pickItem(candidates, random)?.pen;
  return pen && !pen.isFill && random() < 0.5
    ? pen
    : { ...SOLID_FILL, color: pickGrey(...greys, random) };
}

function drawAsWalls(model: WallModel, zone: Band, blocks: (Band & { pen: Pen })[]): WallModel {
  const outlines = blocks.flatMap(({ pen, ...block }) =>
    getRingEdges(getBandCorners(block))
      .map((edge) => createEdgeBand(edge))
      .map((side) =>
        createLine({ ...side, pen, offset: side.minY, filledSide: Number(pen.isFill) }),
      ),
  );
  return {
    ...model,
    searchWalls: indexBands([...model.searchWalls(zone), ...blocks]),
    searchLines: indexBands([...model.searchLines(zone), ...outlines]),
  };
}

/** Draws fittings and ducts, and takes them for walls. */
const addFalseWalls: Corruption = ({ model, room }, random) => {
  const zone = createPointBand(room.seed, ZONE_RADIUS);
  const pen = pickPen(model.searchWalls(zone).filter(isStrip), [70, 225], random);
  const blocks = placeBlocks({ model, room }, createFitting, random).map((block) => ({
    ...block,
    pen,
  }));
  if (random() < 0.2) blocks.push({ ...createDuct(room, random), pen: { ...pen } });
  return { model: drawAsWalls(model, zone, blocks), room };
};

/** Draws columns and boxing, which the room loses. Otherwise every block would be taken for a fitting. */
const addStructures: Corruption = ({ model, room }, random) => {
  const zone = createPointBand(room.seed, ZONE_RADIUS);
  const pen = pickPen(model.searchLines(zone), [16, 200], random);
  const blocks = placeBlocks({ model, room }, createStructure, random)
    .slice(0, 1)
    .map((block) => ({ ...block, pen }));
  const cutOuts = blocks.map((block) => getBandCorners(expandBand(block, 2)));
  const [ring] = findMaxBy(subtractRings([room.ring], cutOuts), getRegionArea) ?? [room.ring];
  return { model: drawAsWalls(model, zone, blocks), room: { ...room, ring } };
};

export const CORRUPTIONS = [loseWalls, addFalseWalls, addStructures];
