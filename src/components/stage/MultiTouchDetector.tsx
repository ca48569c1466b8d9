import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { MultiTouchContext } from '@/contexts/MultiTouchContext';

/** Longer than any screen, so the gesture never activates and takes no touch from a control. */
const UNREACHABLE_DISTANCE = 100_000;

/** Tells a stage about a second pointer outside it, such as on a rail button or the layer strip. */
export const MultiTouchDetector: React.FC<React.PropsWithChildren> = ({ children }) => {
  const isMultiTouch = useSharedValue(false);
  const multiTouch = useMemo(() => {
    const screenGesture = Gesture.Pan()
      .withTestId('screen')
      .minDistance(UNREACHABLE_DISTANCE)
      .onTouchesDown(({ numberOfTouches }, stateManager) => {
        isMultiTouch.set(numberOfTouches > 1);
        // Failing resets the count, so that a lost pointer cannot block every later touch.
        if (numberOfTouches > 1) stateManager.fail();
      });
    return { screenGesture, isMultiTouch };
  }, [isMultiTouch]);

  return (
    <MultiTouchContext value={multiTouch}>
      <GestureDetector gesture={multiTouch.screenGesture} userSelect="auto" enableContextMenu>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
    </MultiTouchContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
