import type { Segment } from '@/types/drawing.types';
import type { Position } from '@/types/geometry.types';
import type { UndoStep } from '@/types/history.types';
import type { LayerRecord, ProjectRecords } from '@/types/storage.types';

import { imageSchema, mapSchema, projectSchema, scaleSchema } from './recordSchemas';
import { expectIntact } from './UnreadableError';

// Layers are checked without yup, which would take seconds over a few hundred thousand vertices.

const ROLES = ['area', 'cutout', 'ruler'];
const HEX_COLOR = /^#[0-9a-f]{6}$/i;
/** Far past any picture, and small enough that no area overflows. */
const FARTHEST = 1e50;

type PositionCheck = (position: Position) => boolean;

const isText = (value: unknown): boolean => typeof value === 'string';
const isLink = (value: unknown): boolean => value === null || isText(value);
const isWithin = (value: unknown, limit: number): boolean =>
  typeof value === 'number' && Math.abs(value) <= limit;

const isPixel: PositionCheck = (at) =>
  !('lat' in at) && isWithin(at.x, FARTHEST) && isWithin(at.y, FARTHEST);
const isPlace: PositionCheck = (at) =>
  !('x' in at) && isWithin(at.lat, 90) && isWithin(at.lng, FARTHEST);

const isSegment = (segment: Segment, isPosition: PositionCheck): boolean =>
  isText(segment.fromId) &&
  isText(segment.toId) &&
  (segment.lockedLength === null || isWithin(segment.lockedLength, FARTHEST)) &&
  (segment.control
    ? segment.kind === 'curve' && isPosition(segment.control)
    : segment.kind === 'line');

// Each save is checked, and an edit leaves most lists as they were.
const soundLists = new WeakSet<unknown[]>();

function isListOf<Item>(list: Item[], isItem: (item: Item) => boolean): boolean {
  if (!soundLists.has(list) && list.every(isItem)) soundLists.add(list);
  return soundLists.has(list);
}

function isLayer(layer: LayerRecord, isPosition: PositionCheck): boolean {
  const { vertices, segments, closed } = layer;
  return (
    [layer.id, layer.name, layer.color].every(isText) &&
    HEX_COLOR.test(layer.color) &&
    ROLES.includes(layer.role) &&
    [layer.visible, closed].every((flag) => typeof flag === 'boolean') &&
    [layer.cutFromId, layer.materialId].every(isLink) &&
    (!closed || vertices.length >= 3) &&
    segments.length === (closed ? vertices.length : Math.max(0, vertices.length - 1)) &&
    isListOf(vertices, (vertex) => isText(vertex.id) && isPosition(vertex)) &&
    isListOf(segments, (segment) => isSegment(segment, isPosition))
  );
}

const isStep = ({ id, changes }: UndoStep): boolean =>
  isText(id) && changes.every(({ path }) => Array.isArray(path));

/** Throws unless the app can work with these records. Fields that it does not know are kept. */
export function checkRecords(value: unknown): ProjectRecords {
  const records = value as ProjectRecords;
  const { project, layers, undo } = records;
  projectSchema.validateSync(project);
  if (project.source === 'map') mapSchema.validateSync(records.mapSource);
  else {
    imageSchema.validateSync(records.imageSource);
    scaleSchema.validateSync(records.scale);
  }
  const isPosition = project.source === 'map' ? isPlace : isPixel;
  expectIntact(
    layers.length > 0 &&
      layers.length === project.layerIds.length &&
      layers.length === new Set(project.layerIds).size &&
      layers.every(
        (layer, at) => layer.id === project.layerIds[at] && isLayer(layer, isPosition),
      ) &&
      undo.past.every(isStep) &&
      undo.future.every(isStep),
  );
  return records;
}
