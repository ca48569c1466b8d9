// Draws one small house in each drafting style. Coordinates are metres.
import { differenceD, FillRule } from 'clipper2-ts';

import type { Point } from '@/types/geometry.types';

export type XY = [x: number, y: number];
export type Rectangle = [minX: number, minY: number, maxX: number, maxY: number];

export interface PlanPath {
  rings: XY[][];
  /** The stroke width in metres. A path without one is filled. */
  width?: number;
  color?: string;
  isDashed?: boolean;
  /** Clips the path, as CAD programs do for hatching. */
  clip?: XY[][];
}

export const WALL_STYLES = ['filled', 'hatched', 'double line', 'hairline', 'thick line'] as const;
export type WallStyle = (typeof WALL_STYLES)[number];

export const THIN = 0.007;
export const HEAVY = 0.025;
export const WALL_COLOR = '#555555';

export const ROOMS = {
  LIVING: { box: [0, 0, 5, 4], area: 20, tap: [3, 2.4] },
  BEDROOM: { box: [5.1, 0, 8.6, 4], area: 14, tap: [7.5, 1.5] },
  HALL: { box: [0, 4.1, 6, 6.1], area: 12, tap: [3, 5] },
  BATH: { box: [6.1, 4.1, 8.6, 6.1], area: 5, tap: [7.3, 4.6] },
} satisfies Record<string, { box: Rectangle; area: number; tap: XY }>;

const DOORWAYS: Rectangle[] = [
  [3.6, 4, 4.5, 4.1],
  [5.15, 4, 5.95, 4.1],
  [6, 5.1, 6.1, 5.9],
  [1, 6.1, 2, 6.4],
];
const WINDOWS: Rectangle[] = [
  [1.5, -0.3, 3.5, 0],
  [6, -0.3, 7.5, 0],
];

export const drawRectangle = ([minX, minY, maxX, maxY]: Rectangle): XY[] => [
  [minX, minY],
  [maxX, minY],
  [maxX, maxY],
  [minX, maxY],
  [minX, minY],
];

export const drawArc = (
  [x, y]: XY,
  radius: number,
  fromDegrees: number,
  toDegrees: number,
  steps = 12,
): XY[] =>
  Array.from({ length: steps + 1 }, (_, step) => {
    const angle = ((fromDegrees + ((toDegrees - fromDegrees) * step) / steps) * Math.PI) / 180;
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });

export const drawLine = (x1: number, y1: number, x2: number, y2: number): XY[] => [
  [x1, y1],
  [x2, y2],
];

function drawDoor(hinge: XY, width: number, closedDegrees: number, openDegrees: number): XY[][] {
  const swing = drawArc(hinge, width, closedDegrees, openDegrees);
  return [swing, [hinge, swing[swing.length - 1]]];
}

function subtractShapes(subject: XY[][], clip: XY[][]): XY[][] {
  const [subjectPaths, clipPaths] = [subject, clip].map((rings) =>
    rings.map((ring) => ring.map(([x, y]) => ({ x, y }))),
  );
  return differenceD(subjectPaths, clipPaths, FillRule.NonZero, 4).map((ring) =>
    [...ring, ring[0]].map(({ x, y }): XY => [x, y]),
  );
}

function drawWalls(style: WallStyle, hasBay: boolean): PlanPath[] {
  const rings = subtractShapes(
    [drawRectangle([-0.3, -0.3, 8.9, 6.4]), ...(hasBay ? [drawArc([0, 2], 1.9, 90, 270, 32)] : [])],
    [
      ...[...Object.values(ROOMS).map(({ box }) => box), ...DOORWAYS, ...WINDOWS].map(
        drawRectangle,
      ),
      ...(hasBay ? [[...drawArc([0, 2], 1.6, 90, 270, 32), [1, 2] as XY]] : []),
    ],
  );
  if (style === 'filled') return [{ rings, color: WALL_COLOR }];
  if (style === 'double line') return [{ rings, width: HEAVY }];
  if (style === 'hairline') return [{ rings, width: THIN }];
  if (style === 'hatched') {
    const hatching = Array.from({ length: 220 }, (_, index) =>
      drawLine(index * 0.08 - 8, -1, index * 0.08, 7),
    );
    return [
      { rings, width: HEAVY },
      { rings: hatching, width: THIN, clip: rings },
    ];
  }
  const outerWalls: XY[][] = [
    [
      [1.5, -0.15],
      [-0.15, -0.15],
      [-0.15, 6.25],
      [1, 6.25],
    ],
    [
      [2, 6.25],
      [8.75, 6.25],
      [8.75, -0.15],
      [7.5, -0.15],
    ],
    drawLine(3.5, -0.15, 6, -0.15),
  ];
  const partitions = [
    drawLine(0, 4.05, 3.6, 4.05),
    drawLine(4.5, 4.05, 5.15, 4.05),
    drawLine(5.95, 4.05, 8.6, 4.05),
    drawLine(5.05, 0, 5.05, 4),
    drawLine(6.05, 4.1, 6.05, 5.1),
    drawLine(6.05, 5.9, 6.05, 6.1),
  ];
  return [
    { rings: outerWalls, width: 0.3 },
    { rings: partitions, width: 0.1 },
  ];
}

const SYMBOLS: XY[][] = [
  ...drawDoor([4.5, 4], 0.9, 180, 270),
  ...drawDoor([5.15, 4], 0.8, 0, -90),
  ...drawDoor([6.1, 5.9], 0.8, -90, 0),
  ...drawDoor([1, 6.1], 1, 0, -90),
  ...WINDOWS.flatMap(([minX, , maxX]) =>
    [0, -0.18, -0.22, -0.3].map((y) => drawLine(minX, y, maxX, y)),
  ),
];

const CLUTTER: XY[][] = [
  // A counter, a bed and a bath, each against a wall.
  [
    [0.4, 4],
    [0.4, 3.4],
    [3, 3.4],
    [3, 4],
  ],
  drawRectangle([6.6, 0.8, 8.6, 2.4]),
  drawLine(7.85, 4.1, 7.85, 6.1),
  // Dimension and grid lines through the rooms.
  drawLine(-1, 1.2, 9.6, 1.2),
  drawLine(2.2, -1, 2.2, 7),
  drawLine(-1, -1, 9.6, -1),
];

export function drawHouse(style: WallStyle, { hasBay = false } = {}): PlanPath[] {
  const tiles = Array.from({ length: 19 }, (_, index) =>
    drawLine(0.3 * (index + 1), 4.1, 0.3 * (index + 1), 6.1),
  );
  return [
    ...drawWalls(style, hasBay),
    ...[...SYMBOLS, ...CLUTTER].map((ring) => ({ rings: [ring], width: THIN })),
    { rings: tiles, width: THIN, color: '#999999' },
    { rings: [drawLine(0, 2, 5, 2), drawLine(0, 2.2, 5, 2.2)], width: THIN, isDashed: true },
  ];
}

/** An A3 sheet at 1:50. */
export const SHEET = {
  widthPt: 1190.55,
  heightPt: 841.89,
  widthPx: 2048,
  metresPerPixel: 21 / 2048,
};

/** Puts the house in the middle of the sheet's picture, turned by `degrees`. */
export function toPlanPixels([x, y]: readonly [number, number], degrees = 0): Point {
  const [cosine, sine] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return {
    x: (10.5 + (x - 4.3) * cosine - (y - 3) * sine) / SHEET.metresPerPixel,
    y: (7.4 + (x - 4.3) * sine + (y - 3) * cosine) / SHEET.metresPerPixel,
  };
}
