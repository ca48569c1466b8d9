import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { typeScale } from '@/theme';

/** "Done" stands beside its field, where a keyboard leaves both in view. */
export const FieldWithDone: React.FC<React.PropsWithChildren<{ onDone: () => void }>> = ({
  onDone,
  children,
}) => (
  <View style={styles.row}>
    <View style={styles.field}>{children}</View>
    <ActionButton label="Done" onPress={onDone} style={styles.done} />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  // Room for the echo, so that typing does not resize the stage.
  field: { flex: 1, minHeight: 98 },
  done: { width: 96, alignSelf: 'flex-start', marginTop: typeScale.secondary.lineHeight + 4 },
});
