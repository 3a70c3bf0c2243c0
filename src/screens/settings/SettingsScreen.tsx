import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { formatByteCount, formatNumber } from '@/domain/formatting';
import { useServices } from '@/hooks/useApplication';
import { useDeletedItems } from '@/hooks/useDeletedItems';
import { usePreference } from '@/hooks/usePreferences';
import { useUsedByteCount } from '@/hooks/useUsedByteCount';

import { APPEARANCE_LABELS } from './AppearanceScreen';
import { FamilyGroup } from './FamilyGroup';
import { ReminderGroup } from './ReminderGroup';

export function SettingsScreen(): ReactNode {
  const { device } = useServices();
  const authorName = usePreference('authorName');
  const appearance = usePreference('appearance');
  const usedByteCount = useUsedByteCount();
  const deletedItemCount = useDeletedItems().data?.length;

  return (
    <Screen title="Settings">
      <ListGroup hasIcons>
        <ListRow
          icon="person"
          label="Your name"
          value={authorName || 'Not set'}
          onPress={() => router.navigate('/settings/name')}
        />
        <ListRow
          icon="appearance"
          label="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          onPress={() => router.navigate('/settings/appearance')}
        />
      </ListGroup>
      <ReminderGroup />
      <FamilyGroup />
      <ListGroup title="Your journal" hasIcons>
        <ListRow
          icon="archive"
          label="Export and import"
          onPress={() => router.navigate('/settings/export')}
        />
        <ListRow
          icon="trash"
          label="Recently deleted"
          value={deletedItemCount ? formatNumber(deletedItemCount) : undefined}
          onPress={() => router.navigate('/settings/recently-deleted')}
        />
        <ListRow icon="lock" label="Privacy" onPress={() => router.navigate('/settings/privacy')} />
        <ListRow
          icon="storage"
          label="Storage used"
          value={usedByteCount === undefined ? undefined : formatByteCount(usedByteCount)}
        />
      </ListGroup>
      <AppText variant="caption" color="textMuted" isCentered>
        Lellow {device.getAppVersion()}
      </AppText>
    </Screen>
  );
}
