import { useLayoutEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { magnifyPlacement } from '@/core/stage/loupe';
import { isSamePlacement } from '@/core/stage/spriteScene';
import type { Signal } from '@/types/signal.types';
import type { SpritePlacement, SpriteScene } from '@/types/sprites.types';

/** Undefined if `scene` has no sprite `id`. */
function findPlacement(
  scene: SpriteScene | null,
  id: string,
  inLoupe: boolean,
): SpritePlacement | null | undefined {
  const placement = scene?.sprites.find((sprite) => sprite.id === id)?.placement;
  return scene && placement && inLoupe ? magnifyPlacement(placement, scene.cursor) : placement;
}

/** Sends each new placement of the sprite `id` to the UI thread. */
export function useSpritePlacement(
  scene: Signal<SpriteScene | null>,
  id: string,
  inLoupe: boolean,
): SharedValue<SpritePlacement | null> {
  const sharedPlacement = useSharedValue(findPlacement(scene.get(), id, inLoupe) ?? null);
  useLayoutEffect(() => {
    let lastSent: SpritePlacement | null | undefined;
    function sendPlacement(): void {
      const placement = findPlacement(scene.get(), id, inLoupe);
      // React hides or unmounts it, in the commit that shows what replaces it.
      if (placement === undefined) return;
      if (lastSent !== undefined && isSamePlacement(lastSent, placement)) return;
      lastSent = placement;
      sharedPlacement.set(placement);
    }
    sendPlacement();
    return scene.subscribe(sendPlacement);
  }, [scene, id, inLoupe, sharedPlacement]);
  return sharedPlacement;
}
