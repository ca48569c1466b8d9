import { useServices } from '@/contexts/ServicesContext';
import { notify } from '@/controllers/toasts/notify';
import type { HostedPage } from '@/types/account.types';

export function useHostedPages(): { handleOpen(page: HostedPage): Promise<void> } {
  const { accounts } = useServices();
  return {
    handleOpen: (page) =>
      accounts.openPage(page).catch(() => notify("Couldn't open the page. Try again.", 'error')),
  };
}
