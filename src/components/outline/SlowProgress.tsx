import React, { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { Progress } from '@/components/shared/Progress';
import { useOutliner } from '@/hooks/outline/useOutliner';
import { useSignal } from '@/hooks/useSignal';
import { metrics } from '@/theme';

import { OutlineCard } from './OutlineCard';

const SLOW_AFTER_MS = 400;

/** Shows progress and Cancel once the outliner has been busy for `SLOW_AFTER_MS`. */
export const SlowProgress: React.FC = () => {
  const outliner = useOutliner();
  const { isBusy, review, progress } = useSignal(outliner.state);
  const [isSlow, setSlow] = useState(false);

  useEffect(() => {
    if (!isBusy) return;
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isBusy]);

  if (!isSlow) return null;
  return (
    <OutlineCard style={styles.card}>
      <View style={styles.passThrough}>
        <Progress label={review ? 'Finding' : 'Outlining'} fraction={progress} />
      </View>
      <IconButton icon="close" label="Cancel" onPress={outliner.cancel} />
    </OutlineCard>
  );
};

const styles = StyleSheet.create({
  card: {
    width: 'auto',
    flexDirection: 'row',
    paddingLeft: metrics.gap,
    pointerEvents: 'box-none',
  },
  passThrough: { flexShrink: 1, pointerEvents: 'none' },
});
