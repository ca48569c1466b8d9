import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Touchable } from '@/components/shared/Touchable';
import { useEditState } from '@/contexts/EditorContext';
import { findUnusedScales } from '@/core/scale/scaleRegions';
import { usePrintedScales } from '@/hooks/scale/usePrintedScales';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/hooks/useAppStore';
import { otherScalesIgnored } from '@/store/editor/editorSlice';
import { metrics, palette } from '@/theme';
import type { ImageSheet } from '@/types/drawing.types';

const PageScaleNotice: React.FC<{ sheet: ImageSheet }> = ({ sheet }) => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const unusedScales = findUnusedScales(sheet, usePrintedScales(sheet.image).scales);
  if (unusedScales.length === 0) return null;

  const message = `This page also states ${unusedScales.map(({ text }) => text).join(', ')}`;
  return (
    <View style={styles.notice}>
      <Touchable
        label="Add scale region"
        accessibilityHint={message}
        onPress={() => navigation.navigate('ScaleRegions')}
        style={styles.offer}
      >
        <Icon name="crop-free" color={palette.navy} />
        <View style={styles.text}>
          <AppText variant="caption" color={palette.navy} numberOfLines={1}>
            {message}
          </AppText>
          <AppText variant="strong" color={palette.navy} numberOfLines={1}>
            Add scale region
          </AppText>
        </View>
      </Touchable>
      <IconButton
        label="Ignore other scales"
        icon="close"
        color={palette.navy}
        onPress={() => dispatch(otherScalesIgnored())}
      />
    </View>
  );
};

/** Offers a scale region while the page states a scale that nothing on the sheet has. */
export const OtherScaleNotice: React.FC = () => {
  const { sheet } = useEditState();
  return sheet.source === 'image' && !sheet.ignoresOtherScales && <PageScaleNotice sheet={sheet} />;
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', backgroundColor: palette.action },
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
