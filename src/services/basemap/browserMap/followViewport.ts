import type { Map } from 'maplibre-gl';

import { poseOf } from '@/core/basemap/mapArea';
import { placementBetween, type Placement } from '@/core/stage/camera';
import type { Size, Viewport } from '@/types/geometry.types';
import type { BackdropProps } from '@/types/stage.types';

/** Points drawn beyond each side of the frame. The ground moves three times as fast in the loupe. */
const STAGE_MARGIN = 96;
const LOUPE_MARGIN = 192;
/** A pinch enlarges the drawn map by at most this factor before it is drawn again. */
const MAX_ENLARGEMENT = 2;

function stillCovers({ x, y, scale }: Placement, { width, height }: Size, margin: number): boolean {
  const spans = (shift: number, length: number): boolean =>
    shift <= margin * scale && shift + (length + margin) * scale >= length;
  return spans(x, width) && spans(y, height);
}

/**
 * Keeps a map on what `live` shows. Drawing on every frame would take most of a slow phone's time,
 * so a slightly larger picture slides until it runs out or the view settles. Returns the way to stop.
 */
export function followViewport(map: Map, { live, settled, inLoupe }: BackdropProps): () => void {
  const { style } = map.getContainer();
  const margin = inLoupe ? LOUPE_MARGIN : STAGE_MARGIN;
  style.margin = `${-margin}px`;
  style.transformOrigin = `${margin}px ${margin}px`;
  let drawn: Viewport | undefined;

  function draw(): void {
    const shown = live.get();
    if (shown.size !== drawn?.size) {
      style.width = `${shown.size.width + 2 * margin}px`;
      style.height = `${shown.size.height + 2 * margin}px`;
      map.resize();
    }
    drawn = shown;
    style.transform = '';
    map.jumpTo(poseOf(shown));
  }

  function slide(): void {
    const shown = live.get();
    if (shown.size !== drawn?.size) return draw();
    const placement = placementBetween(drawn, shown);
    const { x, y, scale } = placement;
    const isBlurred = inLoupe ? scale !== 1 : scale > MAX_ENLARGEMENT;
    if (isBlurred || !stillCovers(placement, shown.size, margin)) return draw();
    style.transform = `translate(${x}px, ${y}px) scale(${scale})`;
  }

  draw();
  const stops = [live.subscribe(slide), ...(inLoupe ? [] : [settled.subscribe(draw)])];
  return () => stops.forEach((stop) => stop());
}
