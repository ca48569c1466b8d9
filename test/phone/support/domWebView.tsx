import React, { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { JobTable } from '@/types/bridge.types';

/**
 * Creates a stand-in for the native view of `@expo/dom-webview`. Its page runs `useJobHost` on
 * Expo's own marshalling code, and only strings cross: injected scripts in, posted messages out.
 */
export function createDomWebView(jobs: JobTable) {
  const events = new EventTarget();
  let postToApp: (data: string) => void;
  Object.assign(window, {
    $$EXPO_INITIAL_PROPS: {},
    ReactNativeWebView: { postMessage: (data: string) => postToApp(data) },
    addEventListener: events.addEventListener.bind(events),
    removeEventListener: events.removeEventListener.bind(events),
    dispatchEvent: events.dispatchEvent.bind(events),
  });
  // Expo detects a web view at import time, so these must load after the globals are set.
  const actions = jest.requireActual('expo/src/dom/marshal').getActionsObject();
  const { useJobHost } = jest.requireActual('@/services/bridge/useJobHost');

  function Page() {
    useJobHost({ onReady: actions.onReady, onFrame: actions.onFrame }, jobs);
    return null;
  }

  return function DomWebView({ ref, ...props }) {
    const [isLoaded, setLoaded] = useState(false);
    const { onMessage } = props;
    useImperativeHandle(ref, () => ({
      injectJavaScript: (script: string) =>
        void Promise.resolve().then(() => new Function(script)()),
    }));
    useEffect(() => {
      postToApp = (data) => void Promise.resolve().then(() => onMessage({ nativeEvent: { data } }));
    }, [onMessage]);
    return (
      <View testID="web-view" {...props} onLoad={() => setLoaded(true)}>
        {isLoaded && <Page />}
      </View>
    );
  };
}
