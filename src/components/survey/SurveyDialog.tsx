import React, { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { TextField } from '@/components/shared/TextField';
import { addSurveyOutline } from '@/core/survey/gridEdits';
import { useSurveyImport } from '@/hooks/survey/useSurveyImport';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics } from '@/theme';
import type { Edit } from '@/types/editing.types';

import { SurveyPreview } from './SurveyPreview';

interface SurveyDialogProps {
  /** Text that Import passed on, and its reason for doing so. */
  referral?: { text: string; reason: string };
  /** `edit` adds the shape to a grid. */
  onAdd: (edit: Edit) => void;
  onClose: () => void;
}

/** One dialog that leads from a deed or a site grid to its preview. */
export const SurveyDialog: React.FC<SurveyDialogProps> = ({ referral, onAdd, onClose }) => {
  const initialText = referral?.text ?? '';
  const { text, error, preview, ...handlers } = useSurveyImport(initialText);
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
  const isLandscape = useIsLandscape();

  const handleCancel = (): void =>
    text.trim() === '' || text === initialText ? onClose() : setConfirmingDiscard(true);

  const handleAdd = (): void => {
    const outline = preview?.survey.outline;
    if (outline) onAdd(addSurveyOutline(outline, preview.survey.isMetric));
  };

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title="Discard this text?"
        message="It has not been added to the grid."
        confirmLabel="Discard"
        onConfirm={onClose}
        onClose={() => setConfirmingDiscard(false)}
      />
    );
  }

  const action = preview
    ? { label: 'Add to grid', disabled: !preview.survey.outline, onPress: handleAdd }
    : { label: 'Preview', disabled: text.trim() === '', onPress: handlers.handlePreview };
  return (
    <Dialog
      title="Deed or site grid"
      actions={[action]}
      closeLabel={preview ? 'Edit' : 'Cancel'}
      onClose={preview ? handlers.handleEdit : handleCancel}
    >
      {preview ? (
        <>
          {referral && <AppText variant="secondary">{referral.reason}</AppText>}
          <SurveyPreview {...preview} onChoose={handlers.handleChoose} />
        </>
      ) : (
        <>
          <TextField
            label="Calls or points"
            note="Paste a deed, or type one call to a line: N 30°15′ E 150 ft. Points are number, northing, easting."
            value={text}
            error={error}
            multiline
            autoCapitalize="none"
            onChangeText={handlers.handleText}
            style={[styles.text, isLandscape && styles.shortText]}
          />
          <ActionButton
            label="Choose file"
            look="outlined"
            icon="file-open"
            onPress={handlers.handlePickFile}
          />
        </>
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  text: { height: 160, paddingVertical: metrics.gap, verticalAlign: 'top' },
  shortText: { height: 84 },
});
