import { parsePrintedArea, readRoomLabel } from '@/core/plan/rooms/readRoomLabel';

import { drawRectangle, ROOMS, toPlanPixels } from '../../support/floorPlans';
import { createTag } from '../../support/planGeometry';

const SQUARE_FOOT = 0.3048 ** 2;
const living = [drawRectangle(ROOMS.LIVING.box).map((point) => toPlanPixels(point))];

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
