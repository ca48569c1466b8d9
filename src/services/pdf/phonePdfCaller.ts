import { File } from 'expo-file-system';

import { createWebViewCaller } from '@/services/bridge/webViewCaller';
import type { DecodeJobs } from '@/services/pictures/decodeJobs';
import type { Caller } from '@/types/bridge.types';
import type { BaseServices } from '@/types/services.types';

import { withPdfData } from './pdfData';
import PdfHost from './PdfHost';
import type { PdfJobs } from './pdfJobs';
import type { PlanJobs } from './planJobs';
import type { StructureJobs } from './structure/structureJobs';

export function createPhonePdfCaller({
  files,
  hiddenViews,
}: BaseServices): Caller<PdfJobs & PlanJobs & StructureJobs & DecodeJobs> {
  // On iOS the web view cannot read files, not even the app's own, so all of them are handed in.
  const read = withPdfData(files.read, (uri) => new File(uri).bytes());
  return createWebViewCaller({ files: { ...files, read }, hiddenViews }, PdfHost);
}
