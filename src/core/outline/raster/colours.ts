// A colour is one RGBA pixel read as a little-endian integer. Its top byte is ignored.
// These run per pixel, so they are function declarations: Metro exports a `const` through a getter.

export function getRed(colour: number): number {
  return colour & 255;
}

export function getGreen(colour: number): number {
  return (colour >> 8) & 255;
}

export function getBlue(colour: number): number {
  return (colour >> 16) & 255;
}

// Branchless, because noise makes half of the comparisons mispredict.
export function minInt(a: number, b: number): number {
  return (b + ((a - b) & ((a - b) >> 31))) | 0;
}

export function maxInt(a: number, b: number): number {
  return (a - ((a - b) & ((a - b) >> 31))) | 0;
}

function absInt(value: number): number {
  return ((value ^ (value >> 31)) - (value >> 31)) | 0;
}

export function getMaxNorm(r: number, g: number, b: number): number {
  return maxInt(absInt(r), maxInt(absInt(g), absInt(b)));
}

/** The largest difference in any channel, from 0 to 255. */
export function getContrast(a: number, b: number): number {
  return getMaxNorm(getRed(a) - getRed(b), getGreen(a) - getGreen(b), getBlue(a) - getBlue(b));
}

export function getMedianColour(colours: readonly number[]): number {
  const [r, g, b] = [getRed, getGreen, getBlue].map(
    (getChannel) => new Uint8Array(colours.map(getChannel)).sort()[colours.length >> 1],
  );
  return r | (g << 8) | (b << 16);
}
