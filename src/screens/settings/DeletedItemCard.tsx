import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/audio/PlayButton';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { DAY_MS, parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { formatCount, joinDetails } from '@/domain/formatting';
import { DELETED_RETENTION_DAYS } from '@/domain/limits';
import type { CalendarDate } from '@/domain/types';
import type { DeletedItem, ProfileSummary } from '@/domain/views';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

interface Props {
  item: DeletedItem;
  profile: ProfileSummary;
  onRestore: (item: DeletedItem) => void;
  onPurge: (item: DeletedItem) => void;
}

function formatTimeLeft({ deletedAt }: DeletedItem, today: CalendarDate): string {
  const purgeDate = toCalendarDate(deletedAt + DELETED_RETENTION_DAYS * DAY_MS);
  const dayCount = parseCalendarDate(purgeDate).diff(parseCalendarDate(today), 'day');
  return dayCount > 0 ? `${formatCount(dayCount, 'day')} left` : 'Last day';
}

export function DeletedItemCard({ item, profile, onRestore, onPurge }: Props): ReactNode {
  const { id, entity, childForm, correctWord, audio } = item;
  const timeLeft = formatTimeLeft(item, useToday());
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="childSmall">{childForm}</AppText>
          <AppText variant="secondary">
            {entity === 'word' ? correctWord : `A version of ${correctWord}`}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(profile.name, timeLeft)}
          </AppText>
        </View>
        {audio && (
          <PlayButton
            item={{ id: `deleted-${id}`, audio }}
            color={profile.color}
            label={childForm}
          />
        )}
      </View>
      {!profile.isReadOnly && (
        <View style={styles.footer}>
          <Divider />
          <View style={styles.actions}>
            <Button
              label="Restore"
              accessibilityLabel={`Restore ${childForm}`}
              icon="restore"
              variant="plain"
              size="small"
              onPress={() => onRestore(item)}
            />
            {profile.role === 'owner' && (
              <Button
                label="Delete now"
                accessibilityLabel={`Delete now, ${childForm}`}
                variant="plainDestructive"
                size="small"
                onPress={() => onPurge(item)}
              />
            )}
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.medium, marginHorizontal: spacing.large, marginTop: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
  footer: { marginBottom: -spacing.large },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.tiny,
  },
});
