import { weakMapMemoize } from '@reduxjs/toolkit';

import { ImageryFailure } from '@/core/basemap/ImageryFailure';
import {
  LONGEST_DELAY_MS,
  retryDelay,
  withImagery,
  withProblem,
} from '@/core/basemap/imageryState';
import { areaShownBy } from '@/core/basemap/mapArea';
import { createSignal } from '@/core/signal';
import type { BasemapServices, ImageryFeed, ImageryState, TileSource } from '@/types/basemap.types';
import type { Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';

const VIEW_REST_MS = 300;
/** A tile that fails again and again must not have the whole view fetched for ever. */
const MOST_RELOADS_PER_VIEW = 5;

function createFeed(
  source: TileSource,
  online: Signal<boolean>,
  view: Signal<Viewport>,
): ImageryFeed {
  const state = createSignal<ImageryState>({ imagery: null, edition: 0, problem: null });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latestLook = 0;
  let failures = 0;
  let reloads = 0;
  let hasGaps = false;
  let hasGraphics = true;
  let subscribers = 0;
  let stops: (() => void)[] = [];

  function dropLooks(): void {
    clearTimeout(timer);
    latestLook++;
  }

  function lookAfter(ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(look, ms);
  }

  async function look(): Promise<void> {
    dropLooks();
    if (!online.get()) return state.set(withProblem(state.get(), 'offline'));
    if (!hasGraphics) return state.set(withProblem(state.get(), 'undrawable'));
    const thisLook = latestLook;
    const area = areaShownBy(view.get());
    try {
      if (hasGaps) await source.probe(area);
      const imagery = await source.describe(area);
      if (thisLook !== latestLook) return;
      state.set(withImagery(state.get(), imagery, area.level, hasGaps));
      failures = 0;
      hasGaps = false;
    } catch (error) {
      if (thisLook !== latestLook) return;
      const problem = error instanceof ImageryFailure ? error.problem : 'unreachable';
      state.set(withProblem(state.get(), problem));
      const delay = retryDelay(failures++, Math.random());
      if (problem !== 'unkeyed') lookAfter(problem === 'refused' ? LONGEST_DELAY_MS : delay);
    }
  }

  const isBackingOff = (): boolean => failures > 0 || hasGaps;

  function handleMove(): void {
    if (isBackingOff()) return;
    reloads = 0;
    lookAfter(VIEW_REST_MS);
  }

  function lookAfresh(): void {
    failures = 0;
    void look();
  }

  return {
    get: state.get,
    subscribe(listener) {
      const unsubscribe = state.subscribe(listener);
      if (subscribers++ === 0) {
        stops = [view.subscribe(handleMove), online.subscribe(lookAfresh), dropLooks];
        lookAfresh();
      }
      return () => {
        unsubscribe();
        if (--subscribers === 0) stops.forEach((stop) => stop());
      };
    },
    reportGraphics(areWorking) {
      if (areWorking === hasGraphics) return;
      hasGraphics = areWorking;
      lookAfresh();
    },
    reportTileFailure() {
      if (hasGaps || reloads >= MOST_RELOADS_PER_VIEW) return;
      hasGaps = true;
      // The retry that is already scheduled reloads the tiles too.
      if (failures > 0) return;
      dropLooks();
      lookAfter(retryDelay(reloads++, Math.random()));
    },
  };
}

export const createImageryFeeds = (
  source: TileSource,
  online: Signal<boolean>,
): BasemapServices['imageryOf'] =>
  weakMapMemoize((view: Signal<Viewport>) => createFeed(source, online, view));
