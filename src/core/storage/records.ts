import type { Layer, Project } from '@/types/drawing.types';
import type { LayerRecord, ProjectRecords, ProjectWork } from '@/types/storage.types';

import { checkRecords } from './checkRecords';
import { decoded } from './UnreadableError';
import { upgrade } from './versions';

// An unchanged layer keeps its record, and so its chunk.
const layerRecords = new WeakMap<Layer, LayerRecord>();

function recordOfLayer(layer: Layer, projectId: string, order: number): LayerRecord {
  const known = layerRecords.get(layer);
  if (known?.projectId === projectId && known.order === order) return known;
  const record = { ...layer, projectId, order };
  layerRecords.set(layer, record);
  return record;
}

function layerOfRecord(record: LayerRecord): Layer {
  const { projectId, order, ...layer } = record;
  layerRecords.set(layer, record);
  return layer;
}

/** Throws for work that could not be read back, which must never replace a good save. */
export function toRecords({ project, history }: ProjectWork): ProjectRecords {
  const { layers, image, map, scale, ...head } = {
    image: null,
    map: null,
    scale: null,
    ...project,
  };
  const projectId = project.id;
  return checkRecords({
    project: { ...head, layerIds: layers.map(({ id }) => id) },
    imageSource: image && { projectId, ...image },
    mapSource: map && { projectId, ...map },
    scale: scale && { projectId, ...scale },
    layers: layers.map((layer, order) => recordOfLayer(layer, projectId, order)),
    undo: history,
  } satisfies ProjectRecords);
}

function unlinked(record: { projectId: string } | null): object | null {
  if (!record) return null;
  const { projectId, ...fields } = record;
  return fields;
}

/** Migrates and checks records of a known version. Throws an `UnreadableError` if they are unfit. */
export function fromRecords(stored: unknown, version: number): ProjectWork {
  const records = decoded(() => checkRecords(upgrade(stored, version)));
  const { layerIds, ...head } = records.project;
  const ground =
    head.source === 'map'
      ? { map: unlinked(records.mapSource) }
      : { image: unlinked(records.imageSource), scale: unlinked(records.scale) };
  const project = { ...head, ...ground, layers: records.layers.map(layerOfRecord) } as Project;
  return { project, history: records.undo };
}

export const withoutHistory = (project: Project): ProjectWork => ({
  project,
  history: { past: [], future: [] },
});
