import {
  addPiece,
  divideOutline,
  removePiece,
  stopAtOutlines,
} from '@/core/outline/editing/corrections';
import { getOutlineArea } from '@/core/outline/editing/outlinePolygons';

import { points, rectangle } from '../../support/projects';

const createBox = (...box: [number, number, number, number]) => ({ corners: rectangle(...box) });
const getAreas = (outlines) => outlines.map((outline) => Math.round(getOutlineArea(outline)));

const ROOM = { ...createBox(0, 0, 100, 100), layerId: 'room' };

describe('stopAtOutlines', () => {
  test('removes the overlap with a neighbour', () => {
    expect(getAreas([stopAtOutlines(createBox(50, 0, 200, 100), [ROOM])])).toEqual([10_000]);
  });

  test('leaves no sliver where two traces of one wall differ', () => {
    const clipped = stopAtOutlines(createBox(-0.4, -0.4, 200, 100.4), [ROOM])!;
    expect(clipped.corners).toHaveLength(4);
    expect(clipped.holes).toEqual([]);
  });

  test('keeps a curve that the neighbour does not touch', () => {
    const control = { x: 260, y: 50 };
    const bay = { ...createBox(50, 0, 200, 100), controls: [null, control, null, null] };
    const clipped = stopAtOutlines(bay, [ROOM])!;
    expect(clipped.corners).toHaveLength(4);
    expect(clipped.controls!.filter(Boolean)).toEqual([control]);
  });

  test('returns null for a covered outline', () => {
    expect(stopAtOutlines(createBox(10, 10, 20, 20), [ROOM])).toBeNull();
  });
});

describe('addPiece', () => {
  const addBox = (left: number) =>
    addPiece({ x: left + 5, y: 50 }, createBox(left, 0, left + 50, 100), 'room')([ROOM]);

  test('fills the line between the outline and the piece', () => {
    const [joined] = addBox(103);
    expect(getAreas([joined])).toEqual([15_300]);
    expect(joined.corners).toHaveLength(4);
  });

  test('ignores a distant piece', () => {
    expect(addBox(200)).toEqual([ROOM]);
  });

  test('merges a tapped outline into the selected one', () => {
    const neighbour = { ...createBox(100, 0, 150, 50), layerId: 'closet' };
    const merged = addPiece({ x: 120, y: 20 }, neighbour, 'room')([ROOM, neighbour]);
    expect(merged).toMatchObject([{ layerId: 'room' }]);
    expect(getAreas(merged)).toEqual([12_500]);
  });
});

describe('removePiece', () => {
  test('makes a hole of an inner piece', () => {
    const [room] = removePiece({ x: 50, y: 50 }, createBox(40, 40, 60, 60))([ROOM]);
    expect(getAreas(room.holes)).toEqual([400]);
  });

  test('keeps a small room behind a wall of a large piece', () => {
    const wall = [rectangle(5, 0, 10, 100)];
    const outlines = removePiece({ x: 50, y: 50 }, createBox(10, 0, 100, 100), [wall])([ROOM]);
    expect(getAreas(outlines)).toEqual([500]);
  });

  test('does not remove the whole outline', () => {
    expect(removePiece({ x: 50, y: 50 }, createBox(1, 1, 100, 100))([ROOM])).toEqual([ROOM]);
  });
});

describe('divideOutline', () => {
  test('extends a short, slightly slanted stroke squarely to the walls', () => {
    const parts = divideOutline(points([29, 20], [31, 60]))([ROOM]);
    expect(getAreas(parts)).toEqual([7000, 3000]);
  });

  test('leaves the layer with the larger part', () => {
    const parts = divideOutline(points([30, -5], [30, 105]))([ROOM]);
    expect(parts.map(({ layerId }) => layerId)).toEqual(['room', undefined]);
  });

  test('spares a neighbour that the stroke overshoots into', () => {
    const neighbour = createBox(0, 100, 100, 110);
    expect(divideOutline(points([30, -5], [30, 120]))([ROOM, neighbour])).toContain(neighbour);
  });

  test('ignores a tap', () => {
    expect(divideOutline(points([30, 30]))([ROOM])).toEqual([ROOM]);
  });
});
