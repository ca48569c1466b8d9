import { roomiestFirst, STEP } from './clearance';
import type { Grid } from './grid';

/** A passage is a gap only if the floor widens by this much on both sides of it. */
const WIDENING = 1.2;

export interface Room {
  /** The cell with the most clearance, and that clearance. */
  middle: number;
  radius: number;
  reachesRim: boolean;
  joinedTo: Room | null;
}

export interface Rooms {
  roomAt(at: number): Room | null;
  /** The cells where two rooms meet, each gap's middle before the rest of it. */
  meetings: { at: number; neighbour: number }[];
}

function wholeOf(part: Room): Room {
  let room = part;
  while (room.joinedTo) room = room.joinedTo;
  if (room !== part) part.joinedTo = room;
  return room;
}

/**
 * Grows rooms outwards from the middles of the floor. Two that meet become one, unless they meet in
 * a gap: a passage under `gapShare` of the width of either one that is enclosed.
 */
export function splitIntoRooms(clearance: Grid<Uint16Array>, gapShare: number): Rooms {
  const { cells, width } = clearance;
  const labels = new Int32Array(cells.length).fill(-1);
  const parts: Room[] = [];
  const meetings: Rooms['meetings'] = [];
  const span = ({ reachesRim, radius }: Room): number => (reachesRim ? 0 : radius);

  function meet(at: number, neighbour: number): void {
    const label = labels[neighbour];
    if (label < 0 || label === labels[at]) return;
    if (labels[at] < 0) {
      labels[at] = label;
      return;
    }
    const own = wholeOf(parts[labels[at]]);
    const other = wholeOf(parts[label]);
    if (own === other) return;
    const [small, large] = own.radius < other.radius ? [own, other] : [other, own];
    const isGap =
      cells[at] < gapShare * Math.max(span(small), span(large)) &&
      small.radius > WIDENING * cells[at] + STEP;
    if (isGap) meetings.push({ at, neighbour });
    else {
      small.joinedTo = large;
      large.reachesRim ||= small.reachesRim;
    }
  }

  const order = roomiestFirst(clearance);
  for (let index = 0; index < order.length; index++) {
    const at = order[index];
    const x = at % width;
    const left = x > 0 ? at - 1 : at;
    const right = x < width - 1 ? at + 1 : at;
    const above = at >= width ? at - width : at;
    const below = at + width < cells.length ? at + width : at;
    const sideways = cells[left] > cells[right] ? left : right;
    const lengthways = cells[above] > cells[below] ? above : below;
    labels[at] = labels[cells[sideways] > cells[lengthways] ? sideways : lengthways];
    meet(at, left);
    meet(at, above);
    meet(at, right);
    meet(at, below);
    if (labels[at] < 0) {
      labels[at] = parts.length;
      parts.push({ middle: at, radius: cells[at], reachesRim: false, joinedTo: null });
    }
    if (left === at || right === at || above === at || below === at) {
      wholeOf(parts[labels[at]]).reachesRim = true;
    }
  }
  return { meetings, roomAt: (at) => (labels[at] < 0 ? null : wholeOf(parts[labels[at]])) };
}
