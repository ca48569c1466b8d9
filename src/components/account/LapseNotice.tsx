import React, { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackupRow } from '@/components/backup/BackupRow';
import { ConfirmDialog } from '@/components/modals/ConfirmDialog';
import { ActionButton, type ActionButtonProps } from '@/components/shared/ActionButton';
import { Notice } from '@/components/shared/Notice';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useSignOut } from '@/hooks/account/useSignOut';
import { effects, metrics, palette } from '@/theme';
import type { Lapse, User } from '@/types/account.types';

interface LapseNoticeProps {
  lapse: Lapse;
  user: User;
}

/** It floats rather than being a dialog: it comes unasked, and iOS shows only one dialog at a time. */
export const LapseNotice: React.FC<LapseNoticeProps> = ({ lapse, user }) => {
  const { top } = useSafeAreaInsets();
  const { isSigningIn, handleSignIn } = useSignIn();
  const { handleSignOutAndErase } = useSignOut();
  const [isPutOff, setIsPutOff] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  if (isPutOff) return null;

  const notices: Record<Lapse, { title: string; detail: string; action: ActionButtonProps }> = {
    expired: {
      title: 'Your session has expired',
      detail: `Sign in again as ${user.email}. Your projects stay on this device.`,
      action: { label: 'Sign in', busy: isSigningIn, onPress: handleSignIn },
    },
    deleted: {
      title: 'Your account was deleted',
      detail: 'Back up what you want to keep, then remove its projects from this device.',
      action: {
        label: 'Remove projects',
        look: 'danger',
        onPress: () => setIsConfirming(true),
      },
    },
  };
  const { action, ...words } = notices[lapse];

  return (
    <ScrollView style={[styles.floating, { top: top + metrics.gap }]}>
      <Notice {...words}>
        {lapse === 'deleted' && <BackupRow scope="all" />}
        <View style={styles.actions}>
          <ActionButton
            label="Not now"
            look="outlined"
            onPress={() => setIsPutOff(true)}
            style={styles.action}
          />
          <ActionButton {...action} style={styles.action} />
        </View>
      </Notice>
      {isConfirming && (
        <ConfirmDialog
          title="Remove this account's projects?"
          message="This also signs you out. Only a backup can bring them back."
          confirmLabel="Remove"
          onConfirm={() => handleSignOutAndErase(user.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    alignSelf: 'center',
    width: '94%',
    maxWidth: metrics.dialogWidth,
    maxHeight: '85%',
    borderRadius: metrics.radius,
    backgroundColor: palette.navy,
    ...effects.floating,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap },
  action: { width: 'auto', flexGrow: 1 },
});
