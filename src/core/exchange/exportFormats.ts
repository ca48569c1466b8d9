import type { ExportJob, Writer } from '@/types/exchange.types';
import type { OutgoingFile } from '@/types/files.types';

import { fileStemOf, getSheetTitle } from './wording';

interface ExportFormat {
  label: string;
  detail: string;
  mimeType: string;
  /** The end of the file's name. By default, a dot and the format's key. */
  nameEnding?: string;
  needsMap?: boolean;
  needsMaterials?: boolean;
  /** The other formats export only the active sheet. */
  coversProject?: boolean;
  loadWriter(): Promise<Writer>;
}

/** Each writer and its libraries load when first used. */
const FORMATS = {
  pdf: {
    label: 'PDF report',
    detail: 'Drawing and figures',
    mimeType: 'application/pdf',
    coversProject: true,
    loadWriter: async () => (await import('./pdfFormats')).writePdf,
  },
  csv: {
    label: 'CSV',
    detail: 'For spreadsheets',
    mimeType: 'text/csv',
    coversProject: true,
    loadWriter: async () => (await import('./textFormats')).writeCsv,
  },
  quantities: {
    label: 'Quantities CSV',
    detail: 'Materials and costs',
    mimeType: 'text/csv',
    nameEnding: ' quantities.csv',
    needsMaterials: true,
    coversProject: true,
    loadWriter: async () => (await import('./textFormats')).writeQuantitiesCsv,
  },
  png: {
    label: 'PNG',
    detail: 'The marked-up picture',
    mimeType: 'image/png',
    loadWriter: async () => (await import('./writing/writePng')).writePng,
  },
  svg: {
    label: 'SVG',
    detail: 'A drawing that stays sharp',
    mimeType: 'image/svg+xml',
    loadWriter: async () => (await import('./textFormats')).writeSvg,
  },
  dxf: {
    label: 'DXF',
    detail: 'True scale, for CAD',
    mimeType: 'image/vnd.dxf',
    loadWriter: async () => (await import('./writing/writeDxf')).writeDxf,
  },
  geojson: {
    label: 'GeoJSON',
    detail: 'For GIS and farm apps',
    mimeType: 'application/geo+json',
    needsMap: true,
    loadWriter: async () => (await import('./textFormats')).writeGeoJson,
  },
  kml: {
    label: 'KML',
    detail: 'For Google Earth',
    mimeType: 'application/vnd.google-earth.kml+xml',
    needsMap: true,
    loadWriter: async () => (await import('./textFormats')).writeKml,
  },
} satisfies Record<string, ExportFormat>;

export type Extension = keyof typeof FORMATS;

export const EXPORT_FORMATS: Record<Extension, ExportFormat> = FORMATS;

/** Most formats do their work only while the returned files are being saved. */
export async function createExportFiles(
  extension: Extension,
  job: ExportJob,
): Promise<OutgoingFile[]> {
  const {
    mimeType,
    nameEnding = `.${extension}`,
    coversProject,
    loadWriter,
  } = EXPORT_FORMATS[extension];
  const writeFiles = await loadWriter();
  await job.task.checkpoint();
  const parts = await writeFiles(job);
  const stem = fileStemOf(coversProject ? job.project.name : getSheetTitle(job.project, job.sheet));
  return parts.map((bytes, index) => {
    const suffix = parts.length > 1 ? ` (${index + 1} of ${parts.length})` : '';
    return { name: `${stem}${suffix}${nameEnding}`, mimeType, bytes };
  });
}
