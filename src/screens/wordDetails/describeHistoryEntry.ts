import type { IconName } from '@/components/Icon';
import type { DateFormatter } from '@/domain/dateFormatter';
import { formatPrecisePosition } from '@/domain/formatting';
import { calendarDateSchema } from '@/domain/inputSchemas';
import type { HistoryEntry } from '@/domain/views';

export interface HistoryDescription {
  icon: IconName;
  title: string;
  oldText: string | null;
  newText: string | null;
}

const FIELD_NAMES = new Map([
  ['correctWord', 'the real word'],
  ['meaning', 'meaning'],
  ['childForm', 'how they say it'],
  ['heardOn', 'date'],
]);

const TRIM_RANGE = /^(\d+)-(\d+)$/;

/** A synced or imported value can be any text, and is shown as it is when it does not parse. */
function formatValue(
  field: string | null,
  value: string | null,
  formatter: DateFormatter,
): string | null {
  if (value === null) return null;
  if (field === 'heardOn' && calendarDateSchema.safeParse(value).success) {
    return formatter.formatFullDate(value);
  }
  const trimRange = field === 'trim' ? TRIM_RANGE.exec(value) : null;
  if (!trimRange) return value;
  return trimRange
    .slice(1)
    .map((positionMs) => formatPrecisePosition(Number(positionMs)))
    .join(' – ');
}

function getMediaVerb({ oldMediaId, newMediaId }: HistoryEntry, replacementVerb: string): string {
  if (newMediaId === null) return 'removed';
  return oldMediaId === null ? 'added' : replacementVerb;
}

function getHeading(entry: HistoryEntry): Pick<HistoryDescription, 'icon' | 'title'> {
  switch (entry.type) {
    case 'created':
      return { icon: 'add', title: 'Created' };
    case 'versionAdded':
      return { icon: 'microphone', title: 'Version added' };
    case 'recordingReplaced':
      return { icon: 'waveform', title: `Recording ${getMediaVerb(entry, 'replaced')}` };
    case 'photoChanged':
      return { icon: 'photo', title: `Photo ${getMediaVerb(entry, 'changed')}` };
    case 'edited': {
      if (entry.field === 'trim') return { icon: 'trim', title: 'Recording trimmed' };
      const fieldName = FIELD_NAMES.get(entry.field ?? '');
      return { icon: 'edit', title: fieldName ? `Edited: ${fieldName}` : 'Edited' };
    }
  }
}

export function describeHistoryEntry(
  entry: HistoryEntry,
  formatter: DateFormatter,
): HistoryDescription {
  return {
    ...getHeading(entry),
    oldText: formatValue(entry.field, entry.oldValue, formatter),
    newText: formatValue(entry.field, entry.newValue, formatter),
  };
}

export function getAuthorLabel({ isOwn, authorName }: HistoryEntry): string {
  return isOwn ? 'You' : authorName || 'A family member';
}
