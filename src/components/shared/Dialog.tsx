import React from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics, palette } from '@/theme';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';

interface DialogProps extends React.PropsWithChildren {
  title: string;
  /** Buttons after the one that closes the dialog, the main one last. */
  actions?: ActionButtonProps[];
  closeLabel?: string;
  /** For menus. A form stays put, so that a stray tap cannot lose what was typed. */
  closesOnScrim?: boolean;
  onClose: () => void;
}

/** A dialog is open for as long as it is mounted. */
export const Dialog: React.FC<DialogProps> = ({
  title,
  actions = [],
  closeLabel = 'Cancel',
  closesOnScrim = false,
  onClose,
  children,
}) => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        {closesOnScrim && (
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        )}
        <View style={[styles.sheet, { marginTop: top + 12, marginBottom: bottom + 12 }]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <ActionButton
              label={closeLabel}
              look="outlined"
              onPress={onClose}
              style={styles.action}
            />
            {actions.map((action) => (
              <ActionButton key={action.label} {...action} style={styles.action} />
            ))}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: metrics.gap,
    backgroundColor: palette.scrim,
  },
  sheet: {
    width: '100%',
    maxWidth: metrics.dialogWidth,
    flexShrink: 1,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.navy,
  },
  content: { gap: metrics.gap, padding: 20, paddingBottom: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: metrics.gap,
    padding: 20,
    paddingTop: 12,
  },
  action: { width: 'auto', minWidth: 110, flexGrow: 1 },
});
