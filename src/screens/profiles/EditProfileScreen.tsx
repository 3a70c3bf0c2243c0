import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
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
  if (openedProfile.role !== 'owner') {
    return renderFrame(
      <Notice
        icon="lock"
        message="Only the person who started this journal can change the profile."
      />,
    );
  }

  const { name, birthDate, color, avatarMediaId } = openedProfile;
  const initialValues: ProfileInput = { name, birthDate, color, avatarMediaId };
  return (
    <ProfileForm
      title={TITLE}
      initialValues={initialValues}
      onSave={async (values) => {
        await updateProfile(pickChangedFields(initialValues, values));
        return true;
      }}
      onDelete={(onDeleted) => void confirmDeletion(profileQuery.data ?? openedProfile, onDeleted)}
    />
  );
}
