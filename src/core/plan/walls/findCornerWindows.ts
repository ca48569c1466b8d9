import {
  expandBand,
  getBandLength,
  getBandThickness,
  indexBands,
  projectBand,
  type Band,
} from './axes';
import { MIN_OPENING_WIDTH } from './findGaps';
import { countSpanningLines, FRAME_WIDTH, type GapContext } from './gapSymbols';
import { arePerpendicular, MAX_WINDOW_WIDTH, TOUCH_DISTANCE } from './stripNetworks';

/** The continuation of `wall` past one of its ends. */
interface Ray extends Band {
  wall: Band;
  direction: number;
}

const MIN_OUTER_WALL_THICKNESS = 140;
const PROBE_LENGTH = 400;
const MIN_LINE_COUNT = 2;

/** The band from the end of `wall` that faces `direction`, up to `x` along its axis. */
const extendWall = ({ axis, minX, minY, maxX, maxY }: Band, direction: number, x: number): Band =>
  direction > 0
    ? { axis, minX: maxX, minY, maxX: x, maxY }
    : { axis, minX: x, minY, maxX: minX, maxY };

function createRay(wall: Band, direction: number, length: number): Ray {
  const x = direction > 0 ? wall.maxX + length : wall.minX - length;
  return { ...extendWall(wall, direction, x), wall, direction };
}

/** The part of `ray` up to the near or the far face of `other`. */
function cutRay({ wall, direction }: Ray, other: Ray, face: 'near' | 'far'): Band {
  const { minX, maxX } = projectBand(wall.axis, other);
  const [near, far] = direction > 0 ? [minX, maxX] : [maxX, minX];
  return extendWall(wall, direction, face === 'near' ? near : far);
}

const isGlazed = (band: Band, context: GapContext): boolean =>
  getBandLength(band) >= MIN_OPENING_WIDTH &&
  context.searchWalls(expandBand(band, -FRAME_WIDTH, -getBandThickness(band) / 4)).length === 0 &&
  countSpanningLines(expandBand(band, 0, TOUCH_DISTANCE), context) >= MIN_LINE_COUNT;

/** Finds the windows that meet at a corner of the building, where no wall ends either of them. */
export function findCornerWindows(walls: Band[], context: GapContext): Band[] {
  const rays = walls
    .filter((wall) => getBandThickness(wall) >= MIN_OUTER_WALL_THICKNESS)
    .flatMap((wall) =>
      [-1, 1]
        .filter((direction) => isGlazed(createRay(wall, direction, PROBE_LENGTH), context))
        .map((direction) => createRay(wall, direction, MAX_WINDOW_WIDTH)),
    );
  const searchRays = indexBands(rays);
  return rays.flatMap((ray) =>
    searchRays(ray)
      .filter(
        (other) =>
          arePerpendicular(ray, other) &&
          isGlazed(cutRay(ray, other, 'near'), context) &&
          isGlazed(cutRay(other, ray, 'near'), context),
      )
      .map((other) => cutRay(ray, other, 'far')),
  );
}
