import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PaidFeature } from '@/billing/entitlementRules';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { FEATURE_DESCRIPTIONS } from '@/components/purchases/featureDescriptions';
import { sizes, spacing } from '@/theme';

interface Props {
  feature: PaidFeature;
  /** A button or a badge. It wraps below the texts when they need the width. */
  children?: ReactNode;
}

export function FeatureRow({ feature, children }: Props): ReactNode {
  const { name, summary, icon } = FEATURE_DESCRIPTIONS[feature];
  return (
    <View style={styles.row}>
      <Icon name={icon} color="primaryColor" />
      <View style={styles.content}>
        <View style={feature === 'sync' ? styles.wrappingTexts : styles.texts}>
          <AppText role="heading" variant="bodyStrong">
            {name}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {summary}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
    rowGap: spacing.tiny,
    minHeight: sizes.touchTarget,
  },
  texts: { maxWidth: '100%' },
  wrappingTexts: { flexGrow: 1, flexBasis: 160 },
});
