import React, { useState } from 'react';
import { Image, View } from 'react-native';

import { placedAt, placedStyles } from '@/components/stage/PlacedView';
import type { DetailPatch } from '@/controllers/pictures/createPageDetail';
import { usePageDetail } from '@/hooks/pictures/usePageDetail';
import { useFileUri } from '@/hooks/useFileUri';
import type { Viewport } from '@/types/geometry.types';
import type { ImageSource } from '@/types/pictures.types';
import type { Signal } from '@/types/signal.types';

import { PasswordDialog } from './PasswordDialog';

const Patch: React.FC<{ patch: DetailPatch; pointsPerPixel: number }> = ({
  patch: { localUri, widthPx, heightPx, box, zoom },
  pointsPerPixel,
}) => {
  const uri = useFileUri(localUri);
  const size = { width: widthPx * pointsPerPixel, height: heightPx * pointsPerPixel };
  // Laid out at its own size and then shrunk, since layout would round it to the raster's pixels.
  const placement = { x: box.minX * pointsPerPixel, y: box.minY * pointsPerPixel, scale: 1 / zoom };
  return (
    uri !== null && (
      <View testID="page-detail" style={[placedStyles.placed, size, placedAt(placement)]}>
        <Image
          source={{ uri }}
          resizeMode="stretch"
          resizeMethod="none"
          fadeDuration={0}
          style={size}
        />
      </View>
    )
  );
};

interface PageDetailProps {
  image: ImageSource;
  settled: Signal<Viewport>;
  pointsPerPixel: number;
  inLoupe: boolean;
}

/** Lies over a PDF page's raster and keeps the part in view sharp. */
export const PageDetail: React.FC<PageDetailProps> = ({
  image,
  settled,
  pointsPerPixel,
  inLoupe,
}) => {
  const { patches, isLocked, handleUnlocked } = usePageDetail(image, settled);
  const [isDeclined, setDeclined] = useState(false);
  return (
    <>
      {patches.map((patch) => (
        <Patch key={patch.localUri} patch={patch} pointsPerPixel={pointsPerPixel} />
      ))}
      {isLocked && !isDeclined && !inLoupe && image.pdfUri !== null && (
        <PasswordDialog
          pdfUri={image.pdfUri}
          reason="Enter its password to keep the page sharp when you zoom."
          closeLabel="Not now"
          onUnlocked={handleUnlocked}
          onClose={() => setDeclined(true)}
        />
      )}
    </>
  );
};
