import { importArea, imported, reading } from '../../support/boundaries';
import { FIELD, FIELD_AREA, HOLE, shiftEast, walkAround } from '../../support/boundaryTexts';

const TOP = FIELD.slice(0, 4);
const LONG = shiftEast(FIELD.slice(1), 0.002);
const FAR = shiftEast(FIELD.slice(1), 0.004);

const writeRows = (corners, getLabel = (_number) => '') =>
  corners.map(([lng, lat], index) => `${getLabel(index + 1)}${lat.toFixed(6)},${lng.toFixed(6)}`);
const labelRows = (label, corners) => writeRows(corners, () => `${label},`);
const createFile = (...lines) => Buffer.from(lines.flat().join('\n'));
const expectFields = (area, count) => expect(area / FIELD_AREA).toBeCloseTo(count, 4);

test.each(['en-US', 'de-DE', 'fr-FR'])(
  'a grid with the thousands marks of %s is read',
  async (locale) => {
    const formatCell = (value) => `"${value.toLocaleString(locale, { minimumFractionDigits: 2 })}"`;
    const rows = [
      [0, 0],
      [100, 0],
      [100, 100],
      [0, 100],
    ].map(([east, north]) => [500_000 + east, 4_983_000 + north]);
    const createTable = (lines) => createFile('EPSG:32615', 'Easting,Northing', lines);
    const grouped = await imported(createTable(rows.map((row) => row.map(formatCell).join())));
    expect(grouped.corners).toEqual((await imported(createTable(rows.map(String)))).corners);
  },
);

describe('labels and titles', () => {
  test.each(['BCDE', 'NESW', 'STUV'])('the letters %s label corners', async (letters) => {
    expectFields(
      await importArea(writeRows(TOP, (number) => `${letters[number - 1]} `).join('\n')),
      1,
    );
  });

  test('a letter before every corner is its hemisphere', async () => {
    const { corners } = await imported('S 33.9, 18.4\nS 33.91, 18.4\nS 33.91, 18.41');
    expect(corners[0][0]).toEqual([-33.9, 18.4]);
  });

  test.each(['Plot 12/3', 'Lot 4, 7', '12/3'])('“%s” is a title', async (title) => {
    expectFields(await importArea([title, ...writeRows(TOP)].join('\n')), 1);
  });

  test.each(['0,0', '45.0005,92.999'])('the stray corner %s is questioned', async (stray) => {
    const rows = writeRows(TOP);
    expectFields(
      await importArea(createFile('lat,lon', rows.slice(0, 2), stray, rows.slice(2)), 'Leave out'),
      1,
    );
  });

  test.each([
    'N 30° E 150.00\nS 60° E 100.00\nS 30° W 150.00\nN 60° W 100.00',
    'N 30 E 150\nS 60 E 100\nS 30 W 150\nN 60 W 100',
    `N30°15'10"E 150.00'\nS59°44'50"E 100.00'`,
    'Thence North 30 degrees East, 150.00 feet; thence South 60 degrees East, 100.00 feet',
    'Azimuth,Distance\n30.5,50.5\n120.5,40.5\n210.5,50.5',
  ])('%j is refused as bearings', async (text) => {
    expect(await reading(text)).toMatchObject({ asked: [], result: { kind: 'bearings' } });
  });

  test.each([
    '1,5000.00,5000.00,100.12,IP\n2,5000.00,5200.00,101.40,IP\n3,5150.00,5200.00,99.85,IP',
    '1,1000,1000,12.5\n2,1000,1200,12.7\n3,1150,1200,12.1',
    'P,N,E,Z\n1,5000,5000,10\n2,5000,5200,11\n3,5150,5200,9',
  ])('%j is refused as a site grid', async (text) => {
    expect(await reading(createFile(text))).toMatchObject({
      asked: [],
      result: { kind: 'siteGrid' },
    });
  });
});

describe('separate shapes', () => {
  test('one field name on two farms is two fields', async () => {
    const file = createFile(
      'Farm,Field,Lat,Lon',
      labelRows('Home,1', TOP),
      labelRows('Home,2', LONG),
      labelRows('Hill,1', FAR),
    );
    expect((await imported(file)).names).toEqual(['Home 1', 'Home 2', 'Hill 1']);
    expectFields(await importArea(file), 3);
  });

  test('a name that comes back later is questioned', async () => {
    const file = createFile(
      'Field,Lat,Lon',
      labelRows('A', TOP),
      labelRows('B', LONG),
      labelRows('A', FAR),
    );
    expectFields(await importArea(file, '3 shapes by “Field”'), 3);
  });

  test('a title above each block names its shape', async () => {
    const file = createFile(
      'Field 1,',
      'Lat,Lon',
      writeRows(TOP),
      ',',
      '18 Acre,',
      'Lat,Lon',
      writeRows(LONG),
    );
    expect(await imported(file)).toMatchObject({ names: ['Field 1', '18 Acre'], skipped: [] });
  });

  test.each([
    [['Top Field', 'Survey report'], ['Long Field'], ['Top Field', 'Long Field']],
    [['Field survey', 'Home'], ['Long Field'], ['Home', 'Long Field']],
    [['Home', '# Source: rover'], ['Marsh'], ['Home', 'Marsh']],
    [
      ['Home', 'Boundary points'],
      ['Marsh', 'Boundary points'],
      ['Home', 'Marsh'],
    ],
    [
      ['Home', 'Crop: wheat'],
      ['Marsh', 'Crop: oats'],
      ['Home', 'Marsh'],
    ],
  ])('blocks under %j and %j are named %j', async (firstTitles, secondTitles, names) => {
    const file = createFile(
      firstTitles,
      'Lat,Lon',
      writeRows(TOP),
      '',
      secondTitles,
      'Lat,Lon',
      writeRows(LONG),
    );
    expect((await imported(file)).names).toEqual(names);
  });

  test('a typed block is named by its title, not by the date under it', async () => {
    const lines = ['Home', 'Surveyed in May', ...writeRows(TOP), '', 'Marsh', ...writeRows(LONG)];
    expect((await imported(lines.join('\n'), '2 shapes')).names).toEqual(['Home', 'Marsh']);
  });

  test('no other column is read in place of an empty longitude column', async () => {
    const file = createFile('Height,Lat,Lon', '12.5,45.001,', '12.6,45.002,', '12.4,45.003,');
    expect((await reading(file)).result).toMatchObject({
      reason: expect.stringMatching(/^Line 2/),
    });
  });

  const numberRows = (stem, corners) => writeRows(corners, (number) => `${stem}${number},`);
  test.each(
    Object.entries({
      'an empty row': createFile('Lat,Lon', writeRows(TOP), '', writeRows(LONG)),
      'a repeated header': createFile('Lat,Lon', writeRows(TOP), 'Lat,Lon', writeRows(LONG)),
      'a wider gap': createFile(
        'Lat,Lon',
        writeRows(TOP).join('\n\n'),
        '\n',
        writeRows(LONG).join('\n\n'),
      ),
      'numbers that restart': createFile(
        'Point,Lat,Lon',
        numberRows('', TOP),
        numberRows('', LONG),
      ),
    }),
  )('%s between two fields is questioned', async (_, file) => {
    expectFields(await importArea(file, '2 shapes'), 2);
  });

  test('nothing is asked where both readings give one area', async () => {
    const file = createFile('Lat,Lon', writeRows(TOP), '', writeRows(shiftEast(TOP, 0.002)));
    expect((await imported(file)).layers).toHaveLength(2);
  });

  test('the stems of numbered labels name shapes', async () => {
    const file = createFile('Point,Lat,Lon', numberRows('Top ', TOP), numberRows('Long ', LONG));
    expect((await imported(file, '2 shapes by “Point”')).names).toEqual(['Top', 'Long']);
  });

  test('closed rings in one list are parts and holes', async () => {
    const rings = [FIELD, HOLE, shiftEast(FIELD, 0.002)];
    expectFields(await importArea(createFile('Lat,Lon', writeRows(rings.flat()))), 1.75);
  });

  test('a logged walk is outlined', async () => {
    const file = createFile('Lat,Lon', writeRows(walkAround({ laps: 2, noise: 1 })));
    expect((await importArea(file, 'Walked track')) / FIELD_AREA).toBeCloseTo(1, 1.7);
  });
});

describe('headings', () => {
  test.each([
    ['Latitude (DD.MMSS),Longitude (DD.MMSS)', '45.303600,-93.153600'],
    ['Lat (DD.MMSS),Lon (DD.MMSS)', '45.3036E+00,-93.1536E+00'],
    ['Lat,Lon\nDD.MMSS,DD.MMSS', '45.303600,-93.153600'],
    ['Lat DDMMSS,Lon DDDMMSS', '453036N,0931536W'],
    ['Lat (ddmm.mmmm),N/S,Lon (dddmm.mmmm),E/W', '4530.6000,N,09315.6000,W'],
    ['Latitude (N),Longitude (W)', '45.51,93.26'],
    ['Latitude °N,Longitude °W', '45.51,-93.26'],
    ['LAT_N,LONG_W', '45.51,93.26'],
    ['North,West', '45.51,93.26'],
    ['Latitude (N/S),Longitude (E/W)', '45.51,-93.26'],
    ['latitudeE7,longitudeE7', '455100000,-932600000'],
    ['lat deg,lat min,lat sec,lon deg,lon min,lon sec', '45,30,36,-93,15,36'],
    ['lat,lon,lat ref,lon ref', '45.51,93.26,N,W'],
    ['centroid_lat,centroid_lon,corner_lat,corner_lon', '45,-93,45.51,-93.26'],
  ])('%s gives the meaning of %s', async (header, row) => {
    const rows = [row, row.replace(/45(?!,-93,)/, '44'), row.replace(/93(?!,45)/, '92')];
    const [lat, lng] = (await imported(createFile(header, rows))).corners[0][0];
    expect([lat, lng]).toEqual([expect.closeTo(45.51, 9), expect.closeTo(-93.26, 9)]);
  });

  test('a packed value with 60 or more minutes is refused', async () => {
    const file = createFile('Lat (DD.MMSS),Lon (DD.MMSS)', '45.3036,9.1536', '45.7036,9.1536');
    await expect(imported(file)).rejects.toThrow(/Line 3/);
  });
});

describe('every corner counts', () => {
  const rows = writeRows(TOP);

  test.each([
    ['Top', 'Top', 'Top,,', 'Top'],
    ['1', '2', '3,n/a,n/a', '4'],
    ['Oak', 'Gate', 'Pond,,', 'Barn'],
  ])(
    'a corner without coordinates is refused by its line (%#)',
    async (first, second, missing, last) => {
      const file = createFile(
        'Name,Lat,Lon',
        `${first},${rows[0]}`,
        `${second},${rows[1]}`,
        missing,
        `${last},${rows[3]}`,
      );
      await expect(imported(file)).rejects.toThrow(/Line 4.*no coordinates/);
    },
  );

  test('a typed label without coordinates is refused by its line', async () => {
    await expect(imported(`A ${rows[0]}\nB ${rows[1]}\nC\nD ${rows[3]}`)).rejects.toThrow(/Line 3/);
  });

  test.each(['Average', 'Total'])('a corner whose method is “%s” is kept', async (method) => {
    const methods = writeRows(TOP, (number) => (number === 4 ? `${method},` : 'RTK,'));
    expectFields(await importArea(createFile('Method,Lat,Lon', methods)), 1);
  });

  test('row numbers are not read as a coordinate', async () => {
    const file = createFile('Corner,Latitude', '1,45.1', '2,45.2', '3,45.4');
    await expect(imported(file)).rejects.toThrow(/only one coordinate/);
  });

  test.each([
    [['Name,Lat,Lon', `SW,${rows[0]}`, `SE,${rows[1]}`, `NE,${rows[2]}`, 'NW,,'], /Line 5/],
    [['Name,Lat,Lon', 'SW,,', `SE,${rows[1]}`, `NE,${rows[2]}`, `NW,${rows[3]}`], /Line 2/],
    [[`1,${rows[0]}`, `2,${rows[1]}`, '3,,', `4,${rows[3]}`], /Line 3/],
  ])('an empty corner at an end, or without a header, is refused (%#)', async (lines, reason) => {
    await expect(imported(createFile(lines))).rejects.toThrow(reason);
  });

  test('the centres of several fields are not joined without a question', async () => {
    const file = createFile(
      'Field,Lat,Lon',
      writeRows(TOP, (number) => `F${number},`),
    );
    await expect(imported(file, 'Separate places')).rejects.toThrow(/one point for each/);
  });

  test('a row of means is skipped', async () => {
    const file = createFile('Method,Lat,Lon', labelRows('RTK', TOP), 'Average,45.0005,-92.9995');
    expectFields(await importArea(file), 1);
  });
});

describe('long texts', () => {
  test('rows keep their line numbers across blocks and quoted line breaks', async () => {
    const rows = Array.from({ length: 6000 }, (_, index) => `"a\nb",45.${index},9.5`);
    await expect(imported(createFile('note,lat,lon', rows, 'c,45.x,9'))).rejects.toThrow(
      /Line 12002,/,
    );
  });

  test('prose is refused from its opening, without reading on', async () => {
    const prose = 'The hedge on plot 7 was cut.\n'.repeat(1000);
    await expect(imported(createFile(prose, writeRows(TOP)))).rejects.toThrow(/no latitudes/);
  });
});
