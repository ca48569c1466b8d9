import { useRef } from 'react';

import { useCanvas } from '@/contexts/CanvasContext';
import { useServices } from '@/contexts/ServicesContext';
import { haversine } from '@/core/geometry/sphere';
import { cameraShowing } from '@/core/position/cameraShowing';
import { judgeFix } from '@/core/position/judgeFix';
import { recordFix } from '@/core/position/recordFix';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editSheet } from '@/store/editor/editProject';
import type { Fix } from '@/types/basemap.types';

import { useFixRequest, type FixRequest } from './useFixRequest';

/** Two recordings within both limits are a double tap, between which the fix has only drifted. */
const REPEAT_LIMITS = { milliseconds: 450, metres: 2 } as const;

interface Recording {
  fix: Fix;
  timeMs: number;
}

const isRepeat = (previous: Recording, next: Recording): boolean =>
  next.timeMs - previous.timeMs <= REPEAT_LIMITS.milliseconds &&
  haversine(previous.fix, next.fix) <= REPEAT_LIMITS.metres;

/** Records the place where the user stands as the next corner. */
export function usePositionCapture(): FixRequest {
  const dispatch = useAppDispatch();
  const { view } = useCanvas();
  const { hapticTick, now } = useServices().device;
  const lastRecording = useRef<Recording>(null);

  function addCorner(fix: Fix): void {
    const recording = { fix, timeMs: now().getTime() };
    if (lastRecording.current && isRepeat(lastRecording.current, recording)) return;
    lastRecording.current = recording;
    dispatch(editSheet(recordFix(fix)));
    view.jumpTo(cameraShowing({ lat: fix.lat, lng: fix.lng }, view.live.get()));
    hapticTick();
  }

  return useFixRequest(addCorner, {
    isGoodEnough: (fix) => judgeFix(fix, now()) === 'good',
    expiresWithoutSignal: true,
  });
}
