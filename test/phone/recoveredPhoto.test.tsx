import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import {
  launchApp,
  layOutStage,
  mockPickedPhoto,
  pressButton,
  writeCachedJpeg,
} from './support/phoneApp';

jest.mock('expo-image-picker');

const folder = new Directory(Paths.cache, 'ImagePicker');

beforeEach(() => {
  if (!folder.exists) folder.create();
  jest.mocked(getPendingResultAsync).mockResolvedValue(null);
});

if (Platform.OS === 'android') {
  test.each([
    ['the activity was destroyed', true],
    ['the process was killed', false],
  ])("the camera's photo opens after %s", async (_, hasPendingResult) => {
    const uri = writeCachedJpeg('ImagePicker');
    if (hasPendingResult) {
      new File(folder, 'camera-output.jpg').write('not the exported copy');
      jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets: [{ uri }] });
    }
    launchApp();
    mockPickedPhoto();
    await pressButton('Use photo');
    await layOutStage();
    expect(screen.getByText('Set Scale')).toBeOnTheScreen();
    expect(folder.list()).toEqual([]);
  });

  test('"Not now" keeps the photo for the next launch, and "Discard" deletes it', async () => {
    writeCachedJpeg('ImagePicker');
    launchApp();
    await pressButton('Not now');
    screen.unmount();
    launchApp();
    await pressButton('Discard');
    expect(folder.list()).toEqual([]);
  });
}

test('the empty file of a cancelled camera is deleted without a question', async () => {
  new File(folder, 'cancelled.jpg').create();
  launchApp();
  await screen.findByText('Start trial');
  await act(async () => {});
  expect(screen.queryByText('Use photo')).toBeNull();
  expect(folder.list()).toEqual([]);
});
