import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { useServices } from '@/contexts/ServicesContext';
import type { SurveyPreviewState } from '@/hooks/survey/useSurveyImport';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics, palette, shapeStyle } from '@/theme';
import type { SurveyChoices } from '@/types/survey.types';

import { SurveyChoiceFields } from './SurveyChoiceFields';
import { SurveyRows } from './SurveyRows';

const VIEW_BOX = { width: 300, height: 130 };
const LANDSCAPE_HEIGHT = 64;

interface SurveyPreviewProps extends SurveyPreviewState {
  onChoose: (choices: SurveyChoices) => void;
}

export const SurveyPreview: React.FC<SurveyPreviewProps> = ({ survey, reader, onChoose }) => {
  const { decimalMark } = useServices().device;
  const height = useIsLandscape() ? LANDSCAPE_HEIGHT : VIEW_BOX.height;
  const { outline, closure, problem, isMetric, statedArea } = survey;
  const shape = useMemo(
    () => outline && reader.describeOutline(outline, VIEW_BOX, isMetric, decimalMark),
    [reader, outline, isMetric, decimalMark],
  );
  const closing = closure && reader.describeClosure(closure, isMetric, decimalMark);

  return (
    <>
      {problem !== undefined && <Notice title={problem} detail="Press Edit to change the text." />}
      {shape && (
        <>
          <View accessible role="img" aria-label="Drawing of the shape to add" style={styles.frame}>
            <Svg width="100%" height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
              <Path
                d={shape.path}
                stroke={palette.action}
                strokeWidth={2}
                strokeLinejoin="round"
                fill={palette.action}
                fillOpacity={shapeStyle.fillOpacity}
              />
            </Svg>
          </View>
          <View style={styles.figures}>
            <AppText variant="strong">{shape.area}</AppText>
            {statedArea !== undefined && (
              <AppText variant="secondary">{`The deed says ${statedArea}.`}</AppText>
            )}
            {closing && (
              <AppText variant="secondary" color={closing.isSuspect ? palette.action : palette.sky}>
                {closing.text}
              </AppText>
            )}
            {shape.crossesItself && (
              <AppText variant="secondary" color={palette.action}>
                Shape crosses itself; area may be wrong
              </AppText>
            )}
          </View>
        </>
      )}
      <SurveyChoiceFields survey={survey} onChoose={onChoose} />
      <SurveyRows survey={survey} />
    </>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: metrics.radius, backgroundColor: palette.deepNavy },
  figures: { gap: 2 },
});
