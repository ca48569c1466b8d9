import type { Project, Sheet } from './drawing.types';
import type { PixelServices } from './pixels.types';
import type { Notation } from './units.types';

/** TrueType files. */
export interface ReportFonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

export interface ExchangeServices {
  readReportFonts(): Promise<ReportFonts>;
}

export interface ExportJob
  extends ExchangeServices, Pick<PixelServices, 'paintScene' | 'paintWords'> {
  project: Project;
  /** The active sheet, which the drawing formats export. */
  sheet: Sheet;
  notation: Notation;
  madeAt: Date;
}

/** Text is saved as UTF-8. */
export type Writer = (job: ExportJob) => string | Promise<Uint8Array>;
