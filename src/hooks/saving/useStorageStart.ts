import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { notify } from '@/controllers/toasts/notify';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { PREFERENCES_KEY, readPreferences } from '@/store/persistence/persistPreferences';
import { selectStorageNews } from '@/store/persistence/savingSelectors';
import { newsPosted } from '@/store/persistence/savingState';
import { startPersistence } from '@/store/persistence/startPersistence';

const START_TIMEOUT_MS = 3000;

interface StorageStart {
  phase: 'reading' | 'slow' | 'ready';
  hasUnreadSettings: boolean;
  handleKeepSettings: () => void;
  handleResetSettings: () => void;
}

export function useStorageStart(): StorageStart {
  const services = useServices();
  const store = useAppStore();
  const news = useAppSelector(selectStorageNews);
  const [phase, setPhase] = useState<StorageStart['phase']>('reading');
  const [hasUnreadSettings, setHasUnreadSettings] = useState(false);

  useEffect(() => {
    const patience = setTimeout(() => {
      setPhase('slow');
      hideSplash();
    }, START_TIMEOUT_MS);
    void startPersistence(store, services).then(() => {
      clearTimeout(patience);
      setPhase('ready');
    });
    readPreferences(services.storage).catch(() => setHasUnreadSettings(true));
    return () => clearTimeout(patience);
  }, [services, store]);

  useEffect(() => {
    if (news === null) return;
    notify(news, 'error');
    store.dispatch(newsPosted(null));
  }, [news, store]);

  return {
    phase,
    hasUnreadSettings,
    handleKeepSettings: () => setHasUnreadSettings(false),
    handleResetSettings() {
      setHasUnreadSettings(false);
      services.storage
        .remove([PREFERENCES_KEY])
        .catch(() => notify("Couldn't reset your settings.", 'error'));
    },
  };
}
