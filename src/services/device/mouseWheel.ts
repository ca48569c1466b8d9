import type { Point } from '@/types/geometry.types';

const PIXELS_PER_DOUBLING = 300;
/** A trackpad's pinch arrives as much smaller turns of the wheel, with Ctrl held. */
const PINCH_GAIN = 4;

export function onWheel(view: unknown, listener: (point: Point, zoom: number) => void): void {
  const element = view as HTMLElement;
  element.onwheel = (event) => {
    event.preventDefault();
    const turn = event.deltaY * (event.ctrlKey ? PINCH_GAIN : 1);
    listener({ x: event.offsetX, y: event.offsetY }, 2 ** (-turn / PIXELS_PER_DOUBLING));
  };
}
