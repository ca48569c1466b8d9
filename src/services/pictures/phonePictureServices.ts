import { File } from 'expo-file-system';

import { workingFormat } from '@/core/pictures/workingSize';
import { freshCacheFolder } from '@/services/files/phoneFileStore';
import { createPdfServices } from '@/services/pdf/pdfServices';
import { createPhonePdfCaller } from '@/services/pdf/phonePdfCaller';
import type { PictureServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

import { pickPhonePhotos } from './pickPhonePhoto';
import { saveWorkingCopy } from './saveWorkingCopy';
import { storePicture } from './storePicture';

/** Where Expo's modules put their copies. One stays there if the app is killed during an import. */
const MODULE_FOLDERS = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

export function createPhonePictureServices(base: BaseServices): PictureServices {
  MODULE_FOLDERS.forEach(freshCacheFolder);
  const callPdfHost = createPhonePdfCaller(base);
  return {
    ...createPdfServices(base, callPdfHost, callPdfHost),
    pickPhotos: pickPhonePhotos,
    async makeWorkingCopy(uri, header) {
      const format = workingFormat(header);
      const saved = await saveWorkingCopy(uri, format);
      return storePicture(base, format, saved).finally(() => new File(saved.uri).delete());
    },
  };
}
