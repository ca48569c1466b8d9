import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createPageEntry, type PageEntry } from '@/core/sheets/searchPages';

/** Reads the title and text of each page in turn, and returns the entries that are ready. */
export function usePageIndex(pdfUri: string, pageCount: number): PageEntry[] {
  const { readPageLines } = useServices();
  const [entries, setEntries] = useState<PageEntry[]>([]);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    async function readPages(): Promise<void> {
      const ready: PageEntry[] = [];
      for (let page = 1; page <= pageCount; page++) {
        const lines = await readPageLines(pdfUri, page, { signal }).catch(() => []);
        if (signal.aborted) return;
        ready.push(createPageEntry(page, lines));
        setEntries([...ready]);
      }
    }
    void readPages();
    return () => controller.abort();
  }, [readPageLines, pdfUri, pageCount]);

  return entries;
}
