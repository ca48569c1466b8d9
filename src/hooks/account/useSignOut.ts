import { useServices } from '@/contexts/ServicesContext';
import { notify } from '@/controllers/toasts/notify';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { deleteProjectsOf } from '@/store/library/projectActions';
import { lapseNoticeChanged, selectLapse } from '@/store/session/sessionSlice';
import { switchUser } from '@/store/session/switchUser';

interface SignOut {
  /** For a deleted account it only shows a warning, which offers the two handlers below. */
  handleSignOut(): Promise<void>;
  handleConfirmSignOut(): Promise<void>;
  handleSignOutAndErase(ownerId: string): Promise<void>;
}

export function useSignOut(): SignOut {
  const { accounts } = useServices();
  const dispatch = useAppDispatch();
  const lapse = useAppSelector(selectLapse);

  const signOut = async (): Promise<void> => {
    await accounts.signOut();
    dispatch(switchUser(null));
  };

  const handleConfirmSignOut = (): Promise<void> =>
    signOut().catch(() => notify("Couldn't sign out. Try again.", 'error'));

  return {
    async handleSignOut() {
      if (lapse === 'deleted') dispatch(lapseNoticeChanged('signOutWarning'));
      else await handleConfirmSignOut();
    },
    handleConfirmSignOut,
    handleSignOutAndErase: (ownerId) =>
      signOut()
        .then(() => dispatch(deleteProjectsOf(ownerId)))
        .catch(() => notify("Couldn't remove every project from this device.", 'error')),
  };
}
