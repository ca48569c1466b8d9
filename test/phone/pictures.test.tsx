import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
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

/** The start of a JPEG of 12,000 × 9,000 px. */
const LARGE_JPEG = Uint8Array.from(Buffer.from('ffd8ffc000110823282ee0', 'hex'));
const PATIENT = { timeout: 20_000 };

function cached(folder: string, name: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, folder, name);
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

test('a 108-megapixel portrait photo is reduced in steps, and every copy is let go', async () => {
  let size = { width: 9000, height: 12_000 };
  const release = jest.fn();
  const resize = jest.fn((next) => (size = next));
  const saveAsync = async ({ format }) => ({
    ...size,
    uri: cached('ImageManipulator', 'a', format),
  });
  const context = { resize, release, renderAsync: async () => ({ ...size, release, saveAsync }) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);

  const { files, imported } = showImporter();
  answerWith(picker.launchImageLibraryAsync, cached('ImagePicker', 'a.jpg', LARGE_JPEG));
  await press('Photos');

  const image = await imported();
  expect(image).toMatchObject({ widthPx: 3072, heightPx: 4096, reduction: 12_000 / 4096 });
  expect(resize.mock.calls.map(([{ height }]) => height)).toEqual([6000, 4096]);
  expect(Buffer.from(await files.read(image.localUri)).toString()).toBe('jpeg');
  expect(release).toHaveBeenCalledTimes(3);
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
