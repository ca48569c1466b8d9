import { distanceBetween } from '@/core/geometry/vectors';
import { arrangeCorners } from '@/core/straighten/arrangeCorners';
import { mapPoint, invert } from '@/core/straighten/homography';
import { planStraightening } from '@/core/straighten/planStraightening';
import { withOriginal, withStraightened } from '@/core/straighten/swapPicture';
import { warpRows } from '@/core/straighten/warpRows';
import { editSheet, undo } from '@/store/editor/editProject';
import type { ImageSheet, Layer } from '@/types/drawing.types';
import type { Point } from '@/types/geometry.types';
import type { Parsed } from '@/types/units.types';

import { editorWith } from '../../support/editor';
import { createTapper, getRelativeError } from '../../support/outlines';
import { createImageSheet, layerOf, points } from '../../support/projects';
import { computeArea } from '../../support/syntheticShapes';
import { A4, createTiltedScene, PHOTO_SIZE } from '../../support/tiltedPhoto';

/** Equivalent to lenses of 24, 28 and 32 mm. */
const MAIN_CAMERA_FOCAL_PX = [1110, 1290, 1480];

const scene = createTiltedScene();

function unwrapResult<Value>(result: Parsed<Value>): Value {
  if (!result.ok) throw new Error(result.reason);
  return result.value;
}

function openPhoto(layers: Layer[] = []) {
  const base = createImageSheet(layers);
  const original = {
    ...base,
    image: { ...base.image, widthPx: PHOTO_SIZE.width, heightPx: PHOTO_SIZE.height },
  };
  const { dispatch, state } = editorWith(original);
  const getSheet = () => state().sheet as ImageSheet;

  function straightenPhoto(corners: Point[]) {
    const ring = unwrapResult(arrangeCorners(corners, getSheet().image, A4));
    const plan = unwrapResult(planStraightening(getSheet(), ring, A4, 'mm'));
    dispatch(editSheet(withStraightened(plan, 'straightened.jpeg')));
    return plan;
  }
  const getVertices = () => getSheet().layers[0].vertices as Point[];
  const measureLayer = () => computeArea(getVertices()) * getSheet().scale!.metersPerPixel ** 2;
  return { original, dispatch, getSheet, getVertices, measureLayer, straightenPhoto };
}

describe('a photo tilted by 40°', () => {
  const photo = openPhoto([layerOf(scene.shapeCorners)]);
  const { warp, scale } = photo.straightenPhoto(scene.sheetCorners);
  let outline: { area: number; vertices: Point[] };

  beforeAll(async () => {
    const { width, height, fromOriginal } = warp;
    const warped = { data: new Uint8ClampedArray(4 * width * height), width, height };
    warpRows(await scene.renderPhoto(), warped, invert(fromOriginal), 0, height);
    outline = createTapper(warped)(mapPoint(fromOriginal, scene.shapeInterior));
  });

  test('shows the shape within 0.5% of its area', () => {
    const area = outline.area * scale.metersPerPixel ** 2;
    expect(getRelativeError(area, scene.expectedArea)).toBeLessThan(0.005);
  });

  test('keeps an existing layer on the corners that it traced', () => {
    expect(photo.getVertices()).toHaveLength(6);
    for (const vertex of photo.getVertices()) {
      const distances = outline.vertices.map((corner) => distanceBetween(corner, vertex));
      expect(Math.min(...distances)).toBeLessThan(1);
    }
  });
});

test.each([0, 20, 40, 60])('the long side is identified at a tilt of %i°', (tiltDegrees) => {
  for (const sheetDegrees of [0, 30, 45, 90, 135]) {
    for (const focalPx of MAIN_CAMERA_FOCAL_PX) {
      const { sheetCorners, shapeCorners, expectedArea } = createTiltedScene({
        tiltDegrees,
        sheetDegrees,
        focalPx,
      });
      const photo = openPhoto([layerOf(shapeCorners)]);
      photo.straightenPhoto(sheetCorners);

      // Swapped sides would keep the area, but make the L-shape's equal sides differ.
      const [corner, next, ...rest] = photo.getVertices();
      expect(distanceBetween(corner, next) / distanceBetween(corner, rest.at(-1)!)).toBeCloseTo(
        1,
        3,
      );
      expect(getRelativeError(photo.measureLayer(), expectedArea)).toBeLessThan(1e-4);
    }
  }
});

test('corners may be marked in any order', () => {
  const [a, b, c, d] = scene.sheetCorners;
  expect(openPhoto().straightenPhoto([c, a, d, b])).toEqual(
    openPhoto().straightenPhoto([a, b, c, d]),
  );
});

test('a curved segment stays on the curve that it traced', () => {
  const [from, control, to] = points([400, 1000], [800, 100], [1200, 900]);
  const layer = layerOf([from, to], { closed: false });
  const photo = openPhoto([{ ...layer, segments: [{ ...layer.segments[0], control }] }]);
  const { fromOriginal } = photo.straightenPhoto(scene.sheetCorners).warp;

  const evaluateBezier = (a: Point, b: Point, c: Point, t: number): Point => ({
    x: (1 - t) ** 2 * a.x + 2 * t * (1 - t) * b.x + t ** 2 * c.x,
    y: (1 - t) ** 2 * a.y + 2 * t * (1 - t) * b.y + t ** 2 * c.y,
  });
  const expected = Array.from({ length: 20_001 }, (_, step) =>
    mapPoint(fromOriginal, evaluateBezier(from, control, to, step / 20_000)),
  );
  const vertices = photo.getVertices();
  const { segments } = photo.getSheet().layers[0];
  expect(segments.length).toBeGreaterThan(1);
  segments.forEach((segment, index) => {
    const middle = evaluateBezier(
      vertices[index],
      segment.control as Point,
      vertices[index + 1],
      0.5,
    );
    expect(Math.min(...expected.map((point) => distanceBetween(point, middle)))).toBeLessThan(0.2);
  });
});

test('the original picture, scale and layers are restored after two straightenings', () => {
  const photo = openPhoto([layerOf(scene.shapeCorners)]);
  const { fromOriginal } = photo.straightenPhoto(scene.sheetCorners).warp;
  const { warp } = photo.straightenPhoto(
    scene.sheetCorners.map((corner) => mapPoint(fromOriginal, corner)),
  );
  expect(warp.localUri).toBe(photo.original.image.localUri);

  photo.dispatch(editSheet(withOriginal));
  expect(photo.getSheet()).toMatchObject({
    image: photo.original.image,
    scale: photo.original.scale,
  });
  expect(photo.getVertices()).toMatchObject(
    scene.shapeCorners.map(({ x, y }) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })),
  );
});

test('straightening is one undo step', () => {
  const photo = openPhoto([layerOf(scene.shapeCorners)]);
  photo.straightenPhoto(scene.sheetCorners);
  photo.dispatch(undo());
  expect(photo.getSheet()).toEqual(photo.original);
});

describe('a photo that includes the horizon', () => {
  const { sheetCorners } = createTiltedScene({ tiltDegrees: 75 });

  test('is cropped to at most 4096 px', () => {
    const { width, height } = openPhoto().straightenPhoto(sheetCorners).warp;
    expect(Math.max(width, height)).toBeLessThanOrEqual(4096);
  });

  test('is refused if a layer reaches beyond the horizon', () => {
    const photo = openPhoto([layerOf(points([700, 10], [900, 700], [500, 700]), { name: 'Tree' })]);
    expect(() => photo.straightenPhoto(sheetCorners)).toThrow('"Tree" reaches beyond');
  });
});

test.each([
  ['too close together', points([100, 100], [103, 101], [500, 500], [100, 500])],
  ['too close together', points([100, 100], [100, 100], [100, 100], [100, 100])],
  ['almost in a line', points([100, 100], [300, 102], [500, 100], [300, 500])],
  ['almost in a line', points([100, 100], [200, 200], [300, 300], [400, 400])],
  ['inside the other three', points([100, 100], [500, 100], [300, 500], [300, 220])],
])('corners that are %s are refused', (reason, corners) => {
  expect(() => openPhoto().straightenPhoto(corners)).toThrow(reason);
});
