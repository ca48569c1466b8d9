import simplify from 'simplify-js';

import { SAMPLE_PLAN } from '@/constants/samplePlan';
import { distanceBetween } from '@/core/geometry/vectors';
import type { Tool } from '@/types/editing.types';
import type { Point } from '@/types/geometry.types';

import { betweenShapes } from '../touch/betweenShapes';

/** In screen points. A finger strays this far from a straight line, or during a tap. */
const FINGER_TOLERANCE = 7;

export const outlineTool: Tool = betweenShapes({
  hint: ({ sheet }) =>
    sheet.source === 'image' && sheet.fileName === SAMPLE_PLAN.fileName
      ? 'Tap a room'
      : 'Tap inside a room, a leaf or a cell',
  press(start, editState, { surface, viewport }) {
    const points = [start];

    function extendPath(finger: Point, skippedPoints: readonly Point[] = []): Point[] {
      points.push(...skippedPoints, finger);
      const isTap = points.every((point) => distanceBetween(start, point) <= FINGER_TOLERANCE);
      const path = isTap ? [finger] : simplify(points, FINGER_TOLERANCE, true);
      return path.map((point) => surface.toPlane(viewport.toWorld(point)));
    }

    return {
      skipsTapPreview: true,
      move: (cursor, skipped) => ({ editState, cursor, outlinePath: extendPath(cursor, skipped) }),
      release: (finger, skipped) => ({ editState, outlinePath: extendPath(finger, skipped) }),
    };
  },
});
