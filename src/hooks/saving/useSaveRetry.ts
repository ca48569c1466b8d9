import { useState } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { retrySaves } from '@/store/persistence/saveChanges';
import { selectSaveStatus } from '@/store/persistence/savingSelectors';

interface SaveRetry {
  isRetrying: boolean;
  hasRetryFailed: boolean;
  handleRetry: () => Promise<void>;
}

/** `hasRetryFailed` and `onSuccess` refer to the open project. */
export function useSaveRetry(onSuccess?: () => void): SaveRetry {
  const store = useAppStore();
  const [status, setStatus] = useState<'idle' | 'retrying' | 'failed'>('idle');
  return {
    isRetrying: status === 'retrying',
    hasRetryFailed: status === 'failed',
    async handleRetry() {
      setStatus('retrying');
      await store.dispatch(retrySaves());
      const hasFailed = selectSaveStatus(store.getState()) === 'failed';
      setStatus(hasFailed ? 'failed' : 'idle');
      if (!hasFailed) onSuccess?.();
    },
  };
}
