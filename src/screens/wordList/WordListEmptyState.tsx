import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { isAwaitingFirstPull, isolateText } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';

interface Props {
  profile: ProfileSummary;
  isSearching: boolean;
}

export function WordListEmptyState({ profile, isSearching }: Props): ReactNode {
  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        title="No words found"
        message="Try how they say it, the real word, or part of your note."
      />
    );
  }
  // The count has arrived before the rows.
  if (profile.wordCount > 0) return null;
  if (profile.isReadOnly) {
    return <EmptyState title="Nothing to hear" message="This copy has no words in it." />;
  }
  if (isAwaitingFirstPull(profile)) {
    return (
      <EmptyState
        icon="cloudDownload"
        title="Words are on their way"
        message="They appear here as they arrive. If nothing comes, check Sync in Settings."
      />
    );
  }
  return (
    <EmptyState
      title="Catch the first word"
      message={`Tap the red button when ${isolateText(profile.name)} says something you want to keep. You can name it afterwards.`}
    >
      <Button
        label="Import a list"
        variant="plain"
        onPress={() => router.navigate(`/profiles/${profile.id}/import-list`)}
      />
    </EmptyState>
  );
}
