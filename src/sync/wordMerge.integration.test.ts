import { DAY_MS } from '@/domain/calendarDate';
import { listHistory } from '@/storage/history';
import { purgeDeletedItem } from '@/storage/purge';
import { updateVersion } from '@/storage/versions';
import { mergeEditedWord } from '@/storage/wordEdits';
import { getWordDetails } from '@/storage/wordQueries';

import { addTestWord } from '../../test/support/journal';
import {
  addPhoto,
  addRecording,
  connectOwnerPhone,
  hashFile,
  readContent,
  syncInOrder,
} from '../../test/sync/family';
import { listCorrectWords, setUpSyncTests } from '../../test/sync/setUpSyncTests';

const { openDevice, openOwner, openFamily, advanceClocks } = setUpSyncTests();

test.each([
  ['had synced', true],
  ['had not synced', false],
])('a merged word that %s keeps its files on the server after its purge', async (_, hasSynced) => {
  const { owner, profileId, wordId: targetId } = await openOwner();
  const { journal } = owner;
  const [replacedAudio, audio] = [await addRecording(journal), await addRecording(journal)];
  const photoMediaId = await addPhoto(journal);
  const wordId = await addTestWord(journal, profileId, {
    correctWord: 'noodle',
    audio: replacedAudio,
    photoMediaId,
  });
  const versionId = (await getWordDetails(journal, wordId))!.currentVersion.id;
  await updateVersion(journal, versionId, { audio });
  if (hasSynced) await syncInOrder(owner);

  await mergeEditedWord(
    journal,
    { wordId, versionId, fields: { correctWord: 'spaghetti' } },
    targetId,
  );
  await syncInOrder(owner);
  await purgeDeletedItem(journal, { entity: 'word', id: wordId });
  await syncInOrder(owner);
  await advanceClocks(2 * DAY_MS);
  const phone = await openDevice();
  await connectOwnerPhone(owner, phone);
  await syncInOrder(owner, phone);

  expect(await listCorrectWords(phone, profileId)).toEqual(['spaghetti']);
  expect(await readContent(phone)).toEqual(await readContent(owner));
  for (const reference of [
    { mediaId: replacedAudio.mediaId, kind: 'audio' },
    { mediaId: audio.mediaId, kind: 'audio' },
    { mediaId: photoMediaId, kind: 'photo' },
  ] as const) {
    expect(await hashFile(phone.journal, reference)).not.toBeNull();
  }
});

test("the owner's merge keeps the authors of the copied versions and recordings", async () => {
  const { owner, member, profileId, wordId: targetId } = await openFamily();
  const audio = await addRecording(member.journal);
  const wordId = await addTestWord(member.journal, profileId, { correctWord: 'noodle', audio });
  const { id: versionId } = (await getWordDetails(member.journal, wordId))!.currentVersion;
  await updateVersion(member.journal, versionId, { audio: await addRecording(member.journal) });
  await syncInOrder(member, owner);

  await mergeEditedWord(owner.journal, { wordId, versionId, fields: {} }, targetId);
  await syncInOrder(owner, member);

  const { versions } = (await getWordDetails(member.journal, targetId))!;
  const history = await listHistory(member.journal, targetId);
  const ownTypes = history.filter(({ isOwn }) => isOwn).map(({ type }) => type);
  expect(versions).toContainEqual(expect.objectContaining({ authorName: 'Grandma' }));
  expect(ownTypes.sort()).toEqual(['recordingReplaced', 'versionAdded']);
});
