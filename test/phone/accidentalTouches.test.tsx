import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { SHIELD_TIMEOUT_MS } from '@/components/shared/tapShield/shieldState';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/core/editing/touch/doubleTap';

import {
  emitTouchEvent,
  findButton,
  launchApp,
  layOutStage,
  mockPickedPhoto,
  pressButton,
  tapOnImage,
  TOUCH_EVENT_TYPE,
} from './support/phoneApp';

const FIRST_VERTEX = [50, 50];

const countLayers = () => screen.getAllByTestId('layer-chip').length;
const queryShields = () => screen.queryAllByTestId('tap-shield', { includeHiddenElements: true });
const tapButton = async (name) =>
  fireEvent.press(await findButton(name), { nativeEvent: { pageX: 200, pageY: 400 } });
const expireDoubleTapTimeout = () => act(() => jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS + 1));

// An open shape of three vertices. Fake timers make consecutive taps simultaneous.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  launchApp();
  mockPickedPhoto();
  await pressButton('Start trial');
  await pressButton('Image');
  await pressButton('Skip');
  await layOutStage();
  await tapOnImage(FIRST_VERTEX, [150, 50], [150, 250]);
});

afterEach(() => jest.useRealTimers());

test('a double tap on the first vertex adds no layer', async () => {
  await tapOnImage(FIRST_VERTEX, [55, 52]);

  expect(countLayers()).toBe(1);
});

test('a tap on the first vertex after the double-tap timeout starts the next layer', async () => {
  await tapOnImage(FIRST_VERTEX);
  expireDoubleTapTimeout();
  await tapOnImage(FIRST_VERTEX);

  expect(countLayers()).toBe(2);
});

test('a shield covers the place of the Close button until its timeout', async () => {
  await tapButton('Close');
  expect(queryShields()[0]).toHaveStyle({ left: 180, top: 380, width: 40, height: 40 });

  act(() => jest.advanceTimersByTime(SHIELD_TIMEOUT_MS));
  expect(queryShields()).toEqual([]);
});

test('a shield covers the place of "Delete vertex"', async () => {
  await pressButton('Select/Move');
  await tapOnImage(FIRST_VERTEX);

  await tapButton('Delete vertex');

  expect(queryShields()).toHaveLength(1);
});

test('a dialog has its own shield, because it is a window above the root', async () => {
  await tapButton('More');

  expect(queryShields()).toHaveLength(2);
});

test('a tap on Undo raises no shield', async () => {
  await tapButton('Undo');

  expect(queryShields()).toEqual([]);
});

test("the toast's Undo restores a deleted layer", async () => {
  await tapOnImage(FIRST_VERTEX, [250, 250]);
  await pressButton('Delete Layer 2');
  expect(countLayers()).toBe(1);

  await pressButton('Undo deletion');

  expect(countLayers()).toBe(2);
});

test('the tap that dismisses the keyboard adds no vertex', async () => {
  await pressButton('Close');
  const isKeyboardVisible = jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);

  await tapOnImage([250, 250]);
  isKeyboardVisible.mockRestore();

  expect(countLayers()).toBe(1);
});

test('a screen rotation cancels the touch in progress', async () => {
  await pressButton('Close');

  await emitTouchEvent(TOUCH_EVENT_TYPE.down, [250, 250]);
  const layout = { x: 0, y: 0, width: 524, height: 390 };
  fireEvent(screen.getByTestId('stage'), 'layout', { nativeEvent: { layout } });
  await emitTouchEvent(TOUCH_EVENT_TYPE.up, [250, 250]);

  expect(countLayers()).toBe(1);
});

test('closing the shape hides "Close the current shape first"', async () => {
  jest.spyOn(Toast, 'show').mockImplementation();
  const hideToast = jest.spyOn(Toast, 'hide').mockImplementation();
  await pressButton('+ Layer');
  expect(hideToast).not.toHaveBeenCalled();

  await pressButton('Close');

  expect(hideToast).toHaveBeenCalledTimes(1);
});
