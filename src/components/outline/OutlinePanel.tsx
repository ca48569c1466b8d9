import React from 'react';
import { StyleSheet, View } from 'react-native';

import { RIGHT_RAIL_WIDTH } from '@/components/stage/Rail';
import { formatNotice } from '@/core/outline/editing/wording';
import { SENSITIVITY } from '@/core/outline/sensitivity';
import { useOutlineControls } from '@/hooks/outline/useOutlineControls';

import { AdjustCard } from './AdjustCard';
import { NoticeCard } from './NoticeCard';
import { OutlineButton } from './OutlineButton';
import { OutlineCard } from './OutlineCard';
import { OutlineNotes } from './OutlineNotes';
import { QuestionCard } from './QuestionCard';
import { ReviewCard } from './ReviewCard';
import { SlowProgress } from './SlowProgress';
import { StepSlider, type SliderScale } from './StepSlider';

const SENSITIVITY_SCALE: SliderScale = {
  label: 'Sensitivity',
  decreaseLabel: 'Less sensitive',
  increaseLabel: 'More sensitive',
  min: SENSITIVITY.min,
  max: SENSITIVITY.max,
  buttonStep: 10,
};

export const OutlinePanel = React.memo(function OutlinePanel() {
  const { outliner, settings, notice, question, review, isAdjusting } = useOutlineControls();
  const { sensitivity } = settings;
  const slider = (
    <StepSlider
      scale={SENSITIVITY_SCALE}
      caption={`Sensitivity ${sensitivity}`}
      value={sensitivity}
      onChange={(value) => outliner.changeSettings({ sensitivity: value })}
    />
  );

  function renderControls(): React.ReactNode {
    if (isAdjusting) return <AdjustCard />;
    if (review?.found[review.sheetId]) return <ReviewCard review={review}>{slider}</ReviewCard>;
    return <OutlineCard>{slider}</OutlineCard>;
  }

  return (
    <View style={styles.betweenRails}>
      <View style={styles.column}>
        {notice && (
          <NoticeCard message={formatNotice(notice, sensitivity)}>
            {notice.kind === 'border' && (
              <OutlineButton
                icon="border-outer"
                label="Let the border be an edge"
                onPress={() => outliner.changeSettings({ isBorderEdge: true })}
              />
            )}
          </NoticeCard>
        )}
        {question && <QuestionCard onAnswer={outliner.answerQuestion} />}
        {!notice && !question && !review && <OutlineNotes />}
        <SlowProgress />
        {renderControls()}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  betweenRails: {
    position: 'absolute',
    left: 56,
    right: RIGHT_RAIL_WIDTH,
    bottom: 6,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: 300, gap: 6, alignItems: 'center', pointerEvents: 'box-none' },
});
