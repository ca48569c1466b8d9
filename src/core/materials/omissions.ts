import type { Layer } from '@/types/drawing.types';
import type { Omission } from '@/types/materials.types';

export const getOmission = ({ omissions }: Layer, materialId: string): Omission =>
  omissions?.find((omission) => omission.materialId === materialId) ?? {
    materialId,
    sides: [],
    length: 0,
  };

/** Replaces the omission for `omission.materialId`. An empty one is not stored. */
export function setOmission(layer: Layer, omission: Omission): Layer {
  const { omissions: previous = [], ...fields } = layer;
  const omissions = previous.filter(({ materialId }) => materialId !== omission.materialId);
  if (omission.sides.length > 0 || omission.length > 0) omissions.push(omission);
  return omissions.length > 0 ? { ...fields, omissions } : fields;
}

/** Sets the typed length of each of the layer's materials to its sum over `sources`. */
export const sumOmittedLengths = (layer: Layer, sources: readonly Layer[]): Layer =>
  layer.materialIds.reduce((current, materialId) => {
    const length = sources.reduce((sum, source) => sum + getOmission(source, materialId).length, 0);
    return setOmission(current, { ...getOmission(current, materialId), length });
  }, layer);

export const removeMaterials = ({ omissions, ...fields }: Layer): Layer => ({
  ...fields,
  materialIds: [],
});

/** Returns the indexes of the omitted segments. A side counts again once a vertex of it is deleted. */
export function getOmittedSegments(layer: Layer, materialId: string): Set<number> {
  const { sides } = getOmission(layer, materialId);
  const omitted = new Set<number>();
  if (sides.length === 0) return omitted;
  const vertexIndexes = new Map(layer.vertices.map(({ id }, index) => [id, index]));
  for (const { fromId, toId } of sides) {
    const start = vertexIndexes.get(fromId);
    const end = vertexIndexes.get(toId);
    if (start === undefined || end === undefined || (end < start && !layer.closed)) continue;
    for (let index = start; index !== end; index = (index + 1) % layer.vertices.length) {
      omitted.add(index);
    }
  }
  return omitted;
}

export function toggleOmittedSegment(layer: Layer, materialId: string, index: number): Layer {
  const omitted = getOmittedSegments(layer, materialId);
  if (!omitted.delete(index)) omitted.add(index);
  const sides = [...omitted].map((omittedIndex) => {
    const { fromId, toId } = layer.segments[omittedIndex];
    return { fromId, toId };
  });
  return setOmission(layer, { ...getOmission(layer, materialId), sides });
}
