import { fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import {
  ANN,
  clearDeviceStorage,
  pressButtons,
  renderAppWithProject,
  waitForText,
} from './support/storageApp';

// The native module resolves in the same way when the user cancels the share sheet.
jest.mock('expo-sharing', () => ({ shareAsync: async () => undefined }));

const SUCCESS_PATTERN = /The backup holds|^Made /;

beforeEach(async () => {
  await clearDeviceStorage();
  await renderAppWithProject(ANN);
});

test('a cancelled share sheet is not reported as a backup', async () => {
  await pressButtons('More', 'Settings', 'Back up all projects');
  await waitForText(/If you cancelled, there is no backup/);
  expect(screen.queryByText(SUCCESS_PATTERN)).toBeNull();
});

test('a cancelled share sheet is not reported as an export', async () => {
  await pressButtons('More', 'Export', 'CSV');
  await waitForText('Check that Untitled.csv was saved or sent');
  expect(screen.queryByText(SUCCESS_PATTERN)).toBeNull();
});

if (Platform.OS === 'android') {
  describe('Save to folder', () => {
    function mockPickedFolder() {
      const folder = new Directory(Paths.cache, randomUUID());
      folder.create();
      jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
      return folder;
    }

    test('writes a backup', async () => {
      const folder = mockPickedFolder();
      await pressButtons('More', 'Settings', 'Save to folder');
      await waitForText(/The backup holds 1 project/);
      const entries = unzipSync(await folder.list()[0].bytes());
      expect(entries['files/plan.png']).toEqual(Uint8Array.of(7));
    });

    test('writes an export', async () => {
      const folder = mockPickedFolder();
      await pressButtons('More', 'Export');
      fireEvent.press(await screen.findByRole('checkbox', { name: 'Save to folder' }));
      await pressButtons('CSV');
      await waitForText('Made Untitled.csv');
      expect(folder.list().map(({ name }) => name)).toEqual(['Untitled.csv']);
    });

    test('reports nothing when the folder picker is cancelled', async () => {
      jest
        .spyOn(Directory, 'pickDirectoryAsync')
        .mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
      await pressButtons('More', 'Settings', 'Save to folder');
      await waitForText('Save to folder');
      expect(screen.queryByText(/The backup holds|Couldn't/)).toBeNull();
    });
  });
}
