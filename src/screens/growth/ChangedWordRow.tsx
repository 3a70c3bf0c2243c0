import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { formatCount, isolateText } from '@/domain/formatting';
import type { WordTimeline } from '@/domain/growth';
import type { ProfileColor } from '@/domain/types';
import { spacing, useProfilePalette } from '@/theme';

const MAX_FORM_COUNT = 4;

/** Returns the forms in order, without repeats in a row. A long history loses its middle. */
function listForms({ versions }: WordTimeline): string[] {
  const forms = versions
    .map(({ childForm }) => childForm)
    .filter((form, index, allForms) => form !== allForms[index - 1]);
  if (forms.length <= MAX_FORM_COUNT) return forms;
  return [...forms.slice(0, 1), '…', ...forms.slice(2 - MAX_FORM_COUNT)];
}

interface Props {
  word: WordTimeline;
  color: ProfileColor;
}

export function ChangedWordRow({ word, color }: Props): ReactNode {
  const palette = useProfilePalette(color);
  const forms = listForms(word);
  const versionCount = formatCount(word.versions.length, 'version');
  return (
    <Touchable
      aria-label={`${word.correctWord}, ${versionCount}: ${forms.join(', then ')}`}
      onPress={() => router.navigate(`/words/${word.id}`)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.forms}>
          {forms.map((form, index) => (
            <View key={index} style={styles.step}>
              {index > 0 && <Icon name="arrowRight" size={16} tintColor={palette.accent} />}
              <AppText
                variant="childSmall"
                color={index === forms.length - 1 ? 'textPrimary' : 'textMuted'}
                style={styles.form}
              >
                {form}
              </AppText>
            </View>
          ))}
        </View>
        <AppText variant="secondary" color="textMuted">
          <AppText variant="secondary">{isolateText(word.correctWord)}</AppText>
          {` · ${versionCount}`}
        </AppText>
      </View>
      <Icon name="chevronRight" size={20} color="inactiveColor" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  texts: { flex: 1 },
  forms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny, maxWidth: '100%' },
  form: { flexShrink: 1 },
});
