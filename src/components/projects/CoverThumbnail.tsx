import React from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/shared/Icon';
import { COVER_SIZE } from '@/core/storage/createCover';
import { useThumbnailUri } from '@/hooks/sheets/useThumbnail';
import { metrics, palette, shapeStyle } from '@/theme';
import type { ProjectCover } from '@/types/storage.types';

const SIDE = 64;

interface CoverThumbnailProps {
  cover: ProjectCover | undefined;
  /** Shown if there is neither a picture nor a shape. */
  fallbackIcon: IconName;
  busy: boolean;
}

export const CoverThumbnail: React.FC<CoverThumbnailProps> = ({ cover, fallbackIcon, busy }) => {
  const uri = useThumbnailUri(cover?.thumbnailUri ?? null);
  const paths = cover?.paths ?? [];

  function renderContent(): React.ReactNode {
    if (busy) return <ActivityIndicator color={palette.action} />;
    if (uri === null && paths.length === 0) return <Icon name={fallbackIcon} color={palette.sky} />;
    return (
      <>
        {uri !== null && (
          <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        )}
        <Svg
          width={SIDE}
          height={SIDE}
          viewBox={`0 0 ${COVER_SIZE} ${COVER_SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          {paths.map(({ color, isFilled, data }, index) => (
            <Path
              key={index}
              d={data}
              stroke={color}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
              fill={isFilled ? color : 'none'}
              fillOpacity={shapeStyle.fillOpacity}
            />
          ))}
        </Svg>
      </>
    );
  }

  return (
    <View aria-hidden testID="project-cover" style={styles.frame}>
      {renderContent()}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: metrics.radius,
    backgroundColor: palette.deepNavy,
    pointerEvents: 'none',
  },
});
