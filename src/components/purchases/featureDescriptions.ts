import type { PaidFeature } from '@/billing/entitlementRules';

import type { IconName } from '../Icon';

export const FEATURE_DESCRIPTIONS: Record<
  PaidFeature,
  { name: string; summary: string; icon: IconName }
> = {
  unlimitedWords: { name: 'Unlimited words', summary: 'Pay once', icon: 'infinity' },
  extraProfiles: { name: 'Extra profiles', summary: 'For siblings. Pay once', icon: 'addChild' },
  sync: {
    name: 'Sync & Sharing',
    summary: 'Backed up, and live on the whole family’s phones',
    icon: 'people',
  },
};
