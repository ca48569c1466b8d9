import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from 'expo-image-picker';

import { PictureFault } from '@/core/pictures/PictureFault';
import { waitForDismissal } from '@/services/device/waitForDismissal';
import { pickedOnPhone } from '@/services/files/phoneFileServices';
import type { PickedFile } from '@/types/files.types';

async function takePhoto(): Promise<ImagePickerResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return launchCameraAsync();
  throw new PictureFault(
    'denied',
    'Ambit needs the camera to photograph what you want to measure.',
  );
}

// The system's photo picker needs no permission. "Compatible" has iOS convert a RAW photo.
const choosePhotos = (): Promise<ImagePickerResult> =>
  launchImageLibraryAsync({
    allowsMultipleSelection: true,
    orderedSelection: true,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });

export async function pickPhonePhotos(origin: 'photos' | 'camera'): Promise<PickedFile[]> {
  const pendingResult = origin === 'camera' ? takePhoto() : choosePhotos();
  const { assets } = await pendingResult.finally(waitForDismissal);
  return (assets ?? []).map(({ uri, fileName }) => pickedOnPhone(uri, fileName ?? ''));
}
