import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import Toast from 'react-native-toast-message';

import { LIMITS } from '@/constants/limits';
import { readPhotoDate, toLocalDate } from '@/core/pictures/readPhotoDate';

import {
  dragOnImage,
  findButton,
  launchApp,
  layOutStage,
  mockPickedPhoto,
  pressButton,
  startTrialWithScale,
  tapOnImage,
  writeCachedJpeg,
} from './support/phoneApp';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
// The mocked web view never loads, so a thumbnail's timeout would delay Jest's exit.
jest.mock('@/store/editor/createThumbnail', () => ({ createThumbnail: () => async () => {} }));

async function drawRectangle() {
  await layOutStage();
  await tapOnImage([50, 50], [150, 50], [150, 250], [50, 250]);
  await pressButton('Close');
}

describe('on a photo with 100 px = 1 m and a rectangle of 2 m²', () => {
  beforeEach(async () => {
    launchApp(() => ({ prepareOutlines: async () => {} }));
    mockPickedPhoto();
    await startTrialWithScale();
    await drawRectangle();
  });

  test('the document picker allows several files', () => {
    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ multiple: true }));
  });

  test('a second sheet adds to the total on Results', async () => {
    mockPickedPhoto();
    for (const name of ['More', 'Next image', 'Image', 'Keep scale']) await pressButton(name);
    await findButton('Edit sheet lawn (2)');
    await drawRectangle();
    await pressButton('Results');
    expect(screen.getByTestId('results-total')).toHaveTextContent(/^Total4 m²/);
  });

  test("the camera adds a sheet with today's date", async () => {
    const assets = [{ uri: writeCachedJpeg('ImagePicker') }];
    jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets } as never);
    for (const name of ['More', 'Add sheet', 'Camera', 'Keep scale']) await pressButton(name);
    await pressButton('Edit sheet Sheet 2');
    expect(screen.getByLabelText('Date')).toHaveDisplayValue(toLocalDate(new Date()));
  });

  test('a map is refused once the project is full', async () => {
    const showToast = jest.spyOn(Toast, 'show').mockImplementation();
    const limit = jest.replaceProperty(LIMITS, 'sheets', 1 as never);
    for (const name of ['More', 'Add sheet', 'Map', 'Use this view']) await pressButton(name);
    limit.restore();
    expect(showToast.mock.lastCall[0].text1).toMatch(/^A project holds up to 1 /);
  });

  test('Holes stays on for the next sheet', async () => {
    for (const name of ['Auto outline', 'Adjust outlines', 'Holes']) await pressButton(name);
    mockPickedPhoto();
    for (const name of ['More', 'Next image', 'Image', 'Keep scale']) await pressButton(name);
    await findButton('Edit sheet lawn (2)');
    await layOutStage();
    await pressButton('Adjust outlines');
    expect(await findButton('Holes')).toBeSelected();
  });

  test('a scale region with 100 px = 2 m makes it 8 m²', async () => {
    await pressButton('More');
    await pressButton('Scale regions');
    await layOutStage();
    await dragOnImage([10, 10], [300, 300]);
    await dragOnImage([100, 150], [200, 150]);
    fireEvent.changeText(screen.getByLabelText('Length'), '2');
    await pressButton('Done');
    expect(screen.getByTestId('total-area')).toHaveTextContent(/^8 m²/);
  });
});

test("the phone's build of ExifReader reads a date", async () => {
  const header = 'ffd8 ffe10048 457869660000 4d4d002a00000008';
  const exifPointer = '0001 8769 0004 00000001 0000001a 00000000';
  const dateEntry = '0001 9003 0002 00000014 0000002c 00000000';
  const jpeg = Buffer.concat([
    Buffer.from(`${header}${exifPointer}${dateEntry}`.replaceAll(' ', ''), 'hex'),
    Buffer.from('2027:03:14 09:00:00\0'),
  ]);
  expect(await readPhotoDate({ size: jpeg.length, read: async () => jpeg })).toBe('2027-03-14');
});
