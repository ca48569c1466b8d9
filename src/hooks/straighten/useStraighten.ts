import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useEditState } from '@/contexts/EditorContext';
import { arrangeCorners } from '@/core/straighten/arrangeCorners';
import { refusalToCarry } from '@/core/straighten/carryLayer';
import { toOriginal } from '@/core/straighten/original';
import { planStraightening } from '@/core/straighten/planStraightening';
import { withOriginal, withStraightened } from '@/core/straighten/swapPicture';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import type { ImageSheet } from '@/types/drawing.types';
import type { Point, Size } from '@/types/geometry.types';
import type { RectangleEntry } from '@/types/scale.types';
import type { LengthUnit } from '@/types/units.types';

export interface Straightener {
  /** Corners in any order on the picture as shown, and sides in metres. True once it is applied. */
  straighten: (
    corners: readonly Point[],
    sides: Size & { unit: LengthUnit },
    entry: Omit<RectangleEntry, 'corners'>,
  ) => Promise<boolean>;
  restoreOriginal: () => void;
  cancel: () => void;
  isStraightened: boolean;
  /** From 0 to 1 while the picture is being warped. */
  progress: number | null;
  error: string | null;
}

/** For the open project, which must be on a picture. */
export function useStraighten(): Straightener {
  const { warpPicture, files, device } = useServices();
  const dispatch = useAppDispatch();
  const sheet = useEditState().sheet as ImageSheet;
  const { image, layers } = sheet;
  const [progress, setProgress] = useState<number | null>(null);
  const [error, setError] = useState<string | null>(null);
  const running = useRef<AbortController>(null);

  // A plan holds only for the picture and the shapes that it was made from.
  useEffect(() => () => running.current?.abort(), [image, layers]);

  const straighten: Straightener['straighten'] = async (corners, sides, entry) => {
    if (running.current) return false;
    const ring = arrangeCorners(corners, image, sides, entry.isSwapped);
    const plan = ring.ok ? planStraightening(sheet, ring.value, sides, sides.unit) : ring;
    setError(plan.ok ? null : plan.reason);
    if (!plan.ok) return false;

    const { signal } = (running.current = new AbortController());
    setProgress(0);
    try {
      const localUri = `${device.newId()}.jpeg`;
      const jpeg = await warpPicture(plan.value.warp, { signal, onProgress: setProgress });
      await files.write(localUri, jpeg);
      if (signal.aborted) return false;
      const scale = { ...plan.value.scale, rectangle: { ...entry, corners: plan.value.corners } };
      dispatch(editSheet(withStraightened({ warp: plan.value.warp, scale }, localUri)));
      return true;
    } catch {
      if (!signal.aborted)
        setError("Couldn't straighten the photo. Nothing was changed. Try again.");
      return false;
    } finally {
      running.current = null;
      setProgress(null);
    }
  };

  function restoreOriginal(): void {
    const refusal = refusalToCarry(layers, toOriginal(image));
    setError(refusal);
    if (!refusal) dispatch(editSheet(withOriginal));
  }

  return {
    straighten,
    restoreOriginal,
    cancel: () => running.current?.abort(),
    isStraightened: image.straightening !== null,
    progress,
    error,
  };
}
