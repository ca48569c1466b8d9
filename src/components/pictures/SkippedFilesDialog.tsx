import React from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { counted } from '@/core/exchange/wording';
import type { SkippedFile } from '@/types/pictures.types';

interface SkippedFilesDialogProps {
  files: SkippedFile[];
  onAnswer: (isAccepted: true) => void;
  onClose: () => void;
}

export const SkippedFilesDialog: React.FC<SkippedFilesDialogProps> = ({
  files,
  onAnswer,
  onClose,
}) => (
  <Dialog
    title={`Couldn't open ${counted(files.length, 'file')}`}
    actions={[{ label: 'Use the others', onPress: () => onAnswer(true) }]}
    onClose={onClose}
  >
    {files.map(({ name, reason }, index) => (
      <View key={index}>
        <AppText>{name}</AppText>
        <AppText variant="secondary">{reason}</AppText>
      </View>
    ))}
  </Dialog>
);
