import React, { useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { FieldEditContext } from '@/contexts/FieldEditContext';
import { MaxFontScaleContext } from '@/contexts/MaxFontScaleContext';
import { ScrollToFieldContext } from '@/contexts/ScrollToFieldContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeypad } from '@/hooks/useKeypad';
import { fonts, metrics, palette } from '@/theme';

import { AppText } from './AppText';
import { clearShield, recordInput } from './tapShield/shieldState';
import { Tile } from './Tile';

export interface TextFieldProps extends TextInputProps {
  label: string;
  ref?: React.Ref<TextInput>;
  /** Shown under the field, in place of the note. */
  error?: string | null;
  note?: string | null;
  /** A unit or a button inside the field's right end. */
  trailing?: React.ReactNode;
}

export const TextField: React.FC<TextFieldProps> = ({
  label,
  error,
  note,
  trailing,
  style,
  ...rest
}) => {
  const [isFocused, setFocused] = useState(false);
  const fieldRef = useRef<View>(null);
  const scrollToField = useContext(ScrollToFieldContext);
  const reportEdit = useContext(FieldEditContext);
  const maxFontScale = useContext(MaxFontScaleContext);
  const { keyboardType, keypadSwitch } = useKeypad(rest);
  useAnnouncement(error);

  // `error` and `note` are dependencies because they change the field's height.
  useEffect(() => {
    if (isFocused && fieldRef.current) scrollToField?.(fieldRef.current);
  }, [isFocused, scrollToField, error, note]);

  const message = error ? (
    <AppText variant="secondary" color={palette.errorOnNavy} role="alert">
      {error}
    </AppText>
  ) : (
    Boolean(note) && <AppText variant="secondary">{note}</AppText>
  );

  return (
    <View ref={fieldRef} style={styles.field}>
      <AppText variant="secondary" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCorrect={false}
          disableFullscreenUI
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={palette.sky}
          selectionColor={palette.selection}
          {...rest}
          keyboardType={keyboardType}
          onFocus={(event) => {
            setFocused(true);
            rest.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            rest.onBlur?.(event);
          }}
          onChangeText={(text) => {
            clearShield();
            reportEdit?.();
            rest.onChangeText?.(text);
          }}
          onSubmitEditing={(event) => {
            recordInput();
            rest.onSubmitEditing?.(event);
          }}
          style={[styles.input, style]}
        />
        {trailing}
      </View>
      {isFocused && keypadSwitch ? (
        <View style={styles.footer}>
          <View style={styles.message}>{message}</View>
          <Tile {...keypadSwitch} repeatable />
        </View>
      ) : (
        message
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { width: '100%', maxWidth: metrics.formWidth, alignSelf: 'center', gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: metrics.radius,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.deepNavy,
  },
  footer: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
  focused: { borderColor: palette.action },
  invalid: { borderColor: palette.errorOnNavy },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: metrics.controlHeight - 2,
    paddingHorizontal: metrics.gap,
    color: palette.white,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
