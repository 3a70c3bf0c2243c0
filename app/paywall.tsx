import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PAID_FEATURES } from '@/billing/entitlementRules';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';

export default function PaywallRoute(): ReactNode {
  const { need } = useLocalSearchParams<{ need?: string }>();
  return <PaywallScreen neededFeature={PAID_FEATURES.find((feature) => feature === need)} />;
}
