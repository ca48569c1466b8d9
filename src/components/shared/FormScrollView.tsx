import React, { useCallback, useRef, useState } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { ScrollToFieldContext } from '@/contexts/ScrollToFieldContext';

interface FormScrollViewProps extends React.PropsWithChildren {
  contentStyle: StyleProp<ViewStyle>;
}

/**
 * Keeps the focused `TextField` and its error in view when the keyboard shrinks the scroll view.
 * `automaticallyAdjustKeyboardInsets` would add a second inset inside a `KeyboardAvoidingView`.
 */
export const FormScrollView: React.FC<FormScrollViewProps> = ({ contentStyle, children }) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  const scrollToField = useCallback(
    (field: View) => {
      if (!contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height - viewportHeight;
        const offset = Math.min(top, Math.max(minOffset, scrollOffset.current));
        if (offset !== scrollOffset.current) scrollViewRef.current?.scrollTo({ y: offset });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      // iOS animates the resize, and would clamp `scrollTo` to the range of the old height.
      scrollToOverflowEnabled
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View ref={contentRef} style={contentStyle}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </ScrollView>
  );
};
