import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import React from 'react';

import { Root } from '@/app/Root';
import { createPhoneFileServices } from '@/services/files/phoneFileServices';
import { createPhoneStorageServices } from '@/services/storage/phoneStorageServices';
import { createAppStore } from '@/store/createAppStore';
import { projectOpened } from '@/store/editor/editorSlice';
import { startPersistence } from '@/store/persistence/startPersistence';

import { baseServices } from '../../support/baseServices';
import { createImageSheet, createTestProject, layerOf, rectangle } from '../../support/projects';

export const ANN = { id: 'ann', email: 'ann@ambit.test', mode: 'account', signedInAt: '' };

const WAIT_OPTIONS = { timeout: 20_000 };

export const waitForText = (text: string | RegExp) => screen.findAllByText(text, {}, WAIT_OPTIONS);

export const findTotalArea = () => screen.findByTestId('total-area', {}, WAIT_OPTIONS);

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name }, WAIT_OPTIONS);
    await act(async () => fireEvent.press(button));
  }
}

function createApp(user: typeof ANN | null) {
  const standIns = baseServices();
  const base = {
    ...standIns,
    device: { ...standIns.device, newId: () => randomUUID() },
    ...createPhoneFileServices(),
  };
  const accounts = { restore: async () => user, validate: jest.fn(), watch: () => jest.fn() };
  const services = {
    ...base,
    accounts,
    readLuminanceLevels: () => new Promise(() => {}),
    ...createPhoneStorageServices(base),
  };
  return { services, store: createAppStore(services) };
}

/** Renders the whole app on the phone's storage and file services. A null `user` is a trial. */
export function renderApp(user: typeof ANN | null) {
  const app = createApp(user);
  render(<Root {...app} />);
  return app;
}

/** Like `renderApp`, with a 2 m² image project open on the Canvas. */
export async function renderAppWithProject(user: typeof ANN | null) {
  const { services, store } = createApp(user);
  await startPersistence(store, services);
  await services.files.write('plan.png', Uint8Array.of(7));
  store.dispatch(
    projectOpened({
      project: createTestProject(createImageSheet([layerOf(rectangle(0, 0, 200, 100))])),
    }),
  );
  render(<Root services={services} store={store} />);
  await waitForText(user ? 'Saved' : 'Trial – sign in to save');
  return { services, store };
}

export async function clearDeviceStorage() {
  await AsyncStorage.clear();
  Paths.document.list().forEach((file) => file.delete());
}
