import type { HistoryEvent, Timestamp } from './types';

export const EDITABLE_WORD_FIELDS = ['correctWord', 'meaning', 'photoMediaId'] as const;
export const EDITABLE_VERSION_FIELDS = ['childForm', 'heardOn', 'audio'] as const;

/** Returns when a field of a word or version was last edited, or undefined if it never was. */
export type EditTimeLookup = (recordId: string, field: string) => Timestamp | undefined;

function getEditedField({ type, field }: HistoryEvent): string | null {
  if (type === 'photoChanged') return 'photoMediaId';
  return type === 'recordingReplaced' || field === 'trim' ? 'audio' : field;
}

/** A record has one `updatedAt`, so only its history has a timestamp for each field. */
export function createEditTimeLookup(historyEvents: HistoryEvent[]): EditTimeLookup {
  const editTimes = new Map<string, Timestamp>();
  for (const event of historyEvents) {
    const key = `${event.versionId ?? event.wordId}.${getEditedField(event)}`;
    editTimes.set(key, Math.max(event.at, editTimes.get(key) ?? 0));
  }
  return (recordId, field) => editTimes.get(`${recordId}.${field}`);
}
