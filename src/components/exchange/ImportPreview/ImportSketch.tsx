import React, { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { createSketch } from '@/core/exchange/preview/createSketch';
import { describePosition } from '@/core/exchange/preview/locateLayers';
import { useCountries } from '@/hooks/exchange/useCountries';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics, palette } from '@/theme';
import type { Layer } from '@/types/drawing.types';

const VIEW_BOX = { width: 300, height: 150 };
const LANDSCAPE_HEIGHT = 64;
const FILL_OPACITY = 0.35;

/** Draws the layers, and says where on earth they are. */
export const ImportSketch: React.FC<{ layers: readonly Layer[] }> = ({ layers }) => {
  const paths = useMemo(() => createSketch(layers, VIEW_BOX), [layers]);
  const countries = useCountries(layers);
  const height = useIsLandscape() ? LANDSCAPE_HEIGHT : VIEW_BOX.height;

  return (
    <View style={styles.frame}>
      <View accessible role="img" aria-label="Drawing of the shapes to add">
        <Svg width="100%" height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
          {paths.map(({ key, commands, color, role, visible, closed }) => (
            <Path
              key={key}
              d={commands}
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeDasharray={visible ? undefined : '4 5'}
              fill={role === 'cutout' ? palette.deepNavy : color}
              fillOpacity={Number(visible && closed) * (role === 'cutout' ? 1 : FILL_OPACITY)}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.location}>
        <Icon name="public" color={palette.sky} />
        <View style={styles.locationText}>
          {countries !== '' && (
            <AppText variant="secondary" color={palette.white}>
              {countries}
            </AppText>
          )}
          <AppText variant="secondary">
            {describePosition(layers) ?? 'Tick a shape to add it'}
          </AppText>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { borderRadius: metrics.radius, backgroundColor: palette.deepNavy },
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingHorizontal: metrics.gap,
    paddingBottom: 8,
  },
  // Two lines high before the country has loaded.
  locationText: { flex: 1, minHeight: 40, justifyContent: 'center' },
});
