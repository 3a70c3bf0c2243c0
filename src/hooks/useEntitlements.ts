import { useStore } from 'zustand';

import type { EntitlementState } from '@/billing/entitlementRules';

import { useApplication } from './useApplication';

export function useEntitlements(): EntitlementState {
  return useStore(useApplication().entitlements);
}
