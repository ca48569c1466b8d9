import React from 'react';
import type { BackdropProps } from '@/types/stage.types';

export const ProjectMap: React.FC<BackdropProps> = () => null; // SLOT
