import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Tile } from '@/components/shared/Tile';
import { metrics } from '@/theme';
import type { PictureOrigin } from '@/types/pictures.types';

import { ChoiceCard } from './ChoiceCard';

const SHORTCUTS = [
  { origin: 'photos', label: 'Photos', icon: 'photo-library' },
  { origin: 'camera', label: 'Camera', icon: 'photo-camera' },
  {
    origin: 'otherFiles',
    label: 'Other file',
    icon: 'insert-drive-file',
    accessibilityHint: 'TIFF, WebP or HEIC',
  },
] as const;

interface PictureSourcesProps {
  disabled?: boolean;
  onPick: (origin: PictureOrigin) => void;
}

export const PictureSources: React.FC<PictureSourcesProps> = ({ disabled, onPick }) => (
  <>
    <ChoiceCard
      label="Image"
      icon="image"
      detail="PNG, JPG, GIF or PDF"
      disabled={disabled}
      onPress={() => onPick('files')}
    />
    <View style={styles.row}>
      {SHORTCUTS.map(({ origin, ...tile }) => (
        <Tile
          key={origin}
          {...tile}
          disabled={disabled}
          onPress={() => onPick(origin)}
          style={styles.tile}
        />
      ))}
    </View>
  </>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: metrics.gap },
  tile: { flex: 1, flexDirection: 'column', gap: 0, paddingVertical: 6, paddingHorizontal: 2 },
});
