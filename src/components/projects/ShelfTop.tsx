import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { TextField } from '@/components/shared/TextField';
import { READ_FAULTS } from '@/hooks/projects/readFaults';
import type { Library } from '@/hooks/projects/useLibrary';
import { useSaveRetry } from '@/hooks/saving/useSaveRetry';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasFailedSaves } from '@/store/persistence/savingSelectors';
import { metrics, palette } from '@/theme';
import type { ProjectPlace } from '@/types/storage.types';

interface ShelfTopProps {
  library: Library;
  onDelete: (place: ProjectPlace) => void;
}

/** What has gone wrong with storage, if anything, and the search field. */
export const ShelfTop: React.FC<ShelfTopProps> = ({ library, onDelete }) => {
  const { ownerId, status, unread, hasProjects, query, handleSearch, handleReload } = library;
  const hasFailedSaves = useAppSelector(selectHasFailedSaves);
  const { isRetrying, handleRetry } = useSaveRetry();
  const tryAgain = <ActionButton label="Try again" look="outlined" onPress={handleReload} />;

  return (
    <View style={styles.top}>
      {hasFailedSaves && (
        <Notice
          title="Some changes aren't saved"
          detail="This device may be full. Free some space and retry before you close Ambit."
        >
          <ActionButton label="Retry" look="outlined" busy={isRetrying} onPress={handleRetry} />
        </Notice>
      )}
      {status === 'failed' && (
        <Notice title="Couldn't read your projects" detail={READ_FAULTS.failed}>
          {tryAgain}
        </Notice>
      )}
      {unread.map(({ id, fault }) => (
        <Notice key={id} title="Couldn't read a project" detail={READ_FAULTS[fault]}>
          {fault === 'failed' && tryAgain}
          {fault === 'damaged' && (
            <ActionButton
              label="Delete it"
              look="outlined"
              onPress={() => onDelete({ id, ownerId })}
            />
          )}
        </Notice>
      ))}
      {hasProjects && (
        <TextField
          label="Search by name"
          value={query}
          autoCapitalize="none"
          returnKeyType="search"
          onChangeText={handleSearch}
          trailing={
            query ? (
              <IconButton label="Clear search" icon="close" onPress={() => handleSearch('')} />
            ) : (
              <View style={styles.searchIcon}>
                <Icon name="search" color={palette.sky} />
              </View>
            )
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  top: { gap: metrics.gap },
  searchIcon: { width: metrics.target, alignItems: 'center' },
});
