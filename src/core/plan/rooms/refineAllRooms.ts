import { boxAround, boxesMeet } from '@/core/geometry/boxes';
import { findInteriorPoint } from '@/core/geometry/interiorPoints';
import { isInPolygon } from '@/core/geometry/polygons';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Box, Point } from '@/types/geometry.types';
import type { Steps } from '@/types/tasks.types';

import { findMaxBy } from '../collections';
import { createBoxBand, expandBand, getBandCenter, getBandFaces } from '../walls/axes';
import type { WallModel } from '../walls/buildWallModel';
import { refineRoom } from './refineRoom';
import { getRegionArea, splitAtNecks, subtractRings, type Region } from './regions';
import type { TracedRoom } from './traceRoom';

/** What is left of a traced space is searched for another room if it is this wide. */
const MIN_REMAINDER_WIDTH = 800;
const MAX_ROOMS_PER_SPACE = 24;
const DOOR_SEED = { distance: 450, minSpacing: 850 };
/** By the fraction of a room that no earlier room covers. */
const MIN_FREE_FRACTIONS = { kept: 0.5, sure: 0.97, unchanged: 0.999 };

/** The rooms in `traced`, which is several where the wall model missed a door or a partition. */
function* refineSpace(model: WallModel, traced: TracedRoom): Steps<TracedRoom[]> {
  const rooms: TracedRoom[] = [];
  let remainders: Region[] = [traced.region];
  while (remainders.length > 0 && rooms.length < MAX_ROOMS_PER_SPACE) {
    const seed = findInteriorPoint(remainders[0]);
    const room = refineRoom(model, seed, traced);
    rooms.push(room);
    remainders = subtractRings(remainders.flat(), room.region)
      .flatMap((part) => splitAtNecks(part, MIN_REMAINDER_WIDTH))
      .filter((part) => !isInPolygon(part, seed));
    yield;
  }
  return rooms;
}

/** The rooms behind the doors in `view` that leak, and so are not among `known`. */
function* findLeakingRooms(model: WallModel, view: Box, known: TracedRoom[]): Steps<TracedRoom[]> {
  const isOutside = (rooms: TracedRoom[], seed: Point): boolean =>
    !rooms.some(({ region }) => isInPolygon(region, seed));
  let seeds = model
    .searchOpenings(createBoxBand(view))
    .filter(({ kind }) => kind === 'door' || kind === 'swing')
    .flatMap((door) => getBandFaces(expandBand(door, 0, DOOR_SEED.distance)).map(getBandCenter))
    .filter((seed) => isOutside(known, seed));
  const rooms: TracedRoom[] = [];
  while (seeds.length > 0) {
    const [seed] = seeds;
    const room = refineRoom(model, seed, null);
    if (room) rooms.push(room);
    seeds = seeds.filter(
      (other) =>
        distanceBetween(seed, other) > DOOR_SEED.minSpacing && isOutside(rooms.slice(-1), other),
    );
    yield;
  }
  // An outer door has the garden or the street on one side.
  return rooms.filter(({ doubts }) => doubts.length === 0);
}

/** No floor may count twice. The surer room keeps it, and then the smaller. */
function removeOverlaps(rooms: TracedRoom[]): TracedRoom[] {
  const byPriority = [...rooms].sort(
    (a, b) =>
      a.doubts.length - b.doubts.length || getRegionArea(a.region) - getRegionArea(b.region),
  );
  const kept: { room: TracedRoom; box: Box }[] = [];
  for (const room of byPriority) {
    const box = boxAround(room.region[0]);
    const taken = kept.filter((other) => boxesMeet(box, other.box));
    const region = findMaxBy(
      subtractRings(
        room.region,
        taken.flatMap((other) => other.room.region),
      ),
      getRegionArea,
    );
    const fraction = region ? getRegionArea(region) / getRegionArea(room.region) : 0;
    if (fraction >= MIN_FREE_FRACTIONS.unchanged) kept.push({ room, box });
    else if (region && fraction >= MIN_FREE_FRACTIONS.kept) {
      const doubts = room.doubts.concat(fraction < MIN_FREE_FRACTIONS.sure ? ['unlikely'] : []);
      kept.push({ room: { ...room, region, doubts }, box });
    }
  }
  return kept.map(({ room }) => room);
}

/** Refines the rooms of `traced` that reach into `view`, and adds those that tracing missed. */
export function* refineAllRooms(
  model: WallModel,
  view: Box,
  traced: TracedRoom[],
): Steps<TracedRoom[]> {
  const refined: TracedRoom[] = [];
  for (const [index, room] of traced.entries()) {
    yield index / traced.length;
    refined.push(...(yield* refineSpace(model, room)));
  }
  const leaking = yield* findLeakingRooms(model, view, [...traced, ...refined]);
  return removeOverlaps([...refined, ...leaking]);
}
