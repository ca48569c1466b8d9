import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/core/editing/touch/doubleTap';

import {
  emitTouchEvent,
  launchApp,
  layOutStage,
  mockPickedPhoto,
  pressButton,
  tapOnImage,
  TOUCH_EVENT_TYPE,
} from './support/phoneApp';

const FIRST_VERTEX = [50, 50];

const countLayers = () => screen.getAllByTestId('layer-chip').length;
const queryButton = (name) => screen.queryByRole('button', { name });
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

test('the Close button covers the stage until the double-tap timeout', async () => {
  await pressButton('Close');
  expect(queryButton('Close')).toBeOnTheScreen();

  expireDoubleTapTimeout();
  expect(queryButton('Close')).not.toBeOnTheScreen();
});

test('a double tap on "Delete vertex" deletes one vertex', async () => {
  await tapOnImage([50, 250]);
  await pressButton('Select/Move');
  await tapOnImage(FIRST_VERTEX);

  await pressButton('Delete vertex');
  await pressButton('Delete vertex');
  expireDoubleTapTimeout();

  expect(queryButton('Close')).toBeOnTheScreen();
});

test("a double tap on a layer's delete button deletes one layer", async () => {
  await tapOnImage(FIRST_VERTEX, [250, 250]);

  await pressButton('Delete Layer 2');

  expect(queryButton('Delete Layer 1')).toBeDisabled();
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
