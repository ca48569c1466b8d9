import { useMemo, useState } from 'react';

import { parsePageNumber } from '@/core/pictures/parsePageNumber';
import { searchPages, type PageEntry } from '@/core/sheets/searchPages';
import type { PageQuestion } from '@/types/pictures.types';

import { usePageIndex } from './usePageIndex';

export interface PageChoice {
  /** By page number, for the pages that have been read. */
  entries: PageEntry[];
  query: string;
  listedPages: number[];
  pageText: string;
  pageError: string | null;
  /** The last valid page that was typed, tapped or found. */
  currentPage: number;
  checkedPages: number[];
  /** The checked pages or, if there are none, the current one. */
  chosenPages: number[];
  handleQuery: (query: string) => void;
  handlePageText: (text: string) => void;
  handleSelect: (page: number) => void;
  handleCheck: (page: number) => void;
}

export function usePageChoice({ pdfUri, pageCount, suggested }: PageQuestion): PageChoice {
  const entries = usePageIndex(pdfUri, pageCount);
  const [query, setQuery] = useState('');
  // Null while the current page follows the search or the suggestion.
  const [input, setInput] = useState<{ text: string; page: number } | null>(null);
  const [checkedPages, setCheckedPages] = useState<number[]>([]);

  const allPages = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index + 1),
    [pageCount],
  );
  const matches = useMemo(
    () => (query.trim() === '' ? null : searchPages(entries, query)),
    [entries, query],
  );
  const currentPage = input?.page ?? matches?.at(0) ?? suggested;
  const pageText = input?.text ?? String(currentPage);
  const parsedPage = parsePageNumber(pageText, pageCount);
  const hasCurrentPage = input ? parsedPage.ok : matches?.length !== 0;

  function handleCheck(page: number): void {
    const others = checkedPages.filter((checkedPage) => checkedPage !== page);
    setCheckedPages(checkedPages.includes(page) ? others : [...others, page].sort((a, b) => a - b));
    setInput({ text: String(page), page });
  }

  return {
    entries,
    query,
    listedPages: matches ?? allPages,
    pageText,
    pageError: parsedPage.ok ? null : parsedPage.reason,
    currentPage,
    checkedPages,
    chosenPages: checkedPages.length === 0 && hasCurrentPage ? [currentPage] : checkedPages,
    handleQuery(text) {
      setQuery(text);
      setInput(null);
    },
    handlePageText(text) {
      const typed = parsePageNumber(text, pageCount);
      setQuery('');
      setInput({ text, page: typed.ok ? typed.value : currentPage });
    },
    handleSelect: (page) =>
      checkedPages.length > 0 ? handleCheck(page) : setInput({ text: String(page), page }),
    handleCheck,
  };
}
