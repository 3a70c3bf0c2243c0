import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { spacing } from '@/theme';

import type { DevControls } from '../createDevControls';
import { BillingControls } from './BillingControls';
import { BrowserControls } from './BrowserControls';

export function ControlPanel({ controls }: { controls: DevControls }): ReactNode {
  const sampleFamily = useMutation({
    async mutationFn() {
      await controls.billing.grantProducts('unlimitedWords', 'extraProfiles');
      await controls.loadSampleFamily();
    },
  });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Button
        label="Load sample family"
        isBusy={sampleFamily.isPending}
        onPress={() => sampleFamily.mutate()}
      />
      {sampleFamily.error && <Notice tone="error" message={sampleFamily.error.message} />}
      <BillingControls controls={controls} />
      {Platform.OS === 'web' && <BrowserControls controls={controls} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.medium, padding: spacing.large } });
