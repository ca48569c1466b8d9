import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import type { ToastAction } from '@/controllers/toasts/notify';
import { effects, metrics, palette } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const renderToast = ({
  type,
  text1,
  isVisible,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): React.ReactNode =>
  text1 ? (
    <View role="alert" style={[styles.toast, type === 'error' && styles.error]}>
      <Icon name={type === 'error' ? 'warning' : 'info'} color={palette.navy} />
      <AppText variant="strong" color={palette.navy} style={styles.words}>
        {text1}
      </AppText>
      {isVisible && action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="strong">{action.text}</AppText>
        </Touchable>
      )}
    </View>
  ) : null;

const CONFIG: ToastConfig = { info: renderToast, error: renderToast };

/** Where `notify` shows its messages: at the bottom, clear of the stage and every way back. */
export const Toasts: React.FC = () => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={styles.clip}>
      <MaxFontScaleContext value={MAX_FONT_SCALE.fixed}>
        <Toast config={CONFIG} type="info" position="bottom" bottomOffset={bottom + 8} />
      </MaxFontScaleContext>
    </View>
  );
};

const styles = StyleSheet.create({
  // A hidden toast lies below the window. Unclipped, it lets a browser scroll the whole app up.
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    width: '94%',
    maxWidth: metrics.formWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    padding: metrics.gap,
    borderRadius: metrics.radius,
    backgroundColor: palette.sky,
    ...effects.floating,
  },
  error: { backgroundColor: palette.action },
  words: { flex: 1 },
  action: {
    minHeight: metrics.target,
    justifyContent: 'center',
    marginVertical: -6,
    marginRight: -6,
    paddingHorizontal: metrics.padding,
    borderRadius: metrics.radius,
    backgroundColor: palette.navy,
  },
});
