import React, { useState } from 'react';

import { RailButton } from '@/components/shared/IconButton';
import { PictureBackdrop } from '@/components/stage/PictureBackdrop';
import { Rail } from '@/components/stage/Rail';
import { Stage } from '@/components/stage/Stage';
import { StageHint } from '@/components/stage/StageHint';
import { createMarkPreview } from '@/controllers/stage/createMarkPreview';
import { cornersTool, lineTool, type MarkDraft, type MarkTool } from '@/core/scale/marks';
import { createPictureView, wholePicture } from '@/core/stage/createStageView';
import { getPictureSize } from '@/core/stage/sheetView';
import { usePlanSnapSource } from '@/hooks/canvas/usePlanSnapSource';
import type { KnownRectangle } from '@/hooks/scale/useKnownRectangle';
import type { ScaleForm } from '@/hooks/scale/useScaleForm';
import type { Point } from '@/types/geometry.types';
import type { ScaleWay } from '@/types/scale.types';
import type { StageTouch } from '@/types/stage.types';

import { CommittedMarks, DraftMarks } from './Marks';

/** The form leaves this stage little height, so its buttons all stand on the left. */
const INSETS = { left: 58, right: 12, top: 36, bottom: 8 };

const OTHER_END = 'Tap the other end';
const ADJUST_ENDS = 'Pinch to zoom, and drag each end into place';

/** `hints[n]` is shown once there are `n` marks. */
const MARKING: Partial<Record<ScaleWay, { tool: MarkTool; hints: string[] }>> = {
  line: { tool: lineTool, hints: ['Drag across a distance that you know', OTHER_END, ADJUST_ENDS] },
  check: { tool: lineTool, hints: ['Drag across a second known distance', OTHER_END, ADJUST_ENDS] },
  straighten: {
    tool: cornersTool,
    hints: [
      'Tap the four corners of the rectangle',
      'Tap three more corners',
      'Tap two more corners',
      'Tap the last corner',
      'Pinch to zoom, and drag each corner into place',
    ],
  },
};

export const MarkStage: React.FC<{ form: ScaleForm; rectangle: KnownRectangle }> = ({
  form,
  rectangle,
}) => {
  const [view] = useState(() => createPictureView(getPictureSize(form.image), INSETS));
  const [{ draft, bounds }] = useState(() =>
    createMarkPreview<MarkDraft>(view, ({ marks }) => marks),
  );
  const planSource = usePlanSnapSource();
  const hasNothingToCheck = form.way === 'check' && !form.proposal.ok;
  const marking = hasNothingToCheck ? undefined : MARKING[form.way];
  const { marks } = form.entry;
  const markProps = { draft, settled: view.settled, rectangle };

  const handlePress = (start: Point): StageTouch | null => {
    const stroke = marking?.tool(marks, start, view.live.get(), planSource ? [planSource] : []);
    if (!stroke) return null;
    return {
      move(finger) {
        const next = stroke(finger);
        draft.set(next);
        return view.live.get().toScreen(next.held);
      },
      release(finger) {
        form.handleEntry({ marks: stroke(finger).marks });
        draft.set(null);
      },
      cancel: () => draft.set(null),
    };
  };

  const handleFit = (): void =>
    view.jumpTo(wholePicture(getPictureSize(form.image), view.live.get().size, INSETS));

  return (
    <Stage
      view={view}
      Backdrop={PictureBackdrop}
      drawing={<CommittedMarks {...markProps} marks={marks} />}
      preview={{ drawing: <DraftMarks {...markProps} />, bounds }}
      magnifier
      onPress={handlePress}
    >
      {marking && <StageHint text={marking.hints[marks.length]} />}
      <Rail side="left">
        <RailButton label="Fit to screen" caption="Fit" icon="fit-screen" onPress={handleFit} />
        {marks.length > 0 && (
          <RailButton
            label="Clear marks"
            caption="Clear"
            icon="close"
            onPress={() => form.handleEntry({ marks: [] })}
          />
        )}
      </Rail>
    </Stage>
  );
};
