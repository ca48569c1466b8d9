import React, { useMemo } from 'react';

import { AppText } from '@/components/shared/AppText';
import { LongTileChoice } from '@/components/shared/LongTileChoice';
import { useEditState } from '@/contexts/EditorContext';
import { areasAround } from '@/core/drawing/areasAround';
import type { Layer } from '@/types/drawing.types';

interface CutFromChoiceProps {
  cutout: Layer;
  value: string | null;
  onChange: (cutFromId: string | null) => void;
}

export const CutFromChoice: React.FC<CutFromChoiceProps> = ({ cutout, value, onChange }) => {
  const { sheet } = useEditState();
  const areas = useMemo(() => areasAround(cutout, sheet), [cutout, sheet]);
  return (
    <>
      <AppText variant="secondary">Comes off</AppText>
      <LongTileChoice
        label="Comes off"
        options={[null, ...areas]}
        value={areas.find(({ id }) => id === value) ?? null}
        nameOf={(area) => area?.name ?? 'Every layer'}
        onChange={(area) => onChange(area?.id ?? null)}
      />
    </>
  );
};
