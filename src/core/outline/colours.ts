// A colour is one RGBA pixel read as a little-endian integer. Its top byte carries no meaning.

export const red = (colour: number): number => colour & 255;
export const green = (colour: number): number => (colour >> 8) & 255;
export const blue = (colour: number): number => (colour >> 16) & 255;

// Without branches, which a noisy photo would make the processor guess wrong half the time.
export const lesser = (a: number, b: number): number => b + ((a - b) & ((a - b) >> 31));
export const greater = (a: number, b: number): number => a - ((a - b) & ((a - b) >> 31));

const apart = (a: number, b: number): number => greater(a - b, b - a);

/** The difference in the channel that differs most, from 0 to 255. */
export const contrastBetween = (a: number, b: number): number =>
  greater(apart(red(a), red(b)), greater(apart(green(a), green(b)), apart(blue(a), blue(b))));
