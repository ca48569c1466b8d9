import React from 'react';

import { AppText } from '@/components/shared/AppText';
import { IconButton } from '@/components/shared/IconButton';
import { TextField } from '@/components/shared/TextField';
import type { PageChoice } from '@/hooks/pictures/usePageChoice';

export const PageFields: React.FC<{ choice: PageChoice; pageCount: number }> = ({
  choice,
  pageCount,
}) => {
  const { entries, query, currentPage, handlePageText } = choice;
  const isSearching = query !== '' && entries.length < pageCount;
  return (
    <>
      <TextField
        label="Search"
        placeholder="Title or any text"
        value={query}
        note={isSearching ? `Searched ${entries.length} of ${pageCount} pages…` : null}
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={choice.handleQuery}
      />
      <TextField
        label="Page"
        value={choice.pageText}
        error={choice.pageError}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onChangeText={handlePageText}
        trailing={
          <>
            <AppText variant="secondary">of {pageCount}</AppText>
            <IconButton
              label="Previous page"
              icon="chevron-left"
              disabled={currentPage === 1}
              onPress={() => handlePageText(String(currentPage - 1))}
            />
            <IconButton
              label="Next page"
              icon="chevron-right"
              disabled={currentPage === pageCount}
              onPress={() => handlePageText(String(currentPage + 1))}
            />
          </>
        }
      />
    </>
  );
};
