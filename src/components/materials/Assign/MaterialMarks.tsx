import React from 'react';
import { Path } from 'react-native-svg';

import { Line } from '@/components/stage/Line';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState } from '@/contexts/EditorContext';
import { getMaterialPaths } from '@/core/materials/getMaterialPaths';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSignal } from '@/hooks/useSignal';
import { selectActiveMaterial } from '@/store/editor/editorSelectors';
import { palette } from '@/theme';
import type { Material } from '@/types/materials.types';

const FILL_OPACITY = 0.55;
/** In screen points. The navy casing keeps a line visible on any picture. */
const WIDTHS = { casing: 7, line: 3 };

const ActiveMaterialMarks: React.FC<{ material: Material }> = ({ material }) => {
  const viewport = useSignal(useCanvas().view.settled);
  const { fills, included, omitted } = getMaterialPaths(useEditState().sheet, material, viewport);
  return (
    <>
      {fills.map((path, index) => (
        <Path
          key={index}
          d={path}
          fill={palette.navy}
          fillOpacity={FILL_OPACITY}
          fillRule="evenodd"
        />
      ))}
      <Line path={included} color={palette.navy} width={WIDTHS.casing} />
      <Line path={included} color={palette.action} width={WIDTHS.line} />
      <Line path={omitted} color={palette.white} width={WIDTHS.line + 1} />
      <Line path={omitted} color={palette.errorOnPaper} width={WIDTHS.line} dashed />
    </>
  );
};

/** Highlights what the active material covers, and dashes the sides that it leaves out. */
export const MaterialMarks: React.FC = () => {
  const material = useAppSelector(selectActiveMaterial);
  return material && <ActiveMaterialMarks material={material} />;
};
