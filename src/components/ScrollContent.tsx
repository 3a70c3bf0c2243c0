import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { contentColumn, spacing } from '@/theme';

import { ScrollIntoViewContext } from './useScrollIntoView';

// Leaves space for the focused field's error above the keyboard.
const KEYBOARD_MARGIN = 56;

interface Props extends Omit<ScrollViewProps, 'onLayout'> {
  paddingBottom: number;
}

/** A padded, evenly spaced column that scrolls and keeps the focused field above the keyboard. */
export function ScrollContent({
  paddingBottom,
  children,
  onScroll,
  ...scrollProps
}: Props): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const columnRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollIntoView(view: View): void {
    if (!columnRef.current) return;
    view.measureLayout(columnRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      // `paddingBottom` clears the tab bar. A view taller than the viewport keeps its top visible.
      const y = Math.min(top, top + height + paddingBottom - viewport.height);
      if (y > viewport.offset) scrollViewRef.current?.scrollTo({ y });
    });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_MARGIN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      tabIndex={0}
      contentContainerStyle={styles.container}
      scrollEventThrottle={16}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
      }}
      {...scrollProps}
    >
      <View ref={columnRef} style={[styles.column, { paddingBottom }]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  column: { ...contentColumn, flexGrow: 1, gap: spacing.medium, paddingHorizontal: spacing.large },
});
