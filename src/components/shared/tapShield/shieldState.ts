import type { GestureResponderEvent, View } from 'react-native';

import { boxHolds } from '@/core/geometry/boxes';
import { createSignal } from '@/core/signal';
import type { Point, Size } from '@/types/geometry.types';

/** Between the double-tap intervals of Android (300 ms) and of desktop systems (500 ms). */
export const SHIELD_TIMEOUT_MS = 450;
/** In points. Under a button's size, so that the middle of a neighbouring button stays free. */
const SHIELD_SIZE = 40;

/** In window coordinates. */
export type ShieldFrame = Point & Size;

/** A rectangle above everything else that takes the second tap of a double tap. */
interface Shield extends ShieldFrame {
  onPress?: () => void;
}

interface RecentTap {
  /** Null for a touch that pressed no control, as on a stage. */
  controlId: string | null;
  point: Point;
  shield: Shield;
}

export const activeShield = createSignal<Shield | null>(null);

let recentTap: RecentTap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
let inputCount = 0;

export const pauseShieldTimer = (): void => clearTimeout(timer);

export function clearShield(): void {
  clearTimeout(timer);
  recentTap = null;
  activeShield.set(null);
}

export function restartShieldTimer(): void {
  clearTimeout(timer);
  timer = setTimeout(clearShield, SHIELD_TIMEOUT_MS);
}

function showShield(shield: Shield): void {
  activeShield.set(shield);
  restartShieldTimer();
}

/** Counts presses, submits and screen changes. A dialog that closes without one closed itself. */
export const getInputCount = (): number => inputCount;

export function recordInput(): void {
  inputCount++;
}

export function recordTap(controlId: string | null, point: Point, onSecondTap?: () => void): void {
  const [x, y] = [point.x - SHIELD_SIZE / 2, point.y - SHIELD_SIZE / 2];
  const shield = { x, y, width: SHIELD_SIZE, height: SHIELD_SIZE, onPress: onSecondTap };
  recentTap = { controlId, point, shield };
  activeShield.set(null);
  restartShieldTimer();
}

export const wasRecentlyTapped = (controlId: string): boolean => recentTap?.controlId === controlId;

/** Call it when something else may now lie under the last tap. */
export function shieldRecentTap(): void {
  if (recentTap) showShield(recentTap.shield);
}

/** Takes a tap that was already on its way to controls that vanished from `frame`. */
export function shieldFrame(frame: ShieldFrame): void {
  recentTap = null;
  showShield(frame);
}

const containsPoint = ({ x, y, width, height }: ShieldFrame, point: Point): boolean =>
  boxHolds({ minX: x, minY: y, maxX: x + width, maxY: y + height }, point);

/** For every touch in the app. One that is away from the last tap may begin the next double tap. */
export function recordTouchStart({ nativeEvent }: GestureResponderEvent): void {
  const { pageX: x, pageY: y } = nativeEvent.changedTouches[0];
  const frame = activeShield.get() ?? recentTap?.shield;
  if (!frame || !containsPoint(frame, { x, y })) recordTap(null, { x, y });
}

/** Shields the last touch if `control`, which has just mounted, lies under it. */
export function shieldNewControl(control: View | null): void {
  const tap = recentTap;
  if (!tap || activeShield.get()) return;
  control?.measure((_x, _y, width, height, x, y) => {
    if (tap === recentTap && containsPoint({ x, y, width, height }, tap.point)) shieldRecentTap();
  });
}

export function recordScreenChange(): void {
  recordInput();
  activeShield.set(null);
  shieldRecentTap();
}
