import { useServices } from '@/contexts/ServicesContext';
import {
  CROSSING_WARNING,
  OVERLAP_WARNING,
  areaFigure,
  getLeadingValues,
} from '@/core/results/wording';
import { getNotation } from '@/core/units/projectUnits';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectPreferences } from '@/store/preferences/preferencesSlice';
import { selectHasFailedSave } from '@/store/persistence/savingSelectors';
import type { ProjectSummary } from '@/types/storage.types';

const SOURCE_NAMES = { image: 'Image', map: 'Map', grid: 'Measurements' } as const;
const WARNINGS = { crossing: CROSSING_WARNING, overlap: OVERLAP_WARNING } as const;

interface ProjectFacts {
  sourceName: string;
  warnings: string[];
  area: string;
  updated: string;
  mark: 'Not saved' | 'Last opened' | null;
}

// Made once, when first needed: making one takes far longer than using it.
let dateFormat: Intl.DateTimeFormat | undefined;

function formatDate(moment: string): string {
  dateFormat ??= new Intl.DateTimeFormat(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
  return dateFormat.format(new Date(moment));
}

function describeSheets({ sheetCounts }: ProjectSummary): string[] {
  if (!sheetCounts) return [];
  const { total, unscaled } = sheetCounts;
  return [unscaled > 0 ? `${total} sheets, ${unscaled} without a scale` : `${total} sheets`];
}

/** The words on a project's card. */
export function useProjectFacts(project: ProjectSummary): ProjectFacts {
  const { id, source, scale, totalArea, updatedAt } = project;
  const { device } = useServices();
  const preferences = useAppSelector(selectPreferences);
  const hasFailedSave = useAppSelector((state) => selectHasFailedSave(state, id));
  const notation = getNotation(project, preferences, device);
  const noArea = source === 'image' && !scale ? 'Set scale to see area' : 'Open to see area';
  const lastOpened = preferences.lastProjectId === id ? 'Last opened' : null;
  // No-break spaces keep a number in scientific notation on one line of a narrow card.
  const formatTotal = (squareMetres: number): string =>
    getLeadingValues(areaFigure('Total', squareMetres, notation))
      .map((value) => value.replace(' × ', '\u00A0×\u00A0'))
      .join(' · ');
  return {
    sourceName: project.cover?.caption ?? SOURCE_NAMES[source],
    warnings: project.warnings?.map((kind) => WARNINGS[kind]) ?? [],
    area: totalArea === null ? noArea : formatTotal(totalArea),
    updated: [formatDate(updatedAt), ...describeSheets(project)].join(' · '),
    mark: hasFailedSave ? 'Not saved' : lastOpened,
  };
}
