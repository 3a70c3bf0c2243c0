import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasFeature, type PaidFeature } from '@/billing/entitlementRules';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { FEATURE_DESCRIPTIONS } from '@/components/purchases/featureDescriptions';
import { useEntitlements } from '@/hooks/useEntitlements';
import type { StoreTransaction } from '@/hooks/useStoreTransaction';
import type { ProductCatalog } from '@/services/billing/Billing';

import { FeatureRow } from './FeatureRow';
import { OfferStatus, type OfferState } from './OfferStatus';
import { SubscriptionPlans } from './SubscriptionPlans';

interface Props {
  neededFeature: PaidFeature | undefined;
  catalogQuery: UseQueryResult<ProductCatalog>;
  transaction: StoreTransaction;
  pendingFeature: PaidFeature | null;
}

/** The three products, with the needed one first. */
export function OfferList(props: Props): ReactNode {
  const { neededFeature, catalogQuery, transaction, pendingFeature } = props;
  const entitlements = useEntitlements();
  const catalog = catalogQuery.data;

  function getOfferState(feature: PaidFeature): OfferState {
    if (hasFeature(entitlements, feature)) return 'owned';
    if (feature === pendingFeature) return 'pending';
    if (catalog) return 'forSale';
    return catalogQuery.isFetching ? 'loading' : 'unavailable';
  }

  function renderOneTimeOffer(feature: Exclude<PaidFeature, 'sync'>): ReactNode {
    const state = getOfferState(feature);
    const price = state === 'forSale' && catalog?.[feature].displayPrice;
    const isBusy = transaction.isRunning && transaction.request === feature;
    return (
      <FeatureRow key={feature} feature={feature}>
        <OfferStatus state={state} ownedLabel="Owned" />
        {price && (
          <Button
            label={`Buy ${price}`}
            accessibilityLabel={`Buy ${FEATURE_DESCRIPTIONS[feature].name} for ${price}`}
            size="small"
            variant={feature === neededFeature ? 'primary' : 'secondary'}
            isBusy={isBusy}
            isDisabled={transaction.isRunning && !isBusy}
            onPress={() => transaction.start(feature)}
          />
        )}
      </FeatureRow>
    );
  }

  const oneTimeOffers = [renderOneTimeOffer('unlimitedWords'), renderOneTimeOffer('extraProfiles')];
  const subscriptionState = getOfferState('sync');
  const groups = [
    <ListGroup key="oneTime" hasIcons>
      {neededFeature === 'extraProfiles' ? oneTimeOffers.reverse() : oneTimeOffers}
    </ListGroup>,
    <ListGroup key="subscription">
      <View>
        <FeatureRow feature="sync">
          <OfferStatus state={subscriptionState} ownedLabel="Active" />
        </FeatureRow>
        {catalog && subscriptionState === 'forSale' && (
          <SubscriptionPlans
            catalog={catalog}
            transaction={transaction}
            isNeeded={neededFeature === 'sync'}
          />
        )}
      </View>
    </ListGroup>,
  ];
  return neededFeature === 'sync' ? groups.reverse() : groups;
}
