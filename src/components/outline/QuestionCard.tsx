import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '@/components/shared/AlertText';
import { palette } from '@/theme';

import { OutlineButton } from './OutlineButton';
import { OutlineCard } from './OutlineCard';

export const QuestionCard: React.FC<{ onAnswer: (isConfirmed: boolean) => void }> = ({
  onAnswer,
}) => (
  <OutlineCard style={styles.card}>
    <AlertText
      message="Is the dashed outline right?"
      variant="secondary"
      color={palette.white}
      style={styles.question}
    />
    <View style={styles.answers}>
      <OutlineButton
        icon="close"
        label="Discard"
        onPress={() => onAnswer(false)}
        style={styles.answer}
      />
      <OutlineButton
        icon="check"
        label="Keep"
        isMain
        onPress={() => onAnswer(true)}
        style={styles.answer}
      />
    </View>
  </OutlineCard>
);

const styles = StyleSheet.create({
  card: { gap: 4, padding: 4 },
  question: { textAlign: 'center' },
  answers: { flexDirection: 'row', gap: 4 },
  answer: { flex: 1 },
});
