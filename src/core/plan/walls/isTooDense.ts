import { boxesMeet, expandBox } from '@/core/geometry/boxes';

import { getBandBounds, getBandLength, type Band } from './axes';
import { MAX_WALL_THICKNESS } from './findStrips';

/** More than ten times the count of the densest real sheet that was tried. */
const MAX_NEARBY_PAIRS = 35e6;
const SAMPLE_COUNT = 50;
const MIN_LINE_LENGTH = 100;

/** Finding walls costs time for each pair of nearby lines. This estimates their count from a sample. */
export function isTooDense(lines: Band[]): boolean {
  const boxes = lines.filter((line) => getBandLength(line) >= MIN_LINE_LENGTH).map(getBandBounds);
  if (boxes.length ** 2 <= MAX_NEARBY_PAIRS) return false;
  const step = Math.ceil(boxes.length / SAMPLE_COUNT);
  const samples = boxes
    .filter((_, index) => index % step === step >> 1)
    .map((box) => expandBox(box, MAX_WALL_THICKNESS));
  const counts = samples.map((sample) => boxes.filter((box) => boxesMeet(sample, box)).length);
  // The median, because one long diagonal is near half of the page.
  return boxes.length * (counts.sort((a, b) => a - b)[counts.length >> 1] ?? 0) > MAX_NEARBY_PAIRS;
}
