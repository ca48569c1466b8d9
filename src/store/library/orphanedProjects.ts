import {
  hasCornerNear,
  isChosenName,
  isTotalArea,
  listComparablePictures,
} from '@/core/account/ownershipProofs';
import { parseCoordinates } from '@/core/parsing/parseCoordinates';
import { isSamePicture } from '@/core/pictures/isSamePicture';
import { listOwnerIds, listProjects, projectIdsOf } from '@/core/storage/listProjects';
import { readProject } from '@/core/storage/readProject';
import type { AppThunk } from '@/store/createAppStore';
import { selectUser } from '@/store/session/sessionSlice';
import type { OwnerRelation } from '@/types/account.types';
import type { Sheet } from '@/types/drawing.types';
import type { StoredPicture } from '@/types/pictures.types';
import type { LuminanceLevel } from '@/types/snap.types';

type OwnerSearch = AppThunk<Promise<string | null>>;

/** The other owners of projects on this device that have `relation` to the signed-in user. */
export const findOwnersByRelation =
  (relation: OwnerRelation): AppThunk<Promise<string[]>> =>
  async (_, getState, { storage, accounts }) => {
    const userId = selectUser(getState())?.id;
    const ownerIds = (await listOwnerIds(storage)).filter((id) => id !== userId);
    const relations = await Promise.all(ownerIds.map((id) => accounts.getOwnerRelation(id)));
    return ownerIds.filter((_id, index) => relations[index] === relation);
  };

/** Skips projects that cannot be read. */
const findOwnerBySheets =
  (ownerIds: string[], isMatch: (sheets: Sheet[]) => boolean | Promise<boolean>): OwnerSearch =>
  async (_dispatch, _getState, { storage }) => {
    for (const ownerId of ownerIds) {
      for (const id of await projectIdsOf(storage, ownerId)) {
        const revision = await readProject(storage, { id, ownerId }).catch(() => null);
        if (revision && (await isMatch(revision.snapshot.project.sheets))) return ownerId;
      }
    }
    return null;
  };

/** `text` is a project's chosen name, its total, or a place on its map. Rejects if geocoding fails. */
export const findOwnerByText =
  (ownerIds: string[], text: string): OwnerSearch =>
  async (dispatch, _getState, { storage, device, geocode }) => {
    if (text.trim() === '') return null;
    for (const ownerId of ownerIds) {
      const { summaries } = await listProjects(storage, ownerId);
      const isKnown = Object.values(summaries).some(
        (summary) => isChosenName(summary, text) || isTotalArea(summary, text, device.decimalMark),
      );
      if (isKnown) return ownerId;
    }
    const coordinates = parseCoordinates(text);
    const places = coordinates.ok ? [coordinates.value] : await geocode(text);
    const isNear = (sheet: Sheet): boolean => places.some((place) => hasCornerNear(sheet, place));
    return dispatch(findOwnerBySheets(ownerIds, (sheets) => sheets.some(isNear)));
  };

/** Compares pixels, since two imports of one file need not give the same bytes. */
export const findOwnerByPicture =
  (ownerIds: string[], pickedPictures: StoredPicture[]): OwnerSearch =>
  (dispatch, _getState, { readLuminanceLevels }) => {
    const readCoarsest = async ({ localUri }: StoredPicture): Promise<LuminanceLevel | undefined> =>
      (await readLuminanceLevels(localUri).catch(() => [])).at(-1);

    async function hasPickedPicture(sheets: Sheet[]): Promise<boolean> {
      for (const picked of pickedPictures) {
        for (const stored of listComparablePictures(sheets, picked)) {
          const [a, b] = [await readCoarsest(picked), await readCoarsest(stored)];
          if (a && b && isSamePicture(a, b)) return true;
        }
      }
      return false;
    }
    return dispatch(findOwnerBySheets(ownerIds, hasPickedPicture));
  };
