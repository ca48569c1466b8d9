import type { Project, Sheet } from './drawing.types';
import type { FileBytes, FileStore } from './files.types';
import type { PdfServices } from './pictures.types';
import type { PixelServices } from './pixels.types';
import type { Business, Quote } from './quote.types';
import type { TaskContext } from './tasks.types';
import type { Notation } from './units.types';

/** TrueType files. */
export interface ReportFonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

export interface ExchangeServices {
  readReportFonts(): Promise<ReportFonts>;
}

export interface ExportOptions {
  /** Gives an SVG the real size of what it shows, in place of the viewer's size. */
  isRealSize?: boolean;
}

export interface ExportJob
  extends
    ExportOptions,
    ExchangeServices,
    Pick<PixelServices, 'paintScene' | 'paintWords'>,
    Pick<PdfServices, 'rasterisePdf'> {
  files: Pick<FileStore, 'release'>;
  task: TaskContext;
  project: Project;
  /** The active sheet, which the drawing formats export. */
  sheet: Sheet;
  notation: Notation;
  madeAt: Date;
}

export type QuotedProject = Project & { currency: string; quote: Quote };

export interface QuoteJob extends ExportJob {
  files: Pick<FileStore, 'read' | 'release'>;
  project: QuotedProject;
  business: Business | null;
}

/** Resolves to one file, or to several if one would be too large for Ambit to import. */
export type Writer = (job: ExportJob) => Promise<FileBytes[]>;
