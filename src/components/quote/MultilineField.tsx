import React from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/shared/TextField';
import { metrics } from '@/theme';

export const MultilineField: React.FC<TextFieldProps> = (props) => (
  <TextField multiline textAlignVertical="top" style={styles.input} {...props} />
);

const styles = StyleSheet.create({
  // iOS ignores `paddingVertical` on a multiline input.
  input: { minHeight: 92, maxHeight: 180, paddingTop: metrics.gap, paddingBottom: metrics.gap },
});
