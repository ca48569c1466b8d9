import { TransformRequestManager } from '@maplibre/maplibre-react-native';
import { Platform } from 'react-native';

import { createLocator } from '@/core/position/createLocator';
import type { BasemapServices } from '@/types/basemap.types';
import type { AppExtra } from '@/types/device.types';
import type { BaseServices } from '@/types/services.types';

import { createImagery } from './createImagery';
import { watchPhoneLocation } from './location/watchPhoneLocation';
import { PhoneSceneView } from './PhoneSceneView';

function accessOf({ tileKeys, appId, androidCertSha1 }: AppExtra): {
  key: string;
  headers: Record<string, string>;
} {
  if (Platform.OS === 'ios')
    return { key: tileKeys.ios, headers: { 'X-Ios-Bundle-Identifier': appId } };
  // keytool and the Play Console print a fingerprint with colons, which Google does not accept.
  const certificate = androidCertSha1.replace(/:/g, '').toUpperCase();
  return {
    key: tileKeys.android,
    headers: { 'X-Android-Package': appId, 'X-Android-Cert': certificate },
  };
}

export function createPhoneBasemapServices({ device }: BaseServices): BasemapServices {
  const access = accessOf(device.extra);
  for (const [name, value] of Object.entries(access.headers)) {
    TransformRequestManager.addHeader({ id: name, name, value, match: '/v1/2dtiles/' });
  }

  return {
    SceneView: PhoneSceneView,
    imageryOf: createImagery(device, access),
    locator: createLocator(watchPhoneLocation),
  };
}
