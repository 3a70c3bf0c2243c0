import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CompactPlayer } from '@/components/audio/CompactPlayer';
import { Card } from '@/components/Card';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import type { WordContext } from '@/storage/wordContext';
import {
  getMaxFontScale,
  sizes,
  spacing,
  typography,
  useProfilePalette,
  type TextVariant,
} from '@/theme';

const PHOTO_SIZE = 92;
// Nunito ExtraBold's average lower-case advance, with some room to spare.
const CHARACTER_WIDTH_EM = 0.58;
const MAX_HEADLINE_LINE_COUNT = 2;

/** Returns the largest variant at which no word of `text` breaks and the text stays short. */
function chooseHeadlineVariant(text: string, width: number, fontScale: number): TextVariant {
  const requiredLineLength = Math.max(
    text.length / MAX_HEADLINE_LINE_COUNT,
    ...text.split(/\s+/).map((part) => part.length),
  );
  const fittingVariant = (['childLarge', 'childMedium'] as const).find((variant) => {
    const fontSize =
      Number(typography[variant].fontSize) * Math.min(fontScale, getMaxFontScale(variant));
    return requiredLineLength * CHARACTER_WIDTH_EM * fontSize <= width;
  });
  return fittingVariant ?? 'childSmall';
}

/** The current version, with the word's meaning and photo. */
export function WordHero({ word, profile }: WordContext): ReactNode {
  const { childForm, audio } = word.currentVersion;
  const palette = useProfilePalette(profile.color);
  const { width, fontScale } = useWindowDimensions();
  const photoWidth = word.photoMediaId ? PHOTO_SIZE + spacing.medium : 0;
  const textWidth = Math.min(width, sizes.maxContentWidth) - 4 * spacing.large - photoWidth;
  return (
    <Card style={[styles.card, { backgroundColor: palette.surface }]}>
      <View style={styles.summary}>
        <View style={styles.texts}>
          <AppText role="heading" variant={chooseHeadlineVariant(childForm, textWidth, fontScale)}>
            {childForm}
          </AppText>
          <AppText variant="heading">{word.correctWord}</AppText>
          {word.meaning && (
            <AppText variant="secondary" color="textMuted" style={styles.meaning}>
              {word.meaning}
            </AppText>
          )}
        </View>
        {word.photoMediaId && (
          <PhotoThumbnail mediaId={word.photoMediaId} label="Photo" size={PHOTO_SIZE} />
        )}
      </View>
      {audio && (
        <CompactPlayer
          item={{ id: `hero-${word.id}`, audio }}
          color={profile.color}
          label={childForm}
          variant="filled"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, marginTop: spacing.tiny },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.medium },
  texts: { flex: 1 },
  meaning: { marginTop: spacing.tiny },
});
