import './hermesDecoding';
import './nativeMap';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import React from 'react';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { startApp } from '@/app/startApp';

jest.mock('@/app/startApp', () => ({ startApp: jest.fn() }));
// The document picker preloads this DOM component, which needs Metro's dev server.
jest.mock('@/services/pdf/PdfHost', () => ({ __esModule: true, default: () => null }));
jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare' },
  default: {
    executionEnvironment: 'bare',
    expoConfig: jest.requireActual('../../../app.config').default,
  },
}));

/** The header of a 320 × 320 px JPEG. A 390 × 600 stage shows it at scale 1, at `IMAGE_ORIGIN`. */
export const JPEG_HEADER = Uint8Array.from(Buffer.from('ffd8ffc000110801400140', 'hex'));
const IMAGE_SIZE = { width: 320, height: 320 };
const STAGE_LAYOUT = { x: 0, y: 0, width: 390, height: 600 };
export const IMAGE_ORIGIN = { x: 58, y: 117 };

/** react-native-gesture-handler's `TouchEventType`, which the package does not export. */
export const TOUCH_EVENT_TYPE = { down: 1, move: 2, up: 3 };
const WAIT_OPTIONS = { timeout: 30_000 };

/** Called for each React commit of the app. */
export const recordCommit = jest.fn();

/** Renders the app on the services that `index.ts` builds, with a new store. */
export function launchApp(createOverrides = () => ({})) {
  jest.requireActual('../../../index');
  const [services] = jest.mocked(startApp).mock.lastCall;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  // The mocked web view never loads, so a preload's 60 s timeout would delay Jest's exit.
  jest.requireActual('@/app/startApp').startApp({
    ...services,
    preloadPdfReader() {},
    readLuminanceLevels: () => new Promise(() => {}),
    ...createOverrides(),
  });
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const App = getRootComponent();
  render(
    <React.Profiler id="app" onRender={recordCommit}>
      <App />
    </React.Profiler>,
  );
}

export function writeCachedJpeg(directoryName) {
  const file = new File(Paths.cache, directoryName, 'lawn.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.write(JPEG_HEADER);
  return file.uri;
}

/** Makes the document picker return a photo, and the image manipulator its working copy. */
export function mockPickedPhoto() {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: writeCachedJpeg('DocumentPicker'), name: 'lawn.jpg', lastModified: 0 }],
  });
  const saveAsync = async () => ({ ...IMAGE_SIZE, uri: writeCachedJpeg('ImageManipulator') });
  const renderAsync = async () => ({ ...IMAGE_SIZE, saveAsync, release() {} });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ renderAsync, release() {} });
}

export const findButton = (name) => screen.findByRole('button', { name }, WAIT_OPTIONS);

export async function pressButton(name) {
  const button = await findButton(name);
  await act(async () => void fireEvent.press(button));
}

export async function layOutStage() {
  const stage = await screen.findByTestId('stage', {}, WAIT_OPTIONS);
  fireEvent(stage, 'layout', { nativeEvent: { layout: STAGE_LAYOUT } });
  await screen.findByTestId('backdrop', {}, WAIT_OPTIONS);
}

export function emitTouchEvent(eventType, [x, y], id = 0) {
  const { handlerTag } = getByGestureTestId('stage');
  const changedTouches = [{ id, x: IMAGE_ORIGIN.x + x, y: IMAGE_ORIGIN.y + y }];
  const event = { handlerTag, eventType, changedTouches };
  return act(async () => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
}

/** `from` and `to` are in image pixels. */
export async function dragOnImage(from, to) {
  await emitTouchEvent(TOUCH_EVENT_TYPE.down, from);
  await emitTouchEvent(TOUCH_EVENT_TYPE.move, to);
  await emitTouchEvent(TOUCH_EVENT_TYPE.up, to);
}

export async function tapOnImage(...points) {
  for (const point of points) await dragOnImage(point, point);
}

/** Goes from Welcome to the Canvas of a trial on the picked photo, with 100 px = 1 m. */
export async function startTrialWithScale() {
  await pressButton('Start trial');
  await pressButton('Image');
  await layOutStage();
  await dragOnImage([50, 300], [150, 300]);
  fireEvent.changeText(screen.getByLabelText('Length'), '1 m');
  await pressButton('Done');
}
