import { createSearchMatcher } from '@/core/parsing/createSearchMatcher';
import type { ProjectSummary } from '@/types/storage.types';

/** Searches names and cover captions. Returns the newest first. */
export function findProjects(summaries: ProjectSummary[], query: string): ProjectSummary[] {
  const matches = createSearchMatcher(query);
  return summaries
    .filter(({ name, cover }) => matches(`${name} ${cover?.caption ?? ''}`))
    .sort((a, b) => Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt));
}
