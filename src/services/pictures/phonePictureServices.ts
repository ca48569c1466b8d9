import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, reductionOf, scaledSize, workingFormat } from '@/core/pictures/workingSize';
import type { PictureServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

import { pickPhonePhoto } from './pickPhonePhoto';

export const createPhonePictureServices = ({ files, device }: BaseServices): PictureServices => ({
  pickPhoto: pickPhonePhoto,
  async makeWorkingCopy(uri, header) {
    const format = workingFormat(header) === 'jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
    const context = ImageManipulator.manipulate(uri);
    const upright = await context.renderAsync();
    const copy = await context.resize(scaledSize(upright, 1 / reductionOf(header))).renderAsync();
    const saved = await copy.saveAsync({ format, compress: JPEG_QUALITY });
    const localUri = `${device.newId()}.${format}`;
    await files.adopt(localUri, saved.uri);
    new File(saved.uri).delete();
    return { localUri, widthPx: saved.width, heightPx: saved.height };
  },
});
