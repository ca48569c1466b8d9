import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { useEditState } from '@/contexts/EditorContext';
import { focusedLayer } from '@/core/drawing/editState';

interface LayerScroll<Item> {
  focusedId: string;
  listProps: Pick<
    FlatListProps<Item>,
    'data' | 'getItemLayout' | 'onLayout' | 'onContentSizeChange' | 'onTouchStart'
  > & { ref: React.Ref<FlatList<Item>> };
  /** Focuses a layer without scrolling. */
  handleSelect: (layerId: string) => void;
}

/**
 * Scrolls a list to a layer that was focused elsewhere. After a touch on the list it stays put, so
 * that a second tap lands on the same control. Memoise `getLength`.
 */
export function useLayerScroll<Item extends { id: string }>(
  items: Item[],
  getLength: (item: Item) => number,
  onSelect: (layerId: string) => void,
  viewPosition: number,
): LayerScroll<Item> {
  const { id: focusedId, name: focusedName } = focusedLayer(useEditState());
  const listRef = useRef<FlatList<Item>>(null);
  const focusedIdAtTouch = useRef<string | null>(null);
  const previousFocusedId = useRef(focusedId);

  const offsets = useMemo(() => {
    const sums = [0];
    items.forEach((item, index) => sums.push(sums[index] + getLength(item)));
    return sums;
  }, [items, getLength]);

  function scrollToFocusedLayer(): void {
    if (focusedIdAtTouch.current === focusedId) return;
    focusedIdAtTouch.current = null;
    const index = items.findIndex(({ id }) => id === focusedId);
    if (index >= 0) listRef.current?.scrollToIndex({ index, viewPosition, animated: false });
  }
  const handleFocusChange = useEffectEvent(() => {
    const isRenamed = previousFocusedId.current === focusedId;
    if (isRenamed) focusedIdAtTouch.current = null;
    previousFocusedId.current = focusedId;
    scrollToFocusedLayer();
  });
  useEffect(() => handleFocusChange(), [focusedId, focusedName]);

  const handleSelect = useCallback(
    (layerId: string) => {
      focusedIdAtTouch.current = layerId;
      onSelect(layerId);
    },
    [onSelect],
  );

  return {
    focusedId,
    handleSelect,
    listProps: {
      ref: listRef,
      data: items,
      getItemLayout: (_, index) => ({
        index,
        offset: offsets[index],
        length: offsets[index + 1] - offsets[index],
      }),
      onLayout: scrollToFocusedLayer,
      onContentSizeChange: scrollToFocusedLayer,
      onTouchStart() {
        focusedIdAtTouch.current = focusedId;
      },
    },
  };
}
