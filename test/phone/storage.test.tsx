import './support/gestureSources';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { BackHandler } from 'react-native';

import { UnreadableError } from '@/core/storage/UnreadableError';
import { editSheet } from '@/store/editor/editProject';

import {
  ANN,
  clearDeviceStorage,
  findTotalArea,
  pressButtons,
  renderApp,
  renderAppWithProject,
  waitForText,
} from './support/storageApp';

afterEach(clearDeviceStorage);

describe('a saved project', () => {
  beforeEach(async () => {
    await renderAppWithProject(ANN);
    screen.unmount();
  });

  test('reopens after a restart', async () => {
    renderApp(ANN);
    await pressButtons(/^Untitled, image project/);
    expect(await findTotalArea()).toHaveTextContent(/2 m²/);
  });

  test('is deleted with its picture', async () => {
    renderApp(ANN);
    await pressButtons('More for Untitled', 'Delete', 'Delete');
    await waitForText('No projects yet');
    expect(Paths.document.list()).toEqual([]);
  });

  test('with a damaged chunk is reported when it is opened', async () => {
    const keys = await AsyncStorage.getAllKeys();
    const chunkKey = keys.find((key) => key.startsWith('ambit:chunk:'));
    await AsyncStorage.setItem(chunkKey, '{');
    renderApp(ANN);
    await pressButtons(/^Untitled, image project/);
    expect(await waitForText(/The data is damaged/)).toHaveLength(1);
  });
});

test('a damaged manifest is reported in the list', async () => {
  await AsyncStorage.setItem('ambit:project:ann:damaged', '{');
  renderApp(ANN);
  expect(await waitForText("Couldn't read a project")).toHaveLength(1);
});

test('several damaged projects share one notice, which deletes them', async () => {
  await AsyncStorage.setItem('ambit:project:ann:first', '{');
  await AsyncStorage.setItem('ambit:project:ann:second', '{');
  renderApp(ANN);
  await waitForText("Couldn't read 2 projects");
  await pressButtons('Delete them', 'Delete');
  await waitForText('No projects yet');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('damaged settings are kept until the user resets them', async () => {
  await AsyncStorage.setItem('ambit:preferences', '{');
  renderApp(ANN);
  await waitForText("Couldn't read your settings");
  expect(await AsyncStorage.getItem('ambit:preferences')).toBe('{');
  await pressButtons('Reset settings');
  await waitFor(async () => expect(await AsyncStorage.getItem('ambit:preferences')).toBeNull());
});

describe('a trial', () => {
  test("warns at Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderAppWithProject(null);
    // BackHandler calls its listeners newest first, until one returns true.
    act(() => void addListener.mock.calls.findLast(([, listener]) => listener()));
    expect(await waitForText('Discard this drawing?')).toHaveLength(1);
  });

  test("warns at iOS's back swipe", async () => {
    await renderAppWithProject(null);
    const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    act(() => nativeScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
    expect(await waitForText('Discard this drawing?')).toHaveLength(1);
  });

  test('leaves no key and no file once it is discarded', async () => {
    await renderAppWithProject(null);
    await pressButtons('Back', 'Discard');
    await waitForText('Start trial');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(Paths.document.list()).toEqual([]);
    expect(new Directory(Paths.cache, 'scratch').list()).toEqual([]);
  });
});

describe('the recovery screen', () => {
  test('undoes an edit that makes the Canvas throw', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { store } = await renderAppWithProject(ANN);
    const corruptLayer = ({ sheet, focus }) => ({
      focus,
      sheet: { ...sheet, layers: [{ ...sheet.layers[0], vertices: null }] },
    });
    await act(async () => store.dispatch(editSheet(corruptLayer)));
    await waitForText('Something went wrong');
    await pressButtons('Undo the last change');
    await waitForText('Saved');
    expect(await findTotalArea()).toHaveTextContent(/2 m²/);
    consoleError.mockRestore();
  });

  test('names damaged data as the cause', async () => {
    ErrorUtils.setGlobalHandler(jest.fn());
    await renderAppWithProject(ANN);
    act(() => ErrorUtils.getGlobalHandler()(new UnreadableError('damaged'), true));
    expect(screen.getByText(/Couldn't read a sheet/)).toBeOnTheScreen();
  });

  test('keeps a trial through a fatal uncaught error', async () => {
    const nativeHandler = jest.fn();
    ErrorUtils.setGlobalHandler(nativeHandler);
    await renderAppWithProject(null);
    const error = new Error('Uncaught');
    act(() => ErrorUtils.getGlobalHandler()(error, true));
    expect(nativeHandler.mock.calls).toEqual([[error, false]]);
    await pressButtons('Carry on');
    expect(await findTotalArea()).toHaveTextContent(/2 m²/);
  });
});
