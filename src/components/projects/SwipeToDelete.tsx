import React, { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/shared/Icon';
import { useServices } from '@/contexts/ServicesContext';
import { metrics, palette } from '@/theme';

const renderDeleteAction = (): React.ReactNode => (
  <View style={styles.deleteAction}>
    <Icon name="delete" />
  </View>
);

/** A left swipe calls `onDelete` on release and closes the row again. */
export const SwipeToDelete: React.FC<React.PropsWithChildren<{ onDelete: () => void }>> = ({
  onDelete,
  children,
}) => {
  const { claimSideSwipes } = useServices().device;
  const swipeableRef = useRef<SwipeableMethods>(null);

  const attachRow = useCallback(
    (view: View | null) => {
      if (view) claimSideSwipes?.(view);
    },
    [claimSideSwipes],
  );

  const handleSwipe = (): void => {
    swipeableRef.current?.close();
    onDelete();
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
    >
      <View ref={attachRow} style={styles.row}>
        {children}
      </View>
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  container: { borderRadius: metrics.radius },
  // Opaque, because cards are translucent and the delete action is rendered behind them.
  row: { backgroundColor: palette.navy },
  deleteAction: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.errorOnPaper,
  },
});
