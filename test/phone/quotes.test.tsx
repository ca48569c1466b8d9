import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExportJob } from '../support/exports';
import { createImageSheet } from '../support/projects';
import {
  dragOnImage,
  findButton,
  launchApp,
  layOutStage,
  mockPickedPhoto,
  pressButton,
  tapOnImage,
} from './support/phoneApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

// A trial with a rectangle of 2 m², which has turf at 10 a square metre.
beforeEach(async () => {
  const { readReportFonts, paintScene } = createExportJob(createImageSheet());
  const openPdf = () => Promise.reject(new Error('The test has no web view'));
  launchApp(() => ({ readReportFonts, paintScene, openPdf }));
  mockPickedPhoto();
  await pressButton('Start trial');
  await pressButton('Image');
  await layOutStage();
  await dragOnImage([50, 300], [150, 300]);
  typeInto('Length', '1 m');
  await pressButton('Done');
  await layOutStage();
  await tapOnImage([50, 50], [150, 50], [150, 250], [50, 250]);
  for (const name of ['Close', 'More tools', 'Materials', 'Add material']) await pressButton(name);
  typeInto('Name', 'Turf');
  typeInto('Price', '10');
  await pressButton('Save');
});

test('a tap on a shape takes its material off', async () => {
  expect(screen.getByTestId('canvas-cost')).toHaveTextContent('$20.00');
  await tapOnImage([100, 150]);
  expect(screen.getByTestId('canvas-cost')).toHaveTextContent('$0.00');
});

test('the quote reaches the share sheet even if its preview fails', async () => {
  let sharedBytes;
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedBytes = await new File(uri).bytes();
  });
  await pressButton('Quote');
  await screen.findByText("Couldn't show the preview", {}, { timeout: 120_000 });
  expect(await findButton('Share')).toBeEnabled();
  await pressButton('Share');
  await waitFor(() => expect(Buffer.from(sharedBytes).subarray(0, 5).toString()).toBe('%PDF-'));
});
