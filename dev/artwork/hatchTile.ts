import { HATCH } from '@/core/basemap/baseStyle';
import { palette } from '@/theme';

const SIDE = HATCH.points;
const STRIPE = 2;

const stripes = (color: string, shift: number): string =>
  [-1, 0, 1, 2]
    .map((repeat) => `M${repeat * SIDE + shift + SIDE} ${-SIDE}l${-3 * SIDE} ${3 * SIDE}`)
    .map(
      (path) =>
        `<path d="${path}" stroke="${color}" stroke-opacity=".6" stroke-width="${STRIPE}"/>`,
    )
    .join('');

/** One repeat of a cut-out's hatching. A map can only fill with a picture. */
export const hatchTile = (density: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE * density}" height="${SIDE * density}" viewBox="0 0 ${SIDE} ${SIDE}">
    ${stripes(palette.navy, 0)}${stripes(palette.white, STRIPE * Math.SQRT2)}
  </svg>`;
