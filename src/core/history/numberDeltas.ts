import { fromByteArray, toByteArray } from 'base64-js';

// Subtracting floats rounds, so the deltas are between their 32-bit words, modulo 2³². Neighbouring
// vertices move alike, so each delta is stored relative to the previous value's, as a zigzag LEB128.

const WORDS_PER_VALUE = 2;
const MAX_BYTES_PER_WORD = 5;

/** Encodes the exact difference between two equally long lists, as base64. */
export function encodeDeltas(before: Float64Array, after: Float64Array): string {
  const beforeWords = new Int32Array(before.buffer);
  const afterWords = new Int32Array(after.buffer);
  const bytes = new Uint8Array(beforeWords.length * MAX_BYTES_PER_WORD);
  const previousDeltas = [0, 0];
  let byteCount = 0;
  for (let index = 0; index < beforeWords.length; index++) {
    const delta = (afterWords[index] - beforeWords[index]) | 0;
    const residual = (delta - previousDeltas[index % WORDS_PER_VALUE]) | 0;
    previousDeltas[index % WORDS_PER_VALUE] = delta;
    let zigzag = ((residual << 1) ^ (residual >> 31)) >>> 0;
    for (; zigzag >= 0x80; zigzag >>>= 7) bytes[byteCount++] = zigzag | 0x80;
    bytes[byteCount++] = zigzag;
  }
  return fromByteArray(bytes.subarray(0, byteCount));
}

/** Turns `values` from `before` into `after` in place if `sign` is 1, and back if it is -1. */
export function applyDeltas(values: Float64Array, encodedDeltas: string, sign: 1 | -1): void {
  const words = new Int32Array(values.buffer);
  const bytes = toByteArray(encodedDeltas);
  const deltas = new Int32Array(WORDS_PER_VALUE);
  let byteIndex = 0;
  for (let index = 0; index < words.length; index++) {
    let zigzag = 0;
    for (let shift = 0, byte = 0x80; byte >= 0x80; shift += 7) {
      byte = bytes[byteIndex++];
      zigzag |= (byte & 0x7f) << shift;
    }
    deltas[index % WORDS_PER_VALUE] += (zigzag >>> 1) ^ -(zigzag & 1);
    words[index] += sign * deltas[index % WORDS_PER_VALUE];
  }
}
