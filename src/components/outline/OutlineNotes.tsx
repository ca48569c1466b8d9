import React from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { useEditState } from '@/contexts/EditorContext';
import { formatOutlineNotes } from '@/core/outline/editing/wording';
import { useNotation } from '@/hooks/useNotation';
import { palette } from '@/theme';

import { OutlineCard } from './OutlineCard';

/** The selected outline's printed area, holes and border mark. */
export const OutlineNotes = React.memo(function OutlineNotes() {
  const editState = useEditState();
  const notation = useNotation();
  const notes = formatOutlineNotes(editState, notation);
  if (notes.length === 0) return null;
  return (
    <OutlineCard style={styles.card}>
      <AppText variant="caption" color={palette.white} style={styles.notes}>
        {notes.join('\n')}
      </AppText>
    </OutlineCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: 5, pointerEvents: 'none' },
  notes: { textAlign: 'center' },
});
