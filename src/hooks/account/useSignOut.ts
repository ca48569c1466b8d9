import { useServices } from '@/contexts/ServicesContext';
import { notify } from '@/hooks/notify';
import { useAppDispatch } from '@/hooks/useAppStore';
import { switchUser } from '@/store/session/switchUser';

export function useSignOut(): { handleSignOut(): Promise<void> } {
  const { accounts } = useServices();
  const dispatch = useAppDispatch();
  return {
    handleSignOut: () =>
      accounts.signOut().then(
        () => dispatch(switchUser(null)),
        () => notify("Couldn't sign out. Try again.", 'error'),
      ),
  };
}
