import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CompactPlayer } from '@/components/audio/CompactPlayer';
import { useTrimSheet } from '@/components/audio/useTrimSheet';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { showErrorToast } from '@/components/toast';
import type { Draft } from '@/domain/types';
import type { ProfileSummary } from '@/domain/views';
import { useUpdateDraft } from '@/hooks/useDrafts';
import { useDateFormatter } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { getChooseWordRoute, getNewWordRoute } from './draftRoutes';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface Props {
  draft: Draft;
  profile: ProfileSummary;
}

export function DraftCard({ draft, profile }: Props): ReactNode {
  const showTrimSheet = useTrimSheet();
  const updateDraft = useUpdateDraft();
  const confirmDiscard = useDiscardConfirmation();
  const recordedAtText = useDateFormatter().formatTimestamp(draft.createdAt);
  const label = `the recording from ${recordedAtText}`;

  async function trimDraft(): Promise<void> {
    const trimmedAudio = await showTrimSheet(draft.audio, profile.color);
    if (trimmedAudio) updateDraft.mutate(trimmedAudio, { onError: showErrorToast });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {recordedAtText}
        </AppText>
        <IconButton icon="trim" label={`Trim ${label}`} onPress={() => void trimDraft()} />
        <IconButton
          icon="trash"
          label={`Discard ${label}`}
          onPress={() => void confirmDiscard(draft)}
        />
      </View>
      <CompactPlayer item={draft} color={profile.color} label={label} />
      {!profile.isReadOnly && (
        <View style={styles.actions}>
          <Button
            label="New word"
            icon="add"
            size="small"
            onPress={() => router.navigate(getNewWordRoute(draft))}
            style={styles.action}
          />
          {profile.wordCount > 0 && (
            <Button
              label="Add to a word"
              icon="versions"
              variant="secondary"
              size="small"
              onPress={() => router.navigate(getChooseWordRoute(draft))}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: spacing.large,
    marginTop: spacing.medium,
    paddingTop: spacing.small,
    paddingBottom: spacing.medium,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.small },
  title: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.small,
    marginTop: spacing.medium,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
