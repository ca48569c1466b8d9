const ENTRY_BYTES = 12;
const TYPES = { ascii: 2, short: 3, long: 4, rational: 5 };

/** An uncompressed, big-endian, 16-bit grey TIFF, as ImageJ writes it. Each page is square. */
export function createTiff(
  pages: Uint16Array[],
  description = 'no description',
  pixelsPerUnit = 1,
) {
  const parts = [Buffer.from('4d4d002a00000008', 'hex')];
  const text = Buffer.from(`${description}\0`);
  const resolution = Buffer.from(Uint32Array.of(pixelsPerUnit * 1e6, 1e6).buffer).swap32();
  let offset = 8;
  for (const samples of pages) {
    const side = Math.sqrt(samples.length);
    const directory = Buffer.alloc(2 + 10 * ENTRY_BYTES + 4);
    const resolutionOffset = offset + directory.length;
    const dataOffset = resolutionOffset + resolution.length + text.length;
    const entries = [
      [256, TYPES.long, 1, side],
      [257, TYPES.long, 1, side],
      [258, TYPES.short, 1, 16],
      [262, TYPES.short, 1, 1],
      [270, TYPES.ascii, text.length, resolutionOffset + resolution.length],
      [273, TYPES.long, 1, dataOffset],
      [279, TYPES.long, 1, samples.byteLength],
      [282, TYPES.rational, 1, resolutionOffset],
      [283, TYPES.rational, 1, resolutionOffset],
      [296, TYPES.short, 1, 1],
    ];
    directory.writeUInt16BE(entries.length);
    entries.forEach(([tag, type, count, value], index) => {
      const start = 2 + index * ENTRY_BYTES;
      directory.writeUInt16BE(tag, start);
      directory.writeUInt16BE(type, start + 2);
      directory.writeUInt32BE(count, start + 4);
      directory.writeUIntBE(value, start + 8, type === TYPES.short ? 2 : 4);
    });
    offset = dataOffset + samples.byteLength;
    if (samples !== pages.at(-1)) directory.writeUInt32BE(offset, directory.length - 4);
    parts.push(directory, resolution, text, Buffer.from(samples.slice().buffer).swap16());
  }
  return Buffer.concat(parts);
}

/** 100 × 100 samples of 12-bit data, bright left of `edge`. */
export const create12BitPage = (edge: number) =>
  Uint16Array.from({ length: 100 * 100 }, (_, index) => (index % 100 < edge ? 3000 : 200));
