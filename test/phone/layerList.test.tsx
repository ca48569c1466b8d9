import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  launchApp,
  layOutStage,
  mockPickedPhoto,
  pressButton,
  startTrialWithScale,
  tapOnImage,
} from './support/phoneApp';

const emitKeyboardEvent = (name) =>
  act(async () => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 500, height: 344 } }));

// The list is open on a trial with one closed rectangle of 2 m².
beforeEach(async () => {
  launchApp();
  mockPickedPhoto();
  await startTrialWithScale();
  await layOutStage();
  await tapOnImage([50, 50], [250, 50], [250, 150], [50, 150]);
  await pressButton('Close');
  await pressButton('Layer list');
});

afterEach(() => emitKeyboardEvent('keyboardDidHide'));

test('hides a checked layer', async () => {
  fireEvent.press(screen.getByRole('checkbox', { name: 'Layer 1' }));
  await pressButton('Hide selected');

  expect(screen.getByRole('button', { name: 'Show Layer 1' })).toBeOnTheScreen();
});

test('the list stays above the keyboard during a search', async () => {
  const field = screen.getByLabelText('Search layers');
  fireEvent(field, 'focus');
  await emitKeyboardEvent('keyboardDidShow');

  expect(screen.queryByTestId('total-area')).toBeNull();
  for (let view = field.parent; view; view = view.parent) {
    if (view.type === 'View') expect(view).not.toHaveStyle({ height: 0 });
  }
});
