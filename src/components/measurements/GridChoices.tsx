import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Tile } from '@/components/shared/Tile';
import { GridSurveyDialog } from '@/components/survey/GridSurveyDialog';
import { TOOLS } from '@/core/editing/toolTable';
import { useAppDispatch } from '@/hooks/useAppStore';
import { toolChosen } from '@/store/editor/editorSlice';

/** The ways to start on an empty grid. */
export const GridChoices: React.FC = () => {
  const dispatch = useAppDispatch();
  const [isDialogOpen, setDialogOpen] = useState(false);
  return (
    <>
      <AppText variant="secondary">Sketch roughly and measure after, or:</AppText>
      <View style={styles.row}>
        <Tile
          label={TOOLS.typed.label}
          icon={TOOLS.typed.icon}
          onPress={() => dispatch(toolChosen('typed'))}
          style={styles.tile}
        />
        <Tile
          label="Deed or site grid"
          icon="description"
          onPress={() => setDialogOpen(true)}
          style={styles.tile}
        />
      </View>
      {isDialogOpen && <GridSurveyDialog onClose={() => setDialogOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1 },
});
