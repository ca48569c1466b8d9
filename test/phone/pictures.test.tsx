import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import React from 'react';

import { ImportSteps } from '@/components/pictures/ImportSteps';
import { PictureSources } from '@/components/pictures/PictureSources';
import { ServicesContext } from '@/contexts/ServicesContext';
import { usePictureImport } from '@/hooks/pictures/usePictureImport';
import { createPhoneFileServices } from '@/services/files/phoneFileServices';
import { createPhonePictureServices } from '@/services/pictures/phonePictureServices';

import { createFixedPdf } from '../../dev/pdf/fixedPdf';
import { baseServices } from '../support/baseServices';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

/** The start of a JPEG of 8064 × 6048 px. */
const LARGE_JPEG = Uint8Array.from(Buffer.from('ffd8ffc000110817a01f80', 'hex'));
const PATIENT = { timeout: 20_000 };

function cached(folder: string, name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file.uri;
}

const leftIn = (...folders: string[]) =>
  folders.flatMap((folder) => new Directory(Paths.cache, folder).list());

const answerWith = (launch, uri: string) =>
  launch.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'picked' }] });

function showImporter() {
  const plain = baseServices();
  const device = { ...plain.device, openSystemSettings: jest.fn() };
  const base = { ...plain, device, ...createPhoneFileServices() };
  const services = { ...base, ...createPhonePictureServices(base), ...createFixedPdf(base, 3) };
  const onImported = jest.fn();
  function Importer() {
    const flow = usePictureImport(onImported);
    return (
      <>
        <PictureSources onPick={flow.handlePick} />
        <ImportSteps flow={flow} />
      </>
    );
  }
  render(
    <ServicesContext value={services as never}>
      <Importer />
    </ServicesContext>,
  );
  const imported = async () => {
    await waitFor(() => expect(onImported).toHaveBeenCalled(), PATIENT);
    return onImported.mock.calls[0][0][0].image;
  };
  return { ...services, imported };
}

async function press(name: string) {
  const button = await screen.findByRole('button', { name }, PATIENT);
  await act(async () => void fireEvent.press(button));
}

test('a 48-megapixel portrait photo is decoded at half size, and every copy is released', async () => {
  const size = { width: 3024, height: 4032 };
  const release = jest.fn();
  const decoded = { release };
  jest.mocked(Image.loadAsync).mockResolvedValue(decoded as never);
  const saveAsync = async ({ format }) => ({
    ...size,
    uri: cached('ImageManipulator', 'a', format),
  });
  const context = { release, renderAsync: async () => ({ ...size, release, saveAsync }) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);

  const { files, imported } = showImporter();
  answerWith(picker.launchImageLibraryAsync, cached('ImagePicker', 'a.jpg', LARGE_JPEG));
  await press('Photos');

  const image = await imported();
  expect(image).toMatchObject({ widthPx: 3024, heightPx: 4032, reduction: 2 });
  expect(jest.mocked(Image.loadAsync).mock.lastCall[1]).toEqual({
    maxWidth: 4032,
    maxHeight: 4032,
  });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(decoded);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Buffer.from(await files.read(image.localUri)).toString()).toBe('jpeg');
  expect(release).toHaveBeenCalledTimes(4);
  expect(leftIn('ImagePicker', 'ImageManipulator')).toEqual([]);
});

test('a refused camera is explained, with a way to the system settings', async () => {
  jest.mocked(picker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);
  const { device } = showImporter();
  await press('Camera');
  await press('Open system settings');
  expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();
  expect(device.openSystemSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a PDF's page is chosen from a preview, and the PDF is kept", async () => {
  const { files, imported } = showImporter();
  answerWith(getDocumentAsync, cached('DocumentPicker', 'a.pdf', '%PDF-1.7'));
  await press('Image');
  await press('Next page');
  fireEvent(screen.getByTestId('page-grid'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 400 } },
  });
  await screen.findByLabelText('Preview of page 2', {}, PATIENT);
  await press('Use page');

  const { pdfPage, pdfUri } = await imported();
  expect(pdfPage).toBe(2);
  expect(Buffer.from(await files.read(pdfUri)).toString()).toBe('%PDF-1.7');
  await waitFor(() => expect(leftIn('scratch', 'DocumentPicker')).toHaveLength(2), PATIENT);
});

test('a launch clears the copy that a killed import left', () => {
  createPhonePictureServices(baseServices());
  cached('DocumentPicker', 'a.pdf', '%PDF-1.7');
  createPhonePictureServices(baseServices());
  expect(leftIn('DocumentPicker')).toEqual([]);
});
