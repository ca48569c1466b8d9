import { LIMITS } from '@/constants/limits';
import { getNameFromFile } from '@/core/parsing/parseName';
import { useAddSheets } from '@/hooks/sheets/useAddSheets';
import { useAppSelector } from '@/hooks/useAppStore';
import { useBeginProject } from '@/hooks/useBeginProject';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { selectSaveStatus } from '@/store/persistence/savingSelectors';
import type { SheetDraft } from '@/types/drawing.types';

export interface FileTarget {
  label: string;
  existingSheetCount: number;
  /** Returns false if it opened none. */
  openSheets: (drafts: SheetDraft[]) => boolean;
}

/** Lists where an incoming file can go. A new project is not offered while it would close unsaved work. */
export function useFileTargets(fileName: string): FileTarget[] {
  const project = useAppSelector(selectOpenProject);
  const saveStatus = useAppSelector(selectSaveStatus);
  const beginProject = useBeginProject();
  const addSheets = useAddSheets();

  const newProject: FileTarget = {
    label: 'Open as a new project',
    existingSheetCount: 0,
    openSheets(drafts) {
      beginProject(getNameFromFile(fileName) || 'Untitled', ...drafts);
      return true;
    },
  };
  if (!project) return [newProject];
  const openProject: FileTarget = {
    label: `Add to “${project.name}”`,
    existingSheetCount: project.sheets.length,
    openSheets: addSheets,
  };
  const targets = saveStatus === 'trial' || saveStatus === 'failed' ? [] : [newProject];
  return project.sheets.length < LIMITS.sheets ? [...targets, openProject] : targets;
}
