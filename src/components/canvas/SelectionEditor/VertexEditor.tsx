import React from 'react';

import { CoordinatesField } from '@/components/exchange/CoordinatesField';
import { moveVertex } from '@/core/editing/edits';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import type { LatLng } from '@/types/geometry.types';

export const VertexEditor: React.FC<{ place: LatLng; index: number }> = ({ place, index }) => {
  const dispatch = useAppDispatch();
  const handleApply = (typed: LatLng): void => dispatch(editSheet(moveVertex(index, typed)));
  return <CoordinatesField place={place} onApply={handleApply} />;
};
