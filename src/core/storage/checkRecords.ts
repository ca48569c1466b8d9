import type { Layer, Segment, Sheet } from '@/types/drawing.types';
import type { Position } from '@/types/geometry.types';
import type { LayerRef, UndoStep } from '@/types/history.types';
import type { ProjectSnapshot } from '@/types/storage.types';

import { imageSchema, mapSchema, projectSchema, scaleSchema, sheetSchema } from './recordSchemas';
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

function isLayer(layer: Layer, isPosition: PositionCheck): boolean {
  const { vertices, segments, closed } = layer;
  return (
    [layer.id, layer.name, layer.color].every(isText) &&
    HEX_COLOR.test(layer.color) &&
    ROLES.includes(layer.role) &&
    [layer.visible, closed].every((flag) => typeof flag === 'boolean') &&
    [layer.cutFromId, layer.groupId].every(isLink) &&
    layer.materialIds.every(isText) &&
    (!closed || vertices.length >= 3) &&
    segments.length === (closed ? vertices.length : Math.max(0, vertices.length - 1)) &&
    isListOf(vertices, (vertex) => isText(vertex.id) && isPosition(vertex)) &&
    isListOf(segments, (segment) => isSegment(segment, isPosition))
  );
}

const isLayerRef = ({ sheetId, layerId }: LayerRef): boolean => isText(sheetId) && isText(layerId);

const isStep = ({ id, changes, focusBefore, focusAfter }: UndoStep): boolean =>
  isText(id) &&
  [focusBefore, focusAfter].every(isLayerRef) &&
  changes.every(({ path }) => Array.isArray(path));

const hasUniqueIds = (items: { id: string }[]): boolean =>
  new Set(items.map(({ id }) => id)).size === items.length;

const validSheets = new WeakSet<Sheet>();

function checkSheet(sheet: Sheet): void {
  if (validSheets.has(sheet)) return;
  sheetSchema.validateSync(sheet);
  if (sheet.source === 'map') mapSchema.validateSync(sheet.map);
  else {
    imageSchema.validateSync(sheet.image);
    scaleSchema.validateSync(sheet.scale);
  }
  const { layers } = sheet;
  const isPosition = sheet.source === 'map' ? isPlace : isPixel;
  expectIntact(
    layers.length > 0 &&
      hasUniqueIds(layers) &&
      layers.every((layer) => isLayer(layer, isPosition)),
  );
  validSheets.add(sheet);
}

/** Throws unless the app can work with these records. Fields that it does not know are kept. */
export function checkRecords(value: unknown): ProjectSnapshot {
  const snapshot = value as ProjectSnapshot;
  const { project, history } = snapshot;
  projectSchema.validateSync(project);
  project.sheets.forEach(checkSheet);
  expectIntact(
    project.sheets.length > 0 &&
      hasUniqueIds(project.sheets) &&
      history.past.every(isStep) &&
      history.future.every(isStep),
  );
  return snapshot;
}
