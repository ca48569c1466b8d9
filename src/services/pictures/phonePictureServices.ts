import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { workingFormat } from '@/core/pictures/workingSize';
import { freshCacheFolder } from '@/services/files/phoneFileStore';
import { createPdfServices } from '@/services/pdf/pdfServices';
import { createPhonePdfCaller } from '@/services/pdf/phonePdfCaller';
import type { PictureServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

import { createDecodeServices } from './decodeServices';
import { pickPhonePhotos } from './pickPhonePhoto';
import { PICKER_FOLDER, recoverPhoto } from './recoverPhoto';
import { saveWorkingCopy } from './saveWorkingCopy';
import { storePicture } from './storePicture';

/** Where Expo's modules put their copies. One stays there if the app is killed during an import. */
const MODULE_FOLDERS = ['DocumentPicker', 'ImageManipulator'];

export function createPhonePictureServices(base: BaseServices): PictureServices {
  MODULE_FOLDERS.forEach(freshCacheFolder);
  const isAndroid = Platform.OS === 'android';
  if (!isAndroid) freshCacheFolder(PICKER_FOLDER);
  const callPdfHost = createPhonePdfCaller(base);
  return {
    ...createPdfServices(base, callPdfHost, callPdfHost, callPdfHost),
    ...createDecodeServices(base, callPdfHost),
    pickPhotos: pickPhonePhotos,
    recoverPhoto: isAndroid ? recoverPhoto : undefined,
    async makeWorkingCopy(uri, header) {
      const format = workingFormat(header);
      const saved = await saveWorkingCopy(uri, header);
      return storePicture(base, format, saved).finally(() => new File(saved.uri).delete());
    },
  };
}
