import React from 'react';

import { AlertText } from '@/components/shared/AlertText';
import { Tile } from '@/components/shared/Tile';
import type { Conflict } from '@/hooks/measurements/useApplyMeasurement';
import { palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';

interface ConflictNoticeProps {
  conflict: Conflict;
  onCorrect: (layer: Layer) => void;
}

export const ConflictNotice: React.FC<ConflictNoticeProps> = ({ conflict, onCorrect }) => {
  const { reason, correction, isWithinError } = conflict;
  return (
    <>
      <AlertText
        message={reason}
        variant="secondary"
        color={isWithinError ? palette.successOnNavy : palette.errorOnNavy}
      />
      {correction && <Tile label={correction.label} onPress={() => onCorrect(correction.layer)} />}
    </>
  );
};
