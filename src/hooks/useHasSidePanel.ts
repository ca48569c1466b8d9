import { useWindowDimensions } from 'react-native';

import { useIsLandscape } from './useIsLandscape';

const MIN_TABLET_WIDTH = 760;

/** True where the Canvas shows its layers beside the stage: in landscape and on a tablet. */
export function useHasSidePanel(): boolean {
  const { width } = useWindowDimensions();
  return useIsLandscape() || width >= MIN_TABLET_WIDTH;
}
