import { useEffect, useState } from 'react';

import { createSignal } from '@/core/signal';
import { containsViewport, expandViewport } from '@/core/stage/overscan';
import type { Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';

const OVERSCAN_MARGIN = 192;

/** Returns a viewport larger than `live`, which changes only when `live` moves out of it. */
export function useOverscanViewport(live: Signal<Viewport>): Signal<Viewport> {
  const [overscan] = useState(() => createSignal(expandViewport(live.get(), OVERSCAN_MARGIN)));
  useEffect(
    () =>
      live.subscribe(() => {
        if (containsViewport(overscan.get(), live.get())) return;
        overscan.set(expandViewport(live.get(), OVERSCAN_MARGIN));
      }),
    [live, overscan],
  );
  return overscan;
}
