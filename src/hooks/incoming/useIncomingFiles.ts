import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Shows each file that another app opens with Ambit above the current screens, which stay as they are. */
export function useIncomingFiles(): void {
  const { incomingFiles } = useServices();
  const navigation = useAppNavigation();
  useEffect(
    () => incomingFiles?.subscribe((incoming) => navigation.push('OpenFile', incoming)),
    [incomingFiles, navigation],
  );
}
