import dayjs from 'dayjs';
import { Asset } from 'expo-asset';

import { toCalendarDate } from '@/domain/calendarDate';
import type { VersionInput } from '@/domain/inputSchemas';
import { getMediaPath } from '@/domain/media';
import type { MediaKind, Recording } from '@/domain/types';
import type { Journal } from '@/storage/Journal';
import { createProfile } from '@/storage/profiles';
import { addVersion } from '@/storage/versions';
import { createWord, updateWord } from '@/storage/words';

import recordings from './recordings.json';
import { SAMPLE_CHILDREN, type SampleVersion, type SampleWord } from './sampleChildren';

/** Profile ids by name, and word ids by correct word. */
export interface SampleFamilyIds {
  profileIds: Record<string, string>;
  wordIds: Record<string, string>;
}

/** Returns `journal` without its limits and with its clock stopped at `time`. */
function backdateJournal(journal: Journal, time: dayjs.Dayjs): Journal {
  return {
    ...journal,
    clock: { getTime: () => time.valueOf() },
    getEntitlements: () => ({ unlimitedWords: true, extraProfiles: true }),
  };
}

async function copyAsset(journal: Journal, assetPath: string, kind: MediaKind): Promise<string> {
  const assets = require.context('.', true, /\.(m4a|jpg)$/);
  const response = await fetch(Asset.fromModule(assets(assetPath)).uri);
  const mediaId = journal.cryptography.createId();
  const bytes = new Uint8Array(await response.arrayBuffer());
  await journal.documents.writeBytes(getMediaPath({ mediaId, kind }), bytes);
  return mediaId;
}

async function copyRecording(journal: Journal, childForm: string): Promise<Recording | null> {
  const recording = recordings.find((candidate) => candidate.childForm === childForm);
  if (!recording) return null;
  const { fileName, durationMs, levels } = recording;
  const mediaId = await copyAsset(journal, `./recordings/${fileName}`, 'audio');
  return { mediaId, durationMs, levels, trimStartMs: null, trimEndMs: null };
}

async function prepareVersion(
  journal: Journal,
  { childForm, yearsAgo = 0, daysAgo }: SampleVersion,
): Promise<{ pastJournal: Journal; input: VersionInput }> {
  const time = dayjs(journal.clock.getTime()).subtract(yearsAgo, 'year').subtract(daysAgo, 'day');
  const audio = await copyRecording(journal, childForm);
  return {
    pastJournal: backdateJournal(journal, time),
    input: { childForm, heardOn: toCalendarDate(time), audio },
  };
}

async function addSampleWord(
  journal: Journal,
  profileId: string,
  word: SampleWord,
): Promise<string> {
  const { correctWord, meaning = '', hasPhoto, versions } = word;
  const [firstVersion, ...laterVersions] = versions;
  const wordId = journal.cryptography.createId();

  const first = await prepareVersion(journal, firstVersion);
  const wordInput = { ...first.input, correctWord, meaning, photoMediaId: null };
  await createWord(first.pastJournal, { profileId, wordId }, wordInput);
  for (const version of laterVersions) {
    const { pastJournal, input } = await prepareVersion(journal, version);
    await addVersion(pastJournal, { wordId, versionId: journal.cryptography.createId() }, input);
  }
  if (hasPhoto) {
    const photoMediaId = await copyAsset(journal, `./${correctWord}.jpg`, 'photo');
    await updateWord(journal, wordId, { photoMediaId });
  }
  return wordId;
}

/** Adds two children with playable recordings. Like a restored archive, it ignores the limits. */
export async function loadSampleFamily(journal: Journal): Promise<SampleFamilyIds> {
  const ids: SampleFamilyIds = { profileIds: {}, wordIds: {} };
  for (const { name, color, ageMonths, words } of SAMPLE_CHILDREN) {
    const birthTime = dayjs(journal.clock.getTime())
      .subtract(ageMonths, 'month')
      .subtract(9, 'day');
    const profileId = journal.cryptography.createId();
    await createProfile(backdateJournal(journal, birthTime), profileId, {
      name,
      color,
      birthDate: toCalendarDate(birthTime),
      avatarMediaId: null,
    });
    ids.profileIds[name] = profileId;
    for (const word of words) {
      ids.wordIds[word.correctWord] = await addSampleWord(journal, profileId, word);
    }
  }
  return ids;
}
