import type { Point } from '@/types/geometry.types';
import type { CameraLimits, CameraMove, Pose, StageEvent } from '@/types/stage.types';

import { movePose } from './camera';

/** The maximum travel of a tap, in screen points. */
export const TAP_SLOP = 6;

export interface Pointer extends Point {
  id: number;
}

export interface RouterState {
  /** What receives the pointers' movement. */
  target: 'tool' | 'camera' | 'none';
  pointers: Pointer[];
  start: Point;
  touchId: number;
}

export const INITIAL_ROUTER_STATE: RouterState = {
  target: 'none',
  pointers: [],
  start: { x: 0, y: 0 },
  touchId: 0,
};

/** A Reanimated shared value. Worklets copy every other variable that they capture. */
interface Shared<Value> {
  get(): Value;
  set(value: Value): void;
}

export interface TouchRouterOptions {
  state: Shared<RouterState>;
  pose: Shared<Pose>;
  /** Receives the position of the pointer that uses the tool. */
  toolPointer: Shared<Point>;
  /** The `touchId` of the last touch that the tool has handed back to the camera. */
  panningTouchId: Shared<number | null>;
  isMultiTouch: Shared<boolean>;
  limits: Shared<CameraLimits>;
  emit: (event: StageEvent) => void;
}

export interface TouchRouter {
  handleDown: (changedPointers: Pointer[]) => void;
  handleMove: (changedPointers: Pointer[]) => void;
  handleUp: (changedPointers: Pointer[]) => void;
  handleCancel: () => void;
}

function getCameraMove(before: Pointer[], after: Pointer[]): CameraMove {
  'worklet';
  const [from, to] = [before, after].map(([first, second = first]) => ({
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    span: Math.max(1, Math.hypot(second.x - first.x, second.y - first.y)),
  }));
  return { from, to, zoom: to.span / from.span };
}

function excludePointers(pointers: Pointer[], excluded: Pointer[]): Pointer[] {
  'worklet';
  return pointers.filter((pointer) => !excluded.some(({ id }) => id === pointer.id));
}

/**
 * Returns worklets that run on the UI thread. One pointer goes to the tool. Two move the camera,
 * and the tool receives nothing more until all have lifted.
 */
export function createTouchRouter(options: TouchRouterOptions): TouchRouter {
  const { state, pose, toolPointer, panningTouchId, isMultiTouch, limits, emit } = options;

  function moveCamera(move: CameraMove): void {
    'worklet';
    pose.set(movePose(pose.get(), move, limits.get()));
    emit({ type: 'camera', pose: pose.get() });
  }

  function setTarget(target: RouterState['target']): void {
    'worklet';
    if (state.get().target === 'tool') emit({ type: 'cancel' });
    state.set({ ...state.get(), target });
  }

  function handleDown(changedPointers: Pointer[]): void {
    'worklet';
    const pointers = [
      ...excludePointers(state.get().pointers, changedPointers),
      ...changedPointers,
    ];
    if (pointers.length > 1) {
      state.set({ ...state.get(), pointers });
      setTarget('camera');
      return;
    }
    const start = { x: pointers[0].x, y: pointers[0].y };
    const touchId = state.get().touchId + 1;
    state.set({ target: 'tool', pointers, start, touchId });
    toolPointer.set(start);
    emit({ type: 'press', point: start, touchId });
  }

  function handleMove(changedPointers: Pointer[]): void {
    'worklet';
    const { target, start, touchId, pointers: previousPointers } = state.get();
    const pointers = previousPointers.map(
      (pointer) => changedPointers.find(({ id }) => id === pointer.id) ?? pointer,
    );
    state.set({ target, pointers, start, touchId });
    if (target === 'camera') moveCamera(getCameraMove(previousPointers, pointers));
    if (target !== 'tool') return;

    const point = { x: pointers[0].x, y: pointers[0].y };
    if (isMultiTouch.get()) {
      setTarget('none');
    } else if (panningTouchId.get() !== touchId) {
      toolPointer.set(point);
      emit({ type: 'move', point });
    } else if (Math.hypot(point.x - start.x, point.y - start.y) > TAP_SLOP) {
      setTarget('camera');
      moveCamera({ from: start, to: point, zoom: 1 });
    }
  }

  function handleCancel(): void {
    'worklet';
    setTarget('none');
    state.set({ ...state.get(), pointers: [] });
    emit({ type: 'settle' });
  }

  function handleUp(changedPointers: Pointer[]): void {
    'worklet';
    const { target } = state.get();
    const pointers = excludePointers(state.get().pointers, changedPointers);
    state.set({ ...state.get(), pointers, target: pointers.length > 0 ? target : 'none' });
    if (pointers.length > 0) return;

    const [{ x, y }] = changedPointers;
    if (target !== 'tool') emit({ type: 'settle' });
    else if (isMultiTouch.get()) emit({ type: 'cancel' });
    else emit({ type: 'release', point: { x, y } });
  }

  return { handleDown, handleMove, handleUp, handleCancel };
}
