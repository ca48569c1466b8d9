import { createCaller } from '@/services/bridge/createCaller';
import { workerChannel } from '@/services/bridge/workerChannel';
import type { Channel } from '@/types/bridge.types';
import type { PixelServices } from '@/types/pixels.types';
import type { BaseServices } from '@/types/services.types';

import { pixelServicesOver } from './pixelServices';

function startWorker(onLost: () => void): Channel {
  // Metro makes a separate bundle of a module that is named in exactly this form.
  const worker = new Worker(new URL('./pixelWorker', window.location.href));
  worker.addEventListener('error', () => {
    worker.terminate();
    onLost();
  });
  return workerChannel(worker);
}

export const createBrowserPixelServices = ({ files }: BaseServices): PixelServices =>
  pixelServicesOver(createCaller(files, startWorker));
