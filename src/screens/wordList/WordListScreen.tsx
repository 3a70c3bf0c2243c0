import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListScreen } from '@/components/ListScreen';
import { QueryState } from '@/components/QueryState';
import { RemovableCopyNotice } from '@/components/RemovableCopyNotice';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { formatProfileDetails } from '@/domain/formatting';
import type { WordSummary } from '@/domain/views';
import { usePlayback } from '@/hooks/usePlayback';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import { useProfile } from '@/hooks/useProfiles';
import { useToday } from '@/hooks/useToday';
import { useWordList } from '@/hooks/useWordList';

import { MemoryBanner } from '../memories/MemoryBanner';
import { ActiveRowScroller } from './ActiveRowScroller';
import { DraftsBanner } from './DraftsBanner';
import { WordListEmptyState } from './WordListEmptyState';
import { MoreButton, SortButton } from './WordListMenus';
import { WordListToolbar } from './WordListToolbar';
import { WordRow } from './WordRow';

/** Makes the next launch open this profile, once it is known to exist. */
function useSaveLastProfile(profileId: string | undefined): void {
  const isSaved = usePreference('lastProfileId') === profileId;
  const { mutate: updatePreferences } = useUpdatePreferences();
  useFocusEffect(
    useCallback(() => {
      if (profileId && !isSaved) updatePreferences({ lastProfileId: profileId });
    }, [profileId, isSaved, updatePreferences]),
  );
}

export function WordListScreen({ profileId }: { profileId: string }): ReactNode {
  const today = useToday();
  const playback = usePlayback();
  const sort = usePreference('wordSort');
  const [search, setSearch] = useState('');
  const filter = { profileId, sort, search };
  const profileQuery = useProfile(profileId);
  const wordList = useWordList(filter);
  const listRef = useRef<FlashListRef<WordSummary>>(null);
  useSaveLastProfile(profileQuery.data?.id);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [sort]);
  // The playing row may not be among the new results.
  useEffect(() => playback.stop(), [playback, sort, search]);

  return (
    <QueryState
      query={profileQuery}
      notFoundTitle="This journal isn’t here any more"
      renderFrame={(state) => <Screen background="plain">{state}</Screen>}
    >
      {(profile) => (
        <ListScreen
          background="plain"
          title={profile.name}
          subtitle={formatProfileDetails(profile, today)}
          actions={
            <>
              {profile.wordCount > 0 && <SortButton />}
              <MoreButton profile={profile} />
            </>
          }
          header={
            <>
              {(profile.wordCount > 0 || search !== '') && (
                <SearchField label="Search words" value={search} onChangeText={setSearch} />
              )}
              {profile.isReadOnly && <RemovableCopyNotice profile={profile} />}
              {search === '' && <DraftsBanner profile={profile} />}
              {search === '' && <MemoryBanner profileId={profile.id} />}
              <ActiveRowScroller wordList={wordList} listRef={listRef} />
            </>
          }
          listRef={listRef}
          list={{
            data: wordList.data,
            keyExtractor: (word) => word.id,
            renderItem: ({ item }) => <WordRow word={item} color={profile.color} />,
            onEndReached: wordList.loadNextPage,
            onEndReachedThreshold: 1,
            ListFooterComponent:
              profile.wordCount > 0 ? <View style={styles.playerSpacer} /> : null,
            ListEmptyComponent: (
              <QueryState query={wordList}>
                {() => <WordListEmptyState profile={profile} isSearching={search !== ''} />}
              </QueryState>
            ),
          }}
          footer={<WordListToolbar profile={profile} filter={filter} onAdd={() => setSearch('')} />}
        />
      )}
    </QueryState>
  );
}

// Lets the last row scroll far enough to show its player, before that has been laid out.
const styles = StyleSheet.create({ playerSpacer: { height: 104 } });
