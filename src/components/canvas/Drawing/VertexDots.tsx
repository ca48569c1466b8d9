import React from 'react';

import { Dots } from '@/components/stage/Dots';
import { palette } from '@/theme';
import type { VertexRole } from '@/types/sprites.types';

interface VertexDotsProps {
  /** From `dotsPath`. */
  path: string;
  /** The layer's colour. */
  color: string;
  role: VertexRole;
}

export const VertexDots: React.FC<VertexDotsProps> = ({ path, color, role }) => {
  if (role === 'selected') return <Dots path={path} color={palette.selection} radius={9} />;
  if (role === 'start') return <Dots path={path} color={palette.white} ring={color} />;
  return <Dots path={path} color={color} />;
};
