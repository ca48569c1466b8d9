import { useWindowDimensions } from 'react-native';

const NARROWEST_SIDE_BY_SIDE = 560;

/** True where a stage and its panels stand side by side. A keyboard alone does not make it so. */
export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= NARROWEST_SIDE_BY_SIDE;
}
