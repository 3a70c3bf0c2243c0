import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { QueryState } from '@/components/QueryState';
import { RoundButton } from '@/components/RoundButton';
import { Screen } from '@/components/Screen';
import { showErrorToast } from '@/components/toast';
import { useAddRoutes } from '@/hooks/useAddRoutes';
import { useProfiles } from '@/hooks/useProfiles';

import { SyncAttentionNotice } from '../sync/SyncAttentionNotice';
import { FirstLaunch } from './FirstLaunch';
import { ProfileListCard } from './ProfileListCard';

export function ProfileListScreen(): ReactNode {
  const profilesQuery = useProfiles();
  const { openNewProfile } = useAddRoutes();
  const addProfile = (): void => void openNewProfile().catch(showErrorToast);

  if (profilesQuery.data?.length === 0) return <FirstLaunch onCreate={addProfile} />;
  return (
    <QueryState query={profilesQuery} renderFrame={(state) => <Screen>{state}</Screen>}>
      {(profiles) => (
        <Screen
          title="Children"
          actions={<RoundButton icon="add" label="Add profile" onPress={addProfile} />}
        >
          <SyncAttentionNotice />
          {profiles.map((profile) => (
            <ProfileListCard key={profile.id} profile={profile} />
          ))}
          <Button
            label="Join a family journal"
            variant="plain"
            onPress={() => router.navigate('/join')}
          />
        </Screen>
      )}
    </QueryState>
  );
}
