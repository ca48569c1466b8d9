import { boxAround, expandBox, getBoxCenter } from '@/core/geometry/boxes';
import { multiply } from '@/core/geometry/vectors';
import type { TextLine } from '@/types/pictures.types';

import type { WallModel } from '../walls/buildWallModel';
import { parsePrintedArea } from './parseTagText';
import { readRoomLabel, type RoomLabel } from './readRoomLabel';
import { getRegionArea, getRegionDistance, SQUARE_METRE } from './regions';
import { traceRoom, type TracedRoom } from './traceRoom';

export interface LabelledRoom extends TracedRoom, RoomLabel {}

/** Relative to the printed area. */
const MAX_MATCHING_ERROR = 0.03;
const MIN_CONFLICTING_ERROR = 0.09;
const MAX_PLAIN_CORNERS = 6;
const SCALE_CHECK = { maxRoomCount: 4, radius: 5000 };

export function labelRoom(
  room: TracedRoom,
  model: WallModel,
  lines: readonly TextLine[],
): LabelledRoom {
  const inPixels = room.region.map((ring) => ring.map((point) => multiply(point, 1 / model.scale)));
  return { ...room, ...readRoomLabel(inPixels, lines) };
}

export const isPlainRoom = ({ region, isWalled }: TracedRoom): boolean =>
  isWalled && region[0].length <= MAX_PLAIN_CORNERS;

const getAreaError = ({ region }: TracedRoom, printedArea: number): number =>
  Math.abs(getRegionArea(region) / SQUARE_METRE / printedArea - 1);

export const matchesPrintedArea = (room: LabelledRoom): boolean =>
  room.printedArea !== undefined && getAreaError(room, room.printedArea) <= MAX_MATCHING_ERROR;

/** True if one of the tagged rooms nearest to `room` measures its printed area. */
export function hasMatchingNeighbour(
  room: TracedRoom,
  model: WallModel,
  lines: readonly TextLine[],
): boolean {
  return lines
    .filter(({ text }) => parsePrintedArea(text) !== undefined)
    .map(({ box }) => multiply(getBoxCenter(box), model.scale))
    .map((seed) => ({ seed, distance: getRegionDistance(room.region, seed) }))
    .filter(({ distance }) => distance > 0)
    .sort((a, b) => a.distance - b.distance)
    .slice(0, SCALE_CHECK.maxRoomCount)
    .some(({ seed }) => {
      const bounds = expandBox(boxAround([seed]), SCALE_CHECK.radius);
      const neighbour = traceRoom({ ...model, bounds }, seed, 'betweenRooms');
      return (
        typeof neighbour !== 'string' && matchesPrintedArea(labelRoom(neighbour, model, lines))
      );
    });
}

/** Weighs the doubts about `room` against its tag. `isScaleConfirmed` is called only on a conflict. */
export function isRoomUnsure(
  room: LabelledRoom,
  model: WallModel,
  isScaleConfirmed: () => boolean,
): boolean {
  const { doubts, name, printedArea, areaTagCount, hasOtherNumber } = room;
  const hasDoubts = doubts.some((doubt) => doubt !== 'noEntrance' || name === undefined);
  if (printedArea === undefined) return hasDoubts || hasOtherNumber;
  if (model.isScaleEstimated) return hasDoubts;
  if (matchesPrintedArea(room)) return false;
  if (hasDoubts || getAreaError(room, printedArea) <= MIN_CONFLICTING_ERROR) return hasDoubts;
  // Where a plain room conflicts with its one tag, an unconfirmed scale is the likelier fault.
  return !isPlainRoom(room) || areaTagCount > 1 || isScaleConfirmed();
}
