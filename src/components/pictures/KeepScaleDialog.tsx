import React from 'react';

import { Dialog } from '@/components/shared/Dialog';

import { ChoiceCard } from './ChoiceCard';

interface KeepScaleDialogProps {
  isPdf: boolean;
  onAnswer: (keepsScale: boolean) => void;
  onClose: () => void;
}

export const KeepScaleDialog: React.FC<KeepScaleDialogProps> = ({ isPdf, onAnswer, onClose }) => (
  <Dialog title="Keep the scale?" onClose={onClose}>
    <ChoiceCard
      label="Keep scale"
      icon="check"
      detail={
        isPdf
          ? 'Both pages are drawn to the same scale'
          : 'Both were taken from the same distance, at the same zoom'
      }
      onPress={() => onAnswer(true)}
    />
    <ChoiceCard
      label="Set a new scale"
      icon="straighten"
      detail="They differ, or you are not sure"
      onPress={() => onAnswer(false)}
    />
  </Dialog>
);
