import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { isolateText } from '@/domain/formatting';
import { formatYearsAgo } from '@/domain/memoryViews';
import { useFirstMemory } from '@/hooks/useMemories';
import { createStyles, radii, spacing } from '@/theme';

import { openMemories } from './openMemories';

/** The word list's link to Memories. It renders nothing while the child has no memory. */
export function MemoryBanner({ profileId }: { profileId: string }): ReactNode {
  const styles = useStyles();
  const memory = useFirstMemory(profileId);
  if (!memory) return null;
  const yearsAgo = formatYearsAgo(memory.yearsAgo);
  return (
    <Touchable
      aria-label={`${yearsAgo}, ${memory.version.childForm} meant ${memory.correctWord}`}
      onPress={openMemories}
      style={styles.banner}
    >
      <Icon name="memories" />
      <View style={styles.texts}>
        <AppText variant="caption" color="textMuted">
          {yearsAgo}
        </AppText>
        <AppText variant="childSmall" numberOfLines={2}>
          {isolateText(memory.version.childForm)}
          <AppText variant="secondary"> meant {memory.correctWord}</AppText>
        </AppText>
      </View>
      <Icon name="chevronRight" size={20} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.field,
    backgroundColor: colors.memoryBackground,
  },
  texts: { flex: 1 },
}));
