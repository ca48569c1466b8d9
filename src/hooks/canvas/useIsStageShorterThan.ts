import { useCanvas } from '@/contexts/CanvasContext';
import { useSignalPart } from '@/hooks/useSignal';

/** `minHeight` is in screen points. A stage that is not yet measured counts as shorter. */
export const useIsStageShorterThan = (minHeight: number): boolean =>
  useSignalPart(useCanvas().view.settled, ({ size }) => size.height < minHeight);
