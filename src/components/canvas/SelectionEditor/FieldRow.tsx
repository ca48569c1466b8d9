import React from 'react';
import { StyleSheet, View } from 'react-native';

import { RailButton } from '@/components/shared/IconButton';
import { LengthField } from '@/components/shared/LengthField';
import type { LengthEntry } from '@/hooks/editing/useLengthEntry';

interface FieldRowProps {
  /** By label. */
  entries: Record<string, LengthEntry>;
  onApply: () => void;
}

/** Length fields, side by side where they fit. The last holds the button that applies them all. */
export const FieldRow: React.FC<FieldRowProps> = ({ entries, onApply }) => (
  <View style={styles.row}>
    {Object.entries(entries).map(([label, { field }], index, all) => {
      const isLast = index === all.length - 1;
      return (
        <View key={label} style={isLast ? styles.lastField : styles.field}>
          <LengthField
            {...field}
            label={label}
            onSubmitEditing={onApply}
            trailing={
              isLast && (
                <View style={styles.apply}>
                  <RailButton label="Apply" icon="keyboard-return" main onPress={onApply} />
                </View>
              )
            }
          />
        </View>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  field: { flexGrow: 1, flexBasis: 100 },
  lastField: { flexGrow: 1, flexShrink: 1, flexBasis: 146 },
  apply: { marginRight: 2 },
});
