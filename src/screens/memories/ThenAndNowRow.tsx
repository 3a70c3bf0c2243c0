import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlaybackItem } from '@/audio/playbackController';
import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/audio/PlayButton';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import type { Memory } from '@/domain/memoryViews';
import { useIsActiveItem, useIsSequencePlaying, usePlayback } from '@/hooks/usePlayback';
import { sizes, spacing, useProfilePalette } from '@/theme';

interface Props {
  memory: Memory;
  /** Null when the old version has no recording. */
  thenItem: PlaybackItem | null;
}

/** The current version of a remembered word, and the control that plays both. */
export function ThenAndNowRow({ memory, thenItem }: Props): ReactNode {
  const { correctWord, profile, version, currentVersion } = memory;
  const playback = usePlayback();
  const palette = useProfilePalette(profile.color);
  const sequenceId = `thenAndNow-${version.id}`;
  const nowItemId = `now-${version.id}`;
  const nowItem = currentVersion.audio && { id: nowItemId, audio: currentVersion.audio };
  const isPlaying = useIsSequencePlaying(sequenceId);
  const isNowActive = useIsActiveItem(nowItemId);

  return (
    <View style={styles.container}>
      <Divider />
      <View style={styles.row}>
        <AppText variant="secondary" color="textMuted" style={styles.text}>
          {currentVersion.childForm === version.childForm ? 'It’s still ' : 'Now it’s '}
          <AppText weight="child" style={isNowActive && { color: palette.text }}>
            {currentVersion.childForm}
          </AppText>
        </AppText>
        {thenItem && nowItem && (
          <Button
            label={isPlaying ? 'Stop' : 'Then and now'}
            accessibilityLabel={`${isPlaying ? 'Stop' : 'Then and now'}, ${correctWord}`}
            icon={isPlaying ? 'stop' : undefined}
            variant="secondary"
            size="small"
            onPress={() =>
              isPlaying ? playback.stop() : playback.playSequence(sequenceId, [thenItem, nowItem])
            }
          />
        )}
        {!thenItem && nowItem && (
          <PlayButton item={nowItem} color={profile.color} label={currentVersion.childForm} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small, marginTop: spacing.small, marginBottom: -spacing.small },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    minHeight: sizes.touchTarget,
  },
  text: { maxWidth: '100%' },
});
