import React, { useState } from 'react';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { Dialog } from '@/components/shared/Dialog';
import { Progress } from '@/components/shared/Progress';
import { ImportedSurveyDialog } from '@/components/survey/ImportedSurveyDialog';
import { LIMITS } from '@/constants/limits';
import { applyChoices } from '@/core/exchange/preview/applyChoices';
import { useBoundaryImport } from '@/hooks/exchange/useBoundaryImport';
import type { Layer, SheetDraft } from '@/types/drawing.types';
import type { ByteSource } from '@/types/files.types';
import type { Notation } from '@/types/units.types';

import { ImportPreview } from './ImportPreview/ImportPreview';
import { ImportQuestion } from './ImportQuestion';
import { ImportSources } from './ImportSources';

interface ImportFlowProps {
  existing: readonly Layer[];
  /** Skips the choice of a source. */
  file?: ByteSource;
  notation: Notation;
  onImport: (layers: Layer[]) => void;
  /** Makes `draft` the active sheet, or returns false. A deed or a site grid gets its own sheet. */
  onOpenSheet: (draft: SheetDraft) => boolean;
  onClose: () => void;
}

/** One dialog that leads from a source, through any questions, to a preview. */
export const ImportFlow: React.FC<ImportFlowProps> = ({
  existing,
  file,
  notation,
  onImport,
  onOpenSheet,
  onClose,
}) => {
  const [text, setText] = useState('');
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const { step, handleReadText, handlePickFile, handleChoose, handleBack } = useBoundaryImport(
    existing,
    file,
  );

  const handleAdd = (layers: Layer[]): void => {
    onClose();
    onImport(layers);
  };

  const handleCancel = (): void => (text.trim() ? setConfirmingDiscard(true) : onClose());

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title="Discard these corners?"
        message="They have not been added to the map."
        confirmLabel="Discard"
        onConfirm={onClose}
        onClose={() => setConfirmingDiscard(false)}
      />
    );
  }

  const failure = step.kind === 'choosing' ? step.failure : undefined;
  if (failure?.surveyText && failure.surveyText.length <= LIMITS.surveyCharacters) {
    return (
      <ImportedSurveyDialog
        referral={{ text: failure.surveyText, reason: failure.reason }}
        onOpenSheet={(draft) => {
          onClose();
          return onOpenSheet(draft);
        }}
        onClose={handleBack}
      />
    );
  }

  const actions = [];
  if (step.kind === 'choosing') {
    actions.push({ label: 'Preview', disabled: !text.trim(), onPress: () => handleReadText(text) });
  } else if (step.kind === 'found') {
    const layers = applyChoices(step.prepared, step.choices);
    actions.push({
      label: 'Add to map',
      disabled: layers.length === 0,
      onPress: () => handleAdd(layers),
    });
  }
  const canGoBack = step.kind === 'asking' || step.kind === 'found';

  return (
    <Dialog
      title="Import"
      actions={actions}
      closeLabel={canGoBack ? 'Back' : 'Cancel'}
      onClose={step.kind === 'choosing' ? handleCancel : handleBack}
    >
      {step.kind === 'choosing' && (
        <ImportSources {...step} text={text} onChangeText={setText} onPickFile={handlePickFile} />
      )}
      {step.kind === 'reading' && <Progress label="Reading…" fraction={step.fraction} />}
      {step.kind === 'asking' && <ImportQuestion {...step} />}
      {step.kind === 'found' && (
        <ImportPreview {...step} notation={notation} onChoose={handleChoose} />
      )}
    </Dialog>
  );
};
