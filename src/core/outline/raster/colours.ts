// A colour is one RGBA pixel read as a little-endian integer. Its top byte is ignored.

export const getRed = (colour: number): number => colour & 255;
export const getGreen = (colour: number): number => (colour >> 8) & 255;
export const getBlue = (colour: number): number => (colour >> 16) & 255;

// Branchless, because noise makes half of the comparisons mispredict.
export const minInt = (a: number, b: number): number => (b + ((a - b) & ((a - b) >> 31))) | 0;
export const maxInt = (a: number, b: number): number => (a - ((a - b) & ((a - b) >> 31))) | 0;
const absInt = (value: number): number => ((value ^ (value >> 31)) - (value >> 31)) | 0;

export const getMaxNorm = (r: number, g: number, b: number): number =>
  maxInt(absInt(r), maxInt(absInt(g), absInt(b)));

/** The largest difference in any channel, from 0 to 255. */
export const getContrast = (a: number, b: number): number =>
  getMaxNorm(getRed(a) - getRed(b), getGreen(a) - getGreen(b), getBlue(a) - getBlue(b));

export function getMedianColour(colours: readonly number[]): number {
  const [r, g, b] = [getRed, getGreen, getBlue].map(
    (getChannel) => new Uint8Array(colours.map(getChannel)).sort()[colours.length >> 1],
  );
  return r | (g << 8) | (b << 16);
}
