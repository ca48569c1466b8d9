import fc from 'fast-check';

import { imported, reading } from '../../support/boundaries';

const FIELD = [
  [51.5, -0.12],
  [51.501, -0.12],
  [51.501, -0.119],
];
const POND = FIELD.map(([lat, lng]) => [lat + 1, lng]);

const lines = (write, corners = FIELD) =>
  corners.map(([lat, lng], index) => write(lat, lng, index + 1)).join('\n');
const comma = (number) => String(number).replace('.', ',');
const file = (...parts: string[]) => Buffer.from(parts.join('\n'));
const plain = (lat, lng) => `${lat}, ${lng}`;
const ROWS = lines((lat, lng) => `Pré,${lat},${lng}`);

describe('typed corners', () => {
  test.each([
    lines(plain),
    lines((lat, lng) => `${lat}\t${lng}\r\n`),
    lines((lat, lng) => `${comma(lat)}; ${comma(lng)}`),
    lines((lat, lng) => `${lat}N ${-lng}W`),
    lines((lat, lng) => `W ${-lng} N ${lat}`),
    lines((lat, lng, n) => `${n}. ${lat}, ${lng}`),
    lines((lat, lng, n) => `Corner ${n}: ${lat}, ${lng}`),
    lines((lat, lng, n) => `P${n} ${lat} ${lng}`),
    lines((lat, lng, n) => `${n} ${lat}N ${-lng}W`),
    lines((lat, lng, n) => `${n},${lat},${lng},30,peg`),
    `Survey of 12.03.2026\n\n${lines(plain)}\n${plain(51.5, -0.12)}`,
    `\`\`\`csv\nlng,lat\n${lines((lat, lng) => `${lng},${lat}`)}\n\`\`\``,
    '(51.5, −0.12), (51.501, −0.12), (51.501, −0.119)',
    '51.5, -0.12; 51.501, -0.12; 51.501, -0.119;',
    '51.5,-0.12 51.501,-0.12 51.501,-0.119',
    `51°30'0"N 0°7'12"W\n51.501N 0.12W\n(51.501, −0.119)`,
  ])('%j is one triangle', async (text) => {
    const { corners, layers } = await imported(text);
    expect(corners).toEqual([FIELD]);
    expect(layers[0]).toMatchObject({ name: 'Layer 1', closed: true, role: 'area' });
  });

  test.each([
    [`${lines(plain)}\n51.5, -0.1x`, /Line 4, “51.5, -0.1x”/],
    [`51.5 -O.12\n${lines(plain)}`, /Line 1/],
    [`${lines(plain)}\nD: 51.5`, /Line 4/],
    [`${lines(plain)}\n151.5, -0.12`, /Line 4.*off the globe/],
    ['51.5, -0.12\n51.6, -0.12', /fewer than 3 corners/],
    ['530000 180000\n530100 180000\n530100 180100', /projected/],
    ['my field', /no latitudes/],
  ])('%j is refused with its cause', async (text, reason) => {
    await expect(imported(text)).rejects.toThrow(reason);
  });

  test('blocks of corners are several shapes if the user says so', async () => {
    const gap = `${lines(plain)}\n\n${lines(plain, POND)}`;
    expect((await imported(gap, '2 shapes')).corners).toEqual([FIELD, POND]);
    expect((await imported(gap, 'One shape')).corners).toEqual([[...FIELD, ...POND]]);
    expect(
      await imported(`Top field:\n${lines(plain)}\n\nPond\n${lines(plain, POND)}`, '2 shapes'),
    ).toMatchObject({ names: ['Top field', 'Pond'], skipped: [] });
  });

  test.each([
    ['a WKT ring', `((${FIELD.map(([lat, lng]) => `${lng} ${lat}`).join(', ')}))`],
    ['WKT points', lines((lat, lng) => `POINT (${lng} ${lat})`)],
    ['KML tuples', lines((lat, lng) => `${lng},${lat},0`)],
    ['a table with an unknown header', `Долгота;Широта\n${lines((lat, lng) => `${lng};${lat}`)}`],
  ])('the axis order of %s is asked for', async (_, text) => {
    expect((await imported(text, 'Longitude first')).corners).toEqual([FIELD]);
  });

  test('an array from code may have either order', async () => {
    const text = JSON.stringify(FIELD.map(([lat, lng]) => [lng, lat]));
    expect((await imported(text, 'Longitude first')).corners).toEqual([FIELD]);
  });
});

describe('CSV', () => {
  test.each(
    Object.entries({
      clean: file('name,lat,lng', ROWS),
      'decimal commas': file(
        'sep=;',
        'Name;Breite;Länge',
        lines((lat, lng) => `Pré;${comma(lat)};${comma(lng)}`),
      ),
      'quoted decimal commas': file(
        'name,lat,lng',
        lines((lat, lng) => `Pré,"${comma(lat)}","${comma(lng)}"`),
      ),
      'a title': file('Corners, by lat, long', ',,', 'NAME ,Latitude (°),Longitude (°)', ROWS),
      'empty rows': file('name,lat,lng', ROWS.replaceAll('\n', '\r\n,,\r\n\r'), ',,'),
      'units and a total': file('name,lat,lng', ',deg,deg', ROWS, 'Total,54.5,-0.359'),
      'other columns': file(
        'GPS_LON\tLat error\tdecimalLatitude\tpoint\tField name',
        lines((lat, lng, n) => `${lng}\t0.5\t${lat}\t${n}\t${n === 1 ? 'Pre\u0301' : ''}`),
      ),
      'hemisphere columns': file(
        'name,LATITUDE,N/S,LONGITUDE,E/W',
        lines((lat, lng) => `Pré,${lat},N,${-lng},W`),
      ),
      'one column for both': file(
        'name,"Lon, Lat"',
        lines((lat, lng) => `Pré,"${lng}, ${lat}"`),
      ),
    }),
  )('%s gives the same layer', async (_, bytes) => {
    expect(await imported(bytes)).toMatchObject({ corners: [FIELD], names: ['Pré'] });
  });

  test('names part the rows into layers, unless they label single corners', async () => {
    const pond = lines((lat, lng) => `Pond,${lat},${lng}`, POND);
    expect((await imported(file('name,lat,lng', ROWS, pond))).names).toEqual(['Pré', 'Pond']);
    const pegs = lines((lat, lng, n) => `Peg ${n},${lat},${lng}`);
    expect((await imported(file('name,lat,lng', pegs))).names).toEqual(['Layer 1']);
    const unknown = await imported(file('Schlag,lat,lng', ROWS, pond), '2 shapes by “Schlag”');
    expect(unknown.corners).toEqual([FIELD, POND]);
  });

  test('a no-break space in a name does not start another shape', async () => {
    const rows = lines((lat, lng, n) => `Top${n === 1 ? '\u00A0' : ' '}field,${lat},${lng}`);
    expect((await imported(file('name,lat,lng', rows))).names).toEqual(['Top field']);
  });

  test('a "lonlat" heading gives the axis order', async () => {
    const rows = lines((lat, lng) => `Pré,"${lng}, ${lat}"`);
    expect((await imported(file('name,lonlat', rows))).corners).toEqual([FIELD]);
  });

  test('site grid values that are also valid degrees are not read silently', async () => {
    const { asked } = await reading(file('100.5,20.5', '140.5,20.5', '140.5,60.5'));
    expect(asked).toEqual([
      {
        text: expect.stringMatching(/degrees/),
        labels: ['Longitude first', 'They are metres or feet'],
      },
    ]);
  });

  test('an order or a pair of columns that cannot be told is asked for', async () => {
    const swapped = lines((lat, lng) => `${lng},${lat}`);
    expect((await imported(file(swapped), 'Longitude first')).corners).toEqual([FIELD]);
    expect((await imported(file('X,Y', swapped), 'Longitude first')).corners).toEqual([FIELD]);
    const heights = file(lines((lat, lng, n) => `${n}.5,${lat},${lng}`));
    expect((await imported(heights, 'Columns 2 and 3', 'Latitude first')).corners).toEqual([FIELD]);
    const sydney = await imported(file('151.2,-33.9', '151.3,-33.9', '151.3,-33.8'));
    expect(sydney.corners[0][0]).toEqual([-33.9, 151.2]);
  });

  test.each([
    [file('name,lat,lng', ROWS, 'Pré,#N/A,-0.1'), /Line 5/],
    [file('name,lat,lng', 'Pré,,-0.1', ROWS), /Line 2/],
    [file('lat,lng', '48,5,9,25', '48,6,9,25', '48,6,9,26'), /more columns than the header/],
    [file('id,Easting,Northing', '1,53.5,18.5', '2,54.5,18.5', '3,54.5,19.5'), /projected/],
    [file('x,y', '530000.5,180000.5', '530100,180000', '530100,180100'), /projected/],
    [file('X (m),Y (m)', '10.5,20.5', '40.5,20.5', '40.5,60.5'), /projected/],
    [file('%PDF-1.7', '708'), /not GeoJSON, KML, KMZ, GPX, CSV, WKT or a zipped shapefile/],
    [
      file('\x89PNG\0\0\0\rIHDR\0', '5'),
      /not GeoJSON, KML, KMZ, GPX, CSV, WKT or a zipped shapefile/,
    ],
    [file('name,lat,lng,note', `${ROWS},"6 in pipe`, ROWS), /Line 4 opens a quote/],
    [file('name,lat,lng'), /no latitudes/],
    [file(''), /is empty/],
    [file('#DIV/0!,-0.12', lines(plain)), /Line 1/],
  ])('a faulty table is refused with its cause (%#)', async (bytes, reason) => {
    await expect(imported(bytes)).rejects.toThrow(reason);
  });
});

test('no text crashes the reader or gives a corner off the globe', async () => {
  const words = ['lat', 'lng', 'x', 'y', 'name', '51.5', '-0.12', '7', '1e9', '48,5', '1.5,2.5\n'];
  const unit = fc.constantFrom(...words, ...`\n\n,,;\t "()[]N°:`);
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, size: 'medium' }), fc.boolean(), async (text, isTyped) => {
      const { result } = await reading(isTyped ? text : Buffer.from(text));
      if (!result.ok) return !/damaged|NaN|undefined/.test(result.reason);
      const corners = result.value.shapes.flatMap((shape) => shape.corners);
      return corners.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
