import { focusedLayer } from '@/core/drawing/editState';
import { segmentEnds, segmentLength } from '@/core/geometry/sampling';
import { getLayerSurface } from '@/core/surfaces/layerScale';
import type { Sheet } from '@/types/drawing.types';
import type { Focus } from '@/types/editing.types';
import type { Position } from '@/types/geometry.types';
import type { Material } from '@/types/materials.types';

/** Returns every invariant of the data model that `sheet` or `focus` violates. */
export function findModelFaults(sheet: Sheet, focus?: Focus, materials: Material[] = []) {
  const faults: string[] = [];
  const checkInvariant = (holds: boolean, invariant: string) => {
    if (!holds) faults.push(invariant);
  };
  const isPositionInRange = (position: Position) =>
    'lat' in position
      ? sheet.source === 'map' && Math.abs(position.lat) <= 90 && Math.abs(position.lng) <= 180
      : sheet.source !== 'map' && Number.isFinite(position.x + position.y);

  const ids = sheet.layers.flatMap((layer) => [layer, ...layer.vertices].map(({ id }) => id));
  const materialIds = materials.map(({ id }) => id);
  checkInvariant(sheet.layers.length > 0, 'has a layer');
  checkInvariant(new Set(ids).size === ids.length, 'ids are unique');

  for (const layer of sheet.layers) {
    const { name, vertices, segments, closed, role, cutFromId } = layer;
    const surface = getLayerSurface(sheet, layer);
    const sideCount = closed ? vertices.length : Math.max(0, vertices.length - 1);
    checkInvariant(segments.length === sideCount, `${name}: one segment per side`);
    checkInvariant(!closed || (sideCount >= 3 && role !== 'ruler'), `${name}: may be closed`);
    checkInvariant(cutFromId === null || ids.includes(cutFromId), `${name}: cutFromId exists`);
    checkInvariant(
      layer.materialIds.every((id) => materialIds.includes(id)),
      `${name}: materialIds exist`,
    );
    for (const id of layer.takenOutOfIds ?? []) {
      const target = sheet.layers.find((other) => other.id === id);
      checkInvariant(target !== undefined, `${name}: takenOutOfIds exist`);
      checkInvariant(!target?.takenOutOfIds?.includes(layer.id), `${name}: deduction is one-way`);
    }
    checkInvariant(
      (layer.omissions ?? []).every(({ materialId }) => layer.materialIds.includes(materialId)),
      `${name}: omissions belong to its materials`,
    );
    const isForeignId = (id: string) =>
      ids.includes(id) && !vertices.some((vertex) => vertex.id === id);
    const referencedIds = [
      ...(layer.constraints ?? []).flatMap(({ vertexIds }) => vertexIds),
      ...(layer.omissions ?? []).flatMap(({ sides }) => sides.flatMap(Object.values)),
    ];
    checkInvariant(!referencedIds.some(isForeignId), `${name}: names no other layer's vertex`);
    checkInvariant(vertices.every(isPositionInRange), `${name}: vertices are valid positions`);

    segments.slice(0, sideCount).forEach(({ fromId, toId, kind, control, lockedLength }, index) => {
      const [from, to] = segmentEnds(layer, index);
      const label = `${name}, segment ${index}`;
      checkInvariant(fromId === from.id && toId === to.id, `${label}: joins its vertices`);
      checkInvariant(surface.distance(from, to) > 0, `${label}: has two different ends`);
      checkInvariant(
        control ? kind === 'curve' && isPositionInRange(control) : kind === 'line',
        `${label}: kind matches control`,
      );
      if (lockedLength === null) return;
      const relativeError = Math.abs(segmentLength(surface, layer, index) / lockedLength - 1);
      checkInvariant(relativeError < 2e-6, `${label}: lockedLength equals its length`);
    });
  }

  if (focus?.selection && focus.selection.kind !== 'shape') {
    const { vertices, segments } = focusedLayer({ sheet, focus });
    const items = focus.selection.kind === 'vertex' ? vertices : segments;
    checkInvariant(focus.selection.index < items.length, 'the selection exists');
  }
  return faults;
}
