import { act, fireEvent, screen } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync, watchPositionAsync } from 'expo-location';
import React from 'react';

import { AccuracyChip } from '@/components/position/AccuracyChip';
import { PositionCapture } from '@/components/position/PositionCapture';

import { createMapSheet } from '../support/projects';
import { renderOnMapCanvas } from './support/mapCanvas';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const watches = new Set<(reading: unknown) => void>();
let reportError: () => void;
const openSystemSettings = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  watchPositionAsync.mockImplementation(async (_, listener, onError) => {
    reportError = onError;
    watches.add(listener);
    return { remove: () => watches.delete(listener) };
  });
});
afterEach(() => jest.useRealTimers());

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait(500);
}

const report = (latitude: number, accuracy: number, longitude = 9) =>
  watches.forEach((listener) =>
    listener({ coords: { latitude, longitude, accuracy }, timestamp: Date.now() }),
  );
const receive = (latitude: number, accuracy: number) => act(() => report(latitude, accuracy));

async function standInField() {
  const { editor, view } = await renderOnMapCanvas(
    createMapSheet(),
    () => (
      <>
        <PositionCapture />
        <AccuracyChip />
      </>
    ),
    ({ device }) => ({ device: { ...device, now: () => new Date(), openSystemSettings } }),
  );
  expect(screen.queryByTestId('gps-accuracy')).toBeNull();
  await press('Add my position');
  return { view, editor, corners: () => editor().sheet.layers[0].vertices.map(({ lat }) => lat) };
}

test('each press records one corner as one undo step, and brings it into view', async () => {
  const { corners, editor, view } = await standInField();
  expect(screen.getByText('Finding your position')).toBeTruthy();
  act(() => [48, 48.0001].forEach((latitude) => report(latitude, 4)));
  receive(48.0002, 3);
  expect(screen.getByTestId('gps-accuracy')).toHaveTextContent('±3 m ±9.8 ft');
  await press('Add my position');
  expect(corners()).toEqual([48, 48.0002]);
  expect(editor().history.past).toHaveLength(2);
  expect(view.live.get().camera.center).toEqual({
    lat: expect.closeTo(48),
    lng: expect.closeTo(9),
  });
});

test('a rough fix is held back until a good one comes', async () => {
  const { corners } = await standInField();
  receive(48.001, 30);
  expect(screen.getByText('This position is rough')).toBeTruthy();
  receive(48, 5);
  expect(corners()).toEqual([48]);
  expect(screen.queryByText('This position is rough')).toBeNull();
});

test('a fix of unknown accuracy is added only if the user insists', async () => {
  const { corners } = await standInField();
  receive(48, 0);
  expect(screen.getByText('Accuracy: Unknown')).toBeTruthy();
  await press('Add anyway');
  expect(corners()).toEqual([48]);
});

test('a stale fix is questioned, and after Cancel a good one adds nothing', async () => {
  const { corners } = await standInField();
  receive(48, 4);
  receive(48.001, 4);
  await wait(20_000);
  await press('Add my position');
  expect(screen.getByText('This position is out of date')).toBeTruthy();
  await press('Cancel');
  receive(48.002, 4);
  expect(corners()).toEqual([48]);
});

test('denied permission is explained, with the way to the settings', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await standInField();
  expect(screen.getByText('Location access is off')).toBeTruthy();
  await press('Open settings');
  expect(openSystemSettings).toHaveBeenCalled();
  expect(screen.queryByTestId('gps-accuracy')).toBeNull();
});

test('with location switched off, the user can switch it on and try again', async () => {
  watchPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));
  const { corners } = await standInField();
  await press('Try again');
  receive(48, 4);
  expect(corners()).toEqual([48]);
});

async function loseSignalAndWalkAway() {
  const field = await standInField();
  act(() => reportError());
  await wait(3000);
  receive(48.001, 4);
  return field;
}

test('the fix that ends a loss of signal adds no corner', async () => {
  const { corners } = await loseSignalAndWalkAway();
  expect(screen.getByText('GPS is back')).toBeTruthy();
  expect(corners()).toEqual([]);
});

test('after a loss of signal, "Try again" records where the user has returned to', async () => {
  const { corners } = await loseSignalAndWalkAway();
  receive(48, 4);
  await press('Try again');
  expect(corners()).toEqual([48]);
});

test('the chip shows no accuracy once the fix is stale', async () => {
  await standInField();
  receive(48, 4);
  await wait(6000);
  expect(screen.getByTestId('gps-accuracy')).toHaveTextContent('No fix');
});

async function walkThrough(...positions: number[][]) {
  const { editor } = await standInField();
  receive(48, 4);
  for (const [latitude, longitude] of positions) {
    act(() => report(latitude, 4, longitude));
    fireEvent.press(screen.getByRole('button', { name: 'Add my position' }));
  }
  return editor().sheet.layers;
}

test('recording a position 3 m from the start closes the shape', async () => {
  const layers = await walkThrough([48, 9.001], [48.001, 9.001], [48.001, 9], [48.00002, 9.00003]);
  expect(layers).toMatchObject([{ closed: true, vertices: { length: 4 } }]);
});

test('a double tap at the start begins no next layer', async () => {
  expect(await walkThrough([48, 9.001], [48.001, 9], [48, 9], [48, 9])).toHaveLength(1);
});

test('the last corner of a strip 5 m wide does not close it', async () => {
  const layers = await walkThrough([48, 9.001], [48.000045, 9.001], [48.000045, 9]);
  expect(layers).toMatchObject([{ closed: false, vertices: { length: 4 } }]);
});

test('the receiver stops on request, and on leaving the Canvas', async () => {
  await standInField();
  receive(48, 4);
  await press('Stop GPS');
  expect(watches.size).toBe(0);
  await press('Add my position');
  expect(watches.size).toBe(1);
  screen.unmount();
  await wait(0);
  expect(watches.size).toBe(0);
});
