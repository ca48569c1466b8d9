import { measureSheet } from '@/core/measure/measureSheet';

import { importArea, imported } from '../../support/boundaries';
import {
  FIELD,
  FIELD_AREA,
  gpx,
  gpxPoints,
  HOLE,
  shiftEast,
  walkAround,
} from '../../support/boundaryTexts';

const writeTrack = (...segments) =>
  `<trk>${segments.map((points) => `<trkseg>${gpxPoints('trkpt', points)}</trkseg>`).join('')}</trk>`;
const createFile = (...segments) => gpx(writeTrack(...segments));

/** `FIELD` without its north-east quarter, starting beside the notch. */
const L_SHAPE = [
  [-92.999, 45.0005],
  [-92.9995, 45.0005],
  [-92.9995, 45.001],
  [-93, 45.001],
  [-93, 45],
  [-92.999, 45],
  [-92.999, 45.0005],
];
const LEAD_IN = walkAround({ route: [[-93.001, 44.9995], FIELD[0]], noise: 0.5 });
const LEAD_OUT = walkAround({ route: [FIELD[0], [-92.9995, 44.999]], noise: 0.5 });

describe.each([1, 2, 3])('with noise seed %i', (seed) => {
  const walk = (options = {}) => walkAround({ noise: 1, seed, ...options });

  test.each([
    ['jitters', walk(), 1],
    ['stops short', walk({ laps: 0.9 }), 1],
    ['overshoots a corner', walk({ laps: 1.35 }), 1],
    ['overshoots across a notch', walk({ route: L_SHAPE, laps: 1.25 }), 0.75],
    ['goes round twice', walk({ laps: 2 }), 1],
    ['goes round five times', walk({ laps: 5 }), 1],
    ['goes round clockwise', walk({ laps: 1.5 }).reverse(), 1],
    ['starts and ends away from the field', [...LEAD_IN, ...walk(), ...LEAD_OUT], 1],
  ])('a walk that %s gives a simple outline within 1%%', async (_, points, share) => {
    const figures = measureSheet((await imported(createFile(points), 'Area')).sheet);
    expect(Math.abs(figures.total / (FIELD_AREA * share) - 1)).toBeLessThan(0.01);
    expect([...figures.layers.values()]).toMatchObject([{ crossesItself: false }]);
  });
});

test('two loops from one gate are two simple areas', async () => {
  const otherField = FIELD.map(([lng, lat]) => [-186 - lng, 90 - lat]);
  const { layers } = measureSheet((await imported(createFile([...FIELD, ...otherField]))).sheet);
  const expected = { net: expect.closeTo(FIELD_AREA, 0), crossesItself: false };
  expect([...layers.values()]).toMatchObject([expected, expected]);
});

test('a closed segment inside another is a hole', async () => {
  expect(await importArea(createFile(FIELD, HOLE))).toBeCloseTo(FIELD_AREA * 0.75, 2);
});

test('two fences in one track are two rulers', async () => {
  const fence = FIELD.slice(0, 2);
  const { sheet } = await imported(createFile(fence, shiftEast(fence, 0.005)));
  const lengths = [...measureSheet(sheet).layers.values()].map(({ perimeter }) => perimeter);
  expect(lengths).toEqual([expect.closeTo(78.63, 2), expect.closeTo(78.63, 2)]);
});

test('two fields walked in one track are two areas', async () => {
  const lap = walkAround({ laps: 0.98 });
  expect(await importArea(createFile(lap, shiftEast(lap, 0.002)), 'Area')).toBeCloseTo(
    2 * FIELD_AREA,
    0,
  );
});

test('a second lap in its own segment adds nothing', async () => {
  const laps = [1, 2].map((seed) => walkAround({ noise: 1, seed }));
  expect((await imported(createFile(...laps), 'Area')).layers).toHaveLength(1);
});

test('a walk that was saved as two tracks is one area', async () => {
  const lap = walkAround({});
  const file = gpx(writeTrack(lap.slice(0, 130)) + writeTrack(lap.slice(133)));
  expect(await importArea(file, 'Area')).toBeCloseTo(FIELD_AREA, 0);
});

test('the parts of a paused KML track are one area', async () => {
  const tracks = [FIELD.slice(0, 3), FIELD.slice(2)].map(
    (part) =>
      `<gx:Track>${part.map(([lng, lat]) => `<gx:coord>${lng} ${lat} 0</gx:coord>`).join('')}</gx:Track>`,
  );
  const { corners } = await imported(
    `<Placemark><gx:MultiTrack>${tracks.join('')}</gx:MultiTrack></Placemark>`,
  );
  expect(corners).toEqual([FIELD.slice(0, 4).map(([lng, lat]) => [lat, lng])]);
});
