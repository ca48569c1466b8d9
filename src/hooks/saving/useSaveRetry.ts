import { useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { retrySaves } from '@/store/persistence/saveChanges';

interface SaveRetry {
  isRetrying: boolean;
  hasRetried: boolean;
  handleRetry: () => Promise<void>;
}

export function useSaveRetry(): SaveRetry {
  const dispatch = useAppDispatch();
  const [stage, setStage] = useState<'idle' | 'retrying' | 'retried'>('idle');
  return {
    isRetrying: stage === 'retrying',
    hasRetried: stage === 'retried',
    async handleRetry() {
      setStage('retrying');
      await dispatch(retrySaves());
      setStage('retried');
    },
  };
}
