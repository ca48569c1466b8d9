import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { formatPanelNotes, getCrossingWarning } from '@/core/results/formatPanel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLiveEditState } from '@/hooks/useLiveEditState';
import { useNotation } from '@/hooks/useNotation';
import { palette } from '@/theme';

const Note = React.memo<{ text: string; isWarning?: boolean }>(function Note({ text, isWarning }) {
  return (
    <AppText
      variant="caption"
      color={palette.navy}
      role={isWarning ? 'alert' : undefined}
      numberOfLines={2}
      style={[styles.note, isWarning && styles.warning]}
    >
      {text}
    </AppText>
  );
});

/** Renders the self-intersection warning and the "Gross" and "Covers" notes, if any apply. */
export const LiveNotes: React.FC = () => {
  const editState = useLiveEditState();
  const notes = formatPanelNotes(editState, useNotation());
  const warning = getCrossingWarning(editState);
  useAnnouncement(warning);
  if (!warning && notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {warning !== null && <Note text={warning} isWarning />}
      {notes.map((text, index) => (
        <Note key={index} text={text} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  note: {
    flexGrow: 1,
    paddingHorizontal: 4,
    borderRadius: 4,
    textAlign: 'center',
    backgroundColor: palette.hairline,
  },
  warning: { width: '100%', backgroundColor: palette.warning },
});
