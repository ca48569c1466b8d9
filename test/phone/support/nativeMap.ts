import { Image, TurboModuleRegistry } from 'react-native';

const subscription = () => ({ remove() {} });

/** MapLibre's native side. Import this before the library, whose own JavaScript then runs as it is. */
export const nativeMap = {
  MLRNCameraModule: { setStop: jest.fn() },
  MLRNLogModule: { onLog: jest.fn((_listener) => subscription()) },
  MLRNOfflineModule: {
    getPacks: async () => [],
    setMaximumAmbientCacheSize: jest.fn(),
    clearAmbientCache: jest.fn(),
  },
  MLRNTransformRequestModule: { addHeader: jest.fn() },
};

const { getEnforcing } = TurboModuleRegistry;
TurboModuleRegistry.getEnforcing = (name) =>
  name.startsWith('MLRN') ? (nativeMap[name] ?? {}) : getEnforcing(name);

// The preset's stand-in returns nothing, and the library reads the result.
Image.resolveAssetSource = () => ({ uri: 'asset', scale: 1 });
