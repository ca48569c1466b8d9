import { useEffect, useState } from 'react';

import { notify } from '@/controllers/toasts/notify';
import { useAppDispatch } from '@/hooks/useAppStore';
import { findOwnersByRelation } from '@/store/library/orphanedProjects';
import { deleteProjectsOf } from '@/store/library/projectActions';
import type { OwnerRelation } from '@/types/account.types';

interface OrphanedOwners {
  ownerIds: string[];
  handleRemoveProjects: (ownerId: string) => Promise<void>;
}

/** The deleted accounts, with `relation` to the signed-in user, that left projects on this device. */
export function useOrphanedOwners(relation: Exclude<OwnerRelation, 'unrelated'>): OrphanedOwners {
  const dispatch = useAppDispatch();
  const [ownerIds, setOwnerIds] = useState<string[]>([]);

  useEffect(() => {
    // The Projects list reports storage that cannot be read.
    dispatch(findOwnersByRelation(relation)).then(setOwnerIds, () => undefined);
  }, [dispatch, relation]);

  async function handleRemoveProjects(ownerId: string): Promise<void> {
    try {
      await dispatch(deleteProjectsOf(ownerId));
      setOwnerIds((ids) => ids.filter((id) => id !== ownerId));
    } catch {
      notify("Couldn't remove every project from this device.", 'error');
    }
  }

  return { ownerIds, handleRemoveProjects };
}
