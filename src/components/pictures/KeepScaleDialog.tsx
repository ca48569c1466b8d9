import React from 'react';

import { Dialog } from '@/components/shared/Dialog';
import type { ImageSheetSource } from '@/types/drawing.types';

import { ChoiceCard } from './ChoiceCard';

interface KeepScaleDialogProps {
  offer: ImageSheetSource;
  onChoose: (ground: ImageSheetSource) => void;
  onClose: () => void;
}

export const KeepScaleDialog: React.FC<KeepScaleDialogProps> = ({ offer, onChoose, onClose }) => (
  <Dialog title="Keep the scale?" onClose={onClose}>
    <ChoiceCard
      label="Keep scale"
      icon="check"
      detail={
        offer.image.mime === 'pdf'
          ? 'Both pages are drawn to the same scale'
          : 'Both were taken from the same distance, at the same zoom'
      }
      onPress={() => onChoose(offer)}
    />
    <ChoiceCard
      label="Set a new scale"
      icon="straighten"
      detail="They differ, or you are not sure"
      onPress={() => onChoose({ ...offer, scale: null })}
    />
  </Dialog>
);
