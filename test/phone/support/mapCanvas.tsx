import './nativeMap';

import { act, render } from '@testing-library/react-native';
import React from 'react';
import { Provider } from 'react-redux';

import { EditorProvider } from '@/app/EditorProvider';
import { CanvasContext } from '@/contexts/CanvasContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { createCanvasController } from '@/controllers/canvas/createCanvasController';
import { createOutliner } from '@/controllers/outline/createOutliner';
import { createSheetView } from '@/core/stage/sheetView';
import { createPhoneBasemapServices } from '@/services/basemap/phoneBasemapServices';
import { createAppStore } from '@/store/createAppStore';
import { selectActiveSheet } from '@/store/editor/editorSelectors';
import { projectOpened } from '@/store/editor/editorSlice';

import { baseServices } from '../../support/baseServices';
import { createTestProject } from '../../support/projects';

/** Renders parts of a map project's Canvas on the phone's real map services. */
export async function renderOnMapCanvas(sheet, partsFor, replace = (_base) => ({})) {
  const base = baseServices();
  base.device.extra.androidCertSha1 = 'ab:01:cd';
  const services = { ...base, ...createPhoneBasemapServices(base), ...replace(base) };
  const store = createAppStore(services);
  store.dispatch(projectOpened({ project: createTestProject(sheet) }));
  const canvas = {
    ...createCanvasController(store, createSheetView(sheet), services.device),
    outliner: createOutliner(store, []),
  };
  canvas.view.resize({ width: 390, height: 600 });

  render(
    <ServicesContext value={services}>
      <Provider store={store}>
        <EditorProvider>
          <CanvasContext value={canvas}>{partsFor(canvas.view)}</CanvasContext>
        </EditorProvider>
      </Provider>
    </ServicesContext>,
  );
  await act(async () => {});
  return {
    ...canvas,
    device: services.device,
    dispatch: store.dispatch,
    editor: () => ({ ...store.getState().editor, sheet: selectActiveSheet(store.getState()) }),
  };
}
