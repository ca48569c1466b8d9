import React from 'react';

import { EarlierAccountNotices } from '@/components/account/EarlierAccountNotices';
import { ActionButton } from '@/components/shared/ActionButton';
import { Notice } from '@/components/shared/Notice';
import { READ_FAULTS } from '@/core/storage/readFaults';
import { describeSaveFailure } from '@/core/storage/saveFailure';
import type { Library } from '@/hooks/projects/useLibrary';
import { useSaveRetry } from '@/hooks/saving/useSaveRetry';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSaveFailure } from '@/store/persistence/savingSelectors';
import type { ProjectRef, ReadFault } from '@/types/storage.types';

interface StorageNoticesProps {
  library: Library;
  onDelete: (projects: ProjectRef[]) => void;
}

/** Notices for a deleted account's projects, failed saves, and each kind of read fault. */
export const StorageNotices: React.FC<StorageNoticesProps> = ({ library, onDelete }) => {
  const { ownerId, status, unread, handleReload } = library;
  const saveFailure = useAppSelector(selectSaveFailure);
  const { isRetrying, handleRetry } = useSaveRetry();
  const reloadButton = <ActionButton label="Try again" look="outlined" onPress={handleReload} />;

  function renderReadFault(fault: ReadFault): React.ReactNode {
    const projects = unread
      .filter((project) => project.fault === fault)
      .map(({ id }) => ({ id, ownerId }));
    if (projects.length === 0) return null;
    const isSingle = projects.length === 1;
    return (
      <Notice
        title={`Couldn't read ${isSingle ? 'a project' : `${projects.length} projects`}`}
        detail={READ_FAULTS[fault]}
      >
        {fault === 'failed' && reloadButton}
        {fault === 'damaged' && (
          <ActionButton
            label={isSingle ? 'Delete it' : 'Delete them'}
            look="outlined"
            onPress={() => onDelete(projects)}
          />
        )}
      </Notice>
    );
  }

  return (
    <>
      <EarlierAccountNotices />
      {saveFailure && (
        <Notice
          title="Some changes aren't saved"
          detail={`${describeSaveFailure(saveFailure)} Closing Ambit loses them.`}
        >
          <ActionButton label="Retry" look="outlined" busy={isRetrying} onPress={handleRetry} />
        </Notice>
      )}
      {status === 'failed' && (
        <Notice title="Couldn't read your projects" detail={READ_FAULTS.failed}>
          {reloadButton}
        </Notice>
      )}
      {renderReadFault('failed')}
      {renderReadFault('damaged')}
      {renderReadFault('newer')}
    </>
  );
};
