import { drawnInterior } from '@/core/geometry/sampling';
import type { Layer } from '@/types/drawing.types';
import type { Point, Position, Surface } from '@/types/geometry.types';

/** Writes a position as the coordinates of a path. */
export type Pen = (position: Position) => string;

export const writePoint = ({ x, y }: Point, perUnit = 100): string =>
  `${Math.round(x * perUnit) / perUnit} ${Math.round(y * perUnit) / perUnit}`;

/** The path commands that run along one segment, from a pen that is at its start. */
export function segmentCommands(surface: Surface, layer: Layer, index: number, pen: Pen): string {
  const { control } = layer.segments[index];
  const end = pen(layer.vertices[(index + 1) % layer.vertices.length]);
  if (control) return `Q${pen(control)} ${end}`;
  return `${drawnInterior(surface, layer, index).reduce((path, via) => `${path}L${pen(via)}`, '')}L${end}`;
}

export function layerPath(surface: Surface, layer: Layer, pen: Pen): string {
  if (layer.vertices.length === 0) return '';
  const commands = layer.segments.map((_, index) => segmentCommands(surface, layer, index, pen));
  return `M${pen(layer.vertices[0])}${commands.join('')}${layer.closed ? 'Z' : ''}`;
}

/** A path whose round line caps draw a dot at each point. One element serves any number. */
export const dotsPath = (points: readonly Point[]): string =>
  points.map((point) => `M${writePoint(point)}h.01`).join('');
