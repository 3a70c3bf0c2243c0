import { router, useNavigationContainerRef } from 'expo-router';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { hasFeature, type PaidFeature } from '@/billing/entitlementRules';
import { JournalError, type JournalErrorCode } from '@/domain/JournalError';

import { getRouteName } from './getRouteName';
import { useApplication } from './useApplication';

const FEATURE_BY_ERROR_CODE: Partial<Record<JournalErrorCode, PaidFeature>> = {
  wordLimit: 'unlimitedWords',
  profileLimit: 'extraProfiles',
};

export interface Paywall {
  /** Opens the Paywall unless `feature` is owned. Once it closes, resolves to whether it is. */
  requireFeature(feature: PaidFeature): Promise<boolean>;
  /**
   * Runs `action`. If a free limit refuses it, opens the Paywall and runs it again after the
   * unlock. Resolves to false when the Paywall closes without one; other errors are rethrown.
   */
  runWithinLimits(action: () => Promise<unknown>): Promise<boolean>;
}

export function usePaywall(): Paywall {
  const { entitlements } = useApplication();
  const navigation = useNavigationContainerRef();
  const isPaywallOpenRef = useRef(false);

  function showPaywall(feature: PaidFeature): Promise<void> {
    return new Promise((resolve) => {
      let hasOpened = false;
      const unsubscribe = navigation.addListener('state', () => {
        if (getRouteName(navigation) === 'paywall') {
          hasOpened = true;
        } else if (hasOpened) {
          unsubscribe();
          resolve();
        }
      });
      // On Android the form beneath keeps its focus, so its keyboard would cover the Paywall.
      Keyboard.dismiss();
      router.push({ pathname: '/paywall', params: { need: feature } });
    });
  }

  async function requireFeature(feature: PaidFeature): Promise<boolean> {
    if (hasFeature(entitlements.getState(), feature)) return true;
    // A double tap must not open two Paywalls or continue twice.
    if (isPaywallOpenRef.current) return false;
    isPaywallOpenRef.current = true;
    await showPaywall(feature);
    isPaywallOpenRef.current = false;
    return hasFeature(entitlements.getState(), feature);
  }

  async function runWithinLimits(action: () => Promise<unknown>): Promise<boolean> {
    try {
      await action();
    } catch (error) {
      const feature = error instanceof JournalError && FEATURE_BY_ERROR_CODE[error.code];
      if (!feature) throw error;
      if (!(await requireFeature(feature))) return false;
      await action();
    }
    return true;
  }

  return { requireFeature, runWithinLimits };
}
