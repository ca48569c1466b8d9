import type { Parsed } from '@/types/units.types';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const FORMAT_ERROR = 'Enter a date such as 14 Mar 2027 or 2027-03-14';

/** Returns the day as YYYY-MM-DD, or null if the calendar has no such day. */
export function toIsoDate(year: number, month: number, day: number): string | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists =
    date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : null;
}

/** Formats a YYYY-MM-DD date as "14 Mar 2027". */
export function formatSheetDate(date: string): string {
  const [year, month, day] = date.split('-').map(Number);
  return `${day} ${MONTHS[month - 1]} ${year}`;
}

/** Returns every day that `tokens` can stand for. */
function listCandidateDates(tokens: string[]): (string | null)[] {
  const yearIndex = tokens.findIndex((token) => /^[1-9]\d{3}$/.test(token));
  if (tokens.length !== 3 || yearIndex < 0) return [];
  const year = Number(tokens[yearIndex]);
  const [first, second] = tokens.filter((_, index) => index !== yearIndex);
  const toDate = (month: string, day: string): string | null => {
    const namedMonth = MONTHS.findIndex((name) => month.startsWith(name.toLowerCase())) + 1;
    return toIsoDate(year, namedMonth || Number(month), parseInt(day, 10));
  };
  return yearIndex === 0 ? [toDate(first, second)] : [toDate(second, first), toDate(first, second)];
}

/** Parses a typed day into YYYY-MM-DD. Empty text gives null. */
export function parseSheetDate(text: string): Parsed<string | null> {
  if (text.trim() === '') return { ok: true, value: null };
  const tokens = text
    .toLowerCase()
    .split(/[\s,./:-]+/)
    .filter(Boolean);
  const dates = [...new Set(listCandidateDates(tokens))].filter((date) => date !== null);
  if (dates.length === 0) return { ok: false, reason: FORMAT_ERROR };
  if (dates.length === 1) return { ok: true, value: dates[0] };
  return { ok: false, reason: `Write ${dates.map(formatSheetDate).join(' or ')}` };
}
