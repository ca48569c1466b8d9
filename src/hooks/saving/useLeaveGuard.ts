import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useOpenProject } from '@/contexts/EditorContext';
import { useOutliner } from '@/hooks/outline/useOutliner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useSignalPart } from '@/hooks/useSignal';
import type { RootState } from '@/store/createAppStore';
import { selectOpenProject } from '@/store/editor/editorSelectors';
import { selectSaveStatus } from '@/store/persistence/savingSelectors';

type LeaveWarning = 'trial' | 'failed' | 'review' | null;

interface BlockedNavigation {
  action: NavigationAction;
  /** The warning that is shown, or null once the user has confirmed. */
  warning: LeaveWarning;
}

interface LeaveGuardState {
  warning: LeaveWarning;
  handleLeave: () => void;
  handleStay: () => void;
}

/** A save in progress needs no warning, because it continues after the Canvas unmounts. */
function selectLeaveWarning(state: RootState): LeaveWarning {
  const status = selectSaveStatus(state);
  return status === 'trial' || status === 'failed' ? status : null;
}

/**
 * Blocks navigation away from unsaved work, including Android's back button and iOS's swipe. Only
 * the user dismisses the warning, because iOS freezes if a `Modal` unmounts under a share sheet.
 */
export function useLeaveGuard(): LeaveGuardState {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { id } = useOpenProject();
  const hasReview = useSignalPart(useOutliner().state, ({ review }) => review !== null);
  const warning = useAppSelector(selectLeaveWarning) ?? (hasReview ? 'review' : null);
  const [blocked, setBlocked] = useState<BlockedNavigation | null>(null);

  usePreventRemove(warning !== null, ({ data: { action } }) => {
    // An incoming file has already replaced the project.
    if (selectOpenProject(store.getState())?.id !== id) navigation.dispatch(action);
    else setBlocked({ action, warning });
  });

  // An effect, so that the dialog unmounts before the screen does.
  useEffect(() => {
    if (blocked?.warning === null) navigation.dispatch(blocked.action);
  }, [blocked, navigation]);

  return {
    warning: blocked?.warning ?? null,
    handleLeave: () => setBlocked((current) => current && { ...current, warning: null }),
    handleStay: () => setBlocked(null),
  };
}
