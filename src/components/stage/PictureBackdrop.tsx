import { useIsFocused } from '@react-navigation/native';
import React, { useMemo } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import { PageDetail } from '@/components/pictures/PageDetail';
import { useEditState } from '@/contexts/EditorContext';
import { useFileUri } from '@/hooks/useFileUri';
import { palette } from '@/theme';
import type { ImageSource } from '@/types/pictures.types';
import type { BackdropProps } from '@/types/stage.types';

import { PlacedView } from './PlacedView';

/** Layout rounds to whole pixels, which a tiny picture would magnify into a visible error. */
const SMALLEST_LAYOUT = 512;

const Picture = React.memo<BackdropProps & { image: ImageSource }>(function Picture({
  image,
  settled,
  inLoupe,
}) {
  const uri = useFileUri(image.localUri);
  const isInFront = useIsFocused();
  const { widthPx, heightPx, displayGain = 1 } = image;
  // Laid out at one picture pixel per device pixel, so that no platform resamples it twice.
  const pointsPerPixel =
    Math.ceil(SMALLEST_LAYOUT / Math.max(widthPx, heightPx)) / PixelRatio.get();
  const layoutPose = useMemo(
    () => ({
      origin: { x: 0, y: 0 },
      camera: { scale: pointsPerPixel },
      size: { width: widthPx * pointsPerPixel, height: heightPx * pointsPerPixel },
    }),
    [widthPx, heightPx, pointsPerPixel],
  );
  const { size } = layoutPose;

  return (
    <PlacedView
      layoutPose={layoutPose}
      testID={uri && isInFront && !inLoupe ? 'backdrop' : undefined}
      style={[styles.sheet, size]}
    >
      {uri !== null && (
        // Of React Native's colour filters, iOS has only brightness, which multiplies each level.
        <View style={displayGain !== 1 && { filter: `brightness(${displayGain})` }}>
          <Image
            source={{ uri }}
            resizeMode="stretch"
            resizeMethod="none"
            fadeDuration={0}
            style={size}
          />
        </View>
      )}
      {image.pdfUri !== null && (
        <PageDetail
          image={image}
          settled={settled}
          inLoupe={inLoupe}
          pointsPerPixel={pointsPerPixel}
        />
      )}
    </PlacedView>
  );
});

export const PictureBackdrop: React.FC<BackdropProps> = (props) => {
  const { sheet } = useEditState();
  return sheet.source === 'image' && <Picture {...props} image={sheet.image} />;
};

const styles = StyleSheet.create({
  sheet: { backgroundColor: palette.white },
});
