import { drawnInterior } from '@/core/geometry/sampling';
import { distanceBetween, midpoint } from '@/core/geometry/vectors';
import type { Preview, PreviewPatch } from '@/types/canvas.types';
import type { LayerPatch } from '@/types/editing.types';
import type { Point, Surface, Viewport } from '@/types/geometry.types';
import type { Sprite, SpriteContent, SpritePlacement, SpriteScene } from '@/types/sprites.types';

import { MIN_LABELLED_LENGTH, MIN_MARKER_SPACING } from './outlineRuns';
import { positionLabel, spreadOut } from './segmentLabel';

/** The two sides of a dragged vertex. */
const MAX_SEGMENT_COUNT = 2;

const createSprite = (content: SpriteContent, placement: SpritePlacement | null): Sprite => ({
  id: Object.values(content).join(' '),
  content,
  placement,
});

const placeAtPoint = ({ x, y }: Point, angle = 0): SpritePlacement => ({ x, y, angle, length: 0 });

/** Starts at the end that is nearer to `cursor`, since the other may be far off screen. */
function placeSegment(a: Point, b: Point, cursor: Point): SpritePlacement {
  const [from, to] = distanceBetween(a, cursor) < distanceBetween(b, cursor) ? [a, b] : [b, a];
  const angle = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  return { x: from.x, y: from.y, angle, length: distanceBetween(from, to) };
}

const isShortPolyline = ({ excerpt, selection }: LayerPatch, surface: Surface): boolean =>
  !excerpt.closed &&
  excerpt.segments.length <= MAX_SEGMENT_COUNT &&
  (selection === null || selection.kind === 'vertex') &&
  excerpt.segments.every(
    ({ kind }, index) => kind === 'line' && drawnInterior(surface, excerpt, index).length === 0,
  );

function createLengthSprites(points: Point[]): Sprite[] {
  const spots = points
    .slice(1)
    .map((to, index) => positionLabel(points[index], midpoint(points[index], to), to));
  const shownSpots = spreadOut(spots.filter(({ room }) => room >= MIN_LABELLED_LENGTH));
  return spots.map((spot, index) =>
    createSprite(
      { kind: 'length', index },
      shownSpots.includes(spot) ? placeAtPoint(spot, spot.angle) : null,
    ),
  );
}

function createVertexSprites(points: Point[], patch: PreviewPatch, color: string): Sprite[] {
  const { selection, marksStart, marksEnd } = patch;
  const selectedIndex = selection?.kind === 'vertex' ? selection.index : null;
  return points.map((point, index) => {
    const isStart = marksStart && index === 0;
    const isEnd = marksEnd && index === points.length - 1;
    const role = index === selectedIndex ? 'selected' : isStart ? 'start' : 'plain';
    const hasLongSide = [points[index - 1], points[index + 1]].some(
      (neighbour) => neighbour && distanceBetween(point, neighbour) >= MIN_MARKER_SPACING.large,
    );
    return createSprite(
      { kind: 'vertex', index, color, role },
      role !== 'plain' || isEnd || hasLongSide ? placeAtPoint(point) : null,
    );
  });
}

/** Returns null unless `preview` is only a point that is placed or dragged, with straight sides. */
export function createSpriteScene(preview: Preview, viewport: Viewport): SpriteScene | null {
  const { patch, dashedSegments, unfocusedLayers, anchors, color, cursor, snapPoint } = preview;
  const hasStroke = preview.outlinePath !== undefined && preview.outlinePath.length > 1;
  if (!cursor || hasStroke || unfocusedLayers.length > 0 || anchors.length > 0) return null;
  if (patch && !isShortPolyline(patch, viewport.surface)) return null;

  const points = patch?.excerpt.vertices.map(viewport.toScreen) ?? [];
  const segmentSprites = points
    .slice(1)
    .map((to, index) =>
      createSprite(
        { kind: 'segment', index, color, isDashed: dashedSegments.includes(index) },
        placeSegment(points[index], to, cursor),
      ),
    );
  const sprites = [
    ...segmentSprites,
    ...createLengthSprites(points),
    ...(patch ? createVertexSprites(points, patch, color) : []),
    createSprite({ kind: 'snap' }, snapPoint ? placeAtPoint(snapPoint) : null),
  ];
  return { sprites, cursor };
}

export const isSamePlacement = (a: SpritePlacement | null, b: SpritePlacement | null): boolean =>
  a?.x === b?.x && a?.y === b?.y && a?.angle === b?.angle && a?.length === b?.length;
