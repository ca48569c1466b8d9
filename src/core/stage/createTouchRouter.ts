import { distanceBetween, midpoint } from '@/core/geometry/vectors';
import type { Point } from '@/types/geometry.types';
import type { StageTouch, StageView } from '@/types/stage.types';

/** A finger that stays within this many points has tapped. */
export const TAP_SLOP = 6;

export interface Finger extends Point {
  id: number;
}

export type PressHandler = (point: Point) => StageTouch | null;

export interface TouchRouter {
  handlePressesWith(handler: PressHandler | undefined): void;
  down(fingers: Finger[]): void;
  move(fingers: Finger[]): void;
  up(fingers: Finger[]): void;
  cancel(): void;
}

/** One finger goes to the tool. Two move the view, and nothing is drawn until both have lifted. */
export function createTouchRouter(
  view: StageView,
  onCursor: (point: Point | undefined) => void,
): TouchRouter {
  let onPress: PressHandler | undefined;
  const held = new Map<number, Point>();
  let touch: StageTouch | null = null;
  let start: Point = { x: 0, y: 0 };

  const hold = (fingers: Finger[]): void =>
    fingers.forEach(({ id, x, y }) => held.set(id, { x, y }));

  function grip(): { at: Point; spread: number } {
    const [first, second = first] = [...held.values()];
    return { at: midpoint(first, second), spread: Math.max(1, distanceBetween(first, second)) };
  }

  function dropTouch(): void {
    touch?.cancel();
    touch = null;
    onCursor(undefined);
  }

  return {
    handlePressesWith(handler) {
      onPress = handler;
    },
    down(fingers) {
      hold(fingers);
      if (held.size > 1) return dropTouch();
      start = grip().at;
      touch = onPress?.(start) ?? null;
      if (touch && !touch.pans) onCursor(touch.move(start));
    },
    move(fingers) {
      if (held.size === 0) return;
      const before = grip();
      hold(fingers.filter(({ id }) => held.has(id)));
      const { at, spread } = grip();
      if (!touch) view.move({ from: before.at, to: at, zoom: spread / before.spread });
      else if (!touch.pans) onCursor(touch.move(at));
      else if (distanceBetween(start, at) > TAP_SLOP) {
        dropTouch();
        view.move({ from: start, to: at, zoom: 1 });
      }
    },
    up(fingers) {
      fingers.forEach(({ id }) => held.delete(id));
      const released = touch;
      touch = null;
      onCursor(undefined);
      released?.release({ x: fingers[0].x, y: fingers[0].y });
      if (held.size === 0) view.settle();
    },
    cancel() {
      held.clear();
      dropTouch();
      view.settle();
    },
  };
}
