import { useServices } from '@/contexts/ServicesContext';
import { notify } from '@/hooks/notify';
import { useAppDispatch } from '@/hooks/useAppStore';
import { deleteProjectsOf } from '@/store/library/projectActions';
import { switchUser } from '@/store/session/switchUser';

interface SignOut {
  handleSignOut(): Promise<void>;
  /** For a deleted account, whose projects nobody could open again. */
  handleSignOutAndErase(ownerId: string): Promise<void>;
}

export function useSignOut(): SignOut {
  const { accounts } = useServices();
  const dispatch = useAppDispatch();

  const signOut = async (): Promise<void> => {
    await accounts.signOut();
    dispatch(switchUser(null));
  };

  return {
    handleSignOut: () => signOut().catch(() => notify("Couldn't sign out. Try again.", 'error')),
    handleSignOutAndErase: (ownerId) =>
      signOut()
        .then(() => dispatch(deleteProjectsOf(ownerId)))
        .catch(() => notify("Couldn't remove every project from this device.", 'error')),
  };
}
