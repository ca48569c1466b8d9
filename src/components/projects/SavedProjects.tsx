import React, { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { pageStyles } from '@/components/shared/Page';
import { useLibrary } from '@/hooks/projects/useLibrary';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { metrics } from '@/theme';

import { EmptyShelf } from './EmptyShelf';
import { ProjectCard } from './ProjectCard';
import { ProjectDialogs, type DialogState } from './ProjectDialogs';
import { ProjectSearch } from './ProjectSearch';
import { StorageNotices } from './StorageNotices';

export const SavedProjects: React.FC = () => {
  const navigation = useAppNavigation();
  const library = useLibrary();
  const actions = useProjectActions();
  const isKeyboardUp = useIsKeyboardUp();
  const [dialog, setDialog] = useState<DialogState | null>(null);

  const handleNewProject = (): void => {
    library.handleSearch('');
    navigation.navigate('NewProject');
  };

  return (
    <>
      <FlatList
        data={library.matches}
        extraData={actions.busyIds}
        initialNumToRender={7}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[pageStyles.column, styles.list]}
        ListHeaderComponent={
          <View style={styles.header}>
            <StorageNotices
              library={library}
              onDelete={(projects) => setDialog({ kind: 'delete', projects })}
            />
            {library.hasProjects && (
              <ProjectSearch query={library.query} onChange={library.handleSearch} />
            )}
          </View>
        }
        ListEmptyComponent={<EmptyShelf library={library} />}
        renderItem={({ item: project }) => (
          <ProjectCard
            project={project}
            busy={actions.busyIds.includes(project.id)}
            onOpen={actions.handleOpen}
            onShowDialog={setDialog}
          />
        )}
      />
      {/* Above the keyboard of a small phone, the button would cover the search results. */}
      {!isKeyboardUp && (
        <View style={[pageStyles.column, styles.footer]}>
          <ActionButton label="New project" icon="add" onPress={handleNewProject} />
        </View>
      )}
      {dialog && <ProjectDialogs dialog={dialog} actions={actions} onChange={setDialog} />}
    </>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  header: { gap: metrics.gap },
  footer: { paddingTop: 8 },
});
