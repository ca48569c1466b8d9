import { weakMapMemoize } from '@reduxjs/toolkit';

import { useServices } from '@/contexts/ServicesContext';
import { createPageDetail, type DetailState } from '@/controllers/pictures/createPageDetail';
import { useSignal } from '@/hooks/useSignal';
import type { Viewport } from '@/types/geometry.types';
import type { ImageSource } from '@/types/pictures.types';
import type { Signal } from '@/types/signal.types';

// A stage and its loupe follow the same view, so they share each picture.
const sharedDetail = weakMapMemoize(createPageDetail);

export function usePageDetail(
  image: ImageSource,
  settled: Signal<Viewport>,
): DetailState & { handleUnlocked: () => void } {
  const detail = sharedDetail(useServices(), image, settled);
  return { ...useSignal(detail), handleUnlocked: detail.resume };
}
