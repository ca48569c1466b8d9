import { boxAround } from '@/core/geometry/boxes';
import { add, distanceBetween, multiply, subtract } from '@/core/geometry/vectors';
import { WORKING_EDGE } from '@/core/pictures/workingSize';
import { describeRangeError, scaleFromLine } from '@/core/scale/scaleFromLine';
import type { ImageSheet } from '@/types/drawing.types';
import type { Homography, Point, Size } from '@/types/geometry.types';
import type { StoredPicture } from '@/types/pictures.types';
import type { Warp } from '@/types/pixels.types';
import type { Scale } from '@/types/scale.types';
import type { LengthUnit, Parsed } from '@/types/units.types';

import { startingAt } from './arrangeCorners';
import { pointsOf, refusalToCarry } from './carryLayer';
import { chain, invert, mapPoint, rectangleOnto, weightAt } from './homography';
import { originalOf, toOriginal } from './original';

// Ground is kept up to these multiples of the rectangle's distance from the camera.
const USUAL_REACH = 4;
const REACH_FOR_SHAPES = 12;

export interface StraighteningPlan {
  warp: Warp;
  scale: Scale;
}

/** Maps the ground, in metres, to the picture, turned so that what was up stays up. */
function groundOnto(ring: readonly Point[], { width, height }: Size): Homography {
  const rightward = ring.map((_, index) => {
    const [from, to] = startingAt(ring, index);
    return (to.x - from.x) / distanceBetween(from, to);
  });
  const top = rightward.indexOf(Math.max(...rightward));
  const sides = top % 2 === 0 ? { width, height } : { width: height, height: width };
  return rectangleOnto(sides, startingAt(ring, top));
}

/** The photo's frame, cut off where it comes too near to the horizon. */
function nearPart(photo: StoredPicture, toGround: Homography, leastWeight: number): Point[] {
  const { widthPx: x, heightPx: y } = photo;
  const frame = [
    { x: 0, y: 0 },
    { x, y: 0 },
    { x, y },
    { x: 0, y },
  ];
  return frame.flatMap((_, index) => {
    const [from, to] = startingAt(frame, index);
    const [before, after] = [from, to].map((end) => weightAt(toGround, end) - leastWeight);
    const kept = before >= 0 ? [from] : [];
    if (before * after >= 0) return kept;
    return [...kept, add(from, multiply(subtract(to, from), before / (before - after)))];
  });
}

/** The picture and the scale that make `ring`, from `arrangeCorners`, a rectangle of `sides`. */
export function planStraightening(
  { image, layers }: ImageSheet,
  ring: readonly Point[],
  sides: Size,
  unit: LengthUnit,
): Parsed<StraighteningPlan & { corners: Point[] }> {
  const photo = originalOf(image);
  const back = toOriginal(image);
  const shownToGround = invert(groundOnto(ring, sides));
  const reason = refusalToCarry(layers, shownToGround);
  if (reason) return { ok: false, reason };

  const farthest = (points: readonly Point[]): number =>
    points.reduce((least, point) => Math.min(least, weightAt(shownToGround, point)), Infinity);
  const leastWeight = Math.max(
    farthest(ring) / REACH_FOR_SHAPES,
    Math.min(farthest(ring) / USUAL_REACH, farthest(layers.flatMap(pointsOf))),
  );
  const toGround = chain(invert(back), shownToGround);
  const marked = ring.map((corner) => mapPoint(back, corner));
  const kept = [...nearPart(photo, toGround, leastWeight), ...marked];
  const { minX, minY, maxX, maxY } = boxAround(kept.map((point) => mapPoint(toGround, point)));

  const detailOfSides = marked.map((_, index) => {
    const [from, to] = startingAt(marked, index);
    return distanceBetween(from, to) / (index % 2 === 0 ? sides.width : sides.height);
  });
  const perMetre = Math.min(
    Math.max(...detailOfSides),
    WORKING_EDGE / Math.max(maxX - minX, maxY - minY),
  );
  const toPixels = [perMetre, 0, -minX * perMetre, 0, perMetre, -minY * perMetre, 0, 0, 1];
  const fromOriginal = chain(toGround, toPixels);
  const [width, height] = [maxX - minX, maxY - minY].map((metres) =>
    Math.max(1, Math.round(metres * perMetre)),
  );
  const rectangle = marked.map((corner) => mapPoint(fromOriginal, corner));
  const scale = scaleFromLine('straighten', rectangle, sides.width, unit);
  const rangeError = describeRangeError(scale.metersPerPixel);
  if (rangeError) return { ok: false, reason: rangeError };
  return {
    ok: true,
    value: {
      warp: { localUri: photo.localUri, fromOriginal, width, height },
      scale,
      corners: rectangle,
    },
  };
}
