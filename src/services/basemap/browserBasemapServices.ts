import { createLocator } from '@/core/position/createLocator';
import type { BasemapServices } from '@/types/basemap.types';
import type { BaseServices } from '@/types/services.types';

import { BrowserSceneView } from './browserMap/BrowserSceneView';
import { createImagery } from './createImagery';
import { watchBrowserLocation } from './location/watchBrowserLocation';

export const createBrowserBasemapServices = ({ device }: BaseServices): BasemapServices => ({
  SceneView: BrowserSceneView,
  imageryOf: createImagery(device, { key: device.extra.tileKeys.web }),
  locator: createLocator(watchBrowserLocation),
});
