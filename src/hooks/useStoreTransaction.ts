import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PurchaseOutcome, RestoreOutcome } from '@/billing/entitlementStore';
import { QUERY_TIMEOUT_MS, rejectAfterTimeout } from '@/billing/storeRequests';
import type { ProductCatalog, ProductId } from '@/services/billing/Billing';

import { useApplication, useServices } from './useApplication';

type TransactionRequest = ProductId | 'restore';
export type TransactionOutcome = PurchaseOutcome | RestoreOutcome;

/** One purchase or restore at a time. */
export interface StoreTransaction {
  /** The latest request, running or finished. */
  request: TransactionRequest | undefined;
  isRunning: boolean;
  outcome: TransactionOutcome | undefined;
  start(request: TransactionRequest): void;
}

export function useProductCatalog(): UseQueryResult<ProductCatalog> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['productCatalog'],
    queryFn: () => rejectAfterTimeout(billing.getProducts(), QUERY_TIMEOUT_MS),
  });
}

export function useStoreTransaction(): StoreTransaction {
  const { entitlements, services } = useApplication();
  const { variables, isPending, data, mutate } = useMutation({
    mutationFn: (request: TransactionRequest): Promise<TransactionOutcome> =>
      request === 'restore' ? entitlements.restore() : entitlements.purchase(request),
    onSuccess(outcome) {
      if (outcome === 'purchased' || outcome === 'restored') services.haptics.play('success');
    },
  });
  return { request: variables, isRunning: isPending, outcome: data, start: mutate };
}
