import React from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { useCanvas } from '@/contexts/CanvasContext';
import { useHistoryControls } from '@/hooks/editing/useHistoryControls';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { preferencesChanged, selectPreferences } from '@/store/preferences/preferencesSlice';
import { palette } from '@/theme';

import { MoreMenu } from './MoreMenu';

export const ActionBar = React.memo(function ActionBar() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { fitToScreen } = useCanvas();
  const { canUndo, canRedo, handleUndo, handleRedo } = useHistoryControls();
  const { magnifier } = useAppSelector(selectPreferences);
  const color = palette.navy;

  return (
    <View style={styles.bar}>
      <IconButton
        label="Back"
        caption="Back"
        icon="arrow-back"
        color={color}
        onPress={navigation.goBack}
      />
      <IconButton
        label="Undo"
        caption="Undo"
        icon="undo"
        color={color}
        disabled={!canUndo}
        onPress={handleUndo}
      />
      <IconButton
        label="Redo"
        caption="Redo"
        icon="redo"
        color={color}
        disabled={!canRedo}
        onPress={handleRedo}
      />
      <IconButton
        label="Magnifier"
        caption="Magnify"
        icon="loupe"
        color={color}
        active={magnifier}
        style={styles.padded}
        onPress={() => dispatch(preferencesChanged({ magnifier: !magnifier }))}
      />
      <IconButton
        label="Fit to screen"
        caption="Fit"
        icon="fit-screen"
        color={color}
        onPress={fitToScreen}
      />
      <IconButton
        label="Results"
        caption="Results"
        icon="list-alt"
        color={color}
        onPress={() => navigation.navigate('Results')}
      />
      <MoreMenu />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
    backgroundColor: palette.paper,
  },
  padded: { paddingHorizontal: 3 },
});
