import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { CompactPlayer } from '@/components/audio/CompactPlayer';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { QueryState } from '@/components/QueryState';
import { SearchField } from '@/components/SearchField';
import { FormSheet } from '@/components/sheets/FormSheet';
import { Touchable } from '@/components/Touchable';
import type { Draft } from '@/domain/types';
import type { WordSummary } from '@/domain/views';
import { useDraft } from '@/hooks/useDrafts';
import { useProfile } from '@/hooks/useProfiles';
import { useWordList } from '@/hooks/useWordList';
import { createStyles, radii, spacing } from '@/theme';

import { getNewWordRoute } from './draftRoutes';

function WordChoice({ word, draftId }: { word: WordSummary; draftId: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${word.childForm}, ${word.correctWord}`}
      onPress={() => router.replace(`/words/${word.id}/versions/new?draftId=${draftId}`)}
      style={styles.row}
    >
      <View style={styles.rowTexts}>
        <AppText variant="childSmall" numberOfLines={2}>
          {word.childForm}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {word.correctWord}
        </AppText>
      </View>
      <Icon name="chevronRight" size={20} color="inactiveColor" />
    </Touchable>
  );
}

const RowDivider = (): ReactNode => <Divider inset={spacing.large} />;

function WordChooser({ draft, profileId }: { draft: Draft; profileId: string }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.large;
  const color = useProfile(profileId).data?.color;
  const [search, setSearch] = useState('');
  const wordList = useWordList({ profileId, sort: 'alphabetical', search });
  return (
    <>
      {color && (
        <Card style={styles.player}>
          <CompactPlayer item={draft} color={color} label="the recording" />
        </Card>
      )}
      <View style={styles.panel}>
        <View style={styles.search}>
          <SearchField label="Find the word" value={search} onChangeText={setSearch} />
        </View>
        <QueryState query={wordList}>
          {(words) => (
            <FlashList
              data={words}
              keyExtractor={(word) => word.id}
              renderItem={({ item }) => <WordChoice word={item} draftId={draft.id} />}
              ItemSeparatorComponent={RowDivider}
              onEndReached={wordList.loadNextPage}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              maintainVisibleContentPosition={{ disabled: true }}
              contentContainerStyle={{ paddingBottom }}
              ListEmptyComponent={
                <EmptyState
                  icon="search"
                  title="No word matches"
                  message="Try another spelling, or save the recording as a new word."
                >
                  <Button label="New word" onPress={() => router.replace(getNewWordRoute(draft))} />
                </EmptyState>
              }
            />
          )}
        </QueryState>
      </View>
    </>
  );
}

/** Picks the word of which a draft becomes a new version. */
export function ChooseWordScreen(props: { profileId: string; draftId: string }): ReactNode {
  return (
    <FormSheet title="Which word is it?" isScrollable={false}>
      <QueryState query={useDraft(props.draftId)}>
        {(draft) => <WordChooser draft={draft} profileId={props.profileId} />}
      </QueryState>
    </FormSheet>
  );
}

const useStyles = createStyles((colors) => ({
  player: {
    marginHorizontal: spacing.large,
    marginBottom: spacing.medium,
    paddingVertical: spacing.medium,
  },
  panel: {
    flex: 1,
    marginHorizontal: spacing.large,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.cardBackground,
  },
  search: { padding: spacing.medium, paddingBottom: spacing.tiny },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
  },
  rowTexts: { flex: 1 },
}));
