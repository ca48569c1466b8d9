import type { Feature, MultiPoint, Position } from 'geojson';

import { traceLayer } from '@/core/geometry/sampling';
import { longitudeNear } from '@/core/geometry/sphere';
import { distanceBetween } from '@/core/geometry/vectors';
import { groupRingsInSteps } from '@/core/measure/netOutlines';
import { outlineOf } from '@/core/measure/outline';
import { fillRing } from '@/core/measure/regions';
import { getOrCompute } from '@/core/measure/getOrCompute';
import { SPHERE_SPACE } from '@/core/measure/sphereSpace';
import { runSteps } from '@/core/tasks';
import { MIN_MARKER_SPACING } from '@/core/stage/outlineRuns';
import type { Layer } from '@/types/drawing.types';
import type { LatLng, Surface } from '@/types/geometry.types';

const described = new WeakMap<Layer, Feature[]>();

/** Longitudes run on past ±180°, or MapLibre would draw an edge the long way round. */
function lineThrough(places: LatLng[], closed: boolean): Position[] {
  let { lng } = places[0];
  return (closed ? [...places, places[0]] : places).map((place) => {
    lng = longitudeNear(place.lng, lng);
    return [lng, place.lat];
  });
}

function describeOutline(surface: Surface, layer: Layer): Feature[] {
  const feature = (look: string, geometry: Feature['geometry']): Feature => ({
    type: 'Feature',
    properties: { color: layer.color, look },
    geometry,
  });
  const line = lineThrough(traceLayer(surface, layer) as LatLng[], layer.closed);
  const unfilled = feature('line', { type: 'LineString', coordinates: line });
  // A ring around a pole ends a whole turn from its start, and encloses nothing on a flat map.
  if (!layer.closed || line[0][0] !== line[line.length - 1][0]) return [unfilled];

  const { region, crossings, checked } = outlineOf(surface, layer);
  if (!region || !checked) return [unfilled];
  const filling = layer.role === 'cutout' ? 'hatch' : 'tint';
  if (crossings.length === 0) return [feature(filling, { type: 'Polygon', coordinates: [line] })];
  // MapLibre fills a ring that crosses itself wrongly, and drops one whose lobes cancel out.
  const lobes = fillRing(SPHERE_SPACE, checked.ring);
  const coordinates = (lobes ? runSteps(groupRingsInSteps(SPHERE_SPACE, lobes)) : []).map((rings) =>
    rings.map((ring) => lineThrough(ring as LatLng[], true)),
  );
  return [unfilled, feature(filling, { type: 'MultiPolygon', coordinates })];
}

/** For a layer with at least one segment. */
export const outlineFeatures = (surface: Surface, layer: Layer): Feature[] =>
  getOrCompute(described, layer, () => describeOutline(surface, layer));

/** Returns `layer`'s vertices, grouped by the lowest zoom that shows each size of marker. */
export function createVertexFeatures(surface: Surface, layer: Layer): Feature<MultiPoint>[] {
  const points = layer.vertices.map(surface.toPlane);
  const lengths = layer.segments.map((_, index) =>
    distanceBetween(points[index], points[(index + 1) % points.length]),
  );
  const groups = new Map<number, Position[]>();
  (layer.vertices as LatLng[]).forEach(({ lat, lng }, index) => {
    const previousLength = lengths[(index + points.length - 1) % points.length];
    const spacing = Math.max(previousLength ?? 0, lengths[index] ?? 0, Number.EPSILON);
    const largeMarkerZoom = Math.round(Math.log2(MIN_MARKER_SPACING.large / spacing));
    const group = groups.get(largeMarkerZoom) ?? [];
    groups.set(largeMarkerZoom, group);
    group.push([lng, lat]);
  });
  const zoomOffset = Math.log2(MIN_MARKER_SPACING.small / MIN_MARKER_SPACING.large);
  return [...groups].map(([largeMarkerZoom, coordinates]) => ({
    type: 'Feature',
    properties: {
      color: layer.color,
      look: 'dot',
      largeMarkerZoom,
      smallMarkerZoom: largeMarkerZoom + zoomOffset,
    },
    geometry: { type: 'MultiPoint', coordinates },
  }));
}
