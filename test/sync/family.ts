import { getMediaPath, type MediaReference } from '@/domain/media';
import type { Recording } from '@/domain/types';
import type { Journal } from '@/storage/Journal';
import { profileColumns, versionColumns, wordColumns, type WordRecords } from '@/storage/records';
import { historyEvents, profiles, syncedProfiles, versions, words } from '@/storage/schema';

import { addTestMediaFile, addTestRecording } from '../support/journal';
import type { TestDevice } from './TestDevice';

// The server judges a file by its first bytes.
const M4A_HEADER = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom', 'latin1');
const JPEG_HEADER = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

function appendRandomBytes(journal: Journal, header: Buffer, byteCount: number): Uint8Array {
  return new Uint8Array(Buffer.concat([header, journal.cryptography.getRandomBytes(byteCount)]));
}

/** Writes a unique file that the server accepts as audio. */
export function addRecording(journal: Journal, byteCount = 64): Promise<Recording> {
  return addTestRecording(journal, appendRandomBytes(journal, M4A_HEADER, byteCount));
}

export function addPhoto(journal: Journal): Promise<string> {
  return addTestMediaFile(journal, 'photo', appendRandomBytes(journal, JPEG_HEADER, 64));
}

/** Returns null when the file is not on the device. */
export async function hashFile(
  journal: Journal,
  reference: MediaReference,
): Promise<string | null> {
  const path = getMediaPath(reference);
  if (!(await journal.documents.getInfo(path))) return null;
  return journal.cryptography.calculateSha256(await journal.documents.readBytes(path));
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync.syncNow();
}

export async function inviteMember(
  owner: TestDevice,
  member: TestDevice,
  profileId: string,
): Promise<void> {
  await owner.journal.preferences.update({ authorName: 'Ana' });
  await member.journal.preferences.update({ authorName: 'Grandma' });
  await member.sync.join((await owner.sync.createInvite(profileId)).code);
  await syncInOrder(member, owner);
}

export async function connectOwnerPhone(owner: TestDevice, phone: TestDevice): Promise<void> {
  await phone.sync.recover(owner.status.recoveryCode ?? '');
  await phone.sync.syncNow();
}

export interface JournalContent extends WordRecords {
  profiles: { avatarMediaId: string | null }[];
}

/**
 * Returns every record of a device that has one profile, in a form that is equal on synced devices:
 * an entry that was never pulled back gets its author's id, and no entry has a name.
 */
export function readContent({ journal }: TestDevice): Promise<JournalContent> {
  return journal.database.read(async (session) => {
    const ownAuthorId = (await session.select().from(syncedProfiles).get())?.authorId ?? null;
    const resolveAuthor = <Row extends { authorId: string | null }>(row: Row): Row => ({
      ...row,
      authorId: row.authorId ?? ownAuthorId,
      authorName: '',
    });
    const versionRows = await session.select(versionColumns).from(versions).orderBy(versions.id);
    const eventRows = await session.select().from(historyEvents).orderBy(historyEvents.id);
    return {
      profiles: await session
        .select({ ...profileColumns, wordCount: profiles.wordCount })
        .from(profiles),
      words: await session
        .select({ ...wordColumns, currentVersionId: words.currentVersionId })
        .from(words)
        .orderBy(words.id),
      versions: versionRows.map(resolveAuthor),
      historyEvents: eventRows.map(resolveAuthor),
    };
  });
}
