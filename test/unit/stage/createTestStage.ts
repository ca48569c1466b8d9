import { createStageController } from '@/controllers/stage/createStageController';
import { createSignal } from '@/core/signal';
import { getPose } from '@/core/stage/camera';
import { createTouchRouter, INITIAL_ROUTER_STATE } from '@/core/stage/createTouchRouter';

const FRAME_MS = 16;

jest.useFakeTimers();
globalThis.requestAnimationFrame = (callback) => Number(setTimeout(callback, FRAME_MS));

export const advanceFrame = () => jest.advanceTimersByTime(FRAME_MS);

/** Wires the touch router to the stage controller as `useStageGesture` does, on one thread. */
export function createTestStage(view, pressHandler) {
  const panningTouchId = createSignal(null);
  const isMultiTouch = createSignal(false);
  const pose = createSignal(getPose(view.requested.get()));
  view.requested.subscribe(() => pose.set(getPose(view.requested.get())));
  const controller = createStageController(view, panningTouchId.set);
  controller.setPressHandler(pressHandler);

  function emit(event) {
    controller.handleEvent(event);
  }
  const router = createTouchRouter({
    state: createSignal(INITIAL_ROUTER_STATE),
    toolPointer: createSignal({ x: 0, y: 0 }),
    limits: view.limits,
    pose,
    panningTouchId,
    isMultiTouch,
    emit,
  });
  return {
    router,
    emit,
    pose,
    panningTouchId,
    isMultiTouch,
    down: (x, y, id = 0) => router.handleDown([{ id, x, y }]),
    move: (x, y, id = 0) => router.handleMove([{ id, x, y }]),
    up: (x, y, id = 0) => router.handleUp([{ id, x, y }]),
  };
}
