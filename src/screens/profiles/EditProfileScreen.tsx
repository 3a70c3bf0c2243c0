import { useState, type ReactNode } from 'react';

import { QueryState } from '@/components/QueryState';
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice';
import { FormSheet } from '@/components/sheets/FormSheet';
import { useProfileDeletion } from '@/components/useProfileDeletion';
import type { ProfileInput } from '@/domain/inputSchemas';
import { pickChangedFields } from '@/domain/pickChangedFields';
import type { ProfileSummary } from '@/domain/views';
import { useUpdateProfile } from '@/hooks/useProfileMutations';
import { useProfile } from '@/hooks/useProfiles';

import { ProfileForm } from './ProfileForm';

const TITLE = 'Edit profile';

export function EditProfileScreen({ profileId }: { profileId: string }): ReactNode {
  const profileQuery = useProfile(profileId);
  const { mutateAsync: updateProfile } = useUpdateProfile(profileId);
  const confirmDeletion = useProfileDeletion();

  // Changes are measured from the profile as it was opened, so a save keeps other phones' edits.
  const [openedProfile, setOpenedProfile] = useState<ProfileSummary>();
  if (!openedProfile && profileQuery.data) setOpenedProfile(profileQuery.data);

  const renderFrame = (content: ReactNode): ReactNode => (
    <FormSheet title={TITLE}>{content}</FormSheet>
  );
  if (!openedProfile) {
    return (
      <QueryState query={profileQuery} renderFrame={renderFrame}>
        {() => null}
      </QueryState>
    );
  }
  if (openedProfile.isReadOnly) return renderFrame(<ReadOnlyNotice />);

  const { name, birthDate, color, avatarMediaId, role } = openedProfile;
  const initialValues: ProfileInput = { name, birthDate, color, avatarMediaId };
  return (
    <ProfileForm
      title={TITLE}
      initialValues={initialValues}
      onSave={async (values) => {
        await updateProfile(pickChangedFields(initialValues, values));
        return true;
      }}
      onDelete={
        role === 'owner'
          ? (onDeleted) => void confirmDeletion(profileQuery.data ?? openedProfile, onDeleted)
          : undefined
      }
    />
  );
}
