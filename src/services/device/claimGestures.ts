import type { Point } from '@/types/geometry.types';

const PIXELS_PER_DOUBLING = 300;
/** A trackpad's pinch arrives as much smaller turns of the wheel, with Ctrl held. */
const PINCH_GAIN = 4;

export function claimGestures(view: unknown, onZoom: (point: Point, zoom: number) => void): void {
  const element = view as HTMLElement;
  // Chromium takes a quick stroke for a fling, and then swallows the next tap to stop it.
  element.addEventListener('touchstart', (event) => event.cancelable && event.preventDefault());
  // React, the responder system and the screen's gesture would each process every move.
  for (const type of ['pointermove', 'touchmove']) {
    element.addEventListener(type, (event) => event.stopPropagation(), { passive: true });
  }
  // Otherwise the button that was pressed last would still take Enter.
  element.onpointerdown = () => (document.activeElement as HTMLElement | null)?.blur();
  // Chromium retargets a touch to a nearby button unless the touched element handles clicks too.
  element.onclick = () => undefined;
  element.onwheel = (event) => {
    event.preventDefault();
    const turn = event.deltaY * (event.ctrlKey ? PINCH_GAIN : 1);
    onZoom({ x: event.offsetX, y: event.offsetY }, 2 ** (-turn / PIXELS_PER_DOUBLING));
  };
}
