import React from 'react';

import { ChoiceCard } from '@/components/pictures/ChoiceCard';
import { BLANK_GRID } from '@/core/survey/gridEdits';
import type { SheetDraft } from '@/types/drawing.types';

interface MeasurementsCardProps {
  disabled?: boolean;
  onChoose: (draft: SheetDraft) => void;
}

export const MeasurementsCard: React.FC<MeasurementsCardProps> = ({ disabled, onChoose }) => (
  <ChoiceCard
    label="Measurements"
    icon="grid-on"
    detail="Tape lengths or a deed"
    disabled={disabled}
    onPress={() => onChoose(BLANK_GRID)}
  />
);
