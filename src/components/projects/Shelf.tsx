import React, { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/shared/ActionButton';
import { pageStyles } from '@/components/shared/Page';
import { useLibrary } from '@/hooks/projects/useLibrary';
import { useProjectActions } from '@/hooks/projects/useProjectActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { EmptyShelf } from './EmptyShelf';
import { ProjectCard } from './ProjectCard';
import { ProjectQuestions, type Question } from './ProjectQuestions';
import { ShelfTop } from './ShelfTop';

export const Shelf: React.FC = () => {
  const navigation = useAppNavigation();
  const library = useLibrary();
  const actions = useProjectActions();
  const [question, setQuestion] = useState<Question | null>(null);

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
          <ShelfTop
            library={library}
            onDelete={(place) => setQuestion({ about: 'delete', place })}
          />
        }
        ListEmptyComponent={<EmptyShelf library={library} />}
        renderItem={({ item: project }) => (
          <ProjectCard
            project={project}
            busy={actions.busyIds.includes(project.id)}
            onOpen={() => actions.handleOpen(project)}
            onMore={() => setQuestion({ about: 'menu', project })}
            onDelete={() => setQuestion({ about: 'delete', place: project })}
          />
        )}
      />
      <View style={[pageStyles.column, styles.footer]}>
        <ActionButton label="New project" icon="add" onPress={handleNewProject} />
      </View>
      {question && <ProjectQuestions question={question} actions={actions} onAsk={setQuestion} />}
    </>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  footer: { paddingTop: 8 },
});
