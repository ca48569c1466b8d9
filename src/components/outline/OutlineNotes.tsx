import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useEditState } from '@/contexts/EditorContext';
import { formatOutlineNotes, formatScaleWarning } from '@/core/outline/editing/wording';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNotation } from '@/hooks/useNotation';
import { palette } from '@/theme';

import { NoticeCard } from './NoticeCard';
import { OutlineButton } from './OutlineButton';
import { OutlineCard } from './OutlineCard';

/** The selected outline's printed area, holes and border mark, and the wrong-scale warning. */
export const OutlineNotes = React.memo(function OutlineNotes() {
  const editState = useEditState();
  const navigation = useAppNavigation();
  const notation = useNotation();
  const notes = formatOutlineNotes(editState, notation);
  const warning = formatScaleWarning(editState.sheet, notation.decimalMark);
  return (
    <>
      {warning !== null && (
        <NoticeCard message={warning}>
          <OutlineButton
            icon="straighten"
            label="Change the scale"
            onPress={() => navigation.navigate('SetScale')}
          />
        </NoticeCard>
      )}
      {notes.length > 0 && (
        <OutlineCard style={styles.card}>
          <AppText variant="caption" color={palette.white} style={styles.notes}>
            {notes.join('\n')}
          </AppText>
        </OutlineCard>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: { padding: 5, pointerEvents: 'none' },
  notes: { textAlign: 'center' },
});
