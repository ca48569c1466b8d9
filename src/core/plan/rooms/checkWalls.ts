// Checks an outline against other readings of the plan, with more walls and with fewer.
import { boxAround } from '@/core/geometry/boxes';
import { isInPolygon } from '@/core/geometry/polygons';
import { sumOf } from '@/core/results/statisticsOf';

import {
  createBoxBand,
  createEdgeBand,
  expandBand,
  fromAxisFrame,
  getBandCenter,
  getBandCorners,
  getBandLength,
  getBandThickness,
  getFrameBox,
  type Band,
} from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { isBoxingShaped } from '../walls/completeWalls';
import { MIN_WALL_THICKNESS } from '../walls/findStrips';
import { MAX_FURNITURE_LENGTH } from '../walls/keepWallContours';
import { isSlender, MAX_PARTITION_THICKNESS } from '../walls/stripNetworks';
import { findFaces, MAX_SLOT_WIDTH, MIN_CLEAR_WIDTH } from './findSpaces';
import { getRegionArea, getRingEdges, intersectRings, splitAtNecks, type Region } from './regions';

/** Shorter ones are stub walls and cubicles, or the backs of sofas where they touch no wall. */
const MIN_INNER_LENGTH = { wall: 1500, detachedPartition: MAX_FURNITURE_LENGTH };
/** How far from each face of an inner wall the room's floor is looked for. */
const FLOOR_PROBE_DISTANCES = [150, 500];
const MAX_CUT_OUT_FRACTION = 0.1;
const MAX_BOXING_FRACTION = 0.08;

const hasFloorOnBothSides = ({ axis, minX, minY, maxX, maxY }: Band, region: Region): boolean =>
  FLOOR_PROBE_DISTANCES.flatMap((distance) => [minY - distance, maxY + distance]).every((offset) =>
    isInPolygon(region, fromAxisFrame(axis, (minX + maxX) / 2, offset)),
  );

/** True if a wall, or a double line as thick as one, runs through `region`. */
export function hasInnerWall(region: Region, model: WallModel): boolean {
  const bounds = createBoxBand(boxAround(region[0]));
  return [...model.searchWalls(bounds), ...model.searchPartitions(bounds)].some(
    (band) =>
      getBandThickness(band) >= MIN_WALL_THICKNESS &&
      getBandThickness(band) <= MAX_PARTITION_THICKNESS &&
      getBandLength(band) >= MIN_INNER_LENGTH.wall &&
      hasFloorOnBothSides(band, region) &&
      (getBandLength(band) >= MIN_INNER_LENGTH.detachedPartition ||
        model.searchWalls(expandBand(band, MAX_SLOT_WIDTH, 0)).length > 0),
  );
}

/** True if `region` is much smaller without a strip that may be boxing. */
export function hasBoxing(region: Region, model: WallModel): boolean {
  const minArea = MAX_BOXING_FRACTION * getRegionArea(region);
  return model
    .searchPartitions(createBoxBand(boxAround(region[0])))
    .some(
      (band) =>
        getBandLength(band) * getBandThickness(band) > minArea &&
        isInPolygon(region, getBandCenter(band)) &&
        isBoxingShaped(band, model.searchWalls),
    );
}

/** Neither a single line nor a block, either of which may be a fitting. */
const isWallShaped = (band: Band): boolean =>
  getBandThickness(band) > 0 &&
  (getBandThickness(band) <= MAX_PARTITION_THICKNESS || isSlender(band));

/** True if `region` is much larger, within its own bounding rectangle, without what may be fittings. */
export function hasCutOut(region: Region, dividers: Band[], model: WallModel): boolean {
  const [{ axis }] = getRingEdges(region[0])
    .map((edge) => createEdgeBand(edge))
    .sort((a, b) => getBandLength(b) - getBandLength(a));
  const bounds = { axis, ...getFrameBox(axis, region[0]) };
  const area = getRegionArea(region);
  const maxGain = MAX_CUT_OUT_FRACTION * area;
  if (getBandLength(bounds) * getBandThickness(bounds) - area <= maxGain) return false;

  const barriers = [
    ...model.searchWalls(bounds).filter(isWallShaped),
    ...model.searchOpenings(bounds).filter((opening) => !hasFloorOnBothSides(opening, region)),
    ...dividers,
  ];
  const faces = findFaces([getBandCorners(bounds)], barriers).flatMap((face) =>
    splitAtNecks(face, MIN_CLEAR_WIDTH),
  );
  const gain = sumOf(faces, (face) => {
    const sharedArea = getRegionArea(intersectRings(face, region).flat());
    return sharedArea > maxGain ? getRegionArea(face) - sharedArea : 0;
  });
  return gain > maxGain;
}
