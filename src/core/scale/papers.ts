import type { Size } from '@/types/geometry.types';
import type { Paper } from '@/types/scale.types';

/** Crop marks and plotter margins change a page's size by this much without scaling the drawing. */
const MARGIN_TOLERANCE = 0.05;
const SIZE_TOLERANCE = 0.01;

const createPaper = (name: string, short: number, long: number, metresPerUnit: number): Paper => ({
  name,
  width: long * metresPerUnit,
  height: short * metresPerUnit,
});

const ISO_SIDES_MM = [1189, 841, 594, 420, 297, 210, 148];
const ISO_PAPERS = ISO_SIDES_MM.slice(1).map((short, index) =>
  createPaper(`A${index}`, short, ISO_SIDES_MM[index], 0.001),
);

const US_SIZES: [short: number, long: number, ...aliases: string[]][] = [
  [8.5, 11, 'ansia', 'letter'],
  [11, 17, 'ansib', 'tabloid', 'ledger'],
  [17, 22, 'ansic'],
  [22, 34, 'ansid'],
  [34, 44, 'ansie'],
  [9, 12, 'archa'],
  [12, 18, 'archb'],
  [18, 24, 'archc'],
  [24, 36, 'archd'],
  [36, 48, 'arche'],
  [30, 42, 'arche1'],
  [15, 21],
];

const PAPERS = new Map<string, Paper>([
  ...ISO_PAPERS.map((paper) => [paper.name.toLowerCase(), paper] as const),
  ...US_SIZES.flatMap(([short, long, ...aliases]) => {
    const paper = createPaper(`${short} × ${long} in`, short, long, 0.0254);
    const keys = [`${short}x${long}`, `${long}x${short}`, ...aliases];
    return keys.map((key) => [key, paper] as const);
  }),
]);

const INCHES = String.raw`(?:8\.5|\d{1,2}) ?(?:"|in\b)?`;
/** Matches a paper's name in the output of `tidyTyping`, but no sheet number such as A1-201. */
export const PAPER_PATTERN = String.raw`(?:(?:din |iso )?a[0-5](?![-./]\d)|(?:ansi|arch) ?[a-e]1?|letter|tabloid|ledger|${INCHES} ?[x×] ?${INCHES})(?!\w)`;

/** `name` is a match of `PAPER_PATTERN`. */
export const getPaperByName = (name: string): Paper | undefined =>
  PAPERS.get(name.replace('×', 'x').replace(/din|iso|in\b|[" ]/g, ''));

/** How much a drawing on `paper` was reduced to fit a page of `pageSize`, on each axis. */
function getSideRatios(paper: Paper, { width, height }: Size): number[] {
  return [paper.width / Math.max(width, height), paper.height / Math.min(width, height)];
}

export const getPaperBySize = (pageSize: Size): Paper | undefined =>
  [...PAPERS.values()].find((paper) =>
    getSideRatios(paper, pageSize).every((ratio) => Math.abs(ratio - 1) <= SIZE_TOLERANCE),
  );

/** The factor that turns a ratio stated for `paper` into the ratio on a page of `pageSize`. */
export function getPaperFactor(paper: Paper, pageSize: Size): number {
  const factor = Math.max(...getSideRatios(paper, pageSize));
  if (Math.abs(factor - 1) <= MARGIN_TOLERANCE) return 1;
  // ISO sizes are rounded to millimetres, so A1 on A3 would otherwise give 2.002.
  const isoFactor = 2 ** (Math.round(2 * Math.log2(factor)) / 2);
  return Math.abs(factor / isoFactor - 1) <= SIZE_TOLERANCE / 2 ? isoFactor : factor;
}
