import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics } from '@/theme';

import { MultiTouchDetector } from './MultiTouchDetector';

interface StageLayoutProps {
  above: React.ReactNode;
  stage: React.ReactNode;
  below: React.ReactNode;
  /** For a screen that is typed into on its stage: the panels below make way for a keyboard. */
  typesOnStage?: boolean;
  /** Puts the panels beside the stage in portrait too. */
  hasSidePanel?: boolean;
}

/** Panels above and below a stage, or in landscape beside it. Turning the phone remounts nothing. */
export const StageLayout: React.FC<StageLayoutProps> = ({
  above,
  stage,
  below,
  typesOnStage,
  hasSidePanel,
}) => {
  const isSideBySide = useIsLandscape() || hasSidePanel;
  const makesWay = useIsKeyboardUp() && typesOnStage;
  const under = makesWay ? styles.folded : styles.below;
  return (
    <ScreenFrame>
      <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
        <MultiTouchDetector>
          <View style={isSideBySide && styles.side}>{above}</View>
          <View style={isSideBySide ? styles.stageBeside : styles.stageBetween}>{stage}</View>
          <View style={isSideBySide ? [styles.side, styles.fill] : under}>{below}</View>
        </MultiTouchDetector>
      </MaxFontScaleContext>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  side: { width: metrics.sidePanelWidth, alignSelf: 'flex-end' },
  stageBetween: { flex: 1, minHeight: '25%' },
  stageBeside: { position: 'absolute', top: 0, bottom: 0, left: 0, right: metrics.sidePanelWidth },
  below: { flexShrink: 1 },
  folded: { height: 0, overflow: 'hidden' },
});
