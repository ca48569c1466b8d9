import React from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { cardStyles } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { metrics, palette } from '@/theme';

export const CAPTION_LINES = 3;

const PagePreview: React.FC<Pick<PageCardProps, 'page' | 'previewUri'>> = ({
  page,
  previewUri,
}) => {
  if (previewUri === undefined) return <Icon name="hourglass-empty" color={palette.sky} />;
  if (previewUri === null) return <AppText variant="caption">This page could not be drawn</AppText>;
  return (
    <Image
      accessibilityLabel={`Preview of page ${page}`}
      source={{ uri: previewUri }}
      resizeMode="contain"
      style={styles.image}
    />
  );
};

interface PageCardProps {
  /** Undefined until it is drawn, and null if it cannot be. */
  previewUri: string | null | undefined;
  page: number;
  title: string | null;
  /** True if the page is already a sheet of the project. */
  isUsed: boolean;
  isChosen: boolean;
  isChecked: boolean;
  onSelect: () => void;
  onCheck: () => void;
}

export const PageCard: React.FC<PageCardProps> = ({
  previewUri,
  page,
  title,
  isUsed,
  isChosen,
  isChecked,
  onSelect,
  onCheck,
}) => {
  const caption = isUsed ? `Page ${page} · Added` : `Page ${page}`;
  return (
    <>
      <Touchable
        label={title ? `${caption}, ${title}` : caption}
        aria-pressed={isChosen}
        accessibilityState={{ selected: isChosen }}
        onPress={onSelect}
        style={[cardStyles.card, styles.card, isChosen && cardStyles.selected]}
      >
        <View style={styles.preview}>
          <PagePreview previewUri={previewUri} page={page} />
        </View>
        <AppText variant="caption" color={palette.white} numberOfLines={CAPTION_LINES}>
          {title ? `${caption}\n${title}` : caption}
        </AppText>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        label={`Include page ${page}`}
        onPress={onCheck}
        style={styles.checkbox}
      >
        <View style={styles.badge}>
          <Icon
            name={isChecked ? 'check-box' : 'check-box-outline-blank'}
            color={isChecked ? palette.action : palette.sky}
          />
        </View>
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, gap: 4, padding: 4, borderWidth: 2 },
  preview: { width: '100%', aspectRatio: 1.4, alignItems: 'center', justifyContent: 'center' },
  image: { position: 'absolute', width: '100%', height: '100%' },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: metrics.target,
    height: metrics.target,
    alignItems: 'flex-end',
    padding: 4,
  },
  badge: { borderRadius: 4, backgroundColor: palette.navy },
});
