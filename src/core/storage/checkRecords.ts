import { runSteps } from '@/core/tasks';
import type { Constraint, LayerSketch } from '@/types/constraints.types';
import type { Layer, LayerDetection, Segment, Sheet } from '@/types/drawing.types';
import type { LatLng, Point, Position } from '@/types/geometry.types';
import type { LayerRef, UndoStep } from '@/types/history.types';
import type { Omission } from '@/types/materials.types';
import type { ProjectSnapshot } from '@/types/storage.types';
import type { Steps } from '@/types/tasks.types';

import { checkImageSheet } from './checkImageSheet';
import { getDeferredList } from './deferredLists';
import {
  checkField,
  checkItems,
  checkItemsInSteps,
  checkLargeItems,
  expectField,
} from './InvalidFieldError';
import { gridSchema, mapSchema, projectSchema } from './recordSchemas';
import { decoded } from './UnreadableError';
import {
  BOUNDED_NUMBER,
  expectOneOf,
  isNullableString,
  isString,
  isWithin,
  MAX_MAGNITUDE,
} from './valueChecks';

// Layers are checked without yup, which would take seconds over a few hundred thousand vertices.

const ROLES = ['area', 'cutout', 'ruler'];
const HEX_COLOR = /^#[0-9a-f]{6}$/i;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const SOURCES = ['image', 'map', 'grid'];

type PositionCheck = (position: Position) => void;

const isOptionalPositive = (value: number | undefined): boolean =>
  value === undefined || (isWithin(value, MAX_MAGNITUDE) && value > 0);

const hasUniqueIds = (items: { id: string }[]): boolean =>
  new Set(items.map(({ id }) => id)).size === items.length;

const checkPixel: PositionCheck = (position) => {
  const { x, y } = position as Point;
  expectField('lat', !('lat' in position), 'no latitude on an image');
  expectField('x', isWithin(x, MAX_MAGNITUDE), BOUNDED_NUMBER);
  expectField('y', isWithin(y, MAX_MAGNITUDE), BOUNDED_NUMBER);
};

const checkLatLng: PositionCheck = (position) => {
  const { lat, lng } = position as LatLng;
  expectField('x', !('x' in position), 'no pixel coordinate on a map');
  expectField('lat', isWithin(lat, 90), 'a number within ±90');
  expectField('lng', isWithin(lng, MAX_MAGNITUDE), BOUNDED_NUMBER);
};

function checkSegment(segment: Segment, checkPosition: PositionCheck): void {
  const { fromId, toId, kind, control, lockedLength } = segment;
  expectField('fromId', isString(fromId), 'a string');
  expectField('toId', isString(toId), 'a string');
  expectField('kind', kind === (control ? 'curve' : 'line'), 'curve with a control, else line');
  if (lockedLength !== null) {
    expectField('lockedLength', isWithin(lockedLength, MAX_MAGNITUDE), BOUNDED_NUMBER);
  }
  if (control) checkField('control', () => checkPosition(control));
}

// Each save is checked, and an edit leaves most lists as they were.
const validLists = new WeakSet<unknown[]>();

function* checkLongListOnce<Item>(
  path: string,
  items: Item[],
  checkItem: (item: Item) => void,
): Steps {
  if (validLists.has(items)) return;
  yield* checkItemsInSteps(path, items, checkItem);
  validLists.add(items);
}

const checkItemsOnce = <Item>(path: string, items: Item[], checkItem: (item: Item) => void): void =>
  runSteps(checkLongListOnce(path, items, checkItem));

function checkDetection({ seed, sensitivity, printedArea, isCutByBorder }: LayerDetection): void {
  if (seed !== null) checkField('seed', () => checkPixel(seed));
  expectField('sensitivity', isWithin(sensitivity, 100) && sensitivity >= 0, 'from 0 to 100');
  if (printedArea !== null) {
    expectField('printedArea', isWithin(printedArea, MAX_MAGNITUDE), BOUNDED_NUMBER);
  }
  expectField('isCutByBorder', typeof isCutByBorder === 'boolean', 'a boolean');
}

function checkConstraint({ kind, vertexIds, value }: Constraint): void {
  expectField('kind', kind === 'diagonal' || kind === 'angle', 'diagonal or angle');
  const idCount = kind === 'angle' ? 3 : 2;
  const hasIds = Array.isArray(vertexIds) && vertexIds.length === idCount;
  expectField('vertexIds', hasIds && vertexIds.every(isString), `${idCount} strings`);
  expectField('value', isWithin(value, MAX_MAGNITUDE), BOUNDED_NUMBER);
}

function checkSketch({ points, checksum }: LayerSketch): void {
  checkItemsOnce('points', points, checkPixel);
  expectField('checksum', isWithin(checksum, MAX_MAGNITUDE), BOUNDED_NUMBER);
}

function checkTypedValues({ constraints, sketch }: Layer): void {
  if (constraints !== undefined) checkItemsOnce('constraints', constraints, checkConstraint);
  if (sketch !== undefined) checkField('sketch', () => checkSketch(sketch));
}

function checkOmission({ materialId, sides, length }: Omission): void {
  expectField('materialId', isString(materialId), 'a string');
  checkItems('sides', sides, ({ fromId, toId }) => {
    expectField('fromId', isString(fromId), 'a string');
    expectField('toId', isString(toId), 'a string');
  });
  expectField('length', isWithin(length, MAX_MAGNITUDE) && length >= 0, 'a number from 0');
}

function* checkLayer(layer: Layer, checkPosition: PositionCheck): Steps {
  const { vertices, segments, closed, detection } = layer;
  expectField('id', isString(layer.id), 'a string');
  expectField('name', isString(layer.name), 'a string');
  expectField('color', isString(layer.color) && HEX_COLOR.test(layer.color), '#rrggbb');
  expectField('role', ROLES.includes(layer.role), 'a layer role');
  expectField('visible', typeof layer.visible === 'boolean', 'a boolean');
  expectField('closed', typeof closed === 'boolean', 'a boolean');
  expectField('cutFromId', isNullableString(layer.cutFromId), 'a string or null');
  expectField('takenOutOfIds', (layer.takenOutOfIds ?? []).every(isString), 'an array of strings');
  expectField('width', isOptionalPositive(layer.width), 'a positive number');
  expectField('slope', isOptionalPositive(layer.slope), 'a positive number');
  expectField('groupId', isNullableString(layer.groupId), 'a string or null');
  expectField('materialIds', layer.materialIds?.every(isString), 'an array of strings');
  if (detection !== undefined) checkField('detection', () => checkDetection(detection));
  if (layer.omissions !== undefined) checkItemsOnce('omissions', layer.omissions, checkOmission);
  checkTypedValues(layer);
  yield* checkLongListOnce('vertices', vertices, (vertex) => {
    expectField('id', isString(vertex.id), 'a string');
    checkPosition(vertex);
  });
  yield* checkLongListOnce('segments', segments, (segment) => checkSegment(segment, checkPosition));
  expectField('vertices', !closed || vertices.length >= 3, 'at least 3 in a closed layer');
  const segmentCount = closed ? vertices.length : Math.max(0, vertices.length - 1);
  expectField('segments', segments.length === segmentCount, 'one for each pair of vertices');
}

const isLayerRef = ({ sheetId, layerId }: LayerRef): boolean =>
  isString(sheetId) && isString(layerId);

function checkStep({ id, changes, focusBefore, focusAfter }: UndoStep): void {
  expectField('id', isString(id), 'a string');
  expectField('focusBefore', isLayerRef(focusBefore), 'a sheetId and a layerId');
  expectField('focusAfter', isLayerRef(focusAfter), 'a sheetId and a layerId');
  checkItems('changes', changes, ({ path }) =>
    expectField('path', Array.isArray(path), 'an array'),
  );
}

function* checkLayers(layers: Layer[], source: Sheet['source']): Steps {
  const checkPosition = source === 'map' ? checkLatLng : checkPixel;
  yield* checkLargeItems('layers', layers, (layer) => checkLayer(layer, checkPosition));
  expectField('layers', layers.length > 0 && hasUniqueIds(layers), 'one or more, with unique ids');
}

const validSheets = new WeakSet<Sheet>();

function* checkSheet(sheet: Sheet): Steps {
  if (validSheets.has(sheet)) return;
  const { date } = sheet;
  expectField('id', isString(sheet.id), 'a string');
  expectField('name', isString(sheet.name), 'a string');
  expectField('date', date === null || (isString(date) && DATE_PATTERN.test(date)), 'YYYY-MM-DD');
  expectOneOf('source', sheet.source, SOURCES);
  if (sheet.source === 'map') checkField('map', () => mapSchema.validateSync(sheet.map));
  else if (sheet.source === 'grid') checkField('grid', () => gridSchema.validateSync(sheet.grid));
  else checkImageSheet(sheet);
  const deferredLayers = getDeferredList(sheet, 'layers');
  if (deferredLayers) {
    deferredLayers.validate = (layers) =>
      decoded(() => runSteps(checkLayers(layers as Layer[], sheet.source)));
  } else {
    yield* checkLayers(sheet.layers, sheet.source);
  }
  validSheets.add(sheet);
}

/** Throws an `InvalidFieldError` unless the app can use these records. Unknown fields are kept. */
export function* checkRecordsInSteps(value: unknown): Steps<ProjectSnapshot> {
  const snapshot = value as ProjectSnapshot;
  const { project, history } = snapshot;
  checkField('project', () => projectSchema.validateSync(project));
  const { sheets } = project;
  yield* checkLargeItems('project.sheets', sheets, checkSheet);
  expectField(
    'project.sheets',
    sheets.length > 0 && hasUniqueIds(sheets),
    'one or more, with unique ids',
  );
  checkField('history', () => {
    checkItems('past', history.past, checkStep);
    checkItems('future', history.future, checkStep);
  });
  return snapshot;
}

export const checkRecords = (value: unknown): ProjectSnapshot =>
  runSteps(checkRecordsInSteps(value));
