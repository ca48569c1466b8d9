import { palette, shapeStyle } from '@/theme';
import type { SceneLayer } from '@/types/basemap.types';

import { HATCH } from './baseStyle';

// iOS turns each filter into an NSPredicate and back, so filters keep to plain comparisons.
export const outlineLayers = (source: string): SceneLayer[] => [
  {
    id: `${source}-tint`,
    source,
    type: 'fill',
    filter: ['==', ['get', 'look'], 'tint'],
    // The outline covers a fill's edge, so smoothing that would be a wasted pass.
    paint: {
      'fill-color': ['get', 'color'],
      'fill-opacity': shapeStyle.stageFillOpacity,
      'fill-antialias': false,
    },
  },
  {
    id: `${source}-hatch`,
    source,
    type: 'fill',
    filter: ['==', ['get', 'look'], 'hatch'],
    paint: { 'fill-pattern': HATCH.id, 'fill-antialias': false },
  },
  {
    id: `${source}-outline`,
    source,
    type: 'line',
    filter: ['!=', ['get', 'look'], 'dot'],
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint: { 'line-color': ['get', 'color'], 'line-width': shapeStyle.lineWidth },
  },
];

export const createVertexLayers = (source: string): SceneLayer[] => [
  {
    id: `${source}-small-vertices`,
    source,
    type: 'circle',
    filter: ['all', ['==', ['get', 'look'], 'dot'], ['<=', ['get', 'smallMarkerZoom'], ['zoom']]],
    paint: { 'circle-color': palette.white, 'circle-radius': shapeStyle.smallVertexRadius },
  },
  {
    id: `${source}-vertices`,
    source,
    type: 'circle',
    filter: ['all', ['==', ['get', 'look'], 'dot'], ['<=', ['get', 'largeMarkerZoom'], ['zoom']]],
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': shapeStyle.vertexRadius,
      'circle-stroke-color': palette.white,
      'circle-stroke-width': shapeStyle.vertexRing,
    },
  },
];
