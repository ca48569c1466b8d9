import { createWorkerCaller } from '@/services/bridge/workerCaller';
import type { PixelServices } from '@/types/pixels.types';
import type { BaseServices } from '@/types/services.types';

import { pixelServicesOver } from './pixelServices';

// Metro makes a separate bundle of a module that is named in exactly this form.
const startWorker = (): Worker => new Worker(new URL('./pixelWorker', window.location.href));

export const createBrowserPixelServices = ({ files }: BaseServices): PixelServices =>
  pixelServicesOver(createWorkerCaller(files, startWorker));
