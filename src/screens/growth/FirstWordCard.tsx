import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/audio/PlayButton';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { calculateAge } from '@/domain/age';
import { formatShortAge, isolateText, joinDetails } from '@/domain/formatting';
import type { WordTimeline } from '@/domain/growth';
import type { Profile } from '@/domain/types';
import { useDateFormatter } from '@/hooks/useToday';
import { spacing, useProfilePalette } from '@/theme';

interface Props {
  profile: Profile;
  word: WordTimeline;
}

export function FirstWordCard({ profile, word }: Props): ReactNode {
  const palette = useProfilePalette(profile.color);
  const { formatFullDate } = useDateFormatter();
  const [version] = word.versions;
  if (!version) return null;

  const { id, childForm, heardOn, audio } = version;
  const age = calculateAge(profile.birthDate, heardOn);
  const details = joinDetails(formatFullDate(heardOn), age && formatShortAge(age));
  return (
    <Card style={[styles.card, { backgroundColor: palette.tint }]}>
      <Touchable
        aria-label={`First word: ${childForm}, ${word.correctWord}, ${details}`}
        onPress={() => router.navigate(`/words/${word.id}`)}
        style={styles.texts}
      >
        <AppText variant="captionStrong" style={{ color: palette.text }}>
          First word
        </AppText>
        <AppText variant="childMedium">{childForm}</AppText>
        <AppText variant="secondary">{joinDetails(isolateText(word.correctWord), details)}</AppText>
      </Touchable>
      {audio && (
        <PlayButton item={{ id, audio }} color={profile.color} label={childForm} variant="filled" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
