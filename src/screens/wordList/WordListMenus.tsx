import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { RoundButton } from '@/components/RoundButton';
import { useActionSheet } from '@/components/sheets/useActionSheet';
import { showErrorToast } from '@/components/toast';
import { useProfileDeletion } from '@/components/useProfileDeletion';
import { WORD_SORTS, type ProfileSummary, type WordSort } from '@/domain/views';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';

const SORT_OPTIONS: Record<WordSort, { label: string; icon: IconName }> = {
  newest: { label: 'Newest', icon: 'calendar' },
  alphabetical: { label: 'A–Z', icon: 'sortAlphabetical' },
  versionCount: { label: 'Most versions', icon: 'versions' },
};

export function SortButton(): ReactNode {
  const showActionSheet = useActionSheet();
  const selectedSort = usePreference('wordSort');
  const { mutate: updatePreferences } = useUpdatePreferences();
  const showSorts = (): void =>
    showActionSheet({
      title: 'Sort words by',
      actions: WORD_SORTS.map((wordSort) => ({
        ...SORT_OPTIONS[wordSort],
        isSelected: wordSort === selectedSort,
        onPress: () => updatePreferences({ wordSort }, { onError: showErrorToast }),
      })),
    });
  return <RoundButton icon="sort" label="Sort" onPress={showSorts} />;
}

export function MoreButton({ profile }: { profile: ProfileSummary }): ReactNode {
  const showActionSheet = useActionSheet();
  const confirmDeletion = useProfileDeletion();
  const showActions = (): void =>
    showActionSheet({
      title: profile.name,
      actions: [
        !profile.isReadOnly && {
          label:
            profile.role === 'owner' && !profile.isShared ? 'Share with family' : 'Shared members',
          icon: 'people',
          onPress: () => router.navigate(`/profiles/${profile.id}/members`),
        },
        {
          label: 'Growth',
          icon: 'growth',
          onPress: () => router.navigate(`/profiles/${profile.id}/growth`),
        },
        !profile.isReadOnly && {
          label: 'Import a list',
          icon: 'import',
          onPress: () => router.navigate(`/profiles/${profile.id}/import-list`),
        },
        profile.role === 'owner' && {
          label: 'Edit profile',
          icon: 'edit',
          onPress: () => router.navigate(`/profiles/${profile.id}/edit`),
        },
        profile.wordCount > 0 && {
          label: 'Print a dictionary',
          icon: 'book',
          onPress: () => router.navigate(`/profiles/${profile.id}/dictionary`),
        },
        {
          label: 'Export an archive',
          icon: 'archive',
          onPress: () => router.navigate(`/profiles/${profile.id}/archive`),
        },
        profile.isReadOnly && {
          label: 'Remove this copy',
          icon: 'trash',
          isDestructive: true,
          onPress: () => confirmDeletion(profile),
        },
      ],
    });
  return <RoundButton icon="more" label="More" onPress={showActions} />;
}
