import { boxAround } from '@/core/geometry/boxes';
import { traceLayer } from '@/core/geometry/sampling';
import { mapSurfaceAround } from '@/core/surfaces/getSurface';
import type { Layer, MapSource, Sheet } from '@/types/drawing.types';
import type { Camera, LatLng, Size } from '@/types/geometry.types';
import type { StoredPicture } from '@/types/pictures.types';
import type { StageView } from '@/types/stage.types';

import { fitCameraToBox } from './camera';
import { createMapView, createPictureView, wholePicture } from './createStageView';

/** Close enough for a flower bed, and what a single point is shown at. */
const CLOSEST_FIT = 2 ** 20;

export const sizeOfPicture = ({ widthPx, heightPx }: StoredPicture): Size => ({
  width: widthPx,
  height: heightPx,
});

const getMapCamera = ({ centerLat, centerLng, zoom }: MapSource): Camera => ({
  center: { lat: centerLat, lng: centerLng },
  scale: 2 ** zoom,
});

export function mapViewOf({
  center,
  scale,
}: Camera): Pick<MapSource, 'centerLat' | 'centerLng' | 'zoom'> {
  const { lat, lng } = center as LatLng;
  return { centerLat: lat, centerLng: lng, zoom: Math.log2(scale) };
}

export const createSheetView = (sheet: Sheet): StageView =>
  sheet.source === 'image'
    ? createPictureView(sizeOfPicture(sheet.image))
    : createMapView(getMapCamera(sheet.map));

/** The camera that shows these map layers, or null if they hold no vertex. */
export function cameraAroundLayers(layers: readonly Layer[], size: Size): Camera | null {
  const drawn = layers.filter(({ vertices }) => vertices.length > 0);
  if (drawn.length === 0) return null;
  const surface = mapSurfaceAround((drawn[0].vertices[0] as LatLng).lng);
  const box = boxAround(drawn.flatMap((layer) => traceLayer(surface, layer)).map(surface.toPlane));
  const { center, scale } = fitCameraToBox(surface, box, size);
  return { center, scale: Math.min(scale, CLOSEST_FIT) };
}

export const cameraFitting = (sheet: Sheet, size: Size): Camera | null =>
  sheet.source === 'image'
    ? wholePicture(sizeOfPicture(sheet.image), size)
    : cameraAroundLayers(
        sheet.layers.filter(({ visible }) => visible),
        size,
      );
