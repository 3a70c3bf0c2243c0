import { getMediaPath } from '@/domain/media';
import type { Journal } from '@/storage/Journal';
import { getWordDetails, listWords } from '@/storage/wordQueries';

import { enterText, pressButton, pressControl } from './screenTests';

export async function openHistoryTab() {
  await pressControl('tab', 'History');
}

export async function enterWord(childForm: string, correctWord: string) {
  await enterText('How Mila says it', childForm);
  await enterText('The real word', correctWord);
}

export async function selectHeardOn(date: string) {
  await pressButton(/^Heard on/);
  await enterText('Date picker', date);
}

export async function listStoredWords(journal: Journal, profileId: string) {
  const { words } = await listWords(journal, { profileId, sort: 'alphabetical' });
  return Promise.all(words.map(async ({ id }) => (await getWordDetails(journal, id))!));
}

/** Returns the text that the photo stand-ins write as a photo's bytes. */
export async function readStoredPhoto(journal: Journal, mediaId: string | null | undefined) {
  if (!mediaId) return null;
  const bytes = await journal.documents.readBytes(getMediaPath({ mediaId, kind: 'photo' }));
  return Buffer.from(bytes).toString();
}
