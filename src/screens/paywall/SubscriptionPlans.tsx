import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Touchable } from '@/components/Touchable';
import { joinDetails } from '@/domain/formatting';
import type { StoreTransaction } from '@/hooks/useStoreTransaction';
import type { ProductCatalog } from '@/services/billing/Billing';
import { createStyles, radii, spacing } from '@/theme';

const PLAN_IDS = ['syncMonthly', 'syncYearly'] as const;
type PlanId = (typeof PLAN_IDS)[number];

interface Props {
  catalog: ProductCatalog;
  transaction: StoreTransaction;
  isNeeded: boolean;
}

function getPlanLabel(planId: PlanId, { syncMonthly, syncYearly }: ProductCatalog): string {
  if (planId === 'syncMonthly') return 'Monthly';
  const savedPercent = Math.floor(100 * (1 - syncYearly.price / (12 * syncMonthly.price)));
  return joinDetails('Yearly', savedPercent > 0 && `save\u00a0${savedPercent}%`);
}

export function SubscriptionPlans({ catalog, transaction, isNeeded }: Props): ReactNode {
  const styles = useStyles();
  const [selectedId, setSelectedId] = useState<PlanId>('syncYearly');
  const isBusy = transaction.isRunning && transaction.request === selectedId;
  return (
    <View style={styles.container}>
      <View role="radiogroup" aria-label="Billing period" style={styles.plans}>
        {PLAN_IDS.map((planId) => (
          <Touchable
            key={planId}
            role="radio"
            aria-label={`${getPlanLabel(planId, catalog)}, ${catalog[planId].displayPrice}`}
            aria-checked={planId === selectedId}
            disabled={transaction.isRunning}
            onPress={() => setSelectedId(planId)}
            style={[styles.plan, planId === selectedId && styles.selectedPlan]}
          >
            <AppText variant="caption" color="textMuted">
              {getPlanLabel(planId, catalog)}
            </AppText>
            <AppText variant="bodyStrong">{catalog[planId].displayPrice}</AppText>
          </Touchable>
        ))}
      </View>
      <Button
        label={selectedId === 'syncYearly' ? 'Buy yearly' : 'Buy monthly'}
        variant={isNeeded ? 'primary' : 'secondary'}
        isBusy={isBusy}
        isDisabled={transaction.isRunning && !isBusy}
        onPress={() => transaction.start(selectedId)}
      />
      <AppText variant="caption" color="textMuted" isCentered>
        Renews until you cancel in your store account.
      </AppText>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingBottom: spacing.medium,
  },
  plans: { flexDirection: 'row', gap: spacing.medium },
  plan: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small + 1,
    borderWidth: 1,
    borderColor: colors.dividerColor,
    borderRadius: radii.field,
  },
  // The padding shrinks by the border's extra width, so that the text does not move.
  selectedPlan: {
    paddingHorizontal: spacing.medium - 1,
    paddingVertical: spacing.small,
    borderWidth: 2,
    borderColor: colors.primaryColor,
  },
}));
