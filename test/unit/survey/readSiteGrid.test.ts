import { FOOT, measureSquareFeet, read } from '../../support/surveys';

const PNEZD =
  '1,5000.00,5000.00,100.12,IP\n2,5000.00,5200.00,101.40,IP\n3,5150.00,5200.00,99.85,IP\n4,5150.00,5000.00,100.55,IP';

test.each([
  PNEZD,
  PNEZD.replaceAll(',', ' '),
  PNEZD.replace(/^\d/gm, '$&.0'),
  PNEZD.replaceAll(',', ';').replaceAll('.', ','),
  `Job 2291, lot 7\n\n${PNEZD}\n5,5000.00,5000.00,100.12,IP`,
  'Name,Easting (ft),Northing (ft)\nA,0,0\nB,200,0\nC,200,150\nD,0,150',
  '0 0\n60.96 0\n60.96 45.72\n0 45.72',
])('%j encloses 30,000 ft²', (text) => {
  expect(measureSquareFeet(text)).toBeCloseTo(30_000, 6);
});

test('the northing of a PNEZD file points up', () => {
  expect(read(PNEZD).outline!.corners[2]).toEqual({
    x: expect.closeTo(200 * FOOT, 9),
    y: expect.closeTo(-150 * FOOT, 9),
  });
});

test('the chosen unit applies', () => {
  expect(measureSquareFeet(PNEZD, { unit: 'metres' }) * FOOT ** 2).toBeCloseTo(30_000, 6);
});

test('a point without an easting is reported by its line', () => {
  const survey = read(PNEZD.replace('5150.00,5200.00', '5150.00,'));
  expect(survey.outline).toBeNull();
  expect(survey.rows[2].remark).toBe('Line 3 needs a northing and an easting.');
});

test.each([
  ['Dear Sir', 'It holds no bearings and no coordinates'],
  ['1,0,0\n2,5,5', 'A shape needs at least 3 corners'],
  ['0,0\n900000,0\n0,10', 'It is more than 500 km across'],
  ['1,2\n'.repeat(30_000), 'It has more than 100,000 characters'],
])('unusable text %# is refused', (text, problem) => {
  expect(read(text)).toMatchObject({ outline: null, problem });
});
