import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Scrim } from '@/components/shared/Scrim';
import { Touchable } from '@/components/shared/Touchable';
import { RAIL } from '@/components/stage/Rail';
import { TOOLS } from '@/core/editing/toolTable';
import { effects, metrics, palette } from '@/theme';
import type { ToolId } from '@/types/editing.types';

interface ToolFlyoutProps {
  tools: ToolId[];
  current: ToolId;
  onChoose: (tool: ToolId) => void;
  onClose: () => void;
}

/** A touch beside the list closes it and draws nothing. */
export const ToolFlyout: React.FC<ToolFlyoutProps> = ({ tools, current, onChoose, onClose }) => (
  <>
    <Scrim onPress={onClose} style={styles.scrim} />
    <View style={styles.container}>
      <ScrollView role="group" aria-label="More tools" style={styles.list}>
        {tools.map((id) => (
          <Touchable
            key={id}
            label={TOOLS[id].label}
            aria-pressed={id === current}
            accessibilityState={{ selected: id === current }}
            onPress={() => onChoose(id)}
            style={[styles.row, id === current && styles.current]}
          >
            <Icon name={TOOLS[id].icon} color={palette.deepNavy} />
            <AppText color={palette.deepNavy}>{TOOLS[id].label}</AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  </>
);

const styles = StyleSheet.create({
  // On Android the stage's gesture receives touches through a view that has no background.
  scrim: { backgroundColor: palette.scrim },
  container: {
    position: 'absolute',
    zIndex: 1,
    left: metrics.target + 2 * RAIL.gap,
    top: RAIL.top,
    bottom: RAIL.gap,
    pointerEvents: 'box-none',
  },
  list: {
    flexGrow: 0,
    borderRadius: metrics.radius,
    backgroundColor: palette.white,
    ...effects.floating,
  },
  row: {
    minHeight: metrics.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingRight: metrics.padding,
  },
  current: { backgroundColor: palette.selection },
});
