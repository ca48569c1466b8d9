import React from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Pads its bottom by the keyboard's height less the safe-area inset, which its children apply. */
export const KeyboardInsetView: React.FC<ViewProps> = (props) => {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} {...props} />;
};
