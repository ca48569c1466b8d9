import { mergeBoxes } from '@/core/geometry/boxes';
import { getLayerBounds } from '@/core/geometry/layerBounds';
import { getImageSurface, getMapSurface } from '@/core/surfaces/getSurface';
import type { ImageSheet, Layer, MapSource, Sheet } from '@/types/drawing.types';
import type { Box, Camera, LatLng, Size, Surface } from '@/types/geometry.types';
import type { StoredPicture } from '@/types/pictures.types';
import type { CameraLimits, StageView } from '@/types/stage.types';

import { fitCameraToBox, getImageLimits, getPictureBox, MAP_LIMITS } from './camera';
import { createMapView, createStageView } from './createStageView';
import { GRID_LIMITS, INITIAL_GRID_CAMERA } from './gridView';

/** Close enough for a flower bed, and what a single point is shown at. */
const CLOSEST_FIT = 2 ** 20;
/** The screen points that length labels take above and to the left of a shape. */
const LABEL_MARGIN = 26;
/** Leaves room for labels and the right rail, as a grid has no picture margin. */
const GRID_FILL_RATIO = 0.8;

export const getPictureSize = ({ widthPx, heightPx }: StoredPicture): Size => ({
  width: widthPx,
  height: heightPx,
});

const getMapCamera = ({ centerLat, centerLng, zoom }: MapSource): Camera => ({
  center: { lat: centerLat, lng: centerLng },
  scale: 2 ** zoom,
});

export function getMapView({
  center,
  scale,
}: Camera): Pick<MapSource, 'centerLat' | 'centerLng' | 'zoom'> {
  const { lat, lng } = center as LatLng;
  return { centerLat: lat, centerLng: lng, zoom: Math.log2(scale) };
}

/** Returns the camera that fits `layers` with their length labels, and `otherBoxes` as they are. */
function fitLayers(surface: Surface, layers: Layer[], otherBoxes: Box[], size: Size): Camera {
  const box = mergeBoxes(layers.map((layer) => getLayerBounds(surface, layer)));
  const { scale } = fitCameraToBox(surface, mergeBoxes([box, ...otherBoxes]), size);
  const margin = LABEL_MARGIN / scale;
  const labelledBox = { ...box, minX: box.minX - margin, minY: box.minY - margin };
  return fitCameraToBox(surface, mergeBoxes([labelledBox, ...otherBoxes]), size);
}

const getVisibleLayers = ({ layers }: Sheet): Layer[] => layers.filter(({ visible }) => visible);

function fitImageSheet(sheet: ImageSheet, size: Size): Camera {
  const pictureBox = getPictureBox(getPictureSize(sheet.image));
  return fitLayers(getImageSurface(null), getVisibleLayers(sheet), [pictureBox], size);
}

function fitGridSheet(sheet: Sheet, size: Size): Camera {
  const layers = getVisibleLayers(sheet).filter(({ segments }) => segments.length > 0);
  if (layers.length === 0) return INITIAL_GRID_CAMERA;
  const { center, scale } = fitLayers(getImageSurface(null), layers, [], size);
  return { center, scale: scale * GRID_FILL_RATIO };
}

/** On an image, the camera ranges over the picture and any shapes beyond it. */
export function getSheetLimits(sheet: Sheet): CameraLimits {
  if (sheet.source === 'map') return MAP_LIMITS;
  if (sheet.source === 'grid') return GRID_LIMITS;
  const layerBoxes = sheet.layers.map((layer) => getLayerBounds(getImageSurface(null), layer));
  return getImageLimits(mergeBoxes([getPictureBox(getPictureSize(sheet.image)), ...layerBoxes]));
}

const fitPlanarSheet = (sheet: Sheet, size: Size): Camera =>
  sheet.source === 'image' ? fitImageSheet(sheet, size) : fitGridSheet(sheet, size);

export const createSheetView = (sheet: Sheet): StageView =>
  sheet.source === 'map'
    ? createMapView(getMapCamera(sheet.map))
    : createStageView(getSheetLimits(sheet), (size) => fitPlanarSheet(sheet, size));

/** The camera that shows these map layers, or null if they hold no vertex. */
export function fitCameraToLayers(layers: readonly Layer[], size: Size): Camera | null {
  const drawn = layers.filter(({ vertices }) => vertices.length > 0);
  if (drawn.length === 0) return null;
  const surface = getMapSurface((drawn[0].vertices[0] as LatLng).lng);
  const { center, scale } = fitLayers(surface, drawn, [], size);
  return { center, scale: Math.min(scale, CLOSEST_FIT) };
}

/** Returns the camera that shows `sheet`'s picture and visible layers, or null for an empty map. */
export const fitCameraToSheet = (sheet: Sheet, size: Size): Camera | null =>
  sheet.source === 'map'
    ? fitCameraToLayers(getVisibleLayers(sheet), size)
    : fitPlanarSheet(sheet, size);
