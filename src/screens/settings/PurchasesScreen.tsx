import type { ReactNode } from 'react';

import {
  getCacheExpiresAt,
  hasAnyFeature,
  hasFeature,
  PAID_FEATURES,
  type EntitlementState,
  type PaidFeature,
} from '@/billing/entitlementRules';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { FEATURE_DESCRIPTIONS } from '@/components/purchases/featureDescriptions';
import { TransactionNotice } from '@/components/purchases/TransactionNotice';
import { Screen } from '@/components/Screen';
import { toCalendarDate } from '@/domain/calendarDate';
import { FREE_WORD_COUNT } from '@/domain/limits';
import type { Timestamp } from '@/domain/types';
import { useEntitlements } from '@/hooks/useEntitlements';
import { usePaywall } from '@/hooks/usePaywall';
import { useStoreTransaction } from '@/hooks/useStoreTransaction';
import { useDateFormatter } from '@/hooks/useToday';

type FormatDay = (timestamp: Timestamp) => string;

function describeOwnership(
  feature: PaidFeature,
  state: EntitlementState,
  formatDay: FormatDay,
): string {
  if (feature === 'unlimitedWords') {
    return state.unlimitedWords ? 'Owned' : `The free journal holds ${FREE_WORD_COUNT} words`;
  }
  if (feature === 'extraProfiles') {
    return state.extraProfiles ? 'Owned' : 'The free journal is for one child';
  }
  if (state.syncExpiresAt === null) return 'Not subscribed';
  if (state.subscriptionStatus === 'unverified') return 'Paused until the store confirms it';
  return `${state.syncActive ? 'Paid until' : 'Ended on'} ${formatDay(state.syncExpiresAt)}`;
}

function describeVerificationFailure(state: EntitlementState, formatDay: FormatDay): string | null {
  if (!state.hasVerificationFailed || state.lastVerifiedAt === null) return null;
  return hasAnyFeature(state)
    ? `Your purchases keep working until ${formatDay(getCacheExpiresAt(state.lastVerifiedAt))}. Go online before then to confirm them.`
    : 'Anything you’ve bought unlocks again once you’re online. Your words are safe.';
}

export function PurchasesScreen(): ReactNode {
  const entitlements = useEntitlements();
  const transaction = useStoreTransaction();
  const { requireFeature } = usePaywall();
  const { formatFullDate } = useDateFormatter();
  const formatDay: FormatDay = (timestamp) => formatFullDate(toCalendarDate(timestamp));
  const verificationMessage = describeVerificationFailure(entitlements, formatDay);

  return (
    <Screen
      title="Purchases"
      footer={transaction.outcome && <TransactionNotice transaction={transaction} />}
    >
      {verificationMessage && (
        <Notice tone="warning" title="The store can’t be reached" message={verificationMessage} />
      )}
      <ListGroup
        hasIcons
        footer={
          entitlements.syncActive
            ? 'Change or cancel Sync & Sharing in your store account. Your journal stays on this phone either way.'
            : undefined
        }
      >
        {PAID_FEATURES.map((feature) => {
          const isOwned = hasFeature(entitlements, feature);
          return (
            <ListRow
              key={feature}
              icon={FEATURE_DESCRIPTIONS[feature].icon}
              label={FEATURE_DESCRIPTIONS[feature].name}
              description={describeOwnership(feature, entitlements, formatDay)}
              trailing={isOwned && <Icon name="checkCircle" color="successColor" />}
              onPress={isOwned ? undefined : () => void requireFeature(feature)}
            />
          );
        })}
      </ListGroup>
      <ListGroup footer="Brings back what you bought on another phone with the same store account.">
        <ListRow
          icon="retry"
          label="Restore purchases"
          tone="action"
          isBusy={transaction.isRunning}
          onPress={() => transaction.start('restore')}
        />
      </ListGroup>
    </Screen>
  );
}
