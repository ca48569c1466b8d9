import React, { useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { GestureResponderHandlers } from 'react-native';

import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { listLayerItems } from '@/core/drawing/listLayerItems';
import type { LayerActions } from '@/hooks/canvas/useLayerActions';
import type { Layer } from '@/types/drawing.types';

import { BulkActions } from './BulkActions';
import { LayerBar } from './LayerBar';
import { LayerRows } from './LayerRows';
import { LayerSearch } from './LayerSearch';

const NO_IDS: ReadonlySet<string> = new Set();

interface LayerListProps {
  width: number;
  actions: LayerActions;
  /** The buttons before and after the search field. */
  leading: React.ReactNode;
  trailing: React.ReactNode;
  barHandlers?: GestureResponderHandlers;
  onEdit: () => void;
  onSearchFocusChange: (isFocused: boolean) => void;
}

/** The active sheet's layers by group, with search and multi-select. */
export const LayerList: React.FC<LayerListProps> = ({
  width,
  actions,
  leading,
  trailing,
  barHandlers,
  onEdit,
  onSearchFocusChange,
}) => {
  const { layers } = useEditState().sheet;
  const { groups } = useOpenProject();
  const [query, setQuery] = useState('');
  const [checkedIds, setCheckedIds] = useState(NO_IDS);
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () => listLayerItems(layers, groups, deferredQuery),
    [layers, groups, deferredQuery],
  );
  const checkedLayers = checkedIds.size > 0 ? layers.filter(({ id }) => checkedIds.has(id)) : [];

  const handleCheck = useCallback((changedLayers: Layer[], isChecked: boolean) => {
    setCheckedIds((previous) => {
      const next = new Set(previous);
      changedLayers.forEach(({ id }) => (isChecked ? next.add(id) : next.delete(id)));
      return next;
    });
  }, []);

  return (
    <>
      <LayerBar {...barHandlers}>
        {checkedLayers.length > 0 ? (
          <BulkActions layers={checkedLayers} onClear={() => setCheckedIds(NO_IDS)} />
        ) : (
          <>
            {leading}
            <LayerSearch query={query} onChange={setQuery} onFocusChange={onSearchFocusChange} />
            {trailing}
          </>
        )}
      </LayerBar>
      <LayerRows
        items={items}
        width={width}
        checkedIds={checkedIds}
        actions={actions}
        onCheck={handleCheck}
        onEdit={onEdit}
      />
    </>
  );
};
