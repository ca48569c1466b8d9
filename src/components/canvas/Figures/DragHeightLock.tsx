import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCanvas } from '@/contexts/CanvasContext';
import { useSignalPart } from '@/hooks/useSignal';

/**
 * Keeps its height constant during a drag, so that the stage is not resized under the finger.
 * Content that grows in the meantime overflows upwards.
 */
export const DragHeightLock: React.FC<React.PropsWithChildren> = ({ children }) => {
  const isDragging = useSignalPart(useCanvas().draft, (draft) => draft !== null);
  const [height, setHeight] = useState<number>();
  return (
    <View
      style={[styles.container, isDragging && { height }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
});
