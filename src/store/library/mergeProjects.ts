import { LIMITS } from '@/constants/limits';
import { mergeProjectContent } from '@/core/sheets/mergeProjects';
import { withoutHistory } from '@/core/storage/records';
import type { AppThunk } from '@/store/createAppStore';
import { loadSnapshot } from '@/store/persistence/loadSnapshot';
import { saveChanges } from '@/store/persistence/saveChanges';
import { snapshotChanged } from '@/store/persistence/savingState';
import type { Project } from '@/types/drawing.types';
import type { ProjectRef } from '@/types/storage.types';
import type { Parsed } from '@/types/units.types';

/** Saves a new project with the sheets of `refs` and the settings of the first. They are unchanged. */
export const mergeProjects =
  (refs: readonly ProjectRef[], name: string): AppThunk<Promise<Parsed<Project>>> =>
  async (dispatch, _, { device }) => {
    const projects: Project[] = [];
    for (const ref of refs) projects.push((await dispatch(loadSnapshot(ref))).snapshot.project);
    const content = mergeProjectContent(projects, device.newId);
    if (content.sheets.length > LIMITS.sheets) {
      return { ok: false, reason: `A project holds up to ${LIMITS.sheets} sheets. Merge fewer.` };
    }
    const [currency, otherCurrency] = new Set(
      projects.flatMap((project) => project.currency ?? []),
    );
    if (otherCurrency) {
      const reason = `These projects are priced in ${currency} and ${otherCurrency}. Give them one currency first.`;
      return { ok: false, reason };
    }
    const now = device.now().toISOString();
    const merged = {
      ...projects[0],
      ...content,
      ...(currency && { currency }),
      id: device.newId(),
      name,
      createdAt: now,
      updatedAt: now,
    };
    dispatch(snapshotChanged(withoutHistory(merged)));
    await dispatch(saveChanges());
    return { ok: true, value: merged };
  };
