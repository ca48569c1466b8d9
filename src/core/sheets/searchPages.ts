import type { TextLine } from '@/types/pictures.types';

import { findPageTitle } from './findPageTitle';

export interface PageEntry {
  page: number;
  title: string | null;
  /** All of the page's text, as `normaliseText` gives it. */
  text: string;
}

/** Removes case, accents, spaces and punctuation, so that "a101" matches "A-101". */
const normaliseText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\u0300-\u036f!-/:-@[-`{-~\u2010-\u2027]/g, '');

export const createPageEntry = (page: number, lines: readonly TextLine[]): PageEntry => ({
  page,
  title: findPageTitle(lines),
  text: normaliseText(lines.map(({ text }) => text).join('')),
});

/**
 * Returns the pages that match `query`. Matches in a title come first, because the index and the
 * notes of a drawing set mention most other sheets.
 */
export function searchPages(
  entries: readonly PageEntry[],
  query: string,
  pageCount = entries.length,
): number[] {
  const phrase = normaliseText(query);
  const words = query.split(/\s+/).map(normaliseText);
  const hasAllWords = (text: string): boolean => words.every((word) => text.includes(word));
  const getTitle = ({ title }: PageEntry): string => normaliseText(title ?? '');

  const matches = [
    ...entries.filter((entry) => getTitle(entry).includes(phrase)),
    ...entries.filter((entry) => hasAllWords(getTitle(entry))),
    ...entries.filter(({ text }) => text.includes(phrase)),
  ];
  // Scattered words count only once no unread page can give a better match.
  const found =
    matches.length > 0 || entries.length < pageCount
      ? matches
      : entries.filter(({ text }) => hasAllWords(text));
  return [...new Set(found.map(({ page }) => page))];
}
