import React from 'react';
import type { StageView } from '@/types/stage.types';

export const MapNotices: React.FC<{ view: StageView }> = () => null; // SLOT
