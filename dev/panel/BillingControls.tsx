import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { ListRow, SwitchRow } from '@/components/ListRow';
import type { ProductId } from '@/services/billing/Billing';

import type { DevControls } from '../createDevControls';
import { PURCHASE_BEHAVIORS, STORE_STATUSES } from '../standIns/fakeBilling';
import { CycleRow } from './CycleRow';
import { usePanelState } from './usePanelState';

export function BillingControls({ controls }: { controls: DevControls }): ReactNode {
  const { billing, application } = controls;
  const state = usePanelState('billing', billing.getState);
  if (!state) return null;

  const isSubscribed = (state.syncExpiresAt ?? 0) > application.services.clock.getTime();
  const setOwned = (productId: ProductId) => (isOwned: boolean) =>
    void (isOwned ? billing.grantProducts(productId) : billing.refundProduct(productId));

  return (
    <>
      <ListGroup title="Entitlements" footer="Switching one off refunds it.">
        <SwitchRow
          label="Unlimited words"
          isOn={state.unlimitedWords}
          onChange={setOwned('unlimitedWords')}
        />
        <SwitchRow
          label="Extra profiles"
          isOn={state.extraProfiles}
          onChange={setOwned('extraProfiles')}
        />
        <SwitchRow label="Sync & Sharing" isOn={isSubscribed} onChange={setOwned('syncYearly')} />
        {isSubscribed && (
          <ListRow
            label="Expire the subscription"
            tone="action"
            onPress={() => void billing.expireSubscription()}
          />
        )}
      </ListGroup>
      <ListGroup title="Store">
        <CycleRow
          label="Purchase outcome"
          values={PURCHASE_BEHAVIORS}
          value={state.purchaseBehavior}
          onChange={(purchaseBehavior) => void billing.configure({ purchaseBehavior })}
        />
        <CycleRow
          label="Status"
          values={STORE_STATUSES}
          value={state.storeStatus}
          onChange={(storeStatus) => void billing.configure({ storeStatus })}
        />
        {state.pendingProductIds.length > 0 && (
          <ListRow
            label="Approve pending purchases"
            tone="action"
            onPress={() => void billing.approvePendingPurchases()}
          />
        )}
      </ListGroup>
    </>
  );
}
