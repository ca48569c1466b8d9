import type { Imagery, ImageryProblem, ImageryState } from '@/types/basemap.types';

const FIRST_DELAY_MS = 1000;
export const LONGEST_DELAY_MS = 60_000;
/** A view this many levels short of the imagery's last has no need to know exactly where that is. */
const LEVELS_TO_SPARE = 3;
const TRANSIENT_PROBLEMS: ImageryProblem[] = ['limited', 'unreachable', 'captivePortal'];

/** `chance` runs from 0 to 1, and keeps many phones from coming back at the same moment. */
export const retryDelay = (earlierFailures: number, chance: number): number =>
  Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** earlierFailures) * (1 + chance / 4);

/** A new edition blanks the map and fetches billed tiles again, so it is made only when needed. */
export function withImagery(
  state: ImageryState,
  found: Imagery,
  level: number,
  hasGaps: boolean,
): ImageryState {
  const shown = state.imagery;
  const stillServes =
    !hasGaps &&
    shown?.tileUrl === found.tileUrl &&
    (shown.deepestLevel === found.deepestLevel ||
      Math.min(shown.deepestLevel, found.deepestLevel) >= level + LEVELS_TO_SPARE);
  if (!stillServes) return { imagery: found, edition: state.edition + 1, problem: null };
  if (shown.credit === found.credit && state.problem === null) return state;
  return { ...state, imagery: { ...shown, credit: found.credit }, problem: null };
}

/** Tiles that are already on screen outlast a passing problem. */
export const withProblem = (state: ImageryState, problem: ImageryProblem): ImageryState => ({
  ...state,
  imagery: TRANSIENT_PROBLEMS.includes(problem) ? state.imagery : null,
  problem,
});
