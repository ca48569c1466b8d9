import { Platform } from 'react-native';

import { createPhoneFileServices } from '@/services/files/phoneFileServices';
import { pickPhonePhotos } from '@/services/pictures/pickPhonePhoto';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => ({ assets: null }) }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ assets: null }),
  launchImageLibraryAsync: async () => ({ assets: null }),
}));

const DISMISSAL_ANIMATION_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['document picker', () => createPhoneFileServices().pickDocument(['image/png'])],
  ['photo picker', () => pickPhonePhotos('photos')],
  ['camera', () => pickPhonePhotos('camera')],
])('only iOS withholds the result of the %s until it is dismissed', async (_name, pickFile) => {
  const handleResult = jest.fn();
  void pickFile().then(handleResult);

  await jest.advanceTimersByTimeAsync(DISMISSAL_ANIMATION_MS);
  expect(handleResult).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);

  await jest.runAllTimersAsync();
  expect(handleResult).toHaveBeenCalledTimes(1);
});
