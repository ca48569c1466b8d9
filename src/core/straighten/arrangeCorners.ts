import { add, cross, distanceBetween, multiply, subtract } from '@/core/geometry/vectors';
import type { Point, Size } from '@/types/geometry.types';
import type { ImageSource, StoredPicture } from '@/types/pictures.types';
import type { Parsed } from '@/types/units.types';

import { mapPoint, rectangleOnto, weightAt } from './homography';
import { originalOf, toOriginal } from './original';

const SHORTEST_SIDE_PX = 8;
const FLATTEST_TURN = Math.sin((5 * Math.PI) / 180);
/** The focal length of a phone's main camera, in lengths of the photo's long side. */
const USUAL_FOCAL_LENGTH = 0.8;
/** Natural logarithms of the zooms to try, from ultra-wide to telephoto. */
const ZOOMS = Array.from({ length: 61 }, (_, step) => step / 20 - 1);
const ODD_ZOOM_COST = 0.01;

export const startingAt = (corners: readonly Point[], first: number): Point[] =>
  corners.map((_, index) => corners[(first + index) % corners.length]);

function clockwise(corners: readonly Point[]): Point[] {
  const centre = multiply(corners.reduce(add), 1 / corners.length);
  const bearing = ({ x, y }: Point): number => Math.atan2(y - centre.y, x - centre.x);
  return [...corners].sort((a, b) => bearing(a) - bearing(b));
}

function faultOf(ring: readonly Point[]): string | null {
  const bends = ring.map((_, index) => startingAt(ring, index));
  if (bends.some(([a, b]) => distanceBetween(a, b) < SHORTEST_SIDE_PX)) {
    return 'Two corners are too close together. Put one on each corner of the rectangle.';
  }
  const flattest = Math.min(
    ...bends.map(
      ([a, b, c]) =>
        cross(subtract(b, a), subtract(c, b)) / (distanceBetween(a, b) * distanceBetween(b, c)),
    ),
  );
  if (flattest >= FLATTEST_TURN) return null;
  return flattest > -FLATTEST_TURN
    ? 'Three corners are almost in a line. Move them, or take the photo from further above.'
    : 'One corner lies inside the other three. Put one on each corner of the rectangle.';
}

/** How far the best camera is from seeing a rectangle of these sides at these corners. */
function misfit(ring: readonly Point[], sides: Size, photo: StoredPicture): number {
  const centre = { x: photo.widthPx / 2, y: photo.heightPx / 2 };
  const centred = ring.map((corner) => subtract(corner, centre));
  const [ux, vx, , uy, vy, , uz, vz] = rectangleOnto(sides, centred);
  const misfits = ZOOMS.map((zoom) => {
    const focal = USUAL_FOCAL_LENGTH * Math.max(photo.widthPx, photo.heightPx) * Math.exp(zoom);
    // In space, a metre along one side is as long as a metre along the other, and square to it.
    const u = Math.hypot(ux, uy, uz * focal);
    const v = Math.hypot(vx, vy, vz * focal);
    const skew = (ux * vx + uy * vy + uz * vz * focal ** 2) / (u * v);
    return skew ** 2 + Math.log(u / v) ** 2 + ODD_ZOOM_COST * zoom ** 2;
  });
  return Math.min(...misfits);
}

/**
 * Puts four marked corners in clockwise order, so that the side from the first to the second is the
 * one that is `sides.width` long. The perspective decides which that is, unless it is swapped.
 */
export function arrangeCorners(
  corners: readonly Point[],
  image: ImageSource,
  sides: Size,
  swapSides = false,
): Parsed<Point[]> {
  const ring = clockwise(corners);
  const back = toOriginal(image);
  const reason = ring.some((corner) => weightAt(back, corner) <= 0)
    ? 'A corner lies outside the photo. Put one on each corner of the rectangle.'
    : faultOf(ring);
  if (reason) return { ok: false, reason };

  const inPhoto = ring.map((corner) => mapPoint(back, corner));
  const [asMarked, turned] = [0, 1].map((first) =>
    misfit(startingAt(inPhoto, first), sides, originalOf(image)),
  );
  const isTurned = turned < asMarked;
  return { ok: true, value: startingAt(ring, isTurned === swapSides ? 0 : 1) };
}
