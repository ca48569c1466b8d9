import { useCanvas } from '@/contexts/CanvasContext';
import type { Outliner } from '@/types/outliner.types';

/** The one outliner that a Canvas's stage and its controls share. */
export const useOutliner = (): Outliner => useCanvas().outliner;
