import React, { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import { parsePageNumber } from '@/core/pictures/parsePageNumber';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics } from '@/theme';
import type { PageQuestion } from '@/types/pictures.types';

import { PagePreview } from './PagePreview';

export const PageDialog: React.FC<PageQuestion & { onClose: () => void }> = ({
  pdfUri,
  pageCount,
  suggested,
  onAnswer,
  onClose,
}) => {
  const [text, setText] = useState(String(suggested));
  const [page, setPage] = useState(suggested);
  const parsed = parsePageNumber(text, pageCount);
  const isLandscape = useIsLandscape();
  const height = Math.min(360, useWindowDimensions().height * 0.42);

  const handleText = (next: string): void => {
    setText(next);
    const typed = parsePageNumber(next, pageCount);
    if (typed.ok) setPage(typed.value);
  };
  const handleUse = (): void => {
    if (parsed.ok) onAnswer(page);
  };

  return (
    <Dialog
      title="Choose a page"
      actions={[{ label: 'Use page', disabled: !parsed.ok, onPress: handleUse }]}
      onClose={onClose}
    >
      <View style={[styles.parts, isLandscape && styles.sideBySide]}>
        <View style={isLandscape && styles.field}>
          <TextField
            label="Page"
            value={text}
            error={parsed.ok ? null : parsed.reason}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={handleText}
            trailing={
              <>
                <AppText variant="secondary">of {pageCount}</AppText>
                <IconButton
                  label="Previous page"
                  icon="chevron-left"
                  disabled={page === 1}
                  onPress={() => handleText(String(page - 1))}
                />
                <IconButton
                  label="Next page"
                  icon="chevron-right"
                  disabled={page === pageCount}
                  onPress={() => handleText(String(page + 1))}
                />
              </>
            }
          />
        </View>
        <PagePreview pdfUri={pdfUri} page={page} style={[{ height }, isLandscape && styles.rest]} />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  parts: { gap: metrics.gap },
  sideBySide: { flexDirection: 'row' },
  field: { width: 190 },
  rest: { flex: 1 },
});
