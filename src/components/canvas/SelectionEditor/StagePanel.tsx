import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { toolsIn } from '@/core/editing/toolTable';
import { useDraftedLayerId } from '@/hooks/canvas/useDraftedLayerId';
import { useIsCramped } from '@/hooks/editing/useIsCramped';
import { usePanelPlace } from '@/hooks/editing/usePanelPlace';
import { effects, metrics, palette } from '@/theme';

const GAP = 6;
const RAIL = { top: 40, bottom: 36, pitch: metrics.target + GAP } as const;
const TOOL_BUTTONS = toolsIn('rail').length + 1;

function besideRails(stageHeight: number): Record<'top' | 'bottom' | 'left' | 'right', number> {
  const { top, bottom, pitch } = RAIL;
  const columns = Math.ceil(TOOL_BUTTONS / Math.floor((stageHeight - top - bottom + GAP) / pitch));
  return { top, bottom, left: GAP + columns * pitch, right: GAP + pitch };
}

/** A navy panel between the rails, at the end of the stage that is away from the selection. */
export const StagePanel: React.FC<React.PropsWithChildren> = ({ children }) => {
  const isCramped = useIsCramped();
  const isDragging = useDraftedLayerId() !== null;
  const { side, stageHeight, handleLayout } = usePanelPlace(isCramped ? GAP : RAIL.top);
  return (
    <View
      style={[
        styles.place,
        styles[side],
        isCramped ? styles.cramped : besideRails(stageHeight),
        isDragging && styles.outOfTheWay,
      ]}
    >
      <ScrollView
        testID="selection-editor"
        keyboardShouldPersistTaps="always"
        style={styles.panel}
        contentContainerStyle={styles.content}
        onLayout={handleLayout}
      >
        {children}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  place: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  cramped: { inset: GAP },
  outOfTheWay: { opacity: 0 },
  panel: {
    width: '100%',
    maxWidth: metrics.formWidth,
    flexGrow: 0,
    borderRadius: metrics.radius,
    backgroundColor: palette.navy,
    ...effects.floating,
  },
  content: { paddingHorizontal: 10, paddingVertical: GAP },
});
