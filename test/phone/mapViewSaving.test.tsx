import { act } from '@testing-library/react-native';
import React from 'react';

import { useMapViewSaving } from '@/hooks/canvas/useMapViewSaving';

import { createMapSheet } from '../support/projects';
import { renderOnMapCanvas } from './support/mapCanvas';

const mockNavigation = { addListener: jest.fn((_eventName, _listener) => () => {}) };
jest.mock('@/hooks/useAppNavigation', () => ({ useAppNavigation: () => mockNavigation }));

function MapViewSaver({ view }) {
  useMapViewSaving(view);
  return null;
}

test('saves a pending map view before the Canvas is removed', async () => {
  const { view, editor } = await renderOnMapCanvas(createMapSheet(), (stageView) => (
    <MapViewSaver view={stageView} />
  ));
  const { beforeRemove } = Object.fromEntries(mockNavigation.addListener.mock.calls);

  act(() => {
    view.jumpTo({ center: { lat: 45, lng: -93 }, scale: 2 ** 12 });
    beforeRemove();
  });

  expect(editor().sheet).toMatchObject({ map: { zoom: 12 } });
});
