import { getConstraints } from '@/core/constraints/measurements';
import { duplicateLayer } from '@/core/drawing/duplicateLayer';
import { toggleBend } from '@/core/editing/edits';
import { segmentLength } from '@/core/geometry/sampling';
import { measureLength } from '@/core/materials/measureLength';
import { getOmittedSegments, setOmission, toggleOmittedSegment } from '@/core/materials/omissions';
import { measureSheet } from '@/core/measure/measureSheet';
import { addPiece, divideOutline, dropOutline } from '@/core/outline/editing/corrections';
import { correctLayers, placeOutline } from '@/core/outline/editing/layerOutlines';
import { mergeLayers } from '@/core/reshaping/mergeLayers';
import { offsetLayer } from '@/core/reshaping/offsetLayer';
import { countOverlapsOnce } from '@/core/reshaping/takeOut';
import { carryLayer } from '@/core/straighten/carryLayer';
import { getSurface } from '@/core/surfaces/getSurface';

import { createImageSheet, layerOf, points, rectangle } from '../../support/projects';
import {
  applyEdits,
  closeToEach,
  createContext,
  focusFirstLayer,
  listNetAreas,
  splitFirstLayer,
} from './support';

const SKIRTING = { materialIds: ['skirting'] };
const HALVES = { kind: 'count', count: 2 };

const omitSide = (layer, index) => toggleOmittedSegment(layer, 'skirting', index);
const omitLength = (layer, length) =>
  setOmission(layer, { materialId: 'skirting', sides: [], length });

/** 4 × 3 m. Segment 0 is its top side, and segment 1 its right side. */
const createRoom = (left = 0, fields = {}) =>
  layerOf(rectangle(left, 0, left + 400, 300), { ...SKIRTING, ...fields });

/** 4 × 3 m, with an omitted door of 1 m in the middle of its top side. */
const createRoomWithDoor = () =>
  omitSide(
    layerOf(points([0, 0], [150, 0], [250, 0], [400, 0], [400, 300], [0, 300]), SKIRTING),
    1,
  );

function listSkirtingLengths(sheet) {
  return sheet.layers
    .filter(({ materialIds }) => materialIds.includes('skirting'))
    .map((layer) => {
      const edgeLength = layer.segments.reduce(
        (sum, _, index) => sum + segmentLength(getSurface(sheet), layer, index),
        0,
      );
      return measureLength(sheet, { layer, edgeLength }, 'skirting').net;
    });
}

function mergeRooms(kept, absorbed) {
  const sheet = createImageSheet([kept, absorbed]);
  return mergeLayers(focusFirstLayer(sheet), createContext(sheet), absorbed).value.sheet;
}

function offsetFirstLayer(layers, distance, keepsMargin = false) {
  const sheet = createImageSheet(layers);
  return offsetLayer(focusFirstLayer(sheet), createContext(sheet), { distance, keepsMargin }).value
    .sheet;
}

const applyCorrection = (layers, correction) =>
  applyEdits(createImageSheet(layers), correctLayers(correction, 50)).sheet;

const divideInHalf = (layers) =>
  applyCorrection(layers, divideOutline(points([200, 0], [200, 150], [200, 300])));

describe('a duplicate', () => {
  const duplicate = (layer) =>
    applyEdits(createImageSheet([layer]), duplicateLayer(layer.id)).sheet;

  test('omits the same sides', () => {
    expect(listSkirtingLengths(duplicate(createRoomWithDoor()))).toEqual(closeToEach([13, 13]));
  });

  test('keeps a typed diagonal', () => {
    const room = createRoom();
    const vertexIds = [room.vertices[0].id, room.vertices[2].id];
    const sheet = duplicate({ ...room, constraints: [{ kind: 'diagonal', vertexIds, value: 5 }] });
    expect(getConstraints(getSurface(sheet), sheet.layers[1])).toEqual([
      { kind: 'diagonal', indices: [0, 2], value: 5 },
    ]);
  });
});

describe('a split', () => {
  const splitInHalf = (...layers) => splitFirstLayer(createImageSheet(layers), HALVES);

  test('omits each half of a door that it cuts', () => {
    expect(listSkirtingLengths(splitInHalf(createRoomWithDoor()))).toEqual(closeToEach([9.5, 9.5]));
  });

  test('omits every piece of a curve that it cuts', () => {
    const { sheet } = applyEdits(createImageSheet([omitSide(createRoom(), 0)]), toggleBend(0));
    // The curve bows out by 0.8 m, which lengthens the cut.
    expect(listSkirtingLengths(splitInHalf(...sheet.layers))).toEqual(
      Array(2).fill(expect.closeTo(8.8, 3)),
    );
  });

  test('subtracts a typed length once', () => {
    expect(listSkirtingLengths(splitInHalf(omitLength(createRoom(), 1)))).toEqual(
      closeToEach([9, 10]),
    );
  });

  test('keeps the edge length of a cut-out that it crosses', () => {
    const lawn = layerOf(rectangle(0, 0, 400, 300));
    const pond = layerOf(rectangle(150, 100, 250, 200), {
      ...SKIRTING,
      role: 'cutout',
      cutFromId: lawn.id,
    });
    const sheet = splitInHalf(lawn, pond);
    expect(listSkirtingLengths(sheet)).toEqual(closeToEach([4]));
    expect(listNetAreas(sheet)).toEqual(closeToEach([5.5, 5.5]));
  });
});

describe('a merge', () => {
  test('keeps a door omitted', () => {
    expect(listSkirtingLengths(mergeRooms(createRoomWithDoor(), createRoom(400)))).toEqual(
      closeToEach([21]),
    );
  });

  test("omits only the absorbed layer's part of a joined side", () => {
    expect(listSkirtingLengths(mergeRooms(createRoom(), omitSide(createRoom(400), 0)))).toEqual(
      closeToEach([18]),
    );
  });

  test('sums the typed lengths', () => {
    const sheet = mergeRooms(omitLength(createRoom(), 1), omitLength(createRoom(400), 2));
    expect(listSkirtingLengths(sheet)).toEqual(closeToEach([19]));
  });
});

describe('an offset', () => {
  test.each([
    [0.5, 13],
    [-0.5, 7],
  ])('of %f m omits the whole moved side', (distance, expected) => {
    expect(listSkirtingLengths(offsetFirstLayer([omitSide(createRoom(), 0)], distance))).toEqual(
      closeToEach([expected]),
    );
  });

  test.each([
    [0.5, 17],
    [-0.5, 9],
  ])('of %f m keeps the width of a door', (distance, expected) => {
    expect(listSkirtingLengths(offsetFirstLayer([createRoomWithDoor()], distance))).toEqual(
      closeToEach([expected]),
    );
  });

  test('counts the material of a cut-out that reaches into the margin once', () => {
    const lawn = layerOf(rectangle(0, 0, 400, 300));
    const pond = layerOf(rectangle(350, 100, 450, 200), {
      ...SKIRTING,
      role: 'cutout',
      cutFromId: lawn.id,
    });
    expect(listSkirtingLengths(offsetFirstLayer([lawn, pond], 1, true))).toEqual(closeToEach([4]));
  });
});

describe('an outline correction', () => {
  test('gives both parts the materials and the omitted sides', () => {
    expect(listSkirtingLengths(divideInHalf([createRoomWithDoor()]))).toEqual(
      closeToEach([9.5, 9.5]),
    );
  });

  test('gives both parts the group and the slope', () => {
    const fields = { groupId: 'roof', slope: 0.5 };
    expect(divideInHalf([createRoom(0, fields)]).layers).toMatchObject([fields, fields]);
  });

  test('takes a layer out of both parts', () => {
    const room = createRoom();
    const island = layerOf(rectangle(150, 100, 250, 200), { takenOutOfIds: [room.id] });
    expect(listNetAreas(divideInHalf([room, island]))).toEqual(closeToEach([5.5, 1, 5.5]));
  });

  test('does not subtract a divided hole from the area inside it', () => {
    const room = createRoom();
    const corners = rectangle(150, 100, 250, 200);
    const hole = layerOf(corners, { role: 'cutout', cutFromId: room.id });
    expect(listNetAreas(divideInHalf([room, hole, layerOf(corners)]))).toEqual(
      closeToEach([5.5, 1, 5.5]),
    );
  });

  test('takes a layer out of the outline that absorbed its target', () => {
    const [kept, absorbed] = [createRoom(), createRoom(400)];
    const island = layerOf(rectangle(600, 100, 700, 200), { takenOutOfIds: [absorbed.id] });
    const join = addPiece({ x: 450, y: 50 }, { corners: [] }, kept.id);
    expect(listNetAreas(applyCorrection([kept, absorbed, island], join))).toEqual(
      closeToEach([23, 1]),
    );
  });

  test('leaves no reference to a dropped layer', () => {
    const room = createRoom();
    const island = layerOf(rectangle(150, 100, 250, 200), { takenOutOfIds: [room.id] });
    expect(applyCorrection([room, island], dropOutline({ x: 9, y: 9 })).layers).toMatchObject([
      { takenOutOfIds: [] },
    ]);
  });
});

test('"Count once" keeps the ground that a chain of deductions shares', () => {
  const bed = layerOf(rectangle(0, 0, 200, 100));
  const border = layerOf(rectangle(0, 0, 100, 300), { takenOutOfIds: [bed.id] });
  const lawn = layerOf(rectangle(0, 0, 400, 200), { takenOutOfIds: [border.id] });
  const { sheet } = applyEdits(createImageSheet([bed, border, lawn]), countOverlapsOnce);
  expect(measureSheet(sheet).total).toBeCloseTo(9, 6);
});

test('an outline that is traced again keeps its omitted side', () => {
  const room = omitSide(createRoom(), 1);
  const outline = { layerId: room.id, seed: { x: 9, y: 9 }, corners: rectangle(1, 1, 399, 299) };
  const { sheet } = applyEdits(createImageSheet([room]), placeOutline(outline, 70));
  expect([...getOmittedSegments(sheet.layers[0], 'skirting')]).toEqual([1]);
});

test('straightening moves the seed of an outline with its layer', () => {
  const room = createRoom(0, { detection: { seed: { x: 10, y: 20 } } });
  const carried = carryLayer(room, [2, 0, 500, 0, 2, 0, 0, 0, 1], () => 'unused');
  expect(carried.detection.seed).toEqual({ x: 520, y: 40 });
});
