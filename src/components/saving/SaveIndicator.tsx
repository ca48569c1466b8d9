import React from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useSaveRetry } from '@/hooks/saving/useSaveRetry';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSaveFailure, selectSaveStatus } from '@/store/persistence/savingSelectors';
import { palette } from '@/theme';

import { StripButton } from './StripButton';

const CALM_LOOKS = {
  saving: { label: 'Saving…', icon: 'sync', color: palette.sky },
  saved: { label: 'Saved', icon: 'check-circle', color: palette.successOnNavy },
} as const;

const FAILURE_ICONS = {
  full: 'disc-full',
  unavailable: 'sync-problem',
  invalid: 'error',
  tooLarge: 'error',
} as const;

const TrialBanner: React.FC = () => {
  const { isSigningIn, handleSignIn } = useSignIn();
  return (
    <StripButton
      label="Trial – sign in to save"
      color={palette.action}
      busy={isSigningIn}
      onPress={handleSignIn}
    />
  );
};

const RetryBanner: React.FC = () => {
  const { isRetrying, handleRetry } = useSaveRetry();
  const failure = useAppSelector(selectSaveFailure);
  return (
    <StripButton
      label="Not saved – retry"
      icon={FAILURE_ICONS[failure?.kind ?? 'unavailable']}
      color={palette.warning}
      busy={isRetrying}
      onPress={handleRetry}
    />
  );
};

export const SaveIndicator = React.memo(function SaveIndicator() {
  const status = useAppSelector(selectSaveStatus);
  if (status === 'trial') return <TrialBanner />;
  if (status === 'failed') return <RetryBanner />;
  const { label, icon, color } = CALM_LOOKS[status];
  return (
    <View style={styles.status}>
      <AppText variant="caption">{label}</AppText>
      <Icon name={icon} color={color} size={18} />
    </View>
  );
});

const styles = StyleSheet.create({
  // Wide enough for either word, so that a long project name does not shift at each save.
  status: {
    minWidth: 84,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: 6,
  },
});
