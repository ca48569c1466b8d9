import fc from 'fast-check';

import { FOOT, measureSquareFeet, read } from '../../support/surveys';

const LOT = 'N 30° E 150.00\nS 60° E 100.00\nS 30° W 150.00\nN 60° W 100.00';

const getStatuses = (text: string) => read(text).rows.map(({ status }) => status);
const readFirstCall = (call: string) => read(`thence ${call}; thence S 1 E 5 feet`).rows[0];

test.each([
  LOT,
  'N30E 150, S60E 100, S30W 150, N60W 100',
  `1. N30°00'00"E 150.00'\n2. S60°00'00"E 100.00'\n3. S30°00'00"W 150.00'\n4. N60°00'00"W 100.00'`,
  'L1\tN 30-00-00 E\t150\nL2\tS 60-00-00 E\t100\nL3\tS 30-00-00 W\t150\nL4\tN 60-00-00 W\t100',
  'N 30 E;150,00\nS 60 E;100,00\nS 30 W;150,00\nN 60 W;100,00',
  'N,30,0,0,E,150\nS,60,0,0,E,100\nS,30,0,0,W,150\nN,60,0,0,W,100',
  'Line,Azimuth,Distance (ft)\n1,30,150\n2,120,100\n3,210,150\n4,300,100',
  '30° 45.72 m\n120° 30.48 m\n210° 45.72 m\n300° 30.48 m',
  'az 30 150 ft\naz 120 100 ft\naz 210 150 ft\naz 300 100 ft',
  'North 150 feet; East 100 feet; South 150 feet; West 100 feet',
  `BEGINNING at a pipe in the north line of Lot 4, N 10° E 25 feet from a stone; THENCE North 30
   degrees East along a 20 foot wide lane, 150.00 feet to a 1/2" iron rod; THENCE S. 60 deg. E. 100
   ft. to a post; THENCE South 30° West, passing a pin at 40.00 feet, in all 150.00 feet; THENCE
   North 60° West 100 feet (record: N 61° W 99 feet) to the POINT OF BEGINNING, containing 0.344 acres.`,
])('%j encloses 15,000 ft²', (text) => {
  expect(measureSquareFeet(text)).toBeCloseTo(15_000, 6);
});

test.each([
  [
    'North 12 degrees, 5 minutes and 30 seconds West, a distance of 1,320.5 feet',
    'N 12°05′30″ W, 1320.5 feet',
  ],
  ['S12d05m30sE 80 m', 'S 12°05′30″ E, 80 metres'],
  ['N 44½° W 10 chains and 50 links', 'N 44°30′ W, 10 chains 50 links'],
  ['south forty-five degrees west two hundred and thirty poles to an oak', 'S 45° W, 230 rods'],
  ['N 5° E one hundred fifty and 5/10 (150.5) feet', 'N 5° E, 150.5 feet'],
  ['N 5° E twelve and one-half rods', 'N 5° E, 12.5 rods'],
  [`N 5° E 12'6"`, 'N 5° E, 12 feet 6 inches'],
  ['N 56° E and passing through a party wall 75 feet', 'N 56° E, 75 feet'],
  ['due east with the fence 40 rods', 'N 90° E, 40 rods'],
  ['200 feet S 10° W to a stake', 'S 10° W, 200 feet'],
  ['parallel with and 30 feet north of the road, N 89° E 210 feet', 'N 89° E, 210 feet'],
  ['tangent to said curve, N 10° E 50 feet', 'N 10° E, 50 feet'],
  ['127 degrees 30 minutes 45.2 metres', 'S 52°30′ E, 45.2 metres'],
])('the call %j is read as %s', (call, text) => {
  expect(readFirstCall(call)).toMatchObject({ status: 'used', text });
});

test('ten chains by forty rods is ten acres', () => {
  const deed = 'N 10 chains\nE 40 rods\nS 1000 links\nW 660 feet';
  expect(measureSquareFeet(deed)).toBeCloseTo(435_600, 5);
});

describe('calls that cannot be read', () => {
  test.each([
    'northerly along the creek 150 feet',
    'with the meanders of the creek to a stone',
    'N 30° E to the river',
    'southwestwardly along Mill Road East a distance of 53 feet',
    'North 45 Eest 100 feet',
    'N 95° E 100 feet',
    `N 45°67' E 100 feet`,
    'N 30° E 100 varas',
    'N 30° E 100 feet 120 feet',
    'N 30° E 100 feet to a pin, 5 60° E 50 feet',
    'along a curve having a radius of 50 feet',
  ])('%j is reported', (call) => {
    expect(readFirstCall(call).status).toBe('unreadable');
  });

  test('one prevents an outline', () => {
    expect(read(LOT.replace('S 60° E', 'S 6O° E'))).toMatchObject({
      outline: null,
      problem: '1 call can’t be read',
    });
  });

  test('a last call that a heading follows is still reported', () => {
    const deed =
      'thence N 9 E 70 feet; thence S 81 E 100 feet; thence S 9 W 70 feet; thence westwardly 100 feet to the place of beginning. Tract 2:';
    expect(read(deed).problem).toBe('1 call can’t be read');
  });

  test('no corruption of a line makes it disappear', () => {
    const lines = LOT.split('\n');
    fc.assert(
      fc.property(fc.nat(3), fc.nat(13), fc.constantFrom(...'xO5 ?'), (line, index, character) => {
        const corrupted = lines[line].slice(0, index) + character + lines[line].slice(index + 1);
        expect(read(lines.with(line, corrupted).join('\n')).rows).toHaveLength(4);
      }),
      { seed: 18, numRuns: 300 },
    );
  });
});

test('a bearing to a witness tree is listed as unused', () => {
  expect(
    readFirstCall('N 5° E 100 feet to a stone, from which an oak bears N 70° W 12 feet'),
  ).toEqual({
    status: 'used',
    text: 'N 5° E, 100 feet',
    remark: 'Not used: “n 70° w”, “12 feet”.',
  });
});

describe('parcels', () => {
  const describeSquare = (side: number) =>
    `${['north', 'east', 'south', 'west'].map((word) => `thence ${word} ${side} feet`).join('; ')} to the point of beginning.`;

  test('calls from the commencement are listed but are not sides', () => {
    const deed = `Commencing at a stone; thence S 5° E 900 feet; thence N 85° E 30 feet to the true point of beginning; ${describeSquare(100)}`;
    expect(getStatuses(deed).join(' ')).toBe('unused unused unused used used used used');
  });

  test('each parcel can be chosen', () => {
    const deed = `Beginning at a pin; ${describeSquare(200)} Less and except: Beginning at a post; ${describeSquare(50)}`;
    expect(
      [0, 1].map((parcelIndex) => Math.round(measureSquareFeet(deed, { parcelIndex }))),
    ).toEqual([40_000, 2500]);
  });
});

describe('closure', () => {
  const SHORT = 'N 0 E 100\nN 90 E 200\nS 0 E 100\nN 90 W 199.4';

  test('the error and the perimeter are measured', () => {
    expect(read(SHORT).closure).toMatchObject({
      error: expect.closeTo(0.6 * FOOT, 9),
      perimeter: expect.closeTo(599.4 * FOOT, 9),
    });
  });

  test('no call is adjusted by default', () => {
    expect(read(SHORT).outline!.corners.map(({ x }) => x / FOOT)).toEqual(
      [0, 0, 200, 200, 0.6].map((x) => expect.closeTo(x, 9)),
    );
  });

  test('the compass rule moves each corner in proportion to the length before it', () => {
    const expected = [
      [0, 0],
      [0, 100],
      [200, 300],
      [200, 400],
    ].map(([x, length]) => x - (0.6 * length) / 599.4);
    expect(read(SHORT, { isAdjusted: true }).outline!.corners.map(({ x }) => x / FOOT)).toEqual(
      expected.map((x) => expect.closeTo(x, 9)),
    );
  });
});

describe('curves', () => {
  // A 150 ft square with one corner rounded to a radius of 50 ft.
  const createDeed = (curve: string) =>
    `Beginning at a pin; thence North 100 feet${curve}; thence East 100 feet; thence South 150 feet; thence West 150 feet to the point of beginning`;
  const QUARTER_CIRCLE = (Math.PI * 50 ** 2) / 4;

  test.each([
    '; thence along a curve to the right having a radius of 50.00 feet, an arc distance of 78.54 feet',
    '; thence with a curve to the right, radius 50 feet, the chord of which bears N 45° E 70.711 feet, to a pin',
    `; thence 78.54 feet along the arc of a 50.00 foot radius curve to the right`,
    `; thence along a curve having a radius of 50 feet and a chord bearing and distance of N 45°00' E, 70.711 feet`,
    `; thence curve right R=50' L=78.54' Δ=90°00'00"`,
    ` to the beginning of a tangent curve concave southeasterly and having a radius of 50 feet; thence northeasterly along said curve through a central angle of 90°00'00", an arc length of 78.54 feet`,
    '; thence along a non-tangent curve to the right, the radius point of which bears N 90° E 50 feet, through a central angle of 90 degrees',
  ])('%j rounds the corner', (curve) => {
    expect(measureSquareFeet(createDeed(curve))).toBeCloseTo(20_000 + QUARTER_CIRCLE, 0);
  });

  test('a curve to the left is deducted', () => {
    const curve = '; thence along a curve to the left, radius 50 feet, chord N 45° E 70.711 feet';
    expect(measureSquareFeet(createDeed(curve))).toBeCloseTo(22_500 - QUARTER_CIRCLE, 0);
  });

  test('a non-tangent curve without a bearing is reported', () => {
    const curve = '; thence along a non-tangent curve to the right, radius 50 feet, arc 78.54 feet';
    expect(read(createDeed(curve)).problem).toBe('1 call can’t be read');
  });
});

test('packed angles are read as minutes and seconds only on request', () => {
  const deed = 'N 30.1510 E 150\nS 59.4450 E 100\nS 30.1510 W 150';
  const texts = [false, true].map(
    (hasPackedAngles) => read(deed, { hasPackedAngles }).rows[0].text,
  );
  expect(texts).toEqual(['N 30°09′04″ E, 150 feet', 'N 30°15′10″ E, 150 feet']);
});
