import React from 'react';

import { SignInButton } from '@/components/account/SignInButton';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import type { FileTarget } from '@/hooks/incoming/useFileTargets';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSaveStatus } from '@/store/persistence/savingSelectors';

interface TargetButtonsProps {
  targets: FileTarget[];
  onChoose: (target: FileTarget) => void;
}

export const TargetButtons: React.FC<TargetButtonsProps> = ({ targets, onChoose }) => (
  <>
    {targets.map((target, index) => (
      <ActionButton
        key={target.label}
        label={target.label}
        look={index === 0 ? undefined : 'outlined'}
        onPress={() => onChoose(target)}
      />
    ))}
    {useAppSelector(selectSaveStatus) === 'trial' && (
      <>
        <AppText variant="secondary">
          Your trial drawing stays as it is, and the file becomes another sheet. Sign in to save the
          drawing and open the file as its own project.
        </AppText>
        <SignInButton />
      </>
    )}
  </>
);
