import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { formatCount } from '@/domain/formatting';
import { useIsSequencePlaying, usePlayback } from '@/hooks/usePlayback';
import type { WordContext } from '@/storage/wordContext';
import { sizes, spacing } from '@/theme';

import { VersionRow } from './VersionRow';

function HearItGrowButton({ word }: Pick<WordContext, 'word'>): ReactNode {
  const playback = usePlayback();
  const sequenceId = `grow-${word.id}`;
  const isPlaying = useIsSequencePlaying(sequenceId);
  const oldestFirst = word.versions
    .flatMap(({ id, audio }) => (audio ? [{ id, audio }] : []))
    .reverse();
  if (oldestFirst.length < 2) return null;
  return (
    <Button
      label={isPlaying ? 'Stop' : 'Hear it grow'}
      icon={isPlaying ? 'stop' : 'play'}
      variant="secondary"
      size="small"
      onPress={() => (isPlaying ? playback.stop() : playback.playSequence(sequenceId, oldestFirst))}
    />
  );
}

export function VersionTimeline({ word, profile }: WordContext): ReactNode {
  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {formatCount(word.versions.length, 'version')}
        </AppText>
        <HearItGrowButton word={word} />
      </View>
      <View role="list">
        {word.versions.map((version, index) => (
          <VersionRow
            key={version.id}
            version={version}
            profile={profile}
            isCurrent={index === 0}
            isOldest={index === word.versions.length - 1}
          />
        ))}
      </View>
      {!profile.isReadOnly && (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {word.versions.length === 1
            ? 'Add a new version when they say it differently.'
            : 'Tap a version to change, trim or delete it.'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
    minHeight: sizes.touchTarget,
  },
  hint: { marginTop: spacing.medium },
});
