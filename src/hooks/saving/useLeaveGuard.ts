import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useWork } from '@/contexts/WorkContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import type { RootState } from '@/store/createAppStore';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { selectSaveStatus } from '@/store/persistence/savingSelectors';

type Risk = 'trial' | 'failed' | null;

interface LeaveQuestion {
  warning: Risk;
  handleLeave: () => void;
  handleStay: () => void;
}

/** A save that is merely under way is no risk: it goes on after the Canvas is gone. */
function selectRisk(state: RootState): Risk {
  const status = selectSaveStatus(state);
  return status === 'trial' || status === 'failed' ? status : null;
}

/** Holds up every way off the screen, Android's back button and iOS's swipe included. */
export function useLeaveGuard(): LeaveQuestion {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { id } = useWork().project;
  const risk = useAppSelector(selectRisk);
  const [exit, setExit] = useState<{ action: NavigationAction; isAgreed: boolean } | null>(null);

  usePreventRemove(risk !== null, ({ data: { action } }) => {
    // "Next page" asks for itself, and has replaced the project by now.
    if (selectOpenProject(store.getState())?.id !== id) navigation.dispatch(action);
    else setExit({ action, isAgreed: false });
  });

  // As an effect, the screen goes only after its dialog has, and also once a retry has worked.
  const clearedExit = exit && (exit.isAgreed || risk === null) ? exit.action : null;
  useEffect(() => {
    if (clearedExit) navigation.dispatch(clearedExit);
  }, [clearedExit, navigation]);

  return {
    warning: exit && !clearedExit ? risk : null,
    handleLeave: () => setExit(exit && { ...exit, isAgreed: true }),
    handleStay: () => setExit(null),
  };
}
