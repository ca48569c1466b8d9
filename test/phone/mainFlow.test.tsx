import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Platform } from 'react-native';

import {
  dragOnImage,
  findButton,
  launchApp,
  layOutStage,
  mockPickedPhoto,
  pressButton,
  startTrialWithScale,
  tapOnImage,
} from './support/phoneApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

/** Presses Android's back button, or emits the event that iOS sends after it blocks a swipe. */
function navigateBackNatively() {
  return act(async () => {
    if (Platform.OS === 'android') {
      addBackListener.mock.calls.findLast(([, handleBack]) => handleBack());
    } else {
      const [guardedScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
      guardedScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
    }
  });
}

const listStoredFiles = () => [
  ...new Directory(Paths.cache, 'scratch').list(),
  ...Paths.document.list(),
];

// A trial on a photo with 100 px = 1 m, and a closed rectangle of 100 × 200 px.
beforeEach(async () => {
  launchApp();
  mockPickedPhoto();
  await startTrialWithScale();
  await layOutStage();
  await tapOnImage([50, 50], [150, 50], [150, 250], [50, 250]);
  await pressButton('Close');
});

afterEach(() => listStoredFiles().forEach((file) => file.delete()));

test('shows the area in metric and imperial units', () => {
  expect(screen.getByTestId('total-area')).toHaveTextContent('2 m² 21.53 ft²');
});

test('splits the shape along a dragged line', async () => {
  await pressButton('Shape actions');
  await pressButton('Split');
  await dragOnImage([70, 100], [130, 100]);
  await pressButton('Split');

  expect(screen.getByTestId('layer-area')).toHaveTextContent(/^0.5 m²/);
});

test('updates the area after a typed segment length', async () => {
  await pressButton('Select/Move');
  await tapOnImage([100, 50]);
  fireEvent.changeText(screen.getByLabelText('Length'), '3 m');
  await pressButton('Apply');

  expect(screen.getByTestId('total-area')).toHaveTextContent(/^6 m²/);
});

test('shows the packs of a material on Results', async () => {
  await pressButton('Results');
  await pressButton('Add material');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Turf');
  fireEvent.changeText(screen.getByLabelText('Pack size'), '0.6');
  await pressButton('Save');

  expect(screen.getByTestId('results-material')).toHaveTextContent(/4 packs/);
});

test('hands an exported CSV file to the share sheet', async () => {
  await pressButton('More');
  await pressButton('Export');
  await pressButton('CSV');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 60_000 });

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toContain('Layer 1,Area,Yes,,,2,21.5278');
});

test("warns before the platform's back action discards the trial", async () => {
  await navigateBackNatively();

  expect(await findButton('Discard')).toBeOnTheScreen();
});

test('deletes the working copy when the trial is discarded', async () => {
  expect(listStoredFiles()).toHaveLength(1);

  await navigateBackNatively();
  await pressButton('Discard');
  await findButton('Start trial');

  expect(listStoredFiles()).toEqual([]);
});
