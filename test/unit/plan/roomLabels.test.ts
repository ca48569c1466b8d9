import { groupTextLines } from '@/core/pictures/textLines';
import { parsePrintedArea } from '@/core/plan/rooms/parseTagText';
import { readRoomLabel } from '@/core/plan/rooms/readRoomLabel';

import { drawRectangle, ROOMS, toPlanPixels, type XY } from '../../support/floorPlans';
import { createTag } from '../../support/planGeometry';

const SQUARE_FOOT = 0.3048 ** 2;
const living = [drawRectangle(ROOMS.LIVING.box).map((point) => toPlanPixels(point))];

const createRun = (text: string, position: XY, height = 20) => ({
  ...toPlanPixels(position),
  text,
  angle: 0,
  width: 0.5 * height * text.length,
  height,
});

test.each([
  ['14,52 m²', 14.52],
  ['A = 12.345 m2', 12.345],
  ['F: 1.204,5 qm', 1204.5],
  ['18,3 м²', 18.3],
  ['108 SF', 108 * SQUARE_FOOT],
  ['1,251 sq. ft.', 1251 * SQUARE_FOOT],
  ['58.6 NSF', 58.6 * SQUARE_FOOT],
])('"%s" is a printed area', (text, expected) => {
  expect(parsePrintedArea(text)).toBeCloseTo(expected, 6);
});

test.each(['2.50 m', '12 m3', 'SF-2', '0 SF'])('"%s" is not a printed area', (text) => {
  expect(parsePrintedArea(text)).toBeUndefined();
});

test.each([
  [['LAUNDRY', 'ROOM', '107'], 'LAUNDRY ROOM 107'],
  [['D3-02', 'slaapkamer 1', '14,52 m²', 'tegels'], 'D3-02 slaapkamer 1'],
  [['Kitchen 9.5 m²'], 'Kitchen'],
  [['BEDROOM', `12'-0" x 10'-6"`], 'BEDROOM'],
  [['SPALNICA', 'Parket', 'A: 12.98 m²'], 'SPALNICA'],
  [['SOV ca 8 m²'], 'SOV'],
  [['EQ. N', 'STORAGE', '300.30'], 'STORAGE 300.30'],
  [['W.I.C.'], 'W.I.C.'],
  [['WC 2'], 'WC 2'],
  [['BED-2'], 'BED-2'],
  [['2-CAR GARAGE'], '2-CAR GARAGE'],
  [['Merk-ST06a-AL', 'Merk-AL12'], undefined],
  [['EI 30-Sa'], undefined],
  [['UT1'], undefined],
  [['WD WM'], undefined],
  [['FRIDGE TAP', 'LOCATED BEHIND', 'UPPER CABINET'], undefined],
  [['OPTIONAL WALL AND DOOR TO', 'CREATE BEDROOM'], undefined],
  [['DW'], undefined],
  [['3525'], undefined],
  [['PATCH AND PAINT ALL WALLS TO MATCH'], undefined],
])('the tag %j names the room %s', (texts, name) => {
  expect(readRoomLabel(living, createTag([2, 1], ...texts)).name).toBe(name);
});

test('a tag with an area outranks other words in the room', () => {
  const lines = [...createTag([2.5, 2], 'oak floor'), ...createTag([1, 0.5], 'Living', '20 m²')];
  expect(readRoomLabel(living, lines).name).toBe('Living');
});

test('a tag in the next room is ignored', () => {
  expect(readRoomLabel(living, createTag([6, 2], 'BEDROOM')).name).toBeUndefined();
});

test('smaller words under a name are left out of it', () => {
  const lines = groupTextLines([createRun('BED 5', [2, 1]), createRun('VINYL', [2, 1.2], 12)]);
  expect(readRoomLabel(living, lines).name).toBe('BED 5');
});

test('a much larger number under a name is not the room number', () => {
  const lines = groupTextLines([createRun('bath', [2, 1]), createRun('3100', [2, 1.4], 35)]);
  expect(readRoomLabel(living, lines).name).toBe('bath');
});

test('a number that many tags share is not the room number', () => {
  const lines = [2, 6, 8, 10, 12].flatMap((x) => createTag([x, 1], '2200', 'STUDY'));
  expect(readRoomLabel(living, lines).name).toBe('STUDY');
});

test('two names on one baseline are split at the wall between them', () => {
  const lines = groupTextLines([createRun('Den', [4.6, 1]), createRun('Bedroom', [5.2, 1])]);
  expect(lines).toHaveLength(1);
  expect(readRoomLabel(living, lines).name).toBe('Den');
});

test('a dimension of another size on the baseline of a name is left out of it', () => {
  const lines = groupTextLines([createRun('BATH', [2, 1]), createRun('2.00', [2.5, 1], 12)]);
  expect(readRoomLabel(living, lines).name).toBe('BATH');
});

test('an area with a raised 2 is a printed area', () => {
  const lines = groupTextLines([createRun('6.42 m', [2, 1]), createRun('2', [2.62, 0.9], 8)]);
  expect(readRoomLabel(living, lines).printedArea).toBe(6.42);
});
