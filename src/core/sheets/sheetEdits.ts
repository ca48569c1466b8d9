import { createSheet } from '@/core/drawing/sheets';
import { clearStaleLocks } from '@/core/editing/shapes/locks';
import { fitName } from '@/core/parsing/parseName';
import type { ImageSheet, Sheet, SheetDraft } from '@/types/drawing.types';
import type { ProjectEdit } from '@/types/editing.types';
import type { Scale } from '@/types/scale.types';

/**
 * Adds `name` to `usedNames` and returns it, numbered if it is taken. The CSV identifies a sheet by
 * its name.
 */
export function reserveSheetName(name: string, usedNames: Set<string>): string {
  let uniqueName = name;
  for (let number = 2; usedNames.has(uniqueName); number++)
    uniqueName = fitName(name, ` (${number})`);
  usedNames.add(uniqueName);
  return uniqueName;
}

export function createSheets(
  drafts: readonly SheetDraft[],
  existing: readonly Sheet[],
  newId: () => string,
): Sheet[] {
  const usedNames = new Set(existing.map(({ name }) => name));
  return drafts.map((draft, index) => {
    const name = reserveSheetName(draft.name || `Sheet ${existing.length + index + 1}`, usedNames);
    return createSheet({ ...draft, name }, newId);
  });
}

/** Returns the sheet that shows the next page of a PDF or, for a picture, the next picture. */
export function findNextSheet(current: ImageSheet, sheets: readonly Sheet[]): Sheet | undefined {
  const { pdfUri, pdfPage } = current.image;
  const pictures = sheets.filter((sheet) => sheet.source === 'image');
  return pdfPage === null
    ? pictures.at(pictures.indexOf(current) + 1)
    : pictures.find(({ image }) => image.pdfUri === pdfUri && image.pdfPage === pdfPage + 1);
}

export interface SheetDetails extends Pick<Sheet, 'name' | 'date'> {
  index: number;
}

export const updateSheet =
  (sheetId: string, { index, name, date }: SheetDetails): ProjectEdit =>
  (project) => {
    const sheet = project.sheets.find(({ id }) => id === sheetId);
    if (!sheet) return project;
    const sheets = project.sheets.filter((other) => other !== sheet);
    sheets.splice(index, 0, { ...sheet, name, date });
    return { ...project, sheets };
  };

/** Sets the scale of each sheet whose id is a key of `scales`. */
export const setSheetScales =
  (scales: ReadonlyMap<string, Scale>): ProjectEdit =>
  (project) => ({
    ...project,
    sheets: project.sheets.map((sheet) => {
      const scale = scales.get(sheet.id);
      return scale && sheet.source === 'image' ? clearStaleLocks({ ...sheet, scale }) : sheet;
    }),
  });
