import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { LIMITS } from '@/constants/limits';
import { useServices } from '@/contexts/ServicesContext';
import type * as TextFormats from '@/core/exchange/textFormats';
import type { Survey, SurveyChoices } from '@/types/survey.types';

/** UTF-16 takes two bytes for each character. */
const MAX_FILE_BYTES = 2 * LIMITS.surveyCharacters;
const UNUSABLE_FILE = `Choose a text or CSV file of up to ${MAX_FILE_BYTES / 1000} kB, or paste the calls.`;
const TRY_AGAIN = "It couldn't be read. Try again.";

export interface SurveyPreviewState {
  survey: Survey;
  /** The loaded reader, which also has the functions that describe `survey`. */
  reader: typeof TextFormats;
}

interface SurveyImport {
  text: string;
  error: string | null;
  /** Null while the text is being edited. */
  preview: SurveyPreviewState | null;
  handleText: (text: string) => void;
  handlePreview: () => void;
  handlePickFile: () => void;
  handleChoose: (choices: SurveyChoices) => void;
  handleEdit: () => void;
}

/** Takes a deed or a site grid from text to an outline. `initialText` is previewed at once. */
export function useSurveyImport(initialText: string): SurveyImport {
  const { pickDocument, device } = useServices();
  const { decimalMark } = device;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const [choices, setChoices] = useState<SurveyChoices>({});
  const [reader, setReader] = useState<typeof TextFormats | null>(null);

  function handleText(changedText: string): void {
    setText(changedText);
    setError(null);
    setChoices({});
  }

  function handlePreview(): void {
    import('@/core/exchange/textFormats').then(setReader, () => setError(TRY_AGAIN));
  }

  async function pickFile(): Promise<void> {
    // Phones have no MIME type for PNEZD files, and would grey them out.
    const file = await pickDocument(['*/*']);
    if (!file) return;
    try {
      if (file.size > MAX_FILE_BYTES) return setError(UNUSABLE_FILE);
      const loadedReader = await import('@/core/exchange/textFormats');
      const content = loadedReader.decodeText(await file.read());
      if (loadedReader.isBinaryText(content)) return setError(UNUSABLE_FILE);
      handleText(content);
      setReader(loadedReader);
    } finally {
      file.discard();
    }
  }

  const handleMount = useEffectEvent(() => {
    if (initialText !== '') handlePreview();
  });
  useEffect(() => handleMount(), []);

  const preview = useMemo(
    () =>
      reader && {
        reader,
        survey: reader.readSurvey(reader.decodeText(text), { ...choices, decimalMark }),
      },
    [reader, text, choices, decimalMark],
  );
  return {
    text,
    error,
    preview,
    handleText,
    handlePreview,
    handlePickFile: () => void pickFile().catch(() => setError(TRY_AGAIN)),
    handleChoose: (changed) => setChoices({ ...choices, ...changed }),
    handleEdit: () => setReader(null),
  };
}
