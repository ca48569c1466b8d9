import React, { useState } from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { TextField } from '@/components/shared/TextField';
import { ToggleRow } from '@/components/shared/ToggleRow';
import { fitName, parseName } from '@/core/parsing/parseName';
import { useProjectFacts } from '@/hooks/projects/useProjectFacts';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectLibrary } from '@/store/library/librarySlice';
import type { ProjectSummary } from '@/types/storage.types';

interface ProjectOptionProps {
  project: ProjectSummary;
  value: boolean;
  onChange: (value: boolean) => void;
}

const ProjectOption: React.FC<ProjectOptionProps> = ({ project, ...rest }) => {
  const { area, updated } = useProjectFacts(project);
  return <ToggleRow label={project.name} detail={`${area} · ${updated}`} {...rest} />;
};

interface MergeDialogProps {
  project: ProjectSummary;
  onMerge: (projects: ProjectSummary[], name: string) => void;
  onClose: () => void;
}

export const MergeDialog: React.FC<MergeDialogProps> = ({ project, onMerge, onClose }) => {
  const { summaries } = useAppSelector(selectLibrary);
  const [text, setText] = useState(fitName(project.name, ' merged'));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const name = parseName(text);
  const otherProjects = Object.values(summaries)
    .filter(({ id }) => id !== project.id)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));

  const handleMerge = (): void => {
    if (!name.ok) return;
    onClose();
    onMerge([project, ...selectedIds.map((id) => summaries[id])], name.value);
  };

  return (
    <Dialog
      title={`Merge “${project.name}” with`}
      actions={[
        { label: 'Merge', disabled: !name.ok || selectedIds.length === 0, onPress: handleMerge },
      ]}
      hasOwnList
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={text}
        error={name.ok ? null : name.reason}
        note="A new project gets all their sheets. The originals stay."
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
      />
      <FlatList
        data={otherProjects}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<AppText>There is no other project yet.</AppText>}
        renderItem={({ item }) => (
          <ProjectOption
            project={item}
            value={selectedIds.includes(item.id)}
            onChange={(isChecked) =>
              setSelectedIds(
                isChecked ? [...selectedIds, item.id] : selectedIds.filter((id) => id !== item.id),
              )
            }
          />
        )}
      />
    </Dialog>
  );
};
