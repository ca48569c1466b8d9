import React from 'react';
import { StyleSheet } from 'react-native';

import { useOutliner } from '@/hooks/outline/useOutliner';
import { useSignal } from '@/hooks/useSignal';

import { OutlineButton } from './OutlineButton';
import { OutlineCard } from './OutlineCard';

const CORRECTIONS = [
  { mode: 'add', label: 'Add piece', caption: 'Add', icon: 'add-box' },
  { mode: 'remove', label: 'Remove piece', caption: 'Remove', icon: 'indeterminate-check-box' },
  { mode: 'divide', label: 'Divide', icon: 'content-cut' },
  { mode: 'drop', label: 'Drop', icon: 'delete-outline' },
] as const;

const OPTIONS = [
  { setting: 'findsHoles', label: 'Holes', icon: 'donut-large' },
  { setting: 'isBorderEdge', label: 'Border is an edge', caption: 'Border', icon: 'border-outer' },
] as const;

export const AdjustCard: React.FC = () => {
  const outliner = useOutliner();
  const state = useSignal(outliner.state);
  return (
    <OutlineCard style={styles.card}>
      {CORRECTIONS.map(({ mode, ...button }) => (
        <OutlineButton
          key={mode}
          {...button}
          isOn={state.mode === mode}
          onPress={() => outliner.setMode(state.mode === mode ? 'outline' : mode)}
          style={styles.button}
        />
      ))}
      {OPTIONS.map(({ setting, ...button }) => (
        <OutlineButton
          key={setting}
          {...button}
          isOn={state.settings[setting]}
          onPress={() => outliner.changeSettings({ [setting]: !state.settings[setting] })}
          style={styles.button}
        />
      ))}
    </OutlineCard>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, padding: 4 },
  button: { flexGrow: 1, flexBasis: '30%' },
});
