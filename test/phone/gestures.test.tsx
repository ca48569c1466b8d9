import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { Text as SvgText } from 'react-native-svg';
import { Provider } from 'react-redux';

import { TAP_TIMEOUT_MS } from '@/controllers/stage/createStageController';
import { editProject } from '@/store/editor/editProject';
import { selectActiveSheet } from '@/store/editor/editorSelectors';
import { sheetActivated } from '@/store/editor/editorSlice';

import {
  emitTouchEvent,
  IMAGE_ORIGIN,
  launchApp,
  layOutStage,
  mockPickedPhoto,
  pressButton,
  recordCommit,
  startTrialWithScale,
  tapOnImage,
  TOUCH_EVENT_TYPE,
} from './support/phoneApp';

// Under Jest, Reanimated only logs that it cannot change a gesture's state.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  setGestureState() {},
}));
// A second sheet starts this DOM component, which needs Metro's dev server.
jest.mock('@/services/pixels/PixelHost', () => ({ __esModule: true, default: () => null }));

const { down, move, up } = TOUCH_EVENT_TYPE;
const FRAME_MS = 17;

const advanceTime = (ms) => act(async () => void jest.advanceTimersByTime(ms));
/** Of the first view with `testID`. The stage's views precede the loupe's. */
const getTransform = (testID) =>
  Object.assign(
    {},
    ...(
      getAnimatedStyle(screen.getAllByTestId(testID, { includeHiddenElements: true })[0]) as {
        transform;
      }
    ).transform,
  );

/** Doubles the distance between two pointers around the picture's centre, in 40 frames. */
async function spreadPointers() {
  for (let offset = 41; offset <= 80; offset++) {
    await emitTouchEvent(move, [160 - offset, 160], 0);
    await emitTouchEvent(move, [160 + offset, 160], 1);
    await advanceTime(FRAME_MS);
  }
}

async function startPinch() {
  await emitTouchEvent(down, [120, 160], 0);
  await emitTouchEvent(down, [200, 160], 1);
}

// A photo with 100 px = 1 m, and a closed rectangle of 100 × 200 px.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  launchApp();
  mockPickedPhoto();
  await startTrialWithScale();
  await layOutStage();
  await tapOnImage([50, 50], [150, 50], [150, 250], [50, 250]);
  await pressButton('Close');
  await advanceTime(1000);
});

afterEach(() => jest.useRealTimers());

test.each(['stage', 'screen'])('the %s gesture runs on the UI thread', (testID) => {
  const { config, handlers } = getByGestureTestId(testID) as PanGesture;
  expect(config.runOnJS).not.toBe(true);
  expect(handlers.isWorklet).not.toContain(false);
});

test('a pinch scales the picture about the pointers', async () => {
  const initialScale = getTransform('backdrop').scale;
  await startPinch();
  await spreadPointers();

  expect(getTransform('backdrop')).toEqual({
    translateX: expect.closeTo(IMAGE_ORIGIN.x - 160, 6),
    translateY: expect.closeTo(IMAGE_ORIGIN.y - 160, 6),
    scale: expect.closeTo(2 * initialScale, 6),
  });
});

test('the frames of a pinch make no React commit', async () => {
  await startPinch();
  recordCommit.mockClear();
  await spreadPointers();
  expect(recordCommit).not.toHaveBeenCalled();

  await emitTouchEvent(up, [80, 160], 0);
  await emitTouchEvent(up, [240, 160], 1);
  expect(recordCommit).toHaveBeenCalled();
});

test('the frames of a pan make no React commit', async () => {
  await pressButton('Select/Move');
  await advanceTime(1000);
  recordCommit.mockClear();
  await emitTouchEvent(down, [300, 100]);
  for (let x = 285; x >= 150; x -= 15) {
    await emitTouchEvent(move, [x, 100]);
    await advanceTime(FRAME_MS);
  }

  expect(getTransform('backdrop').translateX).toBeCloseTo(IMAGE_ORIGIN.x - 150, 6);
  expect(recordCommit).not.toHaveBeenCalled();
});

test('the loupe follows the pointer before the tool has run', async () => {
  await emitTouchEvent(down, [200, 200]);
  await advanceTime(FRAME_MS);
  const before = getTransform('loupe');
  await emitTouchEvent(move, [170, 220]);

  expect(getTransform('loupe')).toMatchObject({
    translateX: before.translateX - 30,
    translateY: before.translateY + 20,
  });
});

test('a frame of a corner drag moves its side without a React commit', async () => {
  await pressButton('Select/Move');
  await emitTouchEvent(down, [150, 250]);
  await emitTouchEvent(move, [170, 250]);
  await advanceTime(1000);
  recordCommit.mockClear();
  await emitTouchEvent(move, [180, 240]);
  await advanceTime(3 * FRAME_MS);

  expect(getTransform('solid-line-sprite')).toMatchObject({
    translateX: expect.closeTo(IMAGE_ORIGIN.x + 180, 6),
    translateY: expect.closeTo(IMAGE_ORIGIN.y + 240, 6),
  });
  expect(recordCommit).not.toHaveBeenCalled();
});

test('the side that is being drawn shows its length once the pointer rests', async () => {
  await tapOnImage([200, 50]);
  await emitTouchEvent(down, [200, 150]);
  await emitTouchEvent(move, [200, 175]);
  await advanceTime(100);

  const [text] = screen.getByTestId('length-sprite').findAllByType(SvgText);
  expect(text.props.children).toMatch(/^1\.25\sm$/);
});

test('the area follows a 4 pt drag of a corner under the loupe', async () => {
  await pressButton('Select/Move');
  await emitTouchEvent(down, [150, 250]);
  await advanceTime(TAP_TIMEOUT_MS);
  await emitTouchEvent(move, [154, 250]);
  await advanceTime(100);

  expect(screen.getByTestId('total-area')).toHaveTextContent(/^2\.04 m²/);
});

test('a pinch with one pointer outside the stage adds no vertex', async () => {
  await emitTouchEvent(down, [250, 200]);
  const { handlerTag } = getByGestureTestId('screen');
  DeviceEventEmitter.emit('onGestureHandlerEvent', {
    handlerTag,
    eventType: down,
    numberOfTouches: 2,
  });
  await emitTouchEvent(move, [280, 200]);
  await emitTouchEvent(up, [280, 200]);

  expect(screen.getAllByTestId('layer-chip')).toHaveLength(1);
});

test('another sheet opens fitted, and takes taps at its own camera', async () => {
  await startPinch();
  await spreadPointers();
  await emitTouchEvent(up, [80, 160], 0);
  await emitTouchEvent(up, [240, 160], 1);
  const { store } = screen.UNSAFE_getByType(Provider).props;
  const sheet = { ...selectActiveSheet(store.getState()), id: 'second-sheet' };
  await act(async () => {
    store.dispatch(editProject((project) => ({ ...project, sheets: [...project.sheets, sheet] })));
    store.dispatch(sheetActivated(sheet));
  });

  await tapOnImage([250, 280]);

  expect(screen.getByTestId('backdrop')).toBeOnTheScreen();
  expect(selectActiveSheet(store.getState()).layers[1].vertices).toMatchObject([
    { x: expect.closeTo(250, 6), y: expect.closeTo(280, 6) },
  ]);
});
