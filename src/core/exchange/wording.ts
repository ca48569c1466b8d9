import sanitize from 'sanitize-filename';

import { isPath } from '@/core/drawing/layerKinds';
import { formatNumber } from '@/core/units/format';
import type { Layer, Project, Sheet } from '@/types/drawing.types';
import type { Material } from '@/types/materials.types';

const ALL_DIGITS = 15;

export const counted = (count: number, one: string, several = `${one}s`): string =>
  `${formatNumber(count, '.', ALL_DIGITS)} ${count === 1 ? one : several}`;

const HALF_CHARACTER = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF\uFFFE\uFFFF]/g;

/** A name on one line, without the control codes that XML and DXF cannot hold. */
export const printable = (name: string): string =>
  name
    .replace(/[\u0000-\u001F\u007F-\u009F\u2028\u2029]+/g, ' ')
    .replace(HALF_CHARACTER, '$1')
    .normalize('NFC')
    .trim();

/** A leading dot hides a file, and Android refuses these three marks in a file's URI. */
const UNSHAREABLE = /^\.+|[[\]^]/g;

export const fileStemOf = (name: string): string =>
  sanitize(printable(name).replace(UNSHAREABLE, ''), { replacement: '-' }).replace(/^-$/, '') ||
  'Ambit';

export const getSheetTitle = (project: Project, sheet: Sheet): string =>
  project.sheets.length > 1 ? `${project.name} - ${sheet.name}` : project.name;

const ROLE_NAMES = { area: 'Area', cutout: 'Cut-out', ruler: 'Ruler' } as const;

export function kindOf(layer: Layer): string {
  if (isPath(layer)) return 'Path';
  return layer.closed || layer.role === 'ruler' ? ROLE_NAMES[layer.role] : 'Open shape';
}

export const formatMaterialNames = (materials: readonly Material[]): string | null =>
  materials.map(({ name }) => printable(name)).join('; ') || null;
