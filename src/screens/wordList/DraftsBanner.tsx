import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/domain/formatting';
import type { Profile } from '@/domain/types';
import { useDrafts } from '@/hooks/useDrafts';
import { radii, spacing, useProfilePalette } from '@/theme';

export function DraftsBanner({ profile }: { profile: Profile }): ReactNode {
  const palette = useProfilePalette(profile.color);
  const draftCount = useDrafts(profile.id).data?.length ?? 0;
  if (draftCount === 0) return null;
  const label = `${formatCount(draftCount, 'recording')} to name`;
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(`/profiles/${profile.id}/drafts`)}
      style={[styles.banner, { backgroundColor: palette.surface }]}
    >
      <Icon name="waveform" tintColor={palette.text} />
      <AppText weight="medium" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevronRight" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.medium,
    borderRadius: radii.field,
  },
  label: { flex: 1 },
});
