import { CHAMFER_UNIT, sortByDistance, type DistanceMap } from './distanceTransform';

export interface GapRule {
  /** The widest gap, as a fraction of the width of an enclosed basin beside it. */
  maxGapRatio: number;
  /** How many times wider than a gap the basins on both sides must be. */
  minWidening: number;
}

export interface Basin {
  /** The centre and the chamfer radius of the largest inscribed circle. */
  centreIndex: number;
  radius: number;
  touchesBorder: boolean;
  /** Union-find link. */
  parent: Basin | null;
}

export interface Watershed {
  getBasin(index: number): Basin | null;
  /** Adjacent cells of different basins. Each gap's saddle point comes before its other cells. */
  ridge: { index: number; neighbour: number }[];
}

function findRoot(basin: Basin): Basin {
  let root = basin;
  while (root.parent) root = root.parent;
  if (root !== basin) basin.parent = root;
  return root;
}

const getEnclosedRadius = ({ touchesBorder, radius }: Basin): number =>
  touchesBorder ? 0 : radius;

const isOtherLabel = (label: number, ownLabel: number): boolean => label !== ownLabel && label >= 0;

/** Grows basins from the distance maxima, and merges two that meet anywhere but in a gap. */
export function computeWatershed(distances: DistanceMap, rule: GapRule): Watershed {
  const { cells, width } = distances;
  const labels = new Int32Array(cells.length).fill(-1);
  const basins: Basin[] = [];
  const ridge: Watershed['ridge'] = [];

  function mergeBasins(index: number, neighbour: number): void {
    const own = findRoot(basins[labels[index]]);
    const other = findRoot(basins[labels[neighbour]]);
    if (own === other) return;
    const [smaller, larger] = own.radius < other.radius ? [own, other] : [other, own];
    const isGap =
      cells[index] <
        rule.maxGapRatio * Math.max(getEnclosedRadius(own), getEnclosedRadius(other)) &&
      smaller.radius > rule.minWidening * cells[index] + CHAMFER_UNIT;
    if (isGap) {
      ridge.push({ index, neighbour });
    } else {
      smaller.parent = larger;
      larger.touchesBorder ||= smaller.touchesBorder;
    }
  }

  function visitNeighbour(index: number, neighbour: number): void {
    if (labels[index] < 0) labels[index] = labels[neighbour];
    else mergeBasins(index, neighbour);
  }

  const sorted = sortByDistance(distances);
  for (let rank = 0; rank < sorted.length; rank++) {
    const index = sorted[rank];
    const x = index % width;
    const left = x > 0 ? index - 1 : index;
    const right = x < width - 1 ? index + 1 : index;
    const above = index >= width ? index - width : index;
    const below = index + width < cells.length ? index + width : index;
    const horizontal = cells[left] > cells[right] ? left : right;
    const vertical = cells[above] > cells[below] ? above : below;
    const label = labels[cells[horizontal] > cells[vertical] ? horizontal : vertical];
    labels[index] = label;
    if (isOtherLabel(labels[left], label)) visitNeighbour(index, left);
    if (isOtherLabel(labels[above], label)) visitNeighbour(index, above);
    if (isOtherLabel(labels[right], label)) visitNeighbour(index, right);
    if (isOtherLabel(labels[below], label)) visitNeighbour(index, below);
    if (labels[index] < 0) {
      labels[index] = basins.length;
      basins.push({ centreIndex: index, radius: cells[index], touchesBorder: false, parent: null });
    }
    if (left === index || right === index || above === index || below === index) {
      findRoot(basins[labels[index]]).touchesBorder = true;
    }
  }
  return {
    ridge,
    getBasin: (index) => (labels[index] < 0 ? null : findRoot(basins[labels[index]])),
  };
}
