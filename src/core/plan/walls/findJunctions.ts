import {
  createPointBand,
  expandBand,
  getBandCenter,
  getBandLength,
  getBandThickness,
  projectBand,
  type Band,
  type BandSearch,
} from './axes';
import { arePerpendicular, TOUCH_DISTANCE } from './stripNetworks';

const isOblong = (wall: Band): boolean => getBandLength(wall) > getBandThickness(wall);

const isTouching = (a: number, b: number): boolean => Math.abs(a - b) <= TOUCH_DISTANCE;

/** The blocks where two `walls` meet at a right angle. No faces pair there, so no strip covers them. */
export const findJunctions = (walls: Band[], searchWalls: BandSearch<Band>): Band[] =>
  walls.filter(isOblong).flatMap((wall) =>
    searchWalls(expandBand(wall, TOUCH_DISTANCE))
      .filter((other) => isOblong(other) && arePerpendicular(wall, other))
      .map((other) => projectBand(wall.axis, other))
      .filter(
        ({ minX, minY, maxX, maxY }) =>
          (isTouching(minX, wall.maxX) || isTouching(maxX, wall.minX)) &&
          (isTouching(minY, wall.maxY) || isTouching(maxY, wall.minY)),
      )
      .map(({ minX, maxX }) => ({ axis: wall.axis, minX, minY: wall.minY, maxX, maxY: wall.maxY }))
      .filter((block) => searchWalls(createPointBand(getBandCenter(block), 0)).length === 0),
  );
