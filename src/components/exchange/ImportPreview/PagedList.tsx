import React, { useState } from 'react';

import { Tile } from '@/components/shared/Tile';
import { counted } from '@/core/exchange/wording';

const PAGE_SIZE = 50;

interface PagedListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** What one item is called, such as "shape". */
  noun: string;
  renderItem: (item: Item) => React.ReactElement;
}

/** A file may hold thousands of shapes, and a dialog's scroll view renders all of its children. */
export function PagedList<Item>({
  items,
  initialCount,
  noun,
  renderItem,
}: PagedListProps<Item>): React.ReactElement {
  const [shownCount, setShownCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - shownCount);
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {nextCount > 0 && (
        <Tile
          label={`Show ${counted(nextCount, `more ${noun}`)}`}
          icon="expand-more"
          onPress={() => setShownCount(shownCount + nextCount)}
        />
      )}
    </>
  );
}
