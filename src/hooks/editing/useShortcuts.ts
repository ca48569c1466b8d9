import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Shortcut } from '@/types/device.types';

/** Answers keys for as long as this screen is in front. */
export function useShortcuts(handlers: Partial<Record<Shortcut, () => void>>): void {
  const { onShortcut } = useServices().device;
  const isInFront = useIsFocused();
  const handleShortcut = useEffectEvent((shortcut: Shortcut) => handlers[shortcut]?.());
  useEffect(() => {
    if (isInFront) return onShortcut?.((shortcut) => handleShortcut(shortcut));
  }, [isInFront, onShortcut]);
}
