import { router } from 'expo-router';

import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { showErrorToast } from '@/components/toast';
import { usePaywall } from '@/hooks/usePaywall';
import { useSyncMutation } from '@/hooks/useSync';

import type { SyncStep } from './describeSyncStatus';

interface StepControl {
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

export function useSyncSteps(): Record<SyncStep, StepControl> {
  const { requireFeature } = usePaywall();
  const confirm = useConfirmSheet();
  const { mutate: syncNow } = useSyncMutation((sync) => sync.syncNow());
  const turnOn = useSyncMutation((sync) => sync.turnOn(), showErrorToast);

  async function subscribeAndRun(runAction: () => void): Promise<void> {
    if (await requireFeature('sync')) runAction();
  }

  async function confirmNewBackup(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Start a new backup?',
      message:
        'You’ll get a new recovery code, and you’ll need to invite your family again. The old backup stays on our server, and only its own code can open or delete it.',
      confirmLabel: 'Start new backup',
      isDestructive: false,
    });
    if (isConfirmed) await subscribeAndRun(turnOn.mutate);
  }

  const subscribe = (): void => void subscribeAndRun(syncNow);
  return {
    subscribe: { label: 'Get Sync & Sharing', onPress: subscribe },
    renew: { label: 'Renew Sync & Sharing', onPress: subscribe },
    turnOn: {
      label: 'Turn on sync',
      isBusy: turnOn.isPending,
      onPress: () => void subscribeAndRun(turnOn.mutate),
    },
    startOver: {
      label: 'I don’t have my code',
      isBusy: turnOn.isPending,
      onPress: () => void confirmNewBackup(),
    },
    recover: { label: 'Enter a recovery code', onPress: () => router.navigate('/recover') },
    retry: { label: 'Try again', onPress: () => syncNow() },
    syncNow: { label: 'Sync now', onPress: () => syncNow() },
    openPurchases: {
      label: 'Check your purchases',
      onPress: () => router.navigate('/settings/purchases'),
    },
    openRecentlyDeleted: {
      label: 'Open Recently deleted',
      onPress: () => router.navigate('/settings/recently-deleted'),
    },
  };
}
