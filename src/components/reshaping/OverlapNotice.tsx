import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useEditState } from '@/contexts/EditorContext';
import { findOverlaps } from '@/core/measure/findOverlaps';
import { measureSheet } from '@/core/measure/measureSheet';
import { getOverlapRemedy } from '@/core/reshaping/takeOut';
import { formatOverlapWarning, OVERLAP_WARNING } from '@/core/results/wording';
import { getSurface } from '@/core/surfaces/getSurface';
import { useLayerActions } from '@/hooks/canvas/useLayerActions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { editSheet } from '@/store/editor/editProject';
import { fonts, metrics, palette } from '@/theme';

/** Warns of ground that is counted twice. The warning leads there, and its button resolves it. */
export const OverlapNotice: React.FC = () => {
  const dispatch = useAppDispatch();
  const editState = useEditState();
  const notation = useNotation();
  const { handleSelect } = useLayerActions();
  const { sheet } = editState;
  const remedy = getOverlapRemedy(editState);
  const warning = getSurface(sheet).hasScale
    ? formatOverlapWarning(measureSheet(sheet).overlap, notation)
    : OVERLAP_WARNING;
  useAnnouncement(remedy && warning);
  if (!remedy) return null;

  const handleShow = (): void =>
    findOverlaps(sheet, 1).forEach(({ smaller }) => handleSelect(smaller.id));

  return (
    <View style={styles.notice}>
      <Touchable
        label={warning}
        accessibilityHint="Shows where"
        onPress={handleShow}
        style={styles.warning}
      >
        <Icon name="warning-amber" color={palette.deepNavy} size={20} />
        <AppText variant="secondary" color={palette.deepNavy} numberOfLines={2} style={styles.text}>
          {warning}
        </AppText>
      </Touchable>
      <Touchable
        label={remedy.label}
        onPress={() => dispatch(editSheet(remedy.edit))}
        style={styles.remedy}
      >
        <AppText variant="secondary" color={palette.white} numberOfLines={2} style={styles.text}>
          {remedy.label}
        </AppText>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: palette.warning,
  },
  warning: {
    flex: 1,
    minHeight: metrics.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  remedy: {
    maxWidth: '55%',
    minHeight: metrics.target,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: metrics.radius,
    backgroundColor: palette.navy,
  },
  text: { flexShrink: 1, fontFamily: fonts.medium },
});
