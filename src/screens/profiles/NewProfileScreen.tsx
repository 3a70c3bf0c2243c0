import type { ReactNode } from 'react';

import { QueryState } from '@/components/QueryState';
import { FormSheet } from '@/components/sheets/FormSheet';
import { PROFILE_COLORS, type Profile, type ProfileColor } from '@/domain/types';
import { usePaywall } from '@/hooks/usePaywall';
import { useCreateProfile } from '@/hooks/useProfileMutations';
import { useProfiles } from '@/hooks/useProfiles';

import { ProfileForm } from './ProfileForm';

const TITLE = 'New child';

function findUnusedColor(profiles: Profile[]): ProfileColor {
  const isUnused = (color: ProfileColor): boolean =>
    profiles.every((profile) => profile.color !== color);
  return PROFILE_COLORS.find(isUnused) ?? PROFILE_COLORS[0];
}

export function NewProfileScreen(): ReactNode {
  const { mutateAsync: createProfile } = useCreateProfile();
  const { runWithinLimits } = usePaywall();
  return (
    <QueryState
      query={useProfiles()}
      renderFrame={(state) => <FormSheet title={TITLE}>{state}</FormSheet>}
    >
      {(profiles) => (
        <ProfileForm
          title={TITLE}
          initialValues={{
            name: '',
            birthDate: null,
            color: findUnusedColor(profiles),
            avatarMediaId: null,
          }}
          onSave={(values) => runWithinLimits(() => createProfile(values))}
        />
      )}
    </QueryState>
  );
}
