import React from 'react';
import type { Viewport } from '@/types/geometry.types';

export const CrossingMarks: React.FC<{ viewport: Viewport }> = () => null; // SLOT
