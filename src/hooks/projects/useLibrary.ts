import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { findProjects } from '@/core/storage/findProjects';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectLibrary, type LibraryState } from '@/store/library/librarySlice';
import { readLibrary } from '@/store/library/projectActions';
import type { ProjectSummary } from '@/types/storage.types';

export interface Library extends Omit<LibraryState, 'summaries'> {
  hasProjects: boolean;
  query: string;
  matches: ProjectSummary[];
  handleSearch: (query: string) => void;
  handleReload: () => void;
}

export function useLibrary(): Library {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  // The list stays mounted under the Canvas, and must not be drawn again at each save there.
  const { summaries, ...library } = useAppSelector(selectLibrary, (a, b) => !isFocused || a === b);
  const [query, setQuery] = useState('');
  // A project that is added, as by a restore, must not be hidden by an earlier search.
  const projectCount = Object.keys(summaries).length;
  const [previousCount, setPreviousCount] = useState(projectCount);
  if (projectCount !== previousCount) {
    setPreviousCount(projectCount);
    if (projectCount > previousCount) setQuery('');
  }
  const all = useMemo(() => Object.values(summaries), [summaries]);
  const matches = useMemo(() => findProjects(all, query), [all, query]);
  const handleReload = useCallback(() => void dispatch(readLibrary()), [dispatch]);

  useEffect(() => {
    handleReload();
    return lifecycle.onForegroundChange((isInForeground) => isInForeground && handleReload());
  }, [handleReload, lifecycle]);

  return {
    ...library,
    hasProjects: all.length > 0,
    query,
    matches,
    handleSearch: setQuery,
    handleReload,
  };
}
