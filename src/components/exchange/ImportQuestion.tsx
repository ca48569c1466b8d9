import React from 'react';
import { StyleSheet } from 'react-native';

import { AlertText } from '@/components/shared/AlertText';
import { AppText } from '@/components/shared/AppText';
import { Touchable } from '@/components/shared/Touchable';
import { metrics, palette } from '@/theme';
import type { Question } from '@/types/import.types';

interface ImportQuestionProps {
  question: Question;
  onAnswer: (index: number) => void;
}

export const ImportQuestion: React.FC<ImportQuestionProps> = ({ question, onAnswer }) => (
  <>
    <AlertText message={question.text} />
    {question.options.map(({ label, detail }, index) => (
      <Touchable
        key={index}
        label={label}
        accessibilityHint={detail}
        onPress={() => onAnswer(index)}
        style={styles.option}
      >
        <AppText>{label}</AppText>
        {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
      </Touchable>
    ))}
  </>
);

const styles = StyleSheet.create({
  option: {
    minHeight: metrics.controlHeight,
    justifyContent: 'center',
    paddingVertical: 8,
    paddingHorizontal: metrics.gap,
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.outline,
  },
});
