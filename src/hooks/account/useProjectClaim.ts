import { useState } from 'react';

import { notify } from '@/controllers/toasts/notify';
import { importFiles } from '@/core/pictures/importFiles';
import type { ImportSession } from '@/core/pictures/importSession';
import { useImportFlow, type ImportFlow } from '@/hooks/pictures/useImportFlow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { findOwnerByPicture, findOwnerByText } from '@/store/library/orphanedProjects';
import type { PictureOrigin } from '@/types/pictures.types';

const NO_MATCH = "No match. “Untitled” and round totals don't count.";

interface ProjectClaim {
  text: string;
  error: string | null;
  isChecking: boolean;
  flow: ImportFlow;
  handleText: (text: string) => void;
  handleSubmit: () => Promise<void>;
  handlePick: (origin: PictureOrigin) => void;
}

interface PictureMatch {
  ownerId: string | null;
}

/** Calls `onClaim` with the one of `ownerIds` whose projects the user proves to know. */
export function useProjectClaim(
  ownerIds: string[],
  onClaim: (ownerId: string) => void,
): ProjectClaim {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const { handleStart, ...flow } = useImportFlow(({ ownerId }: PictureMatch) =>
    ownerId ? onClaim(ownerId) : notify('No project was measured on that picture.', 'error'),
  );

  function handleText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function handleSubmit(): Promise<void> {
    setIsChecking(true);
    try {
      const ownerId = await dispatch(findOwnerByText(ownerIds, text));
      if (ownerId) onClaim(ownerId);
      else setError(NO_MATCH);
    } catch {
      setError('No name or total matches, and an address needs a connection.');
    } finally {
      setIsChecking(false);
    }
  }

  async function matchPicture(
    session: ImportSession,
    origin: PictureOrigin,
  ): Promise<PictureMatch | null> {
    const drafts = await importFiles(session, origin);
    if (!drafts) return null;
    session.show({ kind: 'working', label: 'Comparing the picture…' });
    const pictures = drafts.flatMap((draft) => (draft.source === 'image' ? draft.image : []));
    const ownerId = await dispatch(findOwnerByPicture(ownerIds, pictures));
    await Promise.all(session.made.splice(0).map((name) => session.services.files.release(name)));
    return { ownerId };
  }

  const handlePick = (origin: PictureOrigin): void =>
    handleStart((session) => matchPicture(session, origin));

  return { text, error, isChecking, flow, handleText, handleSubmit, handlePick };
}
