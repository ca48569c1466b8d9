import { listOwnerIds, listProjects } from '@/core/storage/listProjects';
import type { AppThunk } from '@/store/createAppStore';
import { selectUser } from '@/store/session/sessionSlice';
import type { OwnerRelation } from '@/types/account.types';

/** Anyone can guess the default name, or that of its copy. */
const DEFAULT_NAME_PATTERN = /^(untitled|sample plan)( copy| restored)*$/;

const normalizeName = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase();

/** The other owners of projects on this device that have `relation` to the signed-in user. */
export const findOwnersByRelation =
  (relation: OwnerRelation): AppThunk<Promise<string[]>> =>
  async (_, getState, { storage, accounts }) => {
    const userId = selectUser(getState())?.id;
    const ownerIds = (await listOwnerIds(storage)).filter((id) => id !== userId);
    const relations = await Promise.all(ownerIds.map((id) => accounts.getOwnerRelation(id)));
    return ownerIds.filter((_id, index) => relations[index] === relation);
  };

/**
 * Nothing records whose an `unattributed` account was, so knowing the name of one of its projects
 * is the proof of ownership. A default name counts only if the account used no other.
 */
export const findOwnerByProjectName =
  (ownerIds: string[], typedName: string): AppThunk<Promise<string | null>> =>
  async (_dispatch, _getState, { storage }) => {
    for (const ownerId of ownerIds) {
      const { summaries } = await listProjects(storage, ownerId);
      const names = Object.values(summaries).map(({ name }) => normalizeName(name));
      const chosenNames = names.filter((name) => !DEFAULT_NAME_PATTERN.test(name));
      const acceptedNames = chosenNames.length > 0 ? chosenNames : names;
      if (acceptedNames.includes(normalizeName(typedName))) return ownerId;
    }
    return null;
  };
