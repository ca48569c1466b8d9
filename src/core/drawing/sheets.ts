import type { Layer, Project, Sheet, SheetDraft } from '@/types/drawing.types';
import type { Focus } from '@/types/editing.types';
import type { ProjectSnapshot } from '@/types/storage.types';

import { focusOn, isUnfinished } from './editState';
import { createLayer } from './layers';

export function createSheet(draft: SheetDraft, newId: () => string): Sheet {
  const { name, date = null, fileName = null, ...source } = draft;
  const content = {
    id: newId(),
    name: name || 'Sheet 1',
    date,
    layers: [createLayer(newId(), [])],
  };
  return source.source === 'image'
    ? { ...source, ...content, scaleRegions: [], fileName, thumbnailUri: null }
    : { ...source, ...content };
}

/** Returns the first sheet if none has `sheetId`. */
export const getSheet = ({ sheets }: Project, sheetId: string | undefined): Sheet =>
  sheets.find(({ id }) => id === sheetId) ?? sheets[0];

/** A project opens on the sheet of its last edit. */
export const getInitialSheet = ({ project, history }: ProjectSnapshot): Sheet =>
  getSheet(project, history.past.at(-1)?.focusAfter.sheetId);

/** Replaces the sheet that has the same id. */
export const replaceSheet = (project: Project, sheet: Sheet): Project => ({
  ...project,
  sheets: project.sheets.map((current) => (current.id === sheet.id ? sheet : current)),
});

/** Applies `transform` to every layer. A sheet whose layers are all unchanged keeps its identity. */
export function mapProjectLayers(project: Project, transform: (layer: Layer) => Layer): Project {
  const sheets = project.sheets.map((sheet) => {
    const layers = sheet.layers.map(transform);
    const isUnchanged = layers.every((layer, index) => layer === sheet.layers[index]);
    return isUnchanged ? sheet : { ...sheet, layers };
  });
  return { ...project, sheets };
}

/** Focuses the unfinished layer or, if there is none, the top layer. */
export const getInitialFocus = ({ layers }: Sheet): Focus =>
  focusOn((layers.find(isUnfinished) ?? layers[layers.length - 1]).id);
