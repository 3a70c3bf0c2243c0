import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlinePlayer } from '@/components/audio/InlinePlayer';
import { PlayButton } from '@/components/audio/PlayButton';
import { Divider } from '@/components/Divider';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatCount, isolateText, joinDetails, joinLabelParts } from '@/domain/formatting';
import type { ProfileColor, SyncState } from '@/domain/types';
import type { WordSummary } from '@/domain/views';
import { useIsActiveItem } from '@/hooks/usePlayback';
import { useDateFormatter } from '@/hooks/useToday';
import { spacing, type ColorToken } from '@/theme';

const SYNC_MARKS: Partial<Record<SyncState, { icon: IconName; color: ColorToken; label: string }>> =
  {
    pending: { icon: 'cloudUpload', color: 'textMuted', label: 'waiting to sync' },
    conflict: { icon: 'error', color: 'errorColor', label: 'needs a look' },
  };

interface Props {
  word: WordSummary;
  color: ProfileColor;
}

/** Each row subscribes to its own playback state, so playing one does not render the list. */
export const WordRow = memo(function WordRow({ word, color }: Props): ReactNode {
  const { formatRelativeDate } = useDateFormatter();
  const isActive = useIsActiveItem(word.id);
  const item = word.audio && { id: word.id, audio: word.audio };
  const syncMark = SYNC_MARKS[word.syncState];
  const details = joinDetails(
    formatRelativeDate(word.firstHeardOn),
    word.versionCount > 1 && formatCount(word.versionCount, 'version'),
  );
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={joinLabelParts(word.childForm, word.correctWord, details, syncMark?.label)}
          onPress={() => router.navigate(`/words/${word.id}`)}
          style={styles.texts}
        >
          <View style={styles.titleLine}>
            <AppText variant="childSmall" numberOfLines={2} style={styles.title}>
              {word.childForm}
            </AppText>
            {syncMark && <Icon name={syncMark.icon} size={18} color={syncMark.color} />}
          </View>
          <AppText variant="secondary" color="textMuted" numberOfLines={3}>
            <AppText variant="secondary">{isolateText(word.correctWord)}</AppText>
            {` · ${details}`}
          </AppText>
        </Touchable>
        {item && <PlayButton item={item} color={color} label={word.childForm} />}
      </View>
      {item && isActive && (
        <View style={styles.player}>
          <InlinePlayer item={item} color={color} label={word.childForm} />
        </View>
      )}
      <Divider inset={spacing.large} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
  },
  texts: { flex: 1, paddingVertical: spacing.medium - 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  title: { flexShrink: 1 },
  player: { paddingHorizontal: spacing.large, paddingBottom: spacing.medium },
});
