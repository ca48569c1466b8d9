import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import React from 'react';

import { createAppStore } from '@/store/createAppStore';
import type { Services } from '@/types/services.types';

import { Root } from './Root';

export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const store = createAppStore(services);
  registerRootComponent(() => <Root services={services} store={store} />);
}
