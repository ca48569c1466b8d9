import { useLayoutEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { getInputCount, shieldFrame, shieldRecentTap, type ShieldFrame } from './shieldState';

/**
 * Shields the tap that opened a dialog, and its buttons' place if it closes itself. Returns the
 * layout handler for the dialog's sheet, whose last `footerHeight` points hold the buttons.
 */
export function useDialogShield(footerHeight: number): (event: LayoutChangeEvent) => void {
  const footerFrame = useRef<ShieldFrame>(null);

  useLayoutEffect(() => {
    shieldRecentTap();
    const initialInputCount = getInputCount();
    return () => {
      const hasClosedItself = getInputCount() === initialInputCount;
      if (hasClosedItself && footerFrame.current) shieldFrame(footerFrame.current);
    };
  }, []);

  return ({ nativeEvent: { layout } }) => {
    const { x, y, width, height } = layout;
    footerFrame.current = { x, y: y + height - footerHeight, width, height: footerHeight };
  };
}
