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

const channelCounts = new Int32Array(256);

/** The median of each channel, from a histogram. */
export function getMedianColour(colours: readonly number[]): number {
  let median = 0;
  for (let shift = 0; shift <= 16; shift += 8) {
    channelCounts.fill(0);
    for (let index = 0; index < colours.length; index++)
      channelCounts[(colours[index] >> shift) & 255]++;
    let value = 0;
    for (let count = channelCounts[0]; count <= colours.length >> 1 && value < 255;)
      count += channelCounts[++value];
    median |= value << shift;
  }
  return median;
}
