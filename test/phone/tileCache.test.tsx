import { act, fireEvent, screen } from '@testing-library/react-native';
import React from 'react';

import { SheetMap } from '@/components/map/SheetMap';

import { createMapSheet } from '../support/projects';
import { renderOnMapCanvas } from './support/mapCanvas';
import { nativeMap } from './support/nativeMap';

test('the tile cache is emptied and enabled once, when the first map has loaded', async () => {
  const { clearAmbientCache, setMaximumAmbientCacheSize } = nativeMap.MLRNOfflineModule;
  await renderOnMapCanvas(createMapSheet(), (view) => (
    <SheetMap live={view.live} settled={view.settled} inLoupe={false} />
  ));
  fireEvent(screen.UNSAFE_root.findAll(({ props }) => props.onLayout)[0], 'layout');
  expect(clearAmbientCache).not.toHaveBeenCalled();
  expect(setMaximumAmbientCacheSize).not.toHaveBeenCalled();

  const map = screen.UNSAFE_root.find(({ type }) => type === 'MLRNMapView');
  await act(async () => fireEvent(map, 'didFinishLoadingStyle'));
  await act(async () => fireEvent(map, 'didFinishLoadingStyle'));
  expect(clearAmbientCache).toHaveBeenCalledTimes(1);
  expect(setMaximumAmbientCacheSize.mock.calls).toEqual([[16 * 1024 * 1024]]);
});
