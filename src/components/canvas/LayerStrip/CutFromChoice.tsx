import React, { useMemo } from 'react';

import { AppText } from '@/components/shared/AppText';
import { TileChoice } from '@/components/shared/TileChoice';
import { useWork } from '@/contexts/WorkContext';
import { areasAround } from '@/core/drawing/areasAround';
import type { Layer } from '@/types/drawing.types';

interface CutFromChoiceProps {
  cutout: Layer;
  value: string | null;
  onChange: (cutFromId: string | null) => void;
}

export const CutFromChoice: React.FC<CutFromChoiceProps> = ({ cutout, value, onChange }) => {
  const { project } = useWork();
  const areas = useMemo(() => areasAround(cutout, project), [cutout, project]);
  return (
    <>
      <AppText variant="secondary">Comes off</AppText>
      <TileChoice
        label="Comes off"
        options={[null, ...areas]}
        value={areas.find(({ id }) => id === value) ?? null}
        nameOf={(area) => area?.name ?? 'Every layer'}
        onChange={(area) => onChange(area?.id ?? null)}
      />
    </>
  );
};
