import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { GoBackButton } from '@/components/GoBackButton';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { isolateText } from '@/domain/formatting';
import { useGrowth, type ProfileGrowth } from '@/hooks/useGrowth';

import { ChangedWordRow } from './ChangedWordRow';
import { FirstWordCard } from './FirstWordCard';
import { WordCountCard } from './WordCountCard';

function GrowthContent({ profile, points, firstWord, mostChangedWords }: ProfileGrowth): ReactNode {
  if (!firstWord) {
    return (
      <EmptyState
        icon="growth"
        title="It starts with one word"
        message={`Save a word, and watch ${isolateText(profile.name)}’s collection grow here month by month.`}
      >
        <GoBackButton label="Back to the words" />
      </EmptyState>
    );
  }
  const hasChart = (points.at(-1)?.totalWordCount ?? 0) > 1;
  return (
    <>
      {hasChart && <WordCountCard points={points} color={profile.color} />}
      <FirstWordCard profile={profile} word={firstWord} />
      {mostChangedWords.length > 0 && (
        <ListGroup title="Most changed">
          {mostChangedWords.map((word) => (
            <ChangedWordRow key={word.id} word={word} color={profile.color} />
          ))}
        </ListGroup>
      )}
      {!hasChart && (
        <Notice
          icon="growth"
          title="The chart begins with the next word"
          message="Each word that you save adds to it, month by month."
        />
      )}
      {hasChart && mostChangedWords.length === 0 && (
        <Notice
          icon="versions"
          title="Words change as they grow"
          message={`When ${isolateText(profile.name)} says a word in a new way, add a version. The words that change most will appear here.`}
        />
      )}
    </>
  );
}

export function GrowthScreen({ profileId }: { profileId: string }): ReactNode {
  const query = useGrowth(profileId);
  return (
    <Screen
      title="Growth"
      subtitle={
        query.data ? `The words you’ve kept for ${isolateText(query.data.profile.name)}` : undefined
      }
    >
      <QueryState query={query}>{(growth) => <GrowthContent {...growth} />}</QueryState>
    </Screen>
  );
}
