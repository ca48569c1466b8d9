import fc from 'fast-check';

import { parseCoordinates } from '@/core/parsing/parseCoordinates';

test.each([
  '51.5, -0.12',
  '51.5,-0.12',
  '51.5 -0.12',
  '51.5\t-0.12',
  ' (51.5, −0.12) ',
  '[51.5, –0.12],',
  '+51.5 / -.12',
  '51,5 -0,12',
  '51,5, -0,12',
  '51,5,-0,12',
  '51,5; -0,12',
  '51.5°, -0.12°',
  '51.5N 0.12W',
  '51.5n0.12w',
  '51.5° N, 0.12° W',
  '51.5 N 0.12 W',
  'N51.5 W0.12',
  'N 51.5 W 0.12',
  '0.12W 51.5N',
  '51.5 north, 0.12 west',
  '51.5 N, -0.12 W',
  `51°30'0"N 0°7'12"W`,
  '51°30′00″N, 0°07′12″W',
  `51º 30’ 0” N 0º 7’ 12'' W`,
  `51°30'0" -0°7'12"`,
  `51 deg 30' 0.00" N, 0 deg 7' 12.00" W`,
  'N 51° 30.000 W 000° 07.200',
  '51 30 0 N 0 7 12 W',
  '51-30-00N 000-07-12W',
  '51:30:00, -0:07:12',
  'lat: 51.5, lng: -0.12',
  'Longitude -0.12 Latitude 51.5',
  'geo:51.5,-0.12',
  '５１.５，－０.１２',
  '5.15e1, -1.2E-01',
])('%s is 51.5, -0.12', (text) => {
  expect(parseCoordinates(text)).toEqual({ ok: true, value: { lat: 51.5, lng: -0.12 } });
});

test.each([
  ['48,5; 9,25', 48.5, 9.25],
  ['-90, 180', -90, 180],
  ['33.9S 151.2E', -33.9, 151.2],
  ['N48E9', 48, 9],
  ['0 0', 0, 0],
])('%s is %d, %d', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ ok: true, value: { lat, lng } });
});

test.each([
  ['95, 10', /Latitude runs/],
  ['10, 181', /Longitude runs/],
  ['51N 12S', /one north or south/],
  ...[
    '',
    '10 Downing St',
    '51.5',
    '1, 2, 3',
    '48,5,9',
    '51.5,10,30',
    '1 51.5N 0.12W',
    '1: 51.5, -0.12',
    '100 W 5',
    'E1 6AN',
    `51°61'N 0°7'W`,
    `51.5°30'N 0°7'W`,
    '-51.5N 0.12W',
    'NaN, Infinity',
    '1e999, 0',
  ].map((text) => [text, /Enter a latitude/] as const),
])('%s is refused', (text, reason) => {
  expect(parseCoordinates(text)).toEqual({ ok: false, reason: expect.stringMatching(reason) });
});

test('any place reads back from its own digits', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true }).map((value) => value + 0);
  fc.assert(
    fc.property(degrees(90), degrees(180), fc.constantFrom(', ', ' ', ';'), (lat, lng, gap) => {
      expect(parseCoordinates(`${lat}${gap}${lng}`)).toEqual({ ok: true, value: { lat, lng } });
    }),
    { seed: 7 },
  );
});

test('no text crashes it or gives a place off the globe', () => {
  const unit = fc.constantFrom(...`0123456789  ..,,;-+°'":NSEWe()`, 'lat', '\n', '\uD800');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 14 }), (text) => {
      const place = parseCoordinates(text);
      return !place.ok || (Math.abs(place.value.lat) <= 90 && Math.abs(place.value.lng) <= 180);
    }),
    { seed: 7, numRuns: 5000 },
  );
});
