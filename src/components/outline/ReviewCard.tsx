import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useCanvas } from '@/contexts/CanvasContext';
import { useEditState, useOpenProject } from '@/contexts/EditorContext';
import { listCandidates, SIZE_FACTORS } from '@/core/outline/editing/review';
import { formatCandidateCount } from '@/core/outline/editing/wording';
import { formatNumber } from '@/core/units/format';
import { useOutliner } from '@/hooks/outline/useOutliner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useNotation } from '@/hooks/useNotation';
import { useSignalPart } from '@/hooks/useSignal';
import { metrics, palette } from '@/theme';
import type { Review } from '@/types/outliner.types';

import { OutlineButton } from './OutlineButton';
import { OutlineCard } from './OutlineCard';
import { StepSlider, type SliderScale } from './StepSlider';

/** On a shorter stage the sliders would cover the outlines, so they start hidden. */
const MIN_EXPANDED_STAGE_HEIGHT = 440;

const SIZE_SCALE: SliderScale = {
  label: 'Size',
  decreaseLabel: 'Fewer sizes',
  increaseLabel: 'More sizes',
  min: 0,
  max: SIZE_FACTORS.length - 1,
  buttonStep: 1,
};

/** The count and the controls of a "Find all". `children` is the sensitivity slider. */
export const ReviewCard: React.FC<React.PropsWithChildren<{ review: Review }>> = ({
  review,
  children,
}) => {
  const outliner = useOutliner();
  const { decimalMark } = useNotation();
  const sheets = useOpenProject().sheets.filter(({ source }) => source === 'image');
  const candidates = sheets.flatMap((sheet) => listCandidates(review, sheet));
  const count = formatCandidateCount(review, candidates, useEditState().sheet.id);
  const isSimilar = review.search.kind === 'similar';
  const hasRoom = useSignalPart(
    useCanvas().view.settled,
    ({ size }) => size.height >= MIN_EXPANDED_STAGE_HEIGHT,
  );
  const [isExpanded = hasRoom, setExpanded] = useState<boolean>();
  useAnnouncement(count);
  return (
    <OutlineCard>
      <Touchable
        label={`Size and sensitivity, ${count}`}
        aria-expanded={isExpanded}
        onPress={() => setExpanded(!isExpanded)}
        style={styles.header}
      >
        <AppText
          testID="review-count"
          variant="caption"
          color={palette.action}
          style={styles.count}
        >
          {count}
        </AppText>
        <Icon name={isExpanded ? 'expand-more' : 'expand-less'} color={palette.sky} />
      </Touchable>
      {isExpanded && isSimilar && (
        <StepSlider
          scale={SIZE_SCALE}
          caption={`Size within ${formatNumber(review.sizeFactor, decimalMark)}×`}
          value={SIZE_FACTORS.indexOf(review.sizeFactor)}
          onChange={(index) => outliner.setSizeFactor(SIZE_FACTORS[index])}
        />
      )}
      {isExpanded && children}
      <View style={styles.buttons}>
        <OutlineButton
          icon="close"
          label="Discard"
          onPress={outliner.discardReview}
          style={styles.button}
        />
        {isSimilar && sheets.length > 1 && (
          <OutlineButton
            icon="filter-none"
            label="All sheets"
            isOn={review.isAllSheets}
            onPress={() => outliner.setAllSheets(!review.isAllSheets)}
            style={styles.button}
          />
        )}
        <OutlineButton
          icon="check"
          label="Keep"
          isMain
          disabled={candidates.every(({ isUnsure }) => isUnsure)}
          onPress={outliner.keepReview}
          style={styles.button}
        />
      </View>
    </OutlineCard>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: metrics.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 4,
    paddingLeft: 10,
    paddingRight: 4,
  },
  count: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, padding: 4, paddingTop: 0 },
  button: { flexGrow: 1 },
});
