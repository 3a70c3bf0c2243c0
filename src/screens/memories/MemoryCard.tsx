import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/audio/PlayButton';
import { Waveform } from '@/components/audio/Waveform';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { calculateAge } from '@/domain/age';
import { formatShortAge, joinDetails } from '@/domain/formatting';
import type { Memory } from '@/domain/memoryViews';
import { useIsActiveItem } from '@/hooks/usePlayback';
import { useDateFormatter } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { ThenAndNowRow } from './ThenAndNowRow';

export function MemoryCard({ memory }: { memory: Memory }): ReactNode {
  const { wordId, correctWord, heardOn, profile, version, currentVersion } = memory;
  const { formatFullDate } = useDateFormatter();
  const age = calculateAge(profile.birthDate, heardOn);
  const itemId = `memory-${version.id}`;
  const isActive = useIsActiveItem(itemId);
  const item = version.audio && { id: itemId, audio: version.audio };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar profile={profile} size={28} />
        <AppText variant="secondary" color="textMuted" style={styles.texts}>
          {joinDetails(profile.name, formatFullDate(heardOn), age && formatShortAge(age))}
        </AppText>
      </View>
      <View style={styles.row}>
        <Touchable
          aria-label={`${version.childForm}, ${correctWord}`}
          onPress={() => router.navigate(`/words/${wordId}`)}
          style={styles.word}
        >
          <AppText variant="childMedium">{version.childForm}</AppText>
          <AppText>{correctWord}</AppText>
        </Touchable>
        {item && (
          <>
            <Waveform
              audio={item.audio}
              color={profile.color}
              itemId={isActive ? itemId : undefined}
              style={styles.waveform}
            />
            <PlayButton item={item} color={profile.color} label={version.childForm} />
          </>
        )}
      </View>
      {currentVersion.id !== version.id && <ThenAndNowRow memory={memory} thenItem={item} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, marginHorizontal: spacing.large, marginBottom: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
  word: { flexGrow: 1, flexShrink: 1 },
  // It shrinks before a long word has to wrap.
  waveform: { width: 76, flexShrink: 1000, overflow: 'hidden' },
});
