import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '@/theme';

export function LoadingState(): ReactNode {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" color={useTheme().colors.textMuted} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.huge },
});
