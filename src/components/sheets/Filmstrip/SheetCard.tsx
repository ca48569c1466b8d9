import React from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { cardStyles } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { formatSheetDate } from '@/core/sheets/sheetDate';
import { getSurface } from '@/core/surfaces/getSurface';
import { useThumbnail } from '@/hooks/sheets/useThumbnail';
import { palette } from '@/theme';
import type { Sheet } from '@/types/drawing.types';

const SOURCE_ICONS = { image: 'image', map: 'satellite-alt', grid: 'grid-on' } as const;
const MARGIN = 6;
export const CARD_PITCH = 152;

interface SheetCardProps {
  sheet: Sheet;
  isActive: boolean;
  onPress: (sheet: Sheet, isActive: boolean) => void;
}

export const SheetCard = React.memo<SheetCardProps>(function SheetCard({
  sheet,
  isActive,
  onPress,
}) {
  const thumbnailUri = useThumbnail(sheet);
  const { hasScale } = getSurface(sheet);
  const note = hasScale ? sheet.date && formatSheetDate(sheet.date) : 'No scale';
  return (
    <Touchable
      label={`${isActive ? 'Edit' : 'Show'} sheet ${sheet.name}`}
      accessibilityHint={note ?? undefined}
      onPress={() => onPress(sheet, isActive)}
      style={[cardStyles.card, styles.card, isActive && cardStyles.selected]}
    >
      <View style={styles.thumbnail}>
        {thumbnailUri ? (
          <Image aria-hidden source={{ uri: thumbnailUri }} style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name={SOURCE_ICONS[sheet.source]} color={palette.sky} />
        )}
        {isActive && (
          <View style={styles.editBadge}>
            <Icon name="edit" size={12} color={palette.deepNavy} />
          </View>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="caption" color={palette.white} numberOfLines={note ? 1 : 2}>
          {sheet.name}
        </AppText>
        {note !== null && (
          <AppText
            variant="caption"
            color={hasScale ? palette.sky : palette.action}
            numberOfLines={1}
          >
            {note}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    width: CARD_PITCH - MARGIN,
    marginLeft: MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 2,
    borderWidth: 2,
  },
  thumbnail: {
    width: 40,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: palette.deepNavy,
  },
  editBadge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 2,
    borderTopLeftRadius: 4,
    backgroundColor: palette.selection,
  },
  text: { flex: 1 },
});
