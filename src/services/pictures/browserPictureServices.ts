import { CameraType, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { workingFormat } from '@/core/pictures/workingSize';
import { createWorkerCaller } from '@/services/bridge/workerCaller';
import { pickedInBrowser } from '@/services/files/browserFileServices';
import { createBrowserPdfCaller, createBrowserPlanCaller } from '@/services/pdf/browserPdfCaller';
import { createPdfServices } from '@/services/pdf/pdfServices';
import type { StructureJobs } from '@/services/pdf/structure/structureJobs';
import type { PictureServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

import type { DecodeJobs } from './decodeJobs';
import { createDecodeServices } from './decodeServices';
import type { PictureJobs } from './pictureWorker';
import { storePicture } from './storePicture';

export function createBrowserPictureServices(base: BaseServices): PictureServices {
  const call = createWorkerCaller<PictureJobs>(
    base.files,
    () => new Worker(new URL('./pictureWorker', window.location.href)),
  );
  // Fetched now, so that a picture still imports after the connection drops.
  call('wake', undefined).catch(() => null);

  const callPdf = createBrowserPdfCaller(base.files);
  const callPlan = createBrowserPlanCaller(base.files, callPdf);
  const callStructure = createWorkerCaller<StructureJobs>(
    base.files,
    () => new Worker(new URL('../pdf/structure/structureWorker', window.location.href)),
  );
  const callDecoder = createWorkerCaller<DecodeJobs>(
    base.files,
    () => new Worker(new URL('./decodeWorker', window.location.href)),
  );

  return {
    ...createPdfServices(base, callPdf, callStructure, callPlan),
    ...createDecodeServices(base, callDecoder),
    async pickPhotos(origin) {
      const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const allowsMultipleSelection = origin === 'photos';
      const { assets } = await launch({ cameraType: CameraType.back, allowsMultipleSelection });
      return (assets ?? []).flatMap(({ uri, file }) => (file ? pickedInBrowser(uri, file) : []));
    },
    async makeWorkingCopy(uri, header) {
      const format = workingFormat(header);
      return storePicture(base, format, await call('drawWorkingCopy', { uri, format }));
    },
  };
}
