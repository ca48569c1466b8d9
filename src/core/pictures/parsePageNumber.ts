import type { Parsed } from '@/types/units.types';

export function parsePageNumber(text: string, pageCount: number): Parsed<number> {
  const page = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return page >= 1 && page <= pageCount
    ? { ok: true, value: page }
    : { ok: false, reason: `Enter a page from 1 to ${pageCount}` };
}
