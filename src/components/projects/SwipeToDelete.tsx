import React, { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/shared/Icon';
import { metrics, palette } from '@/theme';

const renderBin = (): React.ReactNode => (
  <View style={styles.bin}>
    <Icon name="delete" />
  </View>
);

/** A swipe to the left asks at once, and the row slides back behind the question. */
export const SwipeToDelete: React.FC<React.PropsWithChildren<{ onDelete: () => void }>> = ({
  onDelete,
  children,
}) => {
  const row = useRef<SwipeableMethods>(null);

  const handleSwipe = (): void => {
    row.current?.close();
    onDelete();
  };

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      renderRightActions={renderBin}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.frame}
      childrenContainerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: metrics.radius },
  // Cards are translucent, and the bin would show through.
  row: { backgroundColor: palette.navy },
  bin: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.errorOnPaper,
  },
});
