import React, { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { LIMITS } from '@/constants/limits';
import { parsePageNumber } from '@/core/pictures/parsePageNumber';
import { useTiffPreview } from '@/hooks/pictures/useTiffPreview';
import { metrics, palette } from '@/theme';
import type { TiffPageQuestion } from '@/types/pictures.types';

import { PageNumberField } from './PageNumberField';

export const TiffPageDialog: React.FC<TiffPageQuestion & { onClose: () => void }> = ({
  uri,
  pageCount,
  onAnswer,
  onClose,
}) => {
  const [{ text, page }, setInput] = useState({ text: '1', page: 1 });
  const parsed = parsePageNumber(text, pageCount);
  const preview = useTiffPreview(uri, page);
  const height = Math.min(320, useWindowDimensions().height / 3);

  function handleText(nextText: string): void {
    const typed = parsePageNumber(nextText, pageCount);
    setInput({ text: nextText, page: typed.ok ? typed.value : page });
  }

  return (
    <Dialog
      title="Choose a page"
      actions={[{ label: 'Use page', disabled: !parsed.ok, onPress: () => onAnswer([page]) }]}
      onClose={onClose}
    >
      <PageNumberField
        text={text}
        error={parsed.ok ? null : parsed.reason}
        page={page}
        pageCount={pageCount}
        onChangeText={handleText}
      />
      <View style={[styles.frame, { height }]}>
        {!preview && <ActivityIndicator color={palette.action} aria-label="Drawing the preview" />}
        {preview?.uri === null && (
          <AppText variant="secondary">This page could not be drawn</AppText>
        )}
        {preview?.uri && (
          <Image
            accessible
            accessibilityLabel={`Preview of page ${page}`}
            source={{ uri: preview.uri }}
            resizeMode="contain"
            style={styles.preview}
          />
        )}
      </View>
      {pageCount <= LIMITS.sheets && (
        <ActionButton
          label={`Use all ${pageCount} pages`}
          look="plain"
          onPress={() => onAnswer(Array.from({ length: pageCount }, (_, index) => index + 1))}
        />
      )}
    </Dialog>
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
  preview: { width: '100%', height: '100%' },
});
