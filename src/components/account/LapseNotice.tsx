import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton, type ActionButtonProps } from '@/components/shared/ActionButton';
import { Notice } from '@/components/shared/Notice';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { lapseNoticeChanged, selectLapseNotice } from '@/store/session/sessionSlice';
import { effects, metrics, palette } from '@/theme';
import type { Lapse, User } from '@/types/account.types';

import { DeletedAccountActions } from './DeletedAccountActions';

const NoticeButtons: React.FC<{ action?: ActionButtonProps }> = ({ action }) => {
  const dispatch = useAppDispatch();
  return (
    <View style={styles.actions}>
      <ActionButton
        label="Not now"
        look="outlined"
        onPress={() => dispatch(lapseNoticeChanged('dismissed'))}
        style={styles.action}
      />
      {action && <ActionButton {...action} style={styles.action} />}
    </View>
  );
};

const ExpiredNotice: React.FC<{ user: User }> = ({ user }) => {
  const { isSigningIn, handleSignIn } = useSignIn();
  return (
    <Notice
      title="Your session has expired"
      detail={`Sign in again as ${user.email}. Your projects stay on this device.`}
    >
      <NoticeButtons action={{ label: 'Sign in', busy: isSigningIn, onPress: handleSignIn }} />
    </Notice>
  );
};

const DeletedNotice: React.FC<{ user: User }> = ({ user }) => {
  const { handleConfirmSignOut, handleSignOutAndErase } = useSignOut();
  const isSigningOut = useAppSelector(selectLapseNotice) === 'signOutWarning';
  const signOutAction = {
    label: 'Sign out anyway',
    look: 'outlined',
    onPress: handleConfirmSignOut,
  } as const;
  const detail = isSigningOut
    ? `Its projects are still on this device. If you sign out, you can reach them only by signing in as ${user.email} again.`
    : 'Back up what you want to keep. Removing its projects from this device also signs you out.';
  return (
    <Notice title="Your account was deleted" detail={detail}>
      <DeletedAccountActions ownerId={user.id} onRemove={handleSignOutAndErase} />
      <NoticeButtons action={isSigningOut ? signOutAction : undefined} />
    </Notice>
  );
};

interface LapseNoticeProps {
  lapse: Lapse;
  user: User;
}

/** It floats rather than being a dialog: it comes unasked, and iOS shows only one dialog at a time. */
export const LapseNotice: React.FC<LapseNoticeProps> = ({ lapse, user }) => {
  const { top } = useSafeAreaInsets();
  if (useAppSelector(selectLapseNotice) === 'dismissed') return null;
  return (
    <ScrollView style={[styles.floating, { top: top + metrics.gap }]}>
      {lapse === 'expired' ? <ExpiredNotice user={user} /> : <DeletedNotice user={user} />}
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
