import type { ProfileInput, VersionInput, WordWithVersionInput } from '@/domain/inputSchemas';
import { getMediaPath } from '@/domain/media';
import type { MediaKind, Recording } from '@/domain/types';
import type { StorageServices } from '@/services/Services';
import { openJournal, type Journal, type LimitEntitlements } from '@/storage/Journal';
import { createProfile } from '@/storage/profiles';
import { addVersion } from '@/storage/versions';
import { createWord } from '@/storage/words';

import { createTestStorageServices } from './storageServices';

export const FREE_TIER: LimitEntitlements = { unlimitedWords: false, extraProfiles: false };
export const NO_LIMITS: LimitEntitlements = { unlimitedWords: true, extraProfiles: true };

export function openTestJournal(
  services: StorageServices = createTestStorageServices(),
  entitlements = NO_LIMITS,
): Promise<Journal> {
  return openJournal(services, () => entitlements);
}

export async function addTestProfile(journal: Journal, input: Partial<ProfileInput> = {}) {
  const profileId = journal.cryptography.createId();
  await createProfile(journal, profileId, {
    name: 'Mila',
    birthDate: null,
    color: 'teal',
    avatarMediaId: null,
    ...input,
  });
  return profileId;
}

export function buildWordInput(input: Partial<WordWithVersionInput> = {}): WordWithVersionInput {
  return {
    correctWord: 'spaghetti',
    childForm: 'pasketti',
    meaning: '',
    heardOn: '2026-12-01',
    audio: null,
    photoMediaId: null,
    ...input,
  };
}

export async function addTestWord(
  journal: Journal,
  profileId: string,
  input: Partial<WordWithVersionInput> = {},
) {
  const wordId = journal.cryptography.createId();
  await createWord(journal, { profileId, wordId }, buildWordInput(input));
  return wordId;
}

export async function addTestVersion(
  journal: Journal,
  wordId: string,
  input: Partial<VersionInput> = {},
) {
  const versionId = journal.cryptography.createId();
  await addVersion(
    journal,
    { wordId, versionId },
    { childForm: 'sketti', heardOn: '2026-12-20', audio: null, ...input },
  );
  return versionId;
}

/** Writes a media file and returns its id. Without `bytes` the content is random. */
export async function addTestMediaFile(
  journal: Journal,
  kind: MediaKind,
  bytes = journal.cryptography.getRandomBytes(64),
) {
  const mediaId = journal.cryptography.createId();
  await journal.documents.writeBytes(getMediaPath({ mediaId, kind }), bytes);
  return mediaId;
}

export async function addTestRecording(journal: Journal, bytes?: Uint8Array): Promise<Recording> {
  const mediaId = await addTestMediaFile(journal, 'audio', bytes);
  return { mediaId, durationMs: 3000, levels: '04cmvmc40', trimStartMs: null, trimEndMs: null };
}
