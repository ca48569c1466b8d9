import React from 'react';
import { ActivityIndicator, Image, StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { usePagePreview } from '@/hooks/pictures/usePagePreview';
import { metrics, palette } from '@/theme';

interface PagePreviewProps extends Pick<ViewProps, 'style'> {
  pdfUri: string;
  page: number;
}

export const PagePreview: React.FC<PagePreviewProps> = ({ pdfUri, page, style }) => {
  const preview = usePagePreview(pdfUri, page);
  return (
    <View style={[styles.frame, style]}>
      {!preview ? (
        <ActivityIndicator color={palette.action} aria-label="Drawing the preview" />
      ) : preview.uri === null ? (
        <AppText variant="secondary">This page could not be drawn</AppText>
      ) : (
        <Image
          accessible
          accessibilityLabel={`Preview of page ${page}`}
          source={{ uri: preview.uri }}
          resizeMode="contain"
          style={styles.page}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 8,
    borderRadius: metrics.radius,
    backgroundColor: palette.deepNavy,
  },
  page: { width: '100%', height: '100%' },
});
