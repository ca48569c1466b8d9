import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';

interface PageNumberFieldProps {
  text: string;
  error: string | null;
  /** The last valid page, which the arrows step from. */
  page: number;
  pageCount: number;
  onChangeText: (text: string) => void;
}

export const PageNumberField: React.FC<PageNumberFieldProps> = ({
  text,
  error,
  page,
  pageCount,
  onChangeText,
}) => (
  <TextField
    label="Page"
    value={text}
    error={error}
    inputMode="numeric"
    returnKeyType="done"
    selectTextOnFocus
    onChangeText={onChangeText}
    trailing={
      <>
        <AppText variant="secondary">of {pageCount}</AppText>
        <IconButton
          label="Previous page"
          icon="chevron-left"
          disabled={page === 1}
          onPress={() => onChangeText(String(page - 1))}
        />
        <IconButton
          label="Next page"
          icon="chevron-right"
          disabled={page === pageCount}
          onPress={() => onChangeText(String(page + 1))}
        />
      </>
    }
  />
);
