import { launchCameraAsync, launchImageLibraryAsync, CameraType } from 'expo-image-picker';

import { workingFormat } from '@/core/pictures/workingSize';
import { pickedInBrowser } from '@/services/files/browserFileServices';
import type { PictureServices } from '@/types/pictures.types';
import type { BaseServices } from '@/types/services.types';

import { drawWorkingCopy } from './drawWorkingCopy';

export const createBrowserPictureServices = ({ files, device }: BaseServices): PictureServices => ({
  async pickPhoto(origin) {
    const launch = origin === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const [asset] = (await launch({ cameraType: CameraType.back })).assets ?? [];
    return asset?.file ? pickedInBrowser(asset.uri, asset.file) : null;
  },
  async makeWorkingCopy(uri, header) {
    const format = workingFormat(header);
    const { width, height, blob } = await drawWorkingCopy(await (await fetch(uri)).blob(), format);
    const localUri = `${device.newId()}.${format}`;
    await files.write(localUri, new Uint8Array(await blob.arrayBuffer()));
    return { localUri, widthPx: width, heightPx: height };
  },
});
