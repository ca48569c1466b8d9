import { IMPERIAL_UNITS, LENGTH_UNITS, METRIC_UNITS } from '@/constants/units';
import type {
  Manifest,
  ProjectCover,
  ProjectSummary,
  ProjectWarning,
  SheetSummary,
} from '@/types/storage.types';

import { isString } from './valueChecks';
import { formatVersion } from './versions';

// Start-up validates every manifest, so these checks do without yup.

function isValidSummary(summary: ProjectSummary): boolean {
  const { name, source, updatedAt, metricUnit, imperialUnit, scale, totalArea } = summary;
  return (
    isString(name) &&
    ['image', 'map', 'grid'].includes(source) &&
    isString(updatedAt) &&
    !Number.isNaN(Date.parse(updatedAt)) &&
    (metricUnit === null || METRIC_UNITS.includes(metricUnit)) &&
    (imperialUnit === null || IMPERIAL_UNITS.includes(imperialUnit)) &&
    (scale === null || LENGTH_UNITS.includes(scale.unit)) &&
    (totalArea === null || Number.isFinite(totalArea))
  );
}

function isValidManifest({ version, rootChunkId, fileNames, summary }: Manifest): boolean {
  return (
    Number.isInteger(version) &&
    version >= 1 &&
    isString(rootChunkId) &&
    fileNames.every(isString) &&
    // A newer version may define more units or sources. Its summary is never displayed.
    (version > formatVersion() || isValidSummary(summary))
  );
}

const isValidCover = (cover: ProjectCover | undefined): boolean =>
  Array.isArray(cover?.paths) &&
  cover.paths.every((path) => isString(path?.color) && /^M[-\d MZ]+$/.test(path.data)) &&
  [cover.caption, cover.thumbnailUri].every((value) => value === null || isString(value));

const areValidWarnings = (warnings: ProjectWarning[] | undefined): boolean =>
  Array.isArray(warnings) && warnings.every((kind) => ['crossing', 'overlap'].includes(kind));

const isValidSheetSummary = (sheet: SheetSummary | null): boolean =>
  typeof sheet?.hasCountedLayers === 'boolean' &&
  Number.isInteger(sheet.hiddenLayerCount) &&
  (sheet.area === null || Number.isFinite(sheet.area)) &&
  areValidWarnings(sheet.warnings);

/** The next save rebuilds these fields, so a fault in them must not make a project unreadable. */
function removeInvalidOptionalFields(manifest: Manifest): void {
  const { summary, sheetSummaries } = manifest;
  if (!isValidCover(summary.cover)) delete summary.cover;
  if (!areValidWarnings(summary.warnings)) delete summary.warnings;
  if (!Array.isArray(sheetSummaries) || !sheetSummaries.every(isValidSheetSummary)) {
    delete manifest.sheetSummaries;
  }
}

/** Returns null if `text` is not a valid manifest of any format version. */
export function parseManifest(text: string | null): Manifest | null {
  try {
    const manifest: Manifest = JSON.parse(text ?? '');
    if (!isValidManifest(manifest)) return null;
    if (manifest.version <= formatVersion()) removeInvalidOptionalFields(manifest);
    return manifest;
  } catch {
    return null;
  }
}
