import { addDays, DAY_MS, parseCalendarDate, toCalendarDate } from '@/domain/calendarDate';
import { encodeLevels } from '@/domain/recording';
import type { HistoryEvent, Recording, Version, Word } from '@/domain/types';
import { buildHistoryEvent } from '@/storage/history';
import { getToday, type Journal } from '@/storage/Journal';
import { createProfile } from '@/storage/profiles';
import { storeRecords, type WordRecords } from '@/storage/records';
import { buildVersionRecords, buildWord } from '@/storage/wordChanges';

const SYLLABLES_BY_SCRIPT = [
  'ba na ta ke li mo pu sé gi do fla stru wen hip cro'.split(' '),
  'ма па ло ко ду ри се ня бу ти'.split(' '),
  'ま だ こ り ぬ パ ン 水 犬 花'.split(' '),
  'ما با دو ري سا كو لي نا'.split(' '),
];
const VERSIONS_PER_WORD = 3;
const JOURNAL_DAY_COUNT = 4 * 365;
const MAX_VERSION_INTERVAL_DAYS = 120;
const METERING_INTERVAL_MS = 50;

type GetRandomInteger = (limit: number) => number;

function createRandomIntegerSource(seed: number): GetRandomInteger {
  let state = seed;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function generateText(syllables: string[], getRandomInteger: GetRandomInteger): string {
  const length = 2 + getRandomInteger(4);
  return Array.from({ length }, () => syllables[getRandomInteger(syllables.length)]).join('');
}

function generateRecording(journal: Journal, getRandomInteger: GetRandomInteger): Recording {
  const durationMs = 1500 + getRandomInteger(2500);
  const length = Math.round(durationMs / METERING_INTERVAL_MS);
  // Two bursts of speech between silences, with noise on each level.
  const levels = Array.from({ length }, (_, index) => {
    const envelope = Math.max(0, -Math.cos((index / length) * 4 * Math.PI));
    return (envelope * (60 + getRandomInteger(40)) + getRandomInteger(6)) / 100;
  });
  const mediaId = journal.cryptography.createId();
  return { mediaId, durationMs, levels: encodeLevels(levels), trimStartMs: null, trimEndMs: null };
}

function generateWordRecords(
  journal: Journal,
  profileId: string,
  getRandomInteger: GetRandomInteger,
): { word: Word; versions: Version[]; historyEvents: HistoryEvent[] } {
  const syllables = SYLLABLES_BY_SCRIPT[getRandomInteger(SYLLABLES_BY_SCRIPT.length)] ?? [];
  const createText = (): string => generateText(syllables, getRandomInteger);
  const growthDayCount = VERSIONS_PER_WORD * MAX_VERSION_INTERVAL_DAYS;
  const daysAgo = growthDayCount + getRandomInteger(JOURNAL_DAY_COUNT - growthDayCount);
  const firstTime = parseCalendarDate(addDays(getToday(journal), -daysAgo)).valueOf();
  const word = buildWord({
    id: journal.cryptography.createId(),
    profileId,
    correctWord: createText(),
    meaning: `${createText()} ${createText()}`,
    photoMediaId: null,
    createdAt: firstTime + getRandomInteger(DAY_MS / 4),
  });

  let createdAt = word.createdAt;
  const versionRecords = Array.from({ length: VERSIONS_PER_WORD }, (_, index) => {
    if (index > 0) createdAt += getRandomInteger(MAX_VERSION_INTERVAL_DAYS * 86_400) * 1000;
    return buildVersionRecords(journal, word, {
      id: journal.cryptography.createId(),
      childForm: createText(),
      heardOn: toCalendarDate(createdAt),
      audio: generateRecording(journal, getRandomInteger),
      createdAt,
      type: index === 0 ? 'created' : 'versionAdded',
    });
  });
  const editEvents = (['correctWord', 'meaning'] as const).map((field) =>
    buildHistoryEvent(journal, word, {
      type: 'edited',
      at: word.createdAt + getRandomInteger(DAY_MS),
      field,
      oldValue: createText(),
      newValue: word[field],
    }),
  );
  return {
    word,
    versions: versionRecords.flatMap(({ versions }) => versions),
    historyEvents: [...versionRecords.flatMap(({ historyEvents }) => historyEvents), ...editEvents],
  };
}

export interface GeneratedJournal extends WordRecords {
  profileId: string;
}

/**
 * Adds a profile whose words each have 3 versions and 5 history events, in four scripts, over
 * four years. Every version names a recording, but no file is written.
 */
export async function generateJournal(
  journal: Journal,
  wordCount: number,
  seed = 1,
): Promise<GeneratedJournal> {
  const getRandomInteger = createRandomIntegerSource(seed);
  const profileId = journal.cryptography.createId();
  await createProfile(journal, profileId, {
    name: 'Mila',
    birthDate: addDays(getToday(journal), -JOURNAL_DAY_COUNT - 365),
    color: 'teal',
    avatarMediaId: null,
  });
  const generatedWords = Array.from({ length: wordCount }, () =>
    generateWordRecords(journal, profileId, getRandomInteger),
  );
  const records = {
    words: generatedWords.map(({ word }) => word),
    versions: generatedWords.flatMap(({ versions }) => versions),
    historyEvents: generatedWords.flatMap(({ historyEvents }) => historyEvents),
  };
  await journal.database.write((session) => storeRecords(session, records));
  return { profileId, ...records };
}
