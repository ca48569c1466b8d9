import type { Edge } from '../planeMath';
import { getBandEnds, getBandFaces } from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { findEnclosures, type Enclosure } from './findEnclosures';
import { BARRIER_FLAGS, FLAG, rasterizeFlags } from './flags';
import { areSquare, getOppositeSide, type Grid } from './grid';
import { measureLines, type MeasuredLine } from './measureLines';
import { measurePens, type PenUsage } from './measurePens';
import { findCrossedSides } from './rasterize';

export interface GridLine extends MeasuredLine {
  usage: PenUsage;
}

/** The arrays and the map are indexed by side. */
interface SideRaster {
  grid: Grid;
  flags: Int32Array;
  /** Of the lines along the side, the one in the strongest pen. */
  lines: (GridLine | undefined)[];
  /** The edge of a fill that starts at the side, and covers the cell that the side faces. */
  fills: (GridLine | undefined)[];
  /** The oblique line that the side is a step of. */
  obliqueLines: Map<number, Edge>;
}

/** The plan around a tap. The enclosures are indexed by cell. */
export interface PlanRaster extends SideRaster {
  /** Between the walls and the certain openings. */
  spaces: (Enclosure | undefined)[];
  /** Between those, the partitions and the uncertain openings. */
  compartments: (Enclosure | undefined)[];
}

const MIN_WALL_PEN_PURITY = 0.5;
const DIVIDER_FLAGS =
  FLAG.partition | FLAG.thinPartition | FLAG.glazing | FLAG.passage | FLAG.closedLeaf;

export const getStrength = (gridLine: GridLine | undefined): number =>
  gridLine ? gridLine.usage.strength : 0;

function addLine(raster: SideRaster, gridLine: GridLine): void {
  const { grid, flags, lines, fills, obliqueLines } = raster;
  const { line, sides, usage } = gridLine;
  const isOblique = !areSquare(line.axis, grid.axis);
  const lineFlags = FLAG.line | (usage.purity > MIN_WALL_PEN_PURITY ? FLAG.wallPenLine : 0);
  function addSide(side: number, facesFill: boolean): void {
    flags[side] = (flags[side] & ~FLAG.noLine) | lineFlags;
    if (facesFill && usage.strength > getStrength(fills[side])) fills[side] = gridLine;
    if (usage.strength <= getStrength(lines[side])) return;
    lines[side] = gridLine;
    if (isOblique) obliqueLines.set(side, line);
    else obliqueLines.delete(side);
  }
  for (const side of sides) {
    addSide(side, line.filledSide > 0);
    addSide(getOppositeSide(grid, side), line.filledSide < 0);
  }
}

/** An opening has no line along its face, and the chords of a curved wall are too short to be lines. */
function addObliqueFaces({ grid, flags, obliqueLines }: SideRaster, model: WallModel): void {
  const barriers = [...model.searchWalls(grid.window), ...model.searchOpenings(grid.window)];
  for (const barrier of barriers.filter(({ axis }) => !areSquare(axis, grid.axis))) {
    getBandFaces(barrier).forEach((face, index) => {
      const [from, to] = getBandEnds(face);
      const edge = { from, to };
      for (const crossed of findCrossedSides(grid, face)) {
        const side = index === 0 ? crossed : getOppositeSide(grid, crossed);
        if (!(flags[side] & FLAG.floor)) continue;
        flags[side] |= FLAG.obliqueFace;
        if (!(flags[side] & FLAG.wallPenLine)) obliqueLines.set(side, edge);
      }
    });
  }
}

export function rasterizePlan(grid: Grid, model: WallModel): PlanRaster {
  const flags = rasterizeFlags(grid, model);
  const raster: SideRaster = {
    grid,
    flags,
    lines: new Array(flags.length).fill(undefined),
    fills: new Array(flags.length).fill(undefined),
    obliqueLines: new Map(),
  };
  const measuredLines = measureLines(grid, flags, model);
  for (const { lines, usage } of measurePens(measuredLines, model, grid.window)) {
    for (const line of lines) addLine(raster, { ...line, usage });
  }
  addObliqueFaces(raster, model);
  return {
    ...raster,
    spaces: findEnclosures(grid, flags, BARRIER_FLAGS),
    compartments: findEnclosures(grid, flags, BARRIER_FLAGS | DIVIDER_FLAGS),
  };
}
