import { focusOn, withLayer } from '@/core/drawing/editState';
import { setScaleRegions } from '@/core/editing/edits';
import { liveLength } from '@/core/editing/touch/readout';
import { measureLayer, measureSheet } from '@/core/measure/measureSheet';
import { formatPanelNotes, getCrossingWarning } from '@/core/results/formatPanel';
import { MIXED_SCALE_WARNING } from '@/core/results/wording';
import { formatScale } from '@/core/scale/formatScale';
import { withStraightened } from '@/core/straighten/swapPicture';
import { getSurface } from '@/core/surfaces/getSurface';
import { getLayerScale } from '@/core/surfaces/layerScale';
import { editSheet, undo } from '@/store/editor/editProject';

import { editorWith } from '../../support/editor';
import { layerOf, points, rectangle } from '../../support/projects';
import {
  createPrintedScale,
  createSquare,
  createTwoScaleSheet,
  DETAIL_REGION,
} from '../../support/scaleRegions';

const SQUARE_FOOT = 0.3048 ** 2;
const NOTATION = { metric: 'm', imperial: 'ft', leadingUnit: 'ft', decimalMark: '.' } as const;

const createEditState = (layer) => ({
  sheet: createTwoScaleSheet([layer]),
  focus: focusOn(layer.id),
});

test(`2 in squares at 1/4" and 1/2" = 1' measure 64 and 16 ft²`, () => {
  const layers = [createSquare(100, 100), createSquare(700, 100)];
  const sheet = createTwoScaleSheet(layers);
  expect(measureLayer(sheet, layers[0]).net / SQUARE_FOOT).toBeCloseTo(64, 9);
  expect(measureLayer(sheet, layers[1]).net / SQUARE_FOOT).toBeCloseTo(16, 9);
  expect(measureLayer(sheet, layers[1]).perimeter / 0.3048).toBeCloseTo(16, 9);
  expect(measureSheet(sheet).total / SQUARE_FOOT).toBeCloseTo(80, 9);
  expect(measureSheet(sheet).covers).toBeNull();
});

test('an overlap inside a region is measured at the scale of the region', () => {
  const sheet = createTwoScaleSheet([createSquare(700, 100), createSquare(800, 100)]);
  expect(measureSheet(sheet).covers / SQUARE_FOOT).toBeCloseTo(24, 5);
});

test('removing a region measures its layers again', () => {
  const editor = editorWith(createTwoScaleSheet([createSquare(700, 100)]));
  measureSheet(editor.state().sheet);
  editor.dispatch(editSheet(setScaleRegions([])));
  expect(measureSheet(editor.state().sheet).total / SQUARE_FOOT).toBeCloseTo(64, 9);
});

test.each([
  ['mostly inside', createSquare(580, 100), DETAIL_REGION, true],
  ['mostly outside', createSquare(420, 100), null, true],
  ['around', layerOf(rectangle(500, 0, 1190, 700)), null, true],
  [
    'in an L beside',
    layerOf(points([0, 0], [500, 0], [500, 700], [1190, 700], [1190, 900], [0, 900])),
    null,
    false,
  ],
  ['of one vertex in', layerOf(points([700, 100]), { closed: false }), DETAIL_REGION, false],
])('a layer %s a region has one scale', (_, layer, scaleRegion, spansScales) => {
  expect(getLayerScale(createTwoScaleSheet([layer]), layer)).toEqual({ scaleRegion, spansScales });
});

test('the smaller of two nested regions applies', () => {
  const box = { minX: 650, minY: 60, maxX: 950, maxY: 350 };
  const inner = { id: 'inner', box, scale: createPrintedScale(12) };
  const layer = createSquare(700, 100);
  const sheet = { ...createTwoScaleSheet([layer]), scaleRegions: [DETAIL_REGION, inner] };
  expect(getLayerScale(sheet, layer)).toEqual({ scaleRegion: inner, spansScales: false });
});

test('the panel names the scale of the focused layer', () => {
  const notes = formatPanelNotes(createEditState(createSquare(700, 100)), NOTATION);
  expect(notes).toEqual([`Scale 1/2" = 1'`]);
});

test('the panel warns of a layer that spans two scales', () => {
  expect(getCrossingWarning(createEditState(createSquare(580, 100)))).toBe(MIXED_SCALE_WARNING);
});

test('a live length uses the scale of the drafted layer', () => {
  const editState = createEditState(createSquare(700, 100));
  const surface = getSurface(editState.sheet);
  const length = surface.distance({ x: 700, y: 100 }, { x: 900, y: 100 });
  expect(liveLength(length, editState, { surface, notation: NOTATION })).toBe('4 ft');
});

test('moving a layer out of its region clears its locks', () => {
  const layer = createSquare(700, 100);
  layer.segments[0].lockedLength = 4 * 0.3048;
  const editor = editorWith(createTwoScaleSheet([layer]));
  const moveBy = (offset) => {
    const vertices = layer.vertices.map((vertex) => ({ ...vertex, x: vertex.x + offset }));
    editor.dispatch(editSheet((editState) => withLayer(editState, { ...layer, vertices })));
    return editor.state().sheet.layers[0].segments[0].lockedLength;
  };
  expect(moveBy(50)).toBe(4 * 0.3048);
  expect(moveBy(-600)).toBeNull();
});

test('straightening removes the regions, and undo restores them', () => {
  const editor = editorWith(createTwoScaleSheet([createSquare(700, 100)]));
  const warp = { width: 900, height: 800, fromOriginal: [1, 0.1, 0, 0, 1, 0, 0, 0.0001, 1] };
  editor.dispatch(editSheet(withStraightened({ warp, scale: createPrintedScale(48) }, 'b.jpeg')));
  expect(editor.state().sheet.scaleRegions).toEqual([]);
  editor.dispatch(undo());
  expect(editor.state().sheet.scaleRegions).toEqual([DETAIL_REGION]);
});

test.each([
  [48, 'ft', `1/4" = 1'`],
  [240, 'ft', `1" = 20'`],
  [50, 'ft', '1:50'],
  [48, 'm', '1:48'],
  [0.5, 'mm', '2:1'],
])('a ratio of %d in %s is written %s', (ratio, unit, expected) => {
  const { image } = createTwoScaleSheet([]);
  expect(formatScale({ ...createPrintedScale(ratio), unit }, image, '.')).toBe(expected);
});
