import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { hasFeature, type PaidFeature } from '@/billing/entitlementRules';
import { classifyStoreError } from '@/billing/storeRequests';
import { Button } from '@/components/Button';
import { useCloseRoute } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { FEATURE_DESCRIPTIONS } from '@/components/purchases/featureDescriptions';
import { STORE_FAILURE_NOTICES, TransactionNotice } from '@/components/purchases/TransactionNotice';
import { FormSheet } from '@/components/sheets/FormSheet';
import { SheetHeadline } from '@/components/sheets/SheetHeadline';
import { showToast } from '@/components/toast';
import { FREE_WORD_COUNT } from '@/domain/limits';
import { useEntitlements } from '@/hooks/useEntitlements';
import {
  useProductCatalog,
  useStoreTransaction,
  type StoreTransaction,
} from '@/hooks/useStoreTransaction';

import { OfferList } from './OfferList';

const HEADLINES: Record<PaidFeature | 'general', { title: string; message: string }> = {
  unlimitedWords: {
    title: 'Keep every word',
    message: `The free journal holds ${FREE_WORD_COUNT} words. All you’ve recorded is yours to keep either way.`,
  },
  extraProfiles: {
    title: 'Room for every child',
    message: 'The free journal is for one child. Give each of them their own.',
  },
  sync: {
    title: 'Share every word',
    message: 'One subscription covers everyone. The family you invite joins for free.',
  },
  general: {
    title: 'Get more from Lellow',
    message: 'Buy only what you need. Your words are yours to keep either way.',
  },
};

function getPurchasedFeature({ request }: StoreTransaction): PaidFeature | null {
  if (request === undefined || request === 'restore') return null;
  return request === 'syncMonthly' || request === 'syncYearly' ? 'sync' : request;
}

/** Closes the Paywall when `feature` unlocks, by a purchase, a restore or a late approval. */
function useCloseOnUnlock(feature: PaidFeature | undefined): void {
  const entitlements = useEntitlements();
  const isOwned = feature !== undefined && hasFeature(entitlements, feature);
  const [wasOwnedAtOpen] = useState(isOwned);
  const closeRoute = useEffectEvent(useCloseRoute());
  useEffect(() => {
    if (!isOwned || wasOwnedAtOpen) return;
    closeRoute();
    showToast(`${FEATURE_DESCRIPTIONS[feature].name} unlocked`);
  }, [feature, isOwned, wasOwnedAtOpen]);
}

export function PaywallScreen({ neededFeature }: { neededFeature?: PaidFeature }): ReactNode {
  const entitlements = useEntitlements();
  const catalogQuery = useProductCatalog();
  const transaction = useStoreTransaction();
  useCloseOnUnlock(neededFeature);

  const { title, message } = HEADLINES[neededFeature ?? 'general'];
  const purchasedFeature = getPurchasedFeature(transaction);
  // A pending or timed-out purchase can still complete while the Paywall is open.
  const isPurchaseComplete = purchasedFeature && hasFeature(entitlements, purchasedFeature);
  const outcome = isPurchaseComplete ? 'purchased' : transaction.outcome;
  const isRestoring = transaction.isRunning && transaction.request === 'restore';
  const catalogFailure =
    catalogQuery.isError && !catalogQuery.isFetching && classifyStoreError(catalogQuery.error);
  const canRestore = catalogFailure !== 'unavailable';

  return (
    <FormSheet
      title={title}
      isTitleHidden
      footer={
        (canRestore || outcome) && (
          <>
            <TransactionNotice transaction={{ ...transaction, outcome }} />
            {canRestore && (
              <Button
                label="Restore purchases"
                variant="plain"
                isBusy={isRestoring}
                isDisabled={transaction.isRunning && !isRestoring}
                onPress={() => transaction.start('restore')}
              />
            )}
          </>
        )
      }
    >
      <SheetHeadline title={title} message={message} />
      {catalogFailure && (
        <Notice
          {...STORE_FAILURE_NOTICES[catalogFailure]}
          action={{ label: 'Try again', onPress: () => void catalogQuery.refetch() }}
        />
      )}
      <OfferList
        neededFeature={neededFeature}
        catalogQuery={catalogQuery}
        transaction={transaction}
        pendingFeature={outcome === 'pending' ? purchasedFeature : null}
      />
    </FormSheet>
  );
}
