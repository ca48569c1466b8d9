import React, { useCallback, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldEditContext } from '@/contexts/FieldEditContext';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import { useIsKeyboardUp } from '@/hooks/useIsKeyboardUp';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { metrics, palette } from '@/theme';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { KeyboardInsetView } from './KeyboardInsetView';
import { Scrim } from './Scrim';
import { recordInput } from './tapShield/shieldState';
import { TapShield } from './tapShield/TapShield';
import { useDialogShield } from './tapShield/useDialogShield';

const MAX_LIST_WIDTH = 900;
const SHEET_PADDING = 20;
const FOOTER_HEIGHT = metrics.gap + metrics.controlHeight + SHEET_PADDING;

interface DialogProps extends React.PropsWithChildren {
  title: string;
  /** Buttons after the one that closes the dialog, the main one last. */
  actions?: ActionButtonProps[];
  closeLabel?: string;
  /** For menus. A form stays put, so that a stray tap cannot lose what was typed. */
  closesOnScrim?: boolean;
  /** For content with a virtualised list: the dialog takes the full height and does not scroll. */
  hasOwnList?: boolean;
  /** For forms: once a field is edited, the system's Back asks before it calls `onClose`. */
  confirmsDiscard?: boolean;
  onClose: () => void;
}

/** A dialog is open for as long as it is mounted. */
export const Dialog: React.FC<DialogProps> = ({
  title,
  actions = [],
  closeLabel = 'Cancel',
  closesOnScrim = false,
  hasOwnList = false,
  confirmsDiscard = false,
  onClose,
  children,
}) => {
  const { top, bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  // Above a landscape keyboard there is no room for both a field and a fixed row of buttons.
  const hasScrollingButtons = useIsKeyboardUp() && isLandscape;
  const handleSheetLayout = useDialogShield(FOOTER_HEIGHT);
  const [formStatus, setFormStatus] = useState<'clean' | 'dirty' | 'confirming'>('clean');
  const markDirty = useCallback(() => setFormStatus('dirty'), []);

  const handleRequestClose = (): void => {
    recordInput();
    if (!confirmsDiscard || formStatus === 'clean') onClose();
    else setFormStatus(formStatus === 'dirty' ? 'confirming' : 'dirty');
  };

  // The question replaces only the buttons, so the fields stay mounted and keep their state.
  const buttons: ActionButtonProps[] =
    formStatus === 'confirming'
      ? [
          { label: 'Keep editing', look: 'outlined', onPress: markDirty },
          { label: 'Discard', look: 'danger', onPress: onClose },
        ]
      : [{ label: closeLabel, look: 'outlined', onPress: onClose }, ...actions];

  const buttonRow = (
    <View style={[styles.actions, !hasScrollingButtons && styles.footer]}>
      {formStatus === 'confirming' && (
        <View style={styles.question}>
          <AlertText variant="strong" color={palette.action} message="Discard what you typed?" />
        </View>
      )}
      {buttons.map((button) => (
        <ActionButton key={button.label} {...button} style={styles.action} />
      ))}
    </View>
  );

  const content = (
    <>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <FieldEditContext value={markDirty}>{children}</FieldEditContext>
    </>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={handleRequestClose}
    >
      <MaxFontScaleContext value={MAX_FONT_SCALE.scrolling}>
        <KeyboardInsetView style={styles.scrim} onAccessibilityEscape={handleRequestClose}>
          {closesOnScrim && <Scrim onPress={onClose} />}
          <View
            onLayout={handleSheetLayout}
            style={[
              styles.sheet,
              hasOwnList && styles.listSheet,
              { marginTop: top + 12, marginBottom: bottom + 12 },
            ]}
          >
            {hasOwnList ? (
              <View style={[styles.content, styles.listContent]}>{content}</View>
            ) : (
              <FormScrollView contentStyle={styles.content}>
                {content}
                {hasScrollingButtons && buttonRow}
              </FormScrollView>
            )}
            {!hasScrollingButtons && buttonRow}
          </View>
        </KeyboardInsetView>
      </MaxFontScaleContext>
      <TapShield />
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
  listSheet: { flexGrow: 1, flexBasis: 0, maxWidth: MAX_LIST_WIDTH },
  listContent: { flex: 1, overflow: 'hidden' },
  content: { gap: metrics.gap, padding: SHEET_PADDING, paddingBottom: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: metrics.gap,
    paddingBottom: SHEET_PADDING,
  },
  footer: { paddingHorizontal: SHEET_PADDING, paddingTop: metrics.gap },
  question: { width: '100%' },
  action: { width: 'auto', minWidth: 110, flexGrow: 1 },
});
