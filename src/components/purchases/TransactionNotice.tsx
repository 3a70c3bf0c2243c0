import type { ComponentProps, ReactNode } from 'react';

import type { StoreFailure } from '@/billing/storeRequests';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StoreTransaction, TransactionOutcome } from '@/hooks/useStoreTransaction';

import { PinnedNotice } from '../PinnedNotice';

type NoticeContent = ComponentProps<typeof PinnedNotice>;

const UNAVAILABLE_NOTICE: NoticeContent = {
  tone: 'warning',
  title: 'Purchases aren’t available',
  message: 'Lellow can’t use a store on this phone. Everything you’ve saved keeps working.',
};

/** For a restore or a price list that the store did not deliver. */
export const STORE_FAILURE_NOTICES: Record<StoreFailure, NoticeContent> = {
  unavailable: UNAVAILABLE_NOTICE,
  timedOut: {
    tone: 'warning',
    title: 'The store isn’t answering',
    message: 'Check your connection, then try again.',
  },
  failed: {
    tone: 'error',
    title: 'The store couldn’t be reached',
    message: 'Check your connection, then try again.',
  },
};

const OUTCOME_NOTICES: Record<TransactionOutcome, NoticeContent> = {
  purchased: { tone: 'success', title: 'Thank you', message: 'It’s unlocked and ready to use.' },
  restored: {
    tone: 'success',
    title: 'Purchases restored',
    message: 'Everything this store account has bought is unlocked.',
  },
  nothingToRestore: {
    title: 'Nothing to restore',
    message: 'Check that this phone is signed in to the store account you paid with.',
  },
  pending: {
    icon: 'clock',
    title: 'Waiting for approval',
    message: 'It unlocks by itself once the store confirms the payment.',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  failed: {
    tone: 'error',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  timedOut: {
    tone: 'warning',
    title: 'The store isn’t answering',
    message: 'If you were charged, Restore purchases unlocks it. Otherwise, try again.',
  },
  unavailable: UNAVAILABLE_NOTICE,
};

const RESTORE_NOTICES = { ...OUTCOME_NOTICES, ...STORE_FAILURE_NOTICES };

/** Says how the latest purchase or restore ended. */
export function TransactionNotice({ transaction }: { transaction: StoreTransaction }): ReactNode {
  const { request, outcome } = transaction;
  const notice = outcome && (request === 'restore' ? RESTORE_NOTICES : OUTCOME_NOTICES)[outcome];
  // `Notice` announces only its errors.
  useAnnouncement(notice?.tone === 'error' ? undefined : notice?.title);
  return notice && <PinnedNotice {...notice} />;
}
