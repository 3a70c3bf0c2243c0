import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { spacing } from '@/theme';

export function FirstLaunch({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <Screen>
      <EmptyState
        title="Add your first child"
        message="Keep the way they say it, in their own voice, before they learn to say it right."
      >
        <Button label="Create" onPress={onCreate} />
        <Button
          label="Join a family journal"
          variant="plain"
          onPress={() => router.navigate('/join')}
        />
        <Button
          label="Restore a backup"
          variant="plain"
          onPress={() => router.navigate('/restore')}
        />
      </EmptyState>
      <View style={styles.privacyNote}>
        <Icon name="lock" size={16} color="textMuted" />
        <AppText variant="caption" color="textMuted" style={styles.privacyText}>
          No account. It all stays on this phone.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
  },
  privacyText: { flexShrink: 1 },
});
