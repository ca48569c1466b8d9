import { haversine } from '@/core/geometry/sphere';
import { createMapView } from '@/core/stage/createStageView';
import { getMapView } from '@/core/stage/sheetView';
import type { FoundPlace } from '@/types/basemap.types';
import type { MapSheetSource } from '@/types/drawing.types';
import type { Camera, LatLng } from '@/types/geometry.types';
import type { StageView } from '@/types/stage.types';

const WHOLE_WORLD: Camera = { center: { lat: 30, lng: 0 }, scale: 1 };
/** A phone then shows a house with its garden and its neighbours. */
const GARDEN_SCALE = 2 ** 18;
/** A view that was moved farther than this is no longer of the address that was found. */
const SAME_PLACE_METRES = 2000;

export const cameraOver = ({ lat, lng }: LatLng): Camera => ({
  center: { lat, lng },
  scale: GARDEN_SCALE,
});

/** Unlike the Canvas, it keeps its centre when the keyboard comes and goes. */
export function createSearchView(): StageView {
  const view = createMapView(WHOLE_WORLD);
  return {
    ...view,
    resize(size) {
      const { camera } = view.live.get();
      view.resize(size);
      view.jumpTo(camera);
    },
  };
}

export function createMapSource(camera: Camera, place: FoundPlace | null): MapSheetSource {
  const isNear = place !== null && haversine(place, camera.center as LatLng) <= SAME_PLACE_METRES;
  const { query, formattedAddress } = isNear ? place : { query: '', formattedAddress: null };
  return { source: 'map', map: { ...getMapView(camera), query, formattedAddress } };
}
