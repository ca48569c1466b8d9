import React from 'react';
import type { Viewport } from '@/types/geometry.types';
import type { ImageSource } from '@/types/pictures.types';
import type { Signal } from '@/types/signal.types';

export const PageDetail: React.FC<{
  image: ImageSource;
  settled: Signal<Viewport>;
  pointsPerPixel: number;
}> = () => null; // SLOT
