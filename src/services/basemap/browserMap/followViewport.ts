import type { Map } from 'maplibre-gl';

import { poseOf } from '@/core/basemap/mapArea';
import { placementBetween } from '@/core/stage/camera';
import { createViewport } from '@/core/surfaces/viewport';
import type { Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';

const widened = ({ surface, camera, size }: Viewport, margin: number): Viewport =>
  createViewport(surface, camera, {
    width: size.width + 2 * margin,
    height: size.height + 2 * margin,
  });

/**
 * Keeps a map on what `live` shows. The map is drawn `margin` points wider on each side, and slides
 * without drawing for as long as that covers the frame. Returns the way to stop.
 */
export function followViewport(map: Map, live: Signal<Viewport>, margin: number): () => void {
  const { style } = map.getContainer();
  let drawn: Viewport | undefined;

  function draw(shown: Viewport): void {
    if (shown.size !== drawn?.size) {
      const { width, height } = widened(shown, margin).size;
      Object.assign(style, { width: `${width}px`, height: `${height}px`, margin: `${-margin}px` });
      map.resize();
    }
    drawn = shown;
    style.transform = '';
    map.jumpTo(poseOf(shown));
  }

  function follow(): void {
    const shown = live.get();
    if (shown.size !== drawn?.size) return draw(shown);
    const { x, y, scale } = placementBetween(drawn, shown);
    if (scale !== 1 || Math.max(Math.abs(x), Math.abs(y)) > margin) return draw(shown);
    style.transform = `translate(${x}px, ${y}px)`;
  }

  follow();
  return live.subscribe(follow);
}
