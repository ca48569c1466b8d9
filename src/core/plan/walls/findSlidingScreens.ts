import { boxAroundBoth } from '@/core/geometry/boxIndex';
import { sumOf } from '@/core/results/statisticsOf';
import type { Box } from '@/types/geometry.types';

import {
  expandBand,
  getBandLength,
  getBandThickness,
  indexBands,
  type Band,
  type BandSearch,
} from './axes';
import { clipToRay } from './findGaps';
import { FRAME_WIDTH } from './gapSymbols';
import { findComponents, TOUCH_DISTANCE } from './stripNetworks';

const PANEL = { minLength: 500, maxLength: 1600, minThickness: 10, maxThickness: 65, minShift: 50 };

const isPanel = (band: Band): boolean =>
  getBandLength(band) >= PANEL.minLength &&
  getBandLength(band) <= PANEL.maxLength &&
  getBandThickness(band) >= PANEL.minThickness &&
  getBandThickness(band) <= PANEL.maxThickness;

const areStaggered = (a: Band, b: Band): boolean =>
  a.axis === b.axis &&
  Math.abs(getBandLength(a) - getBandLength(b)) <= TOUCH_DISTANCE &&
  Math.abs(a.minX - b.minX) >= PANEL.minShift &&
  Math.abs(a.minY - b.minY) >= PANEL.minThickness;

/** The track from wall to wall, if `panels` are wide enough to close it. */
function findTrack(panels: Band[], searchWalls: BandSearch<Band>): Band | null {
  const { minX, minY, maxX, maxY } = panels.reduce<Box>(boxAroundBoth, panels[0]);
  const stack = { axis: panels[0].axis, minX, minY, maxX, maxY };
  const maxWidth = sumOf(panels, getBandLength) + 2 * FRAME_WIDTH;
  const ray = expandBand(stack, maxWidth - getBandLength(stack), 0);
  const hits = searchWalls(ray).map((wall) => clipToRay(ray, wall));
  const middle = (minX + maxX) / 2;
  const track = {
    ...stack,
    minX: Math.max(...hits.filter((hit) => hit.minX < middle).map((hit) => hit.maxX)),
    maxX: Math.min(...hits.filter((hit) => hit.maxX > middle).map((hit) => hit.minX)),
  };
  return getBandLength(track) > getBandLength(panels[0]) && getBandLength(track) <= maxWidth
    ? track
    : null;
}

/** Finds the room dividers of equal panels on adjacent tracks, which are often drawn partly open. */
export function findSlidingScreens(partitions: Band[], searchWalls: BandSearch<Band>): Band[] {
  const panels = partitions.filter(isPanel);
  const searchPanels = indexBands(panels);
  return findComponents(panels, (panel) =>
    searchPanels(expandBand(panel, 0, TOUCH_DISTANCE)).filter((other) =>
      areStaggered(panel, other),
    ),
  )
    .filter((stack) => stack.length > 1)
    .flatMap((stack) => findTrack(stack, searchWalls) ?? []);
}
