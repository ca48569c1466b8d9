import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RunningTask } from '@/hooks/useTask';
import { metrics } from '@/theme';

import { ActionButton } from './ActionButton';
import { Progress } from './Progress';

/** The second tap of a double tap on the control that started the task can land on Cancel. */
const CANCEL_DELAY_MS = 400;

interface TaskProgressProps extends RunningTask {
  label: string;
}

export const TaskProgress: React.FC<TaskProgressProps> = ({ label, fraction, onCancel }) => {
  const [isCancellable, setIsCancellable] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsCancellable(true), CANCEL_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Progress label={label} fraction={fraction} />
      </View>
      {isCancellable && (
        <ActionButton label="Cancel" look="plain" onPress={onCancel} style={styles.cancel} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  progress: { flex: 1 },
  cancel: { width: 'auto', minHeight: metrics.target },
});
