import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useEditState } from '@/contexts/EditorContext';
import { formatScaleWarning } from '@/core/outline/editing/wording';
import { findUnusedScales } from '@/core/scale/scaleRegions';
import { usePrintedScales } from '@/hooks/scale/usePrintedScales';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useNotation } from '@/hooks/useNotation';
import { otherScalesIgnored } from '@/store/editor/editorSlice';
import { metrics, palette } from '@/theme';
import type { ImageSheet } from '@/types/drawing.types';

interface BannerProps {
  message: string;
  actionLabel: string;
  dismissLabel: string;
  icon: IconName;
  backgroundColor: string;
  onPress: () => void;
  onDismiss: () => void;
}

const Banner: React.FC<BannerProps> = ({
  message,
  actionLabel,
  dismissLabel,
  icon,
  backgroundColor,
  onPress,
  onDismiss,
}) => (
  <View style={[styles.notice, { backgroundColor }]}>
    <Touchable
      label={actionLabel}
      accessibilityHint={message}
      onPress={onPress}
      style={styles.offer}
    >
      <Icon name={icon} color={palette.navy} />
      <View style={styles.text}>
        <AppText variant="caption" color={palette.navy} numberOfLines={2}>
          {message}
        </AppText>
        <AppText variant="strong" color={palette.navy} numberOfLines={1}>
          {actionLabel}
        </AppText>
      </View>
    </Touchable>
    <IconButton label={dismissLabel} icon="close" color={palette.navy} onPress={onDismiss} />
  </View>
);

const PageScaleNotice: React.FC<{ sheet: ImageSheet }> = ({ sheet }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { scales } = usePrintedScales(sheet.image, { isLowPriority: true });
  const unusedScales = findUnusedScales(sheet, scales);
  if (unusedScales.length === 0) return null;
  return (
    <Banner
      message={`This page also states ${unusedScales.map(({ text }) => text).join(', ')}`}
      actionLabel="Add scale region"
      dismissLabel="Ignore other scales"
      icon="crop-free"
      backgroundColor={palette.action}
      onPress={() => navigation.navigate('ScaleRegions')}
      onDismiss={() => dispatch(otherScalesIgnored())}
    />
  );
};

/**
 * Warns of a scale that the rooms' printed areas contradict. Otherwise it offers a scale region while
 * the page states a scale that nothing on the sheet has.
 */
export const ScaleNotice: React.FC = () => {
  const navigation = useAppNavigation();
  const { sheet } = useEditState();
  const [dismissedSheetId, setDismissedSheetId] = useState<string>();
  const { decimalMark } = useNotation();
  const warning = sheet.id === dismissedSheetId ? null : formatScaleWarning(sheet, decimalMark);
  useAnnouncement(warning);
  if (warning !== null) {
    return (
      <Banner
        message={warning}
        actionLabel="Check the scale"
        dismissLabel="Ignore printed areas"
        icon="warning-amber"
        backgroundColor={palette.warning}
        onPress={() => navigation.navigate('SetScale')}
        onDismiss={() => setDismissedSheetId(sheet.id)}
      />
    );
  }
  return sheet.source === 'image' && !sheet.ignoresOtherScales && <PageScaleNotice sheet={sheet} />;
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center' },
  offer: {
    flex: 1,
    minHeight: metrics.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: metrics.gap,
  },
  text: { flex: 1 },
});
