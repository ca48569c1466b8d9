import type { Feature, LineString, MultiPoint, Polygon, Position } from 'geojson';

import { traceLayer } from '@/core/geometry/sampling';
import { longitudeNear } from '@/core/geometry/sphere';
import { distanceBetween } from '@/core/geometry/vectors';
import { DOT_SPACING } from '@/core/stage/outlineRuns';
import { mapSurfaceAround } from '@/core/surfaces/surfaceOf';
import type { Layer } from '@/types/drawing.types';
import type { LatLng, Surface } from '@/types/geometry.types';

const outlines = new WeakMap<Layer, Feature<LineString | Polygon>>();

const surfaceUnder = (layer: Layer): Surface => mapSurfaceAround((layer.vertices[0] as LatLng).lng);

/** Longitudes run on past ±180°, or MapLibre would draw an edge the long way round. */
function unbroken(places: LatLng[]): Position[] {
  let lng = places[0].lng;
  return places.map((place) => [(lng = longitudeNear(place.lng, lng)), place.lat]);
}

function drawOutline(layer: Layer): Feature<LineString | Polygon> {
  const places = traceLayer(surfaceUnder(layer), layer) as LatLng[];
  const line = unbroken(layer.closed ? [...places, places[0]] : places);
  // A ring around a pole ends a whole turn from its start, and encloses nothing on a flat map.
  const encloses = layer.closed && line[0][0] === line[line.length - 1][0];
  const filling = layer.role === 'cutout' ? 'hatch' : 'tint';
  return {
    type: 'Feature',
    properties: { color: layer.color, look: encloses ? filling : 'line' },
    geometry: encloses
      ? { type: 'Polygon', coordinates: [line] }
      : { type: 'LineString', coordinates: line },
  };
}

/** For a layer with at least one segment. */
export function outlineFeature(layer: Layer): Feature<LineString | Polygon> {
  const feature = outlines.get(layer) ?? drawOutline(layer);
  outlines.set(layer, feature);
  return feature;
}

/** A layer's vertices, grouped by the zoom from which each has room for its dot. */
export function vertexFeatures(layer: Layer): Feature<MultiPoint>[] {
  const points = layer.vertices.map(surfaceUnder(layer).toPlane);
  const spans = layer.segments.map((_, at) =>
    distanceBetween(points[at], points[(at + 1) % points.length]),
  );
  const groups = new Map<number, Position[]>();
  (layer.vertices as LatLng[]).forEach(({ lat, lng }, at) => {
    const before = spans[(at + points.length - 1) % points.length];
    const room = Math.max(before ?? 0, spans[at] ?? 0, Number.EPSILON);
    const fromZoom = Math.round(Math.log2(DOT_SPACING / room));
    const group = groups.get(fromZoom) ?? [];
    groups.set(fromZoom, group);
    group.push([lng, lat]);
  });
  return [...groups].map(([fromZoom, coordinates]) => ({
    type: 'Feature',
    properties: { color: layer.color, look: 'dot', fromZoom },
    geometry: { type: 'MultiPoint', coordinates },
  }));
}
