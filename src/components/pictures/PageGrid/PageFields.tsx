import React from 'react';

import { PageNumberField } from '@/components/pictures/PageNumberField';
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
      <PageNumberField
        text={choice.pageText}
        error={choice.pageError}
        page={currentPage}
        pageCount={pageCount}
        onChangeText={handlePageText}
      />
    </>
  );
};
