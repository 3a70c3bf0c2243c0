import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useSyncStatus } from '@/hooks/useSync';

/** What the owner must do to keep the backup recoverable and private. */
export function AccountNotices(): ReactNode {
  const hasUnsavedCode = useSyncStatus((status) => status.recoveryCode !== null);
  const isPhoneReviewNeeded = useSyncStatus(
    (status) => status.isPhoneReviewNeeded && status.accountState !== 'disconnected',
  );
  if (isPhoneReviewNeeded) {
    return (
      <Notice
        tone="warning"
        title="Check your connected phones"
        message="Our server was restored from a backup. A phone that you disconnected, or an old recovery code, may work again."
        action={{ label: 'Review phones', onPress: () => router.navigate('/settings/phones') }}
      />
    );
  }
  if (!hasUnsavedCode) return null;
  return (
    <Notice
      tone="warning"
      icon="key"
      title="Your recovery code isn’t saved yet"
      message="You’ll need it to get your words back on a new phone."
      action={{ label: 'Show my code', onPress: () => router.navigate('/settings/recovery-code') }}
    />
  );
}
