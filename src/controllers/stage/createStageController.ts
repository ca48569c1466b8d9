import { distanceBetween } from '@/core/geometry/vectors';
import { createSignal } from '@/core/signal';
import { TAP_SLOP } from '@/core/stage/createTouchRouter';
import type { Point } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';
import type { Pose, PressHandler, StageEvent, StageTouch, StageView } from '@/types/stage.types';

/** A touch that lasts longer is a drag, however short its travel. */
export const TAP_TIMEOUT_MS = 200;

export interface StageController {
  /** The point that the loupe shows, or undefined while it is hidden. */
  cursor: Signal<Point | undefined>;
  setPressHandler(handler: PressHandler | undefined): void;
  handleEvent(event: StageEvent): void;
}

interface ActiveTouch {
  handler: StageTouch;
  start: Point;
  latestPoint: Point;
  /** The positions that `handler` has not received yet. */
  pendingPoints: Point[];
  isTap: boolean;
  tapTimer?: ReturnType<typeof setTimeout>;
}

/**
 * Receives a stage's events on the JavaScript thread. Phones deliver every move, so this passes only
 * the latest one of each frame to the press handler's `StageTouch` or to `view`.
 */
export function createStageController(
  view: StageView,
  startPanning: (touchId: number) => void,
): StageController {
  const cursor = createSignal<Point | undefined>(undefined);
  let pressHandler: PressHandler | undefined;
  let touch: ActiveTouch | null = null;
  let pendingPose: Pose | null = null;
  let isFrameRequested = false;

  function isOnStage({ x, y }: Point): boolean {
    const { width, height } = view.live.get().size;
    return x >= 0 && x <= width && y >= 0 && y <= height;
  }

  const getReportedPoint = ({ handler, isTap, start, latestPoint }: ActiveTouch): Point =>
    handler.ignoresTapJitter && isTap ? start : latestPoint;

  function flushPose(): void {
    if (pendingPose) view.adoptPose(pendingPose);
    pendingPose = null;
  }

  function flushMoves(): void {
    if (!touch || touch.handler.pans || touch.pendingPoints.length === 0) return;
    if (touch.isTap && touch.handler.skipsTapPreview) return;
    const skippedPoints = touch.pendingPoints.slice(0, -1);
    touch.pendingPoints = [];
    if (isOnStage(touch.latestPoint)) {
      cursor.set(touch.handler.move(getReportedPoint(touch), skippedPoints));
    } else {
      touch.handler.cancel();
      cursor.set(undefined);
    }
  }

  function requestFrame(): void {
    if (isFrameRequested) return;
    isFrameRequested = true;
    requestAnimationFrame(() => {
      isFrameRequested = false;
      flushPose();
      flushMoves();
    });
  }

  function queuePointerPosition(point: Point): void {
    if (!touch) return;
    touch.latestPoint = point;
    touch.pendingPoints.push(point);
    if (distanceBetween(touch.start, point) > TAP_SLOP) touch.isTap = false;
  }

  function handleTapTimeout(): void {
    if (!touch?.isTap) return;
    touch.isTap = false;
    queuePointerPosition(touch.latestPoint);
    requestFrame();
  }

  function startTouch(start: Point, touchId: number): void {
    const handler = pressHandler?.(start);
    if (!handler || handler.pans) startPanning(touchId);
    if (!handler) return;
    touch = { handler, start, latestPoint: start, pendingPoints: [start], isTap: true };
    flushMoves();
    if (handler.ignoresTapJitter || handler.skipsTapPreview) {
      touch.tapTimer = setTimeout(handleTapTimeout, TAP_TIMEOUT_MS);
    }
  }

  function endTouch(): ActiveTouch | null {
    const endedTouch = touch;
    touch = null;
    clearTimeout(endedTouch?.tapTimer);
    cursor.set(undefined);
    return endedTouch;
  }

  function releaseTouch(point: Point): void {
    queuePointerPosition(point);
    const endedTouch = endTouch();
    if (!endedTouch) return;
    const { handler, isTap, pendingPoints } = endedTouch;
    // A fast pan can end before the UI thread has received `startPanning`.
    const isPan = handler.pans && !isTap;
    if (isPan || !isOnStage(point)) handler.cancel();
    else handler.release(getReportedPoint(endedTouch), pendingPoints.slice(0, -1));
  }

  function handleEvent(event: StageEvent): void {
    switch (event.type) {
      case 'press':
        return startTouch(event.point, event.touchId);
      case 'move':
        queuePointerPosition(event.point);
        return requestFrame();
      case 'release':
        return releaseTouch(event.point);
      case 'cancel':
        return endTouch()?.handler.cancel();
      case 'camera':
        pendingPose = event.pose;
        return requestFrame();
      case 'settle':
        flushPose();
        return view.settle();
    }
  }

  return {
    cursor,
    handleEvent,
    setPressHandler(handler) {
      pressHandler = handler;
    },
  };
}
