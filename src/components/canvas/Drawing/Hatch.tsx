import React from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';

import { palette } from '@/theme';

/** A whole number of pixels at common Android densities, because Android truncates the tile. */
const TILE_SIZE = 16;

/** Returns the diagonals x + y = `offset` + n × `TILE_SIZE` that cross one tile. */
const buildStripePath = (offset: number): string =>
  [offset, offset + TILE_SIZE].map((sum) => `M-2 ${sum + 2}L${sum + 2} -2`).join('');

const DARK_STRIPES = buildStripePath(4);
const LIGHT_STRIPES = buildStripePath(7);

/**
 * The fill of a cut-out. `unit` is one screen point in the units of the shapes that use it.
 * iOS ignores `patternTransform` and always tiles in screen points, so the tile is not rotated.
 */
export const Hatch = React.memo<{ id: string; unit: number }>(function Hatch({ id, unit }) {
  return (
    <Defs>
      <Pattern
        id={id}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`scale(${unit})`}
      >
        <Path d={DARK_STRIPES} stroke={palette.navy} strokeOpacity={0.6} strokeWidth={2} />
        <Path d={LIGHT_STRIPES} stroke={palette.white} strokeOpacity={0.6} strokeWidth={2} />
      </Pattern>
    </Defs>
  );
});
