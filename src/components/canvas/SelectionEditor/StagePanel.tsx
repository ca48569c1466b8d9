import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useStaticScene } from '@/hooks/canvas/useStaticScene';
import { usePanelPlace } from '@/hooks/editing/usePanelPlace';
import { effects, metrics, palette } from '@/theme';

import { useRoomBetweenRails } from './useRoomBetweenRails';

/** A navy panel between the rails, in the corner that is farthest from the selection. */
export const StagePanel: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { insets } = useRoomBetweenRails();
  const { corner, handleLayout } = usePanelPlace(insets);
  const isDragging = useStaticScene().replaced !== null;
  return (
    <View style={[styles.place, insets, corner, isDragging && styles.outOfTheWay]}>
      <ScrollView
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
  place: { position: 'absolute', pointerEvents: 'box-none' },
  outOfTheWay: { opacity: 0 },
  panel: {
    width: '100%',
    maxWidth: 310,
    flexGrow: 0,
    borderRadius: metrics.radius,
    backgroundColor: palette.navy,
    ...effects.floating,
  },
  content: { paddingHorizontal: 8, paddingVertical: 6 },
});
