import React from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';

import { palette } from '@/theme';

/** The fill of a cut-out. `unit` is one screen point in the units of the shapes that use it. */
export const Hatch = React.memo<{ id: string; unit: number }>(function Hatch({ id, unit }) {
  return (
    <Defs>
      <Pattern
        id={id}
        width={10}
        height={10}
        patternUnits="userSpaceOnUse"
        patternTransform={`scale(${unit}) rotate(45)`}
      >
        <Path d="M3 0v10" stroke={palette.navy} strokeOpacity={0.6} strokeWidth={2} />
        <Path d="M5 0v10" stroke={palette.white} strokeOpacity={0.6} strokeWidth={2} />
      </Pattern>
    </Defs>
  );
});
