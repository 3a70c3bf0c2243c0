import type { ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { contentColumn, spacing } from '@/theme';

// Leaves room for the focused field's error above the keyboard.
const KEYBOARD_MARGIN = 56;

interface Props extends ScrollViewProps {
  paddingBottom: number;
}

/** A padded, evenly spaced column that scrolls and keeps the focused field above the keyboard. */
export function ScrollContent({ paddingBottom, children, ...scrollProps }: Props): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_MARGIN}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      tabIndex={0}
      contentContainerStyle={styles.container}
      {...scrollProps}
    >
      <View style={[styles.column, { paddingBottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  column: { ...contentColumn, flexGrow: 1, gap: spacing.medium, paddingHorizontal: spacing.large },
});
