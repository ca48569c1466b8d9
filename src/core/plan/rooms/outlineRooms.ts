import { boxAround, boxHolds } from '@/core/geometry/boxes';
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

import { scaleBox } from '../planeMath';
import type { WallModel } from '../walls/buildWallModel';
import { readRoomLabel } from './readRoomLabel';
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
const MAX_PRINTED_AREA_ERROR = 0.09;
const MIN_UNDIVIDED_FRACTION = 0.97;
const MAX_PLAIN_CORNERS = 6;
/** In m². A smaller space with no door and no name is a duct or the inside of a wall. */
const MIN_UNMARKED_ROOM_AREA = 4;

const getDividerRule = (sensitivity: number): DividerRule =>
  sensitivity < 25 ? 'outside' : sensitivity > 70 ? 'always' : 'betweenRooms';

function toOutline(
  { region, doubts, isWalled }: TracedRoom,
  model: WallModel,
  lines: readonly TextLine[],
): FoundOutline {
  const toPixels = (point: Point): Point => multiply(point, 1 / model.scale);
  const [outer, ...holes] = region.map(fitCurves).map(({ corners, controls }): OutlineRing => ({
    corners: corners.map(toPixels),
    controls: controls.map((control) => control && toPixels(control)),
  }));
  const { name, printedArea, areaTagCount, hasOtherNumber } = readRoomLabel(
    region.map((ring) => ring.map(toPixels)),
    lines,
  );
  // Where a plain, walled room disagrees with its tag, the scale is the likelier fault.
  const isPlain = isWalled && outer.corners.length <= MAX_PLAIN_CORNERS;
  const disagrees =
    printedArea !== undefined &&
    !model.isScaleEstimated &&
    Math.abs(getRegionArea(region) / SQUARE_METRE / printedArea - 1) > MAX_PRINTED_AREA_ERROR;
  const isUnsure =
    doubts.some((doubt) => doubt !== 'noEntrance' || name === undefined) ||
    (hasOtherNumber && printedArea === undefined) ||
    (disagrees && (!isPlain || areaTagCount > 1));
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
  const room = traceRoom(model, seed, getDividerRule(query.sensitivity));
  const isSure = typeof room !== 'string' && room.doubts.length === 0;
  if (!isSure && model.imageBoxes.some((box) => boxHolds(box, seed))) return null;
  const succeed = (traced: TracedRoom): OutlineResult => ({
    ok: true,
    outline: toOutline(traced, model, lines),
  });

  const isPieceQuery = query.extent === 'piece' || query.sensitivity >= PIECE_SENSITIVITY;
  if (isPieceQuery || typeof room === 'string') {
    if (typeof room === 'string' && model.doorCount === 0) return null;
    const openRoom = room === 'leak' && !isPieceQuery ? traceOpenRoom(model, seed) : null;
    if (openRoom) return succeed(openRoom);
    const region = tracePiece(model, seed);
    if (!region) return { ok: false, failure: room === 'leak' ? 'leak' : 'tiny' };
    return succeed({ region, doubts: isPieceQuery ? [] : ['noEntrance'], isWalled: false });
  }
  if (!room.doubts.includes('noEntrance')) return succeed(room);

  // Without a door, only a space that no other line divides is certain to be what was meant.
  const piece = tracePiece(model, seed);
  if (
    piece &&
    getRegionArea(piece) >= MIN_UNDIVIDED_FRACTION * getRegionArea(room.region) &&
    getRegionArea(piece) >= 2 * SQUARE_METRE
  ) {
    return succeed({ ...room, doubts: room.doubts.filter((doubt) => doubt !== 'noEntrance') });
  }
  return model.doorCount > 0 ? succeed(room) : null;
}

/** The rooms whose centre is in `query.box`, from the top of the page down. */
export function outlineAllRooms(
  model: WallModel,
  lines: readonly TextLine[],
  query: RoomsQuery,
): FoundOutline[] {
  return traceAllRooms(model, scaleBox(query.box, model.scale), getDividerRule(query.sensitivity))
    .map((room) => ({
      room,
      outline: toOutline(room, model, lines),
      box: boxAround(room.region[0]),
    }))
    .filter(
      ({ room, outline }) =>
        !room.doubts.includes('noEntrance') ||
        outline.name !== undefined ||
        getRegionArea(room.region) >= MIN_UNMARKED_ROOM_AREA * SQUARE_METRE,
    )
    .sort((a, b) => a.box.minY - b.box.minY || a.box.minX - b.box.minX)
    .map(({ outline }) => outline);
}
