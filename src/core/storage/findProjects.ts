import type { ProjectSummary } from '@/types/storage.types';

const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'’]/g, '')
    .toLowerCase();

/** Newest first. A name must hold every word of the query, in any case, with or without accents. */
export function findProjects(summaries: ProjectSummary[], query: string): ProjectSummary[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return summaries
    .filter(({ name }) => words.every((word) => fold(name).includes(word)))
    .sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt));
}
