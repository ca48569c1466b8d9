import React from 'react';

import { Dots } from '@/components/stage/Dots';
import { Line } from '@/components/stage/Line';
import { dotsPath, writePoint } from '@/core/drawing/svgPath';
import { getRectanglePath, type RegionEntry } from '@/core/scale/scaleRegions';
import type { RegionForm } from '@/hooks/scale/useRegionForm';
import { useSignal, useSignalPart } from '@/hooks/useSignal';
import { palette } from '@/theme';
import type { Viewport } from '@/types/geometry.types';
import type { Signal } from '@/types/signal.types';

import { RegionOutlines } from './RegionOutlines';

interface DraftProps {
  draft: Signal<RegionEntry | null>;
  settled: Signal<Viewport>;
}

const RegionMarks: React.FC<{ entry: RegionEntry; viewport: Viewport }> = ({ entry, viewport }) => {
  const corners = entry.corners.map(viewport.toScreen);
  const lineEnds = entry.marks.map(viewport.toScreen);
  return (
    <>
      {corners.length === 2 && (
        <Line path={getRectanglePath(corners[0], corners[1])} color={palette.selection} />
      )}
      <Dots path={dotsPath(corners)} color={palette.selection} />
      {lineEnds.length === 2 && (
        <Line
          path={`M${writePoint(lineEnds[0])}L${writePoint(lineEnds[1])}`}
          color={palette.warning}
        />
      )}
      <Dots path={dotsPath(lineEnds)} color={palette.warning} />
    </>
  );
};

/** Renders the other regions and, between touches, the one that `form` edits. */
export const CommittedRegions: React.FC<DraftProps & { form: RegionForm }> = ({
  form,
  draft,
  settled,
}) => {
  const viewport = useSignal(settled);
  const isDragging = useSignalPart(draft, Boolean);
  return (
    <>
      <RegionOutlines regions={form.otherRegions} image={form.sheet.image} viewport={viewport} />
      {!isDragging && <RegionMarks entry={form.entry} viewport={viewport} />}
    </>
  );
};

/** Renders the edited region during a touch. */
export const DraftRegion: React.FC<DraftProps> = ({ draft, settled }) => {
  const viewport = useSignal(settled);
  const entry = useSignal(draft);
  return entry && <RegionMarks entry={entry} viewport={viewport} />;
};
