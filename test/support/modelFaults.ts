import { focusedLayer } from '@/core/drawing/workpiece';
import { segmentEnds, segmentLength } from '@/core/geometry/sampling';
import { surfaceOf } from '@/core/surfaces/surfaceOf';
import type { Project } from '@/types/drawing.types';
import type { Focus } from '@/types/editing.types';
import type { Position } from '@/types/geometry.types';

/** Every rule of the data model that a project, and the focus on it, breaks. */
export function modelFaults(project: Project, focus?: Focus) {
  const faults: string[] = [];
  const must = (holds: boolean, rule: string) => holds || faults.push(rule);
  const surface = surfaceOf(project);
  const isPlace = (at: Position) =>
    'lat' in at
      ? project.source === 'map' && Math.abs(at.lat) <= 90 && Math.abs(at.lng) <= 180
      : project.source === 'image' && Number.isFinite(at.x + at.y);

  const ids = project.layers.flatMap((layer) => [layer, ...layer.vertices].map(({ id }) => id));
  must(project.layers.length > 0, 'has a layer');
  must(new Set(ids).size === ids.length, 'ids are unique');

  for (const layer of project.layers) {
    const { name, vertices, segments, closed, role, cutFromId } = layer;
    const sides = closed ? vertices.length : Math.max(0, vertices.length - 1);
    must(segments.length === sides, `${name}: one segment per side`);
    must(!closed || (sides >= 3 && role !== 'ruler'), `${name}: may be closed`);
    must(cutFromId === null || ids.includes(cutFromId), `${name}: is cut from a layer`);
    must(vertices.every(isPlace), `${name}: vertices are on the ground`);

    segments.slice(0, sides).forEach(({ fromId, toId, kind, control, lockedLength }, index) => {
      const [from, to] = segmentEnds(layer, index);
      const side = `${name}, segment ${index}`;
      must(fromId === from.id && toId === to.id, `${side}: joins its vertices`);
      must(surface.distance(from, to) > 0, `${side}: has two different ends`);
      must(control ? kind === 'curve' && isPlace(control) : kind === 'line', `${side}: kind`);
      if (lockedLength === null) return;
      const error = Math.abs(segmentLength(surface, layer, index) / lockedLength - 1);
      must(error < 2e-6, `${side}: its lock is true`);
    });
  }

  if (focus?.selection && focus.selection.kind !== 'shape') {
    const { vertices, segments } = focusedLayer({ project, focus });
    const parts = focus.selection.kind === 'vertex' ? vertices : segments;
    must(focus.selection.index < parts.length, 'the selection exists');
  }
  return faults;
}
