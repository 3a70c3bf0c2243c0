import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PlayButton } from '@/components/audio/PlayButton';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { PhotoThumbnail } from '@/components/photos/PhotoThumbnail';
import { QueryState } from '@/components/QueryState';
import { joinDetails } from '@/domain/formatting';
import type { ProfileColor } from '@/domain/types';
import type { HistoryEntry } from '@/domain/views';
import { useDateFormatter } from '@/hooks/useToday';
import { useWordHistory } from '@/hooks/useWordDetails';
import { spacing } from '@/theme';

import { describeHistoryEntry, getAuthorLabel } from './describeHistoryEntry';

const THUMBNAIL_SIZE = 56;

interface RowProps {
  entry: HistoryEntry;
  color: ProfileColor;
}

/** The files before and after the event, where it has them. */
function MediaChange({ entry, color }: RowProps): ReactNode {
  const sides = [
    { name: 'Earlier', mediaId: entry.oldMediaId },
    { name: 'New', mediaId: entry.newMediaId },
  ];
  return (
    <View style={styles.media}>
      {sides.map(
        ({ name, mediaId }) =>
          mediaId && (
            <View key={name} style={styles.side}>
              {entry.type === 'photoChanged' ? (
                <PhotoThumbnail mediaId={mediaId} label={`${name} photo`} size={THUMBNAIL_SIZE} />
              ) : (
                <PlayButton
                  item={{ id: `${entry.id}-${name}`, audio: { mediaId } }}
                  color={color}
                  label={`${name.toLowerCase()} recording`}
                />
              )}
              <AppText aria-hidden variant="secondary" color="textMuted">
                {name}
              </AppText>
            </View>
          ),
      )}
    </View>
  );
}

function HistoryRow({ entry, color }: RowProps): ReactNode {
  const formatter = useDateFormatter();
  const { icon, title, oldText, newText } = describeHistoryEntry(entry, formatter);
  return (
    <View style={styles.row}>
      <Icon name={icon} size={22} color="textMuted" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {oldText && (
          // A screen reader does not announce the strike-through.
          <View accessible role="group" aria-label={`Before: ${oldText}`}>
            <AppText variant="secondary" color="textMuted" style={styles.oldText}>
              {oldText}
            </AppText>
          </View>
        )}
        {newText && <AppText variant="secondary">{newText}</AppText>}
        {(entry.oldMediaId ?? entry.newMediaId) && <MediaChange entry={entry} color={color} />}
        <AppText variant="caption" color="textMuted">
          {joinDetails(getAuthorLabel(entry), formatter.formatTimestamp(entry.at))}
        </AppText>
      </View>
    </View>
  );
}

export function HistoryList({ wordId, color }: { wordId: string; color: ProfileColor }): ReactNode {
  return (
    <QueryState query={useWordHistory(wordId)}>
      {(entries) => (
        <View role="list" style={styles.list}>
          {entries.map((entry, index) => (
            <View key={entry.id} role="listitem">
              {index > 0 && <Divider />}
              <HistoryRow entry={entry} color={color} />
            </View>
          ))}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.tiny },
  row: { flexDirection: 'row', gap: spacing.medium, paddingVertical: spacing.medium },
  texts: { flex: 1, gap: 2 },
  oldText: { textDecorationLine: 'line-through' },
  media: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.large,
    paddingVertical: spacing.tiny,
  },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
