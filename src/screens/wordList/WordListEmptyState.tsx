import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { isolateText } from '@/domain/formatting';
import type { ProfileSummary } from '@/domain/views';

export function WordListEmptyState({ profile }: { profile: ProfileSummary }): ReactNode {
  if (profile.wordCount > 0) {
    return (
      <EmptyState
        icon="search"
        title="No words found"
        message="Try how they say it, the real word, or part of your note."
      />
    );
  }
  if (profile.isReadOnly) {
    return <EmptyState title="Nothing to hear" message="This copy has no words in it." />;
  }
  return (
    <EmptyState
      title="Catch the first word"
      message={`Tap the red button when ${isolateText(profile.name)} says something you want to keep. You can name it afterwards.`}
    />
  );
}
