import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { MultiTouchDetector } from './MultiTouchDetector';

const SIDE_WIDTH = 320;

interface StageLayoutProps {
  above: React.ReactNode;
  stage: React.ReactNode;
  below: React.ReactNode;
  /** For a screen that is typed into on its stage: the panels below make way for a keyboard. */
  typesOnStage?: boolean;
}

/** Panels above and below a stage, or in landscape beside it. Turning the phone remounts nothing. */
export const StageLayout: React.FC<StageLayoutProps> = ({ above, stage, below, typesOnStage }) => {
  const isLandscape = useIsLandscape();
  const makesWay = useIsKeyboardUp() && typesOnStage;
  const under = makesWay ? styles.folded : styles.below;
  return (
    <ScreenFrame>
      <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
        <MultiTouchDetector>
          <View style={isLandscape && styles.side}>{above}</View>
          <View style={isLandscape ? styles.stageBeside : styles.stageBetween}>{stage}</View>
          <View style={isLandscape ? [styles.side, styles.fill] : under}>{below}</View>
        </MultiTouchDetector>
      </MaxFontScaleContext>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  side: { width: SIDE_WIDTH, alignSelf: 'flex-end' },
  stageBetween: { flex: 1, minHeight: '25%' },
  stageBeside: { position: 'absolute', top: 0, bottom: 0, left: 0, right: SIDE_WIDTH },
  below: { flexShrink: 1 },
  folded: { height: 0, overflow: 'hidden' },
});
