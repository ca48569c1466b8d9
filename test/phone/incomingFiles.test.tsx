import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';

import { createIncomingFiles } from '@/services/files/phoneIncomingFiles';

import { createBackupBytes } from '../support/createBackup';
import { createImageSheet, createTestProject } from '../support/projects';
import {
  findButton,
  JPEG_HEADER,
  launchApp,
  layOutStage,
  mockPickedPhoto,
  pressButton,
  startTrialWithScale,
  tapOnImage,
} from './support/phoneApp';
import { ANN, findTotalArea, waitForText } from './support/storageApp';

jest.mock('expo-document-picker');

const SENDER_FOLDER =
  Platform.OS === 'ios'
    ? new Directory(Paths.document, 'Inbox')
    : new Directory('content://mail.example/attachments');
const FIELD = JSON.stringify({
  type: 'Polygon',
  coordinates: [
    [
      [-93, 45],
      [-92.999, 45],
      [-92.999, 45.001],
      [-93, 45.001],
      [-93, 45],
    ],
  ],
});

function writeSentFile(name: string, content: string | Uint8Array) {
  SENDER_FOLDER.create({ intermediates: true, idempotent: true });
  const file = new File(SENDER_FOLDER, name);
  file.write(content);
  return file.uri;
}

const writeSentPhoto = () => writeSentFile('Patio.jpg', JPEG_HEADER);

/** `launchUrl` is the file that started the app, if any. */
function startApp(launchUrl: string | null, user: typeof ANN | null = null) {
  jest.mocked(Linking.addEventListener).mockClear();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  launchApp(() => ({
    // Thumbnails are painted in a web view, which needs Metro's dev server.
    paintScene: () => new Promise(() => {}),
    incomingFiles: createIncomingFiles(),
    accounts: { restore: async () => user, validate: jest.fn(), watch: () => jest.fn() },
  }));
  mockPickedPhoto();
}

function sendToRunningApp(url: string) {
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener({ url })));
}

async function drawTrial() {
  startApp(null);
  await startTrialWithScale();
  await layOutStage();
  await tapOnImage([50, 50], [150, 50], [150, 250], [50, 250]);
  await pressButton('Close');
}

const writeSentBackup = async () => {
  const project = createTestProject(createImageSheet(), { name: 'Orchard' });
  return writeSentFile('1042', new Uint8Array(await createBackupBytes(project, Uint8Array.of(7))));
};

beforeEach(() => AsyncStorage.clear());

test('a picture that starts the app opens on Set Scale', async () => {
  startApp(writeSentPhoto());
  expect(await waitForText('Set Scale')).toHaveLength(1);
});

test('no copy of an opened file is left behind', async () => {
  const url = writeSentPhoto();
  startApp(url);
  await waitForText('Set Scale');
  await act(async () => {});
  expect(new Directory(Paths.cache, 'incoming').list()).toEqual([]);
  // On Android the URL is the sender's original, and on iOS it is a copy in the app's inbox.
  expect(new File(url).exists).toBe(Platform.OS === 'android');
});

test('a boundary file that reaches the running app becomes a map project', async () => {
  startApp(null);
  await findButton('Start trial');
  await sendToRunningApp(writeSentFile('North field.geojson', FIELD));
  await pressButton('Add to map');
  expect(await findTotalArea()).toHaveTextContent(/^8,743 m²/);
  expect(screen.getByText('North field')).toBeOnTheScreen();
});

test('a backup is restored into the signed-in account', async () => {
  startApp(await writeSentBackup(), ANN);
  await pressButton(/^Restore this backup/);
  await waitForText('Restored 1 project.');
  await pressButton('Back');
  expect(await findButton(/^Orchard/)).toBeOnTheScreen();
});

test('a backup asks a signed-out user to sign in', async () => {
  startApp(await writeSentBackup());
  expect(await waitForText('Sign in to restore this backup.')).toHaveLength(1);
});

test('a file that the sender no longer provides gives a notice', async () => {
  startApp(new File(SENDER_FOLDER, 'gone.pdf').uri);
  expect(await waitForText("Couldn't read this file")).toHaveLength(1);
});

test('the sign-in redirect is not taken for a file', async () => {
  startApp(null);
  await findButton('Start trial');
  await sendToRunningApp('app.ambit.measure://signed-in?code=1');
  expect(screen.queryByText('Open file')).toBeNull();
});

describe('with a trial open', () => {
  beforeEach(async () => {
    await drawTrial();
    await sendToRunningApp(writeSentPhoto());
    await findButton('Add to “Untitled”');
  });

  test('nothing offers to replace the trial, and Back returns to it', async () => {
    expect(screen.queryByRole('button', { name: 'Open as a new project' })).toBeNull();
    await pressButton('Back');
    expect(await findTotalArea()).toHaveTextContent('2 m² 21.53 ft²');
  });

  test('the file becomes a second sheet', async () => {
    await pressButton('Add to “Untitled”');
    await waitForText('Set Scale');
    await pressButton('Back');
    await pressButton('Undo');
    expect(await findTotalArea()).toHaveTextContent('2 m² 21.53 ft²');
  });
});

test('with a saved project open, the file can become a project of its own', async () => {
  startApp(writeSentFile('North.geojson', FIELD), ANN);
  await pressButton('Add to map');
  await findTotalArea();
  await sendToRunningApp(writeSentFile('South.geojson', FIELD));
  await pressButton('Open as a new project');
  await pressButton('Add to map');
  await waitForText('Saved');
  await pressButton('Back');
  expect(await screen.findAllByRole('button', { name: /^(North|South)/ })).toHaveLength(2);
});

if (Platform.OS === 'android') {
  test('an intent that Android repeats after a kill waits for a tap', async () => {
    const url = writeSentPhoto();
    startApp(url);
    await waitForText('Set Scale');
    screen.unmount();
    startApp(url);
    await findButton('Open as a new project');
    await act(async () => {});
    expect(screen.queryByText(/Set Scale|Opening file/)).toBeNull();
  });
}
