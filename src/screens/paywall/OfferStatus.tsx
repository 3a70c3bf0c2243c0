import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/Badge';
import { useTheme } from '@/theme';

/** Whether a feature can be bought, or why not. */
export type OfferState = 'forSale' | 'owned' | 'pending' | 'loading' | 'unavailable';

interface Props {
  state: OfferState;
  ownedLabel: string;
}

/** Stands in for the buy button of a feature that is not for sale. */
export function OfferStatus({ state, ownedLabel }: Props): ReactNode {
  const { colors } = useTheme();
  switch (state) {
    case 'owned':
      return <Badge icon="check" color="successColor" label={ownedLabel} />;
    case 'pending':
      return <Badge icon="clock" label="Pending" />;
    case 'loading':
      return <ActivityIndicator aria-label="Loading price" color={colors.textMuted} />;
    default:
      return null;
  }
}
