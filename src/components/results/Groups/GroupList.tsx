import React from 'react';

import { MenuRow } from '@/components/shared/MenuRow';
import { counted } from '@/core/exchange/wording';
import { areaFigure, getLeadingValues } from '@/core/results/wording';
import { useNotation } from '@/hooks/useNotation';
import type { LayerGroup } from '@/types/drawing.types';
import type { GroupResult } from '@/types/figures.types';

import { ResultRow } from '../ResultRow';

interface GroupListProps {
  groups: GroupResult[];
  /** Null asks for a new group. */
  onEdit: (group: LayerGroup | null) => void;
}

export const GroupList: React.FC<GroupListProps> = ({ groups, onEdit }) => {
  const notation = useNotation();
  return (
    <>
      {groups.map(({ group, layerCount, net }) => (
        <ResultRow
          key={group.id}
          testID="results-group"
          title={group.name}
          subtitle={`Group of ${counted(layerCount, 'area')}`}
          values={getLeadingValues(areaFigure('Area', net, notation))}
          icon="edit"
          onPress={() => onEdit(group)}
        />
      ))}
      <MenuRow label="Group layers" icon="create-new-folder" onPress={() => onEdit(null)} />
    </>
  );
};
