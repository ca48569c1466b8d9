import './nativeMap';

import { act, render } from '@testing-library/react-native';
import React from 'react';
import { Provider } from 'react-redux';

import { OpenWork } from '@/app/OpenWork';
import { CanvasContext } from '@/contexts/CanvasContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createSignal } from '@/core/signal';
import { createProjectView } from '@/core/stage/projectView';
import { createPhoneBasemapServices } from '@/services/basemap/phoneBasemapServices';
import { createAppStore } from '@/store/createAppStore';
import { projectOpened } from '@/store/editor/editorSlice';

import { baseServices } from '../../support/baseServices';

/** Renders parts of a map project's Canvas on the phone's real map services. */
export async function renderOnMapCanvas(project, partsFor, replace = (_base) => ({})) {
  const base = baseServices();
  base.device.extra.androidCertSha1 = 'ab:01:cd';
  const services = { ...base, ...createPhoneBasemapServices(base), ...replace(base) };
  const store = createAppStore(services);
  store.dispatch(projectOpened({ project }));
  const canvas = { view: createProjectView(project), draft: createSignal(null), fitToScreen() {} };
  canvas.view.resize({ width: 390, height: 600 });

  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <OpenWork>
          <CanvasContext value={canvas}>{partsFor(canvas.view)}</CanvasContext>
        </OpenWork>
      </Provider>
    </ServicesContext>,
  );
  await act(async () => {});
  return { ...canvas, device: services.device, editor: () => store.getState().editor };
}
