import type { Band, BandSearch } from './axes';
import type { OpeningKind } from './classifyGap';
import type { Line } from './mergeLines';

export interface Opening extends Band {
  kind: OpeningKind;
}

export interface OpeningContext {
  searchWalls: BandSearch<Band>;
  searchPartitions: BandSearch<Band>;
  searchLines: BandSearch<Line>;
  searchDashes: BandSearch<Line>;
}

/** The other kinds bound a room only where another room is behind them. */
export const isCertainOpening = ({ kind }: Opening): boolean =>
  kind === 'door' || kind === 'window' || kind === 'doorway';

export const toOpening = ({ axis, minX, minY, maxX, maxY }: Band, kind: OpeningKind): Opening => ({
  axis,
  minX,
  minY,
  maxX,
  maxY,
  kind,
});
