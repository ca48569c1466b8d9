import { boxAround, boxHolds, getBoxCenter } from '@/core/geometry/boxes';
import { multiply } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type {
  FoundOutline,
  OutlineQuery,
  OutlineResult,
  OutlineRing,
  RoomsQuery,
} from '@/types/outline.types';
import type { TextLine } from '@/types/pictures.types';
import type { Steps } from '@/types/tasks.types';

import { scaleBox } from '../planeMath';
import type { WallModel } from '../walls/buildWallModel';
import { findDoubts, type Doubt } from './findDoubts';
import {
  hasMatchingNeighbour,
  isPlainRoom,
  isRoomUnsure,
  labelRoom,
  matchesPrintedArea,
  type LabelledRoom,
} from './judgeRoom';
import { refineAllRooms } from './refineAllRooms';
import { refineRoom } from './refineRoom';
import { getRegionArea, SQUARE_METRE } from './regions';
import { fitCurves } from './ringArcs';
import { tracePiece } from './tracePiece';
import {
  traceAllRooms,
  traceOpenRoom,
  traceRoom,
  type DividerRule,
  type TracedRoom,
} from './traceRoom';

/** From this sensitivity, any solid line bounds the outline. */
const PIECE_SENSITIVITY = 90;
/** With the other rules, the user has said what bounds a room. */
const REFINED_RULE: DividerRule = 'betweenRooms';
const MIN_UNDIVIDED_FRACTION = 0.97;
const MIN_UNDIVIDED_AREA = 2 * SQUARE_METRE;
/** In m². A smaller space with no door and no name is a duct or the inside of a wall. */
const MIN_UNMARKED_ROOM_AREA = 4;

const getDividerRule = (sensitivity: number): DividerRule =>
  sensitivity < 25 ? 'outside' : sensitivity > 70 ? 'always' : 'betweenRooms';

const isRoomSized = ({ region }: TracedRoom): boolean =>
  getRegionArea(region) >= MIN_UNMARKED_ROOM_AREA * SQUARE_METRE;

/** No other line divides `room`, so it is what a tap at `seed` meant even without a door. */
function isUndivided(room: TracedRoom, model: WallModel, seed: Point): boolean {
  const piece = tracePiece(model, seed);
  const minArea = Math.max(MIN_UNDIVIDED_AREA, MIN_UNDIVIDED_FRACTION * getRegionArea(room.region));
  return piece !== null && getRegionArea(piece) >= minArea;
}

function toOutline(
  room: LabelledRoom,
  model: WallModel,
  isScaleConfirmed: () => boolean,
): FoundOutline {
  const { region, name, printedArea } = room;
  const toPixels = (point: Point): Point => multiply(point, 1 / model.scale);
  const [outer, ...holes] = region.map(fitCurves).map(({ corners, controls }): OutlineRing => ({
    corners: corners.map(toPixels),
    controls: controls.map((control) => control && toPixels(control)),
  }));
  const isUnsure = isRoomUnsure(room, model, isScaleConfirmed);
  return { ...outer, holes, name, printedArea, isUnsure };
}

/** Returns null where the page's paths do not hold the walls, as on a scan. */
export function outlineRoom(
  model: WallModel,
  lines: readonly TextLine[],
  query: OutlineQuery,
): OutlineResult | null {
  if (!model.hasWalls) return null;
  const seed = multiply(query.seed, model.scale);
  if (!boxHolds(model.bounds, seed)) return { ok: false, failure: 'outside' };
  const isPieceQuery = query.extent === 'piece' || query.sensitivity >= PIECE_SENSITIVITY;
  const rule = getDividerRule(query.sensitivity);
  const unrefined = traceRoom(model, seed, rule);
  const room =
    rule !== REFINED_RULE || isPieceQuery || unrefined === 'tiny'
      ? unrefined
      : (refineRoom(model, seed, unrefined === 'leak' ? null : unrefined) ?? 'leak');
  const isSure = typeof room !== 'string' && room.doubts.length === 0;
  if (!isSure && model.imageBoxes.some((box) => boxHolds(box, seed))) return null;
  const createSuccess = (traced: TracedRoom): OutlineResult => ({
    ok: true,
    outline: toOutline(labelRoom(traced, model, lines), model, () =>
      hasMatchingNeighbour(traced, model, lines),
    ),
  });

  if (isPieceQuery || typeof room === 'string') {
    if (typeof room === 'string' && model.doorCount === 0) return null;
    const openRoom = room === 'leak' && !isPieceQuery ? traceOpenRoom(model, seed) : null;
    if (openRoom) return createSuccess(openRoom);
    const region = tracePiece(model, seed);
    if (!region) return { ok: false, failure: room === 'leak' ? 'leak' : 'tiny' };
    // Where the walls leak, the piece can be a whole floor, so a name alone must not confirm it.
    const doubts: Doubt[] = isPieceQuery ? [] : ['noEntrance', ...findDoubts(region, [], model)];
    return createSuccess({ region, doubts, isWalled: false });
  }
  // A box that has neither walls nor a door, on a plan that draws both, may be a title block.
  const isBareBox = unrefined === 'leak' && model.doorCount > 0;
  if (isBareBox || !room.doubts.includes('noEntrance')) return createSuccess(room);

  const isUnmarkedRoom = model.doorCount > 0 && isPlainRoom(room) && isRoomSized(room);
  if (isUnmarkedRoom || isUndivided(room, model, seed))
    return createSuccess({
      ...room,
      doubts: room.doubts.filter((doubt) => doubt !== 'noEntrance'),
    });
  return model.doorCount > 0 ? createSuccess(room) : null;
}

/** The rooms whose centre is in `query.box`, from the top of the page down. */
export function* outlineAllRooms(
  model: WallModel,
  lines: readonly TextLine[],
  query: RoomsQuery,
): Steps<FoundOutline[]> {
  const view = scaleBox(query.box, model.scale);
  const rule = getDividerRule(query.sensitivity);
  const traced = traceAllRooms(model, view, rule);
  const found = rule === REFINED_RULE ? yield* refineAllRooms(model, view, traced) : traced;
  const rooms = found
    .filter(({ region }) => boxHolds(view, getBoxCenter(boxAround(region[0]))))
    .map((room) => labelRoom(room, model, lines))
    .filter(
      (room) => !room.doubts.includes('noEntrance') || room.name !== undefined || isRoomSized(room),
    );
  return rooms
    .map((room) => ({ room, box: boxAround(room.region[0]) }))
    .sort((a, b) => a.box.minY - b.box.minY || a.box.minX - b.box.minX)
    .map(({ room }) => toOutline(room, model, () => rooms.some(matchesPrintedArea)));
}
