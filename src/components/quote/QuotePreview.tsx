import React, { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Notice } from '@/components/shared/Notice';
import { Progress } from '@/components/shared/Progress';
import { Touchable } from '@/components/shared/Touchable';
import { useQuotePreview } from '@/hooks/quote/useQuotePreview';
import { useFileUri } from '@/hooks/useFileUri';
import { metrics, palette } from '@/theme';
import type { StoredPicture } from '@/types/pictures.types';

/** In screen points. At this width the page's body text is as large as the app's. */
const ZOOMED_WIDTH = 900;

interface PreviewPageProps {
  page: StoredPicture;
  pageNumber: number;
}

const PreviewPage: React.FC<PreviewPageProps> = ({ page, pageNumber }) => {
  const uri = useFileUri(page.localUri);
  const [isZoomed, setZoomed] = useState(false);
  return (
    <ScrollView
      horizontal
      scrollEnabled={isZoomed}
      contentContainerStyle={{ width: isZoomed ? ZOOMED_WIDTH : '100%' }}
    >
      <Touchable
        label={`Zoom ${isZoomed ? 'out of' : 'in on'} page ${pageNumber}`}
        onPress={() => setZoomed(!isZoomed)}
        style={[styles.page, { aspectRatio: page.widthPx / page.heightPx }]}
      >
        {uri !== null && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
      </Touchable>
    </ScrollView>
  );
};

/** Shows the pages of the PDF in `bytes`. */
export const QuotePreview: React.FC<{ bytes: Uint8Array }> = ({ bytes }) => {
  const { pages, status, handleShowMore } = useQuotePreview(bytes);
  return (
    <View testID="quote-preview" style={styles.pages}>
      {pages.length > 0 && <AppText variant="caption">Tap a page to zoom.</AppText>}
      {pages.map((page, index) => (
        <PreviewPage key={page.localUri} page={page} pageNumber={index + 1} />
      ))}
      {status === 'loading' && <Progress label="Drawing the preview…" />}
      {status === 'partial' && (
        <ActionButton label="Show more pages" look="outlined" onPress={handleShowMore} />
      )}
      {status === 'failed' && (
        <Notice title="Couldn't show the preview" detail="You can still share the quote." />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pages: { gap: metrics.gap },
  page: {
    width: '100%',
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.white,
  },
});
