import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditProfileScreen } from '@/screens/profiles/EditProfileScreen';

export default function EditProfileRoute(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  return <EditProfileScreen key={profileId} profileId={profileId} />;
}
