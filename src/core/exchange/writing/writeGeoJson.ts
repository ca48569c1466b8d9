import type { ExportJob } from '@/types/exchange.types';

import { printable } from '../wording';
import { featuresOf } from './featuresOf';

export const writeGeoJson = ({ project, sheet }: ExportJob): string =>
  JSON.stringify({
    type: 'FeatureCollection',
    name: printable(project.name),
    features: featuresOf(sheet, project.materials),
  });
