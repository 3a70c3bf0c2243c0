import { createDateFormatter } from '@/domain/dateFormatter';
import type { HistoryEntry } from '@/domain/views';

import { describeHistoryEntry, getAuthorLabel } from './describeHistoryEntry';

const formatter = createDateFormatter({ locale: 'en-GB', today: '2027-01-11' });
const EMPTY_FIELDS = {
  field: null,
  oldValue: null,
  newValue: null,
  oldMediaId: null,
  newMediaId: null,
};
const describeFields = (fields: Partial<HistoryEntry>) =>
  describeHistoryEntry({ ...EMPTY_FIELDS, type: 'edited', ...fields } as HistoryEntry, formatter);

test.each([
  ['heardOn', '2026-03-02', '2 Mar 2026'],
  ['trim', '400-2950', '0:00.4 – 0:02.9'],
  ['meaning', '2026-03-02', '2026-03-02'],
  ['heardOn', 'not a date', 'not a date'],
  ['trim', 'not a range', 'not a range'],
])('the %s value "%s" reads as "%s"', (field, newValue, expectedText) => {
  expect(describeFields({ field, newValue }).newText).toBe(expectedText);
});

test.each([
  [{ type: 'recordingReplaced', oldMediaId: 'a', newMediaId: 'b' }, 'Recording replaced'],
  [{ type: 'recordingReplaced', newMediaId: 'b' }, 'Recording added'],
  [{ type: 'photoChanged', oldMediaId: 'a', newMediaId: 'b' }, 'Photo changed'],
  [{ type: 'photoChanged', oldMediaId: 'a' }, 'Photo removed'],
  [{ field: 'trim' }, 'Recording trimmed'],
  [{ field: 'constructor' }, 'Edited'],
] as const)('the event %j is titled "%s"', (fields, expectedTitle) => {
  expect(describeFields(fields).title).toBe(expectedTitle);
});

test('an author who entered no name is a family member', () => {
  expect(getAuthorLabel({ isOwn: false, authorName: '' } as HistoryEntry)).toBe('A family member');
});
