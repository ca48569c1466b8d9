const POLYGON_TYPE = 5;
const NAME_BYTES = 20;

function writeRecord(rings: number[][][], index: number) {
  const values = rings.flat(2);
  const pointsOffset = 52 + 4 * rings.length;
  const record = Buffer.alloc(pointsOffset + 8 * values.length);
  record.writeInt32BE(index + 1, 0);
  record.writeInt32BE((record.length - 8) / 2, 4);
  record.writeInt32LE(POLYGON_TYPE, 8);
  record.writeInt32LE(rings.length, 44);
  record.writeInt32LE(values.length / 2, 48);
  rings.forEach((_, part) =>
    record.writeInt32LE(rings.slice(0, part).flat().length, 52 + 4 * part),
  );
  values.forEach((value, position) => record.writeDoubleLE(value, pointsOffset + 8 * position));
  return record;
}

function writeTable(names: string[], encoding: BufferEncoding) {
  const header = Buffer.alloc(65);
  header[0] = 3;
  header.writeUInt32LE(names.length, 4);
  header.writeUInt16LE(header.length, 8);
  header.writeUInt16LE(1 + NAME_BYTES, 10);
  header.write('FIELD_NAME\0C', 32);
  header[48] = NAME_BYTES;
  header[64] = 13;
  const records = names.map((name) => {
    const record = Buffer.alloc(1 + NAME_BYTES, ' ');
    record.write(name, 1, encoding);
    return record;
  });
  return Buffer.concat([header, ...records]);
}

/** The .shp and .dbf files of named polygons. Bounding boxes are left at zero. */
export function writeShapefile(
  polygons: { rings: number[][][]; name: string }[],
  encoding: BufferEncoding = 'utf8',
) {
  const shp = Buffer.concat([
    Buffer.alloc(100),
    ...polygons.map(({ rings }, index) => writeRecord(rings, index)),
  ]);
  shp.writeInt32BE(9994, 0);
  shp.writeInt32BE(shp.length / 2, 24);
  shp.writeInt32LE(1000, 28);
  shp.writeInt32LE(POLYGON_TYPE, 32);
  return {
    'fields.shp': shp,
    'fields.dbf': writeTable(
      polygons.map(({ name }) => name),
      encoding,
    ),
  };
}
