import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/Avatar';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { formatCount, isolateText, joinDetails } from '@/domain/formatting';
import { useFamilies, type Family } from '@/hooks/useSharing';
import { sizes } from '@/theme';

import { listOtherMemberNames } from './memberNames';

function describeFamily({ profile, members }: Family): string {
  if (profile.isReadOnly) return 'Read-only copy';
  const names = listOtherMemberNames(members).map(isolateText).join(', ');
  const inviteCount = members.filter(({ status }) => status === 'invited').length;
  const details = joinDetails(
    names && `With ${names}`,
    inviteCount > 0 && formatCount(inviteCount, 'invite'),
  );
  return details || (profile.role === 'owner' ? 'Only you' : 'Shared with you');
}

/** Every profile with the people who share it. */
export function FamilyScreen(): ReactNode {
  return (
    <Screen title="Shared members" subtitle="Who can hear and add to each journal.">
      <QueryState query={useFamilies()}>
        {(families) => (
          <>
            {families.length > 0 && (
              <ListGroup>
                {families.map((family) => (
                  <ListRow
                    key={family.profile.id}
                    leading={<Avatar profile={family.profile} size={sizes.rowAvatar} />}
                    label={family.profile.name}
                    description={describeFamily(family)}
                    onPress={() => router.navigate(`/profiles/${family.profile.id}/members`)}
                  />
                ))}
              </ListGroup>
            )}
            <ListGroup footer="Joining is free. You need an invite from the person who keeps the journal.">
              <ListRow
                icon="link"
                label="Join a family journal"
                onPress={() => router.navigate('/join')}
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
