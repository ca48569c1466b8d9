import { Platform } from 'react-native';

/** Longer than the animation with which iOS dismisses a view controller. */
const DISMISSAL_DURATION_MS = 600;

/**
 * Expo's pickers and browser can resolve while iOS is still dismissing them, and emit no event when
 * it has finished. A `Modal` that mounts or unmounts meanwhile can stay hidden or block all touches.
 */
export async function waitForDismissal(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await new Promise((resolve) => setTimeout(resolve, DISMISSAL_DURATION_MS));
}
