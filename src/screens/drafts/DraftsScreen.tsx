import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { GoBackButton } from '@/components/GoBackButton';
import { ListScreen } from '@/components/ListScreen';
import { QueryState } from '@/components/QueryState';
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice';
import { Screen } from '@/components/Screen';
import { formatCount, joinDetails } from '@/domain/formatting';
import type { Draft } from '@/domain/types';
import type { ProfileSummary } from '@/domain/views';
import { useDrafts } from '@/hooks/useDrafts';
import { useProfile } from '@/hooks/useProfiles';

import { DraftCard } from './DraftCard';

const TITLE = 'Recordings to name';

const renderFrame = (state: ReactNode): ReactNode => <Screen title={TITLE}>{state}</Screen>;

function DraftList({ profile, drafts }: { profile: ProfileSummary; drafts: Draft[] }): ReactNode {
  if (drafts.length === 0) {
    return renderFrame(
      <EmptyState
        icon="check"
        title="Nothing left to name"
        message="Anything you record in a hurry waits here until you add the word."
      >
        <GoBackButton label="Back to the words" />
      </EmptyState>,
    );
  }
  return (
    <ListScreen
      title={TITLE}
      subtitle={joinDetails(profile.name, formatCount(drafts.length, 'recording'))}
      header={profile.isReadOnly && <ReadOnlyNotice profileId={profile.id} />}
      list={{
        data: drafts,
        keyExtractor: (draft) => draft.id,
        renderItem: ({ item }) => <DraftCard draft={item} profile={profile} />,
      }}
    />
  );
}

export function DraftsScreen({ profileId }: { profileId: string }): ReactNode {
  const profileQuery = useProfile(profileId);
  const draftsQuery = useDrafts(profileId);
  return (
    <QueryState query={profileQuery} renderFrame={renderFrame}>
      {(profile) => (
        <QueryState query={draftsQuery} renderFrame={renderFrame}>
          {(drafts) => <DraftList profile={profile} drafts={drafts} />}
        </QueryState>
      )}
    </QueryState>
  );
}
