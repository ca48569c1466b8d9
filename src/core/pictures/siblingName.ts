import { fitName } from '@/core/parsing/parseName';

/** "Plan" leads to "Plan, page 2" for a PDF's page, and "Cells 2" to "Cells 3" for a new file. */
export function siblingName(name: string, page: number | null): string {
  const stem = name.replace(/, page \d+$/, '');
  if (page !== null) return fitName(stem, `, page ${page}`);
  // A longer number is more likely a year or a reference than a count.
  const [, words = stem, count = '1'] = /^(.*\S) (\d{1,3})$/.exec(stem) ?? [];
  return fitName(words, ` ${String(Number(count) + 1).padStart(count.length, '0')}`);
}
