import React, { useMemo } from 'react';

import { RailButton } from '@/components/shared/IconButton';
import { PictureBackdrop } from '@/components/stage/PictureBackdrop';
import { Rail } from '@/components/stage/Rail';
import { Stage } from '@/components/stage/Stage';
import { StageHint } from '@/components/stage/StageHint';
import { createMarkPreview } from '@/controllers/stage/createMarkPreview';
import { grabMark, lineTool } from '@/core/scale/marks';
import type { RegionEntry } from '@/core/scale/scaleRegions';
import { wholePicture } from '@/core/stage/createStageView';
import { getPictureSize } from '@/core/stage/sheetView';
import type { RegionForm } from '@/hooks/scale/useRegionForm';
import { useSheetView } from '@/hooks/stage/useSheetView';
import type { Point } from '@/types/geometry.types';
import type { StageTouch } from '@/types/stage.types';

import { CommittedRegions, DraftRegion } from './RegionMarks';

function getHint({ method, corners, marks }: RegionEntry): string {
  if (corners.length === 0) return 'Drag a box around the part at another scale';
  if (corners.length === 1) return 'Tap the opposite corner';
  if (method === 'printed') return 'Give the box its scale, or drag its corners';
  return marks.length < 2
    ? 'Drag across a known distance in the box'
    : 'Type the length of the line';
}

export const RegionStage: React.FC<{ form: RegionForm }> = ({ form }) => {
  const view = useSheetView();
  const { draft, bounds } = useMemo(
    () => createMarkPreview<RegionEntry>(view, ({ corners, marks }) => [...corners, ...marks]),
    [view],
  );
  const { entry, sheet } = form;

  const handlePress = (start: Point): StageTouch | null => {
    const viewport = view.live.get();
    const editsLine =
      entry.method === 'line' &&
      entry.corners.length === 2 &&
      !grabMark(entry.corners, start, viewport);
    const field = editsLine ? 'marks' : 'corners';
    // A box is drawn as its diagonal.
    const stroke = lineTool(entry[field], start, viewport);
    if (!stroke) return null;
    return {
      move(point) {
        const { marks, held } = stroke(point);
        draft.set({ ...entry, [field]: marks });
        return viewport.toScreen(held);
      },
      release(point) {
        form.handleChange({ [field]: stroke(point).marks });
        draft.set(null);
      },
      cancel: () => draft.set(null),
    };
  };

  const handleFit = (): void =>
    view.jumpTo(wholePicture(getPictureSize(sheet.image), view.live.get().size));

  return (
    <Stage
      view={view}
      Backdrop={PictureBackdrop}
      drawing={<CommittedRegions form={form} draft={draft} settled={view.settled} />}
      preview={{ drawing: <DraftRegion draft={draft} settled={view.settled} />, bounds }}
      magnifier
      onPress={handlePress}
    >
      <StageHint text={getHint(entry)} />
      <Rail side="left">
        <RailButton label="Fit to screen" caption="Fit" icon="fit-screen" onPress={handleFit} />
      </Rail>
      <Rail side="right">
        {entry.corners.length > 0 && (
          <RailButton
            label="Clear marks"
            caption="Clear"
            icon="close"
            onPress={() => form.handleChange({ corners: [], marks: [] })}
          />
        )}
      </Rail>
    </Stage>
  );
};
