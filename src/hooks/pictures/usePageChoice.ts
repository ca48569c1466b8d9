import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { parsePageNumber } from '@/core/pictures/parsePageNumber';
import { createPageLoader, type LoadedPages } from '@/core/sheets/createPageLoader';
import { searchPages, type PageEntry } from '@/core/sheets/searchPages';
import { useSignal } from '@/hooks/useSignal';
import type { PageQuestion } from '@/types/pictures.types';

export interface PageChoice {
  loaded: LoadedPages;
  /** Of the pages that have been read, in page order. */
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
  handleVisiblePages: (pages: number[]) => void;
}

export function usePageChoice({ pdfUri, pageCount, suggested }: PageQuestion): PageChoice {
  const services = useServices();
  const loader = useMemo(
    () => createPageLoader(services, pdfUri, pageCount),
    [services, pdfUri, pageCount],
  );
  const loaded = useSignal(loader.loaded);
  const [visiblePages, setVisiblePages] = useState<number[]>([]);
  const [query, setQuery] = useState('');
  // Null while the current page follows the search or the suggestion.
  const [input, setInput] = useState<{ text: string; page: number } | null>(null);
  const [checkedPages, setCheckedPages] = useState<number[]>([]);

  const isSearching = query.trim() !== '';
  useEffect(
    () => loader.setDemand({ visiblePages, isSearching }),
    [loader, visiblePages, isSearching],
  );
  useEffect(() => loader.start(), [loader]);

  const allPages = useMemo(
    () => Array.from({ length: pageCount }, (_, index) => index + 1),
    [pageCount],
  );
  const entries = useMemo(
    () => allPages.flatMap((page) => loaded.entries.get(page) ?? []),
    [allPages, loaded.entries],
  );
  const matches = useMemo(
    () => (isSearching ? searchPages(entries, query, pageCount) : null),
    [entries, isSearching, query, pageCount],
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
    loaded,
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
    handleVisiblePages: setVisiblePages,
  };
}
