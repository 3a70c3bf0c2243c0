import { router, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useCloseRoute } from '@/components/navigation';
import { QueryState } from '@/components/QueryState';
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useActionSheet } from '@/components/sheets/useActionSheet';
import { useWordContext } from '@/hooks/useWordDetails';
import type { WordContext } from '@/storage/wordContext';

import { useDeleteWord } from '../wordForm/useDeleteWord';
import { HistoryList } from './HistoryList';
import { ShareRecordingButton } from './ShareRecordingButton';
import { VersionTimeline } from './VersionTimeline';
import { WordHero } from './WordHero';
import { IncomingRecordingNote, WordSyncNotice } from './WordSyncNotice';

const TABS = [
  { value: 'versions', label: 'Versions' },
  { value: 'history', label: 'History' },
] as const;

function WordMenuButton({ word }: Pick<WordContext, 'word'>): ReactNode {
  const showActions = useActionSheet();
  const requestDeletion = useDeleteWord(useCloseRoute());
  const openMenu = (): void =>
    showActions({
      title: word.correctWord,
      actions: [
        {
          label: 'Edit word',
          icon: 'edit',
          onPress: () => router.navigate(`/words/${word.id}/edit`),
        },
        {
          label: 'Delete word',
          icon: 'trash',
          isDestructive: true,
          onPress: () =>
            requestDeletion({
              wordId: word.id,
              profileId: word.profileId,
              title: 'Delete this word?',
            }),
        },
      ],
    });
  return <RoundButton icon="more" label="Edit or delete" onPress={openMenu} />;
}

function WordDetailsContent({ word, profile }: WordContext): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('versions');
  const canEdit = !profile.isReadOnly;
  return (
    <Screen
      background="plain"
      actions={
        <>
          <ShareRecordingButton word={word} />
          {canEdit && <WordMenuButton word={word} />}
        </>
      }
      footer={
        canEdit && (
          <Button
            label="New version"
            icon="microphone"
            onPress={() => router.navigate(`/words/${word.id}/versions/new`)}
          />
        )
      }
    >
      <WordHero word={word} profile={profile} />
      {word.currentVersion.audio && (
        <IncomingRecordingNote mediaId={word.currentVersion.audio.mediaId} />
      )}
      {!canEdit && <ReadOnlyNotice profileId={profile.id} />}
      {canEdit && (word.syncState === 'pending' || word.syncState === 'conflict') && (
        <WordSyncNotice word={word} onShowHistory={() => setTab('history')} />
      )}
      <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      {tab === 'versions' ? (
        <VersionTimeline word={word} profile={profile} />
      ) : (
        <HistoryList wordId={word.id} color={profile.color} />
      )}
    </Screen>
  );
}

export function WordDetailsScreen({ wordId }: { wordId: string }): ReactNode {
  const { data, isError, refetch } = useWordContext(wordId);
  // A word that was just deleted stays drawn while its screen slides away.
  const isFocused = useIsFocused();
  const [lastData, setLastData] = useState(data);
  if (data && data !== lastData) setLastData(data);
  return (
    <QueryState
      query={{ data: isFocused ? data : (data ?? lastData), isError, refetch }}
      notFoundTitle="This word isn’t here any more"
      renderFrame={(state) => <Screen background="plain">{state}</Screen>}
    >
      {(context) => <WordDetailsContent {...context} />}
    </QueryState>
  );
}
