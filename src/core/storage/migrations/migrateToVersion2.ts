import { getOrCompute } from '@/core/measure/getOrCompute';
import type { Change } from '@/types/history.types';

import { migrateHistory } from './migrateHistory';

// These types name only the version 1 fields that the migration reads. It copies the others.

interface LayerV1 {
  materialId: string | null;
}

/** The in-memory project that version 1 undo steps refer to. */
interface ProjectV1 {
  id: string;
  source: 'image' | 'map';
  image: object | null;
  map: object | null;
  scale: object | null;
  layers: LayerV1[];
}

interface StepV1 {
  id: string;
  changes: Change[];
  layerBefore: string;
  layerAfter: string;
}

interface LinkedRecord {
  projectId: string;
}

interface RecordsV1 {
  project: Pick<ProjectV1, 'id' | 'source'> & { layerIds: string[] };
  imageSource: LinkedRecord | null;
  mapSource: LinkedRecord | null;
  scale: LinkedRecord | null;
  layers: (LayerV1 & LinkedRecord & { order: number })[];
  undo: { past: StepV1[]; future: StepV1[] };
}

function omitProjectId(record: LinkedRecord | null): object | null {
  if (!record) return null;
  const { projectId, ...fields } = record;
  return fields;
}

function assembleProject(records: RecordsV1): ProjectV1 {
  const { layerIds, ...fields } = records.project;
  return {
    ...fields,
    image: omitProjectId(records.imageSource),
    map: omitProjectId(records.mapSource),
    scale: omitProjectId(records.scale),
    layers: records.layers.map(({ projectId, order, ...layer }) => layer),
  };
}

const migrateLayer = ({ materialId, ...fields }: LayerV1): object => ({
  ...fields,
  groupId: null,
  materialIds: materialId === null ? [] : [materialId],
});

// A layer that an undo step leaves alone must stay one object, or the step would store it.
const migratedLayers = new WeakMap<LayerV1, object>();

function migrateProject({ source, image, map, scale, layers, ...fields }: ProjectV1): object {
  const sheet = {
    // A sheet's id need only be unique within its project.
    id: fields.id,
    name: 'Sheet 1',
    date: null,
    ...(source === 'map'
      ? { source, map }
      : { source, image, scale, scaleRegions: [], fileName: null, thumbnailUri: null }),
    layers: layers.map((layer) => getOrCompute(migratedLayers, layer, () => migrateLayer(layer))),
  };
  return { ...fields, sheets: [sheet], groups: [] };
}

/** Version 2 moves a project's source, scale and layers into its first sheet. */
export function migrateToVersion2(stored: unknown): unknown {
  const records = stored as RecordsV1;
  const project = assembleProject(records);
  const migrateStep = ({ layerBefore, layerAfter, ...step }: StepV1): object => ({
    ...step,
    focusBefore: { sheetId: project.id, layerId: layerBefore },
    focusAfter: { sheetId: project.id, layerId: layerAfter },
  });
  const { past, future } = migrateHistory(project, records.undo, migrateProject);
  return {
    project: migrateProject(project),
    history: { past: past.map(migrateStep), future: future.map(migrateStep) },
  };
}
