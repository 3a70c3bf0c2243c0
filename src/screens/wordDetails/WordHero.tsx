import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CompactPlayer } from '@/components/audio/CompactPlayer';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import type { WordContext } from '@/storage/wordContext';
import { sizes, spacing, useProfilePalette } from '@/theme';

import { chooseHeadlineVariant } from './chooseHeadlineVariant';

const PHOTO_SIZE = 80;

/** The current version, with the word's meaning and photo. */
export function WordHero({ word, profile }: WordContext): ReactNode {
  const { id: versionId, childForm, audio } = word.currentVersion;
  const palette = useProfilePalette(profile.color);
  const { width, fontScale } = useWindowDimensions();
  const photoWidth = word.photoMediaId ? PHOTO_SIZE + spacing.medium : 0;
  const textWidth = Math.min(width, sizes.maxContentWidth) - 4 * spacing.large - photoWidth;
  const headlineVariant = chooseHeadlineVariant(childForm, textWidth, fontScale);
  return (
    <Card style={[styles.card, { backgroundColor: palette.surface }]}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText role="heading" variant={headlineVariant}>
            {childForm}
          </AppText>
          <AppText variant={headlineVariant === 'childSmall' ? 'body' : 'heading'}>
            {word.correctWord}
          </AppText>
        </View>
        {word.photoMediaId && (
          <PhotoThumbnail mediaId={word.photoMediaId} label="Photo" size={PHOTO_SIZE} />
        )}
      </View>
      {word.meaning && (
        <AppText variant="secondary" color="textMuted">
          {word.meaning}
        </AppText>
      )}
      {audio && (
        <CompactPlayer
          item={{ id: `hero-${word.id}`, audio }}
          color={profile.color}
          label={childForm}
          variant="filled"
          style={styles.player}
        />
      )}
      {!audio && !profile.isReadOnly && (
        <Button
          label="Add a recording"
          icon="microphone"
          variant="card"
          size="small"
          onPress={() => router.navigate(`/versions/${versionId}/edit`)}
          style={styles.recordButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, marginTop: spacing.tiny },
  // The photo moves above text that needs the full width.
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.medium,
  },
  texts: { maxWidth: '100%' },
  player: { marginTop: spacing.tiny },
  recordButton: { alignSelf: 'flex-start' },
});
