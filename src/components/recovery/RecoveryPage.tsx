import { hide as hideSplash } from 'expo-splash-screen';
import React, { useEffect, useState } from 'react';

import { BackupRow } from '@/components/backup/BackupRow';
import { DiscardTrialDialog } from '@/components/saving/DiscardTrialDialog';
import { ActionButton } from '@/components/shared/ActionButton';
import { AlertText } from '@/components/shared/AlertText';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { MenuRow } from '@/components/shared/MenuRow';
import { Page } from '@/components/shared/Page';
import { READ_FAULTS } from '@/core/storage/readFaults';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { undo } from '@/store/editor/editProject';
import { selectCanUndo, selectOpenProject } from '@/store/editor/editorSelectors';
import { projectClosed } from '@/store/editor/editorSlice';
import { saveChanges } from '@/store/persistence/saveChanges';
import { selectSaveStatus, type SaveStatus } from '@/store/persistence/savingSelectors';

const ASSURANCES: Record<SaveStatus, string> = {
  trial: 'Your trial drawing is still here.',
  saving: 'Your work is being saved.',
  saved: 'None of your work is lost.',
  failed: "Your work is still here, but its latest changes aren't saved.",
};

interface RecoveryPageProps {
  fault: string;
  isDataDamaged: boolean;
  onResume: () => void;
}

export const RecoveryPage: React.FC<RecoveryPageProps> = ({ fault, isDataDamaged, onResume }) => {
  const dispatch = useAppDispatch();
  const hasProject = useAppSelector(selectOpenProject) !== null;
  const canUndo = useAppSelector(selectCanUndo);
  const status = useAppSelector(selectSaveStatus);
  const [asksToDiscard, setAsksToDiscard] = useState(false);

  useEffect(() => {
    hideSplash();
    void dispatch(saveChanges());
  }, [dispatch]);

  const handleUndo = (): void => {
    dispatch(undo());
    onResume();
  };

  const handleCloseProject = (): void => {
    dispatch(projectClosed());
    onResume();
  };

  return (
    <Page title="Something went wrong">
      <AlertText
        message={
          isDataDamaged
            ? `Couldn't read a sheet. ${READ_FAULTS.damaged}`
            : `Ambit ran into an unexpected error. ${ASSURANCES[status]}`
        }
      />
      <ActionButton label="Carry on" onPress={onResume} />
      {hasProject && (
        <Card title="If it happens again">
          {canUndo && <MenuRow label="Undo the last change" icon="undo" onPress={handleUndo} />}
          <BackupRow scope="open" />
          <MenuRow
            label="Close the project"
            icon="close"
            onPress={status === 'trial' ? () => setAsksToDiscard(true) : handleCloseProject}
          />
        </Card>
      )}
      <AppText variant="caption" selectable>
        {fault}
      </AppText>
      {asksToDiscard && (
        <DiscardTrialDialog
          onDiscard={handleCloseProject}
          onClose={() => setAsksToDiscard(false)}
        />
      )}
    </Page>
  );
};
