import { useState } from 'react';

import { parseName } from '@/core/parsing/parseName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBeginProject } from '@/hooks/useBeginProject';
import type { SheetDraft } from '@/types/drawing.types';

import { usePictureImport, type PictureImport } from './usePictureImport';

interface NewProject {
  typedName: string;
  nameError: string | null;
  pictureImport: PictureImport;
  handleName: (text: string) => void;
  handleMap: () => void;
  handleBegin: (draft: SheetDraft) => void;
}

export function useNewProject(): NewProject {
  const navigation = useAppNavigation();
  const beginProject = useBeginProject();
  const [typedName, setTypedName] = useState('Untitled');
  const parsed = parseName(typedName);
  const name = parsed.ok ? parsed.value : typedName;

  return {
    typedName,
    nameError: parsed.ok ? null : parsed.reason,
    pictureImport: usePictureImport((drafts) => beginProject(name, ...drafts)),
    handleName: setTypedName,
    handleMap: () => navigation.navigate('MapSearch', { name }),
    handleBegin: (draft) => beginProject(name, draft),
  };
}
