import { DAY_MS } from '@/domain/calendarDate';
import {
  deleteVersion,
  deleteWord,
  listDeletedItems,
  restoreVersion,
  restoreWord,
} from '@/storage/deletion';
import { purgeDeletedItem, purgeExpiredItems } from '@/storage/purge';
import { updateVersion } from '@/storage/versions';
import { updateWord } from '@/storage/words';

import { addTestVersion } from '../../test/support/journal';
import { addRecording, hashFile, readContent, syncInOrder } from '../../test/sync/family';
import {
  listChildForms,
  listCorrectWords,
  readWord,
  setUpSyncTests,
} from '../../test/sync/setUpSyncTests';

const { openOwner, openFamily, advanceClocks } = setUpSyncTests();

describe('deleting', () => {
  test.each(['before', 'after'])(
    'a version that arrives %s a delete restores the word',
    async (order) => {
      const { owner, member, wordId } = await openFamily();
      await deleteWord(owner.journal, wordId);
      await addTestVersion(member.journal, wordId);
      await (order === 'before' ? syncInOrder(member, owner) : syncInOrder(owner, member, owner));

      expect(await listChildForms(owner, wordId)).toEqual(['pasketti', 'sketti']);
    },
  );

  test('"Delete now" is superseded by a version that its author had not seen', async () => {
    const { owner, member, wordId, recording } = await openFamily();
    await addTestVersion(member.journal, wordId);
    await deleteWord(owner.journal, wordId);
    await purgeDeletedItem(owner.journal, { entity: 'word', id: wordId });
    await syncInOrder(member, owner);

    expect(await readContent(owner)).toEqual(await readContent(member));
    expect(await hashFile(owner.journal, recording)).toBe(
      await hashFile(member.journal, recording),
    );
  });

  test('concurrent deletes leave the word a version', async () => {
    const { owner, member, wordId } = await openFamily();
    const { currentVersion } = await readWord(owner, wordId);
    const versionId = await addTestVersion(owner.journal, wordId);
    await syncInOrder(owner, member);
    await deleteVersion(owner.journal, currentVersion.id);
    await deleteVersion(member.journal, versionId);
    await syncInOrder(owner, member);

    expect(await listChildForms(member, wordId)).toEqual(['sketti']);
  });

  async function purgeWhileMemberIsOffline() {
    const family = await openFamily();
    await deleteWord(family.owner.journal, family.wordId);
    await family.owner.sync.syncNow();
    await advanceClocks(40 * DAY_MS);
    return family;
  }

  test('an edit from a phone that was offline restores nothing, and the files are deleted', async () => {
    const { owner, member, profileId, wordId, recording } = await purgeWhileMemberIsOffline();
    await updateWord(member.journal, wordId, { meaning: 'too late' });
    await syncInOrder(member, owner);

    expect(await listCorrectWords(owner, profileId)).toEqual([]);
    expect(await readContent(member)).toMatchObject({ words: [], versions: [], historyEvents: [] });
    expect(await hashFile(member.journal, recording)).toBeNull();
    expect(member.status.waitingCount).toBe(0);
  });

  test('an unsent version of a purged word re-creates it under a new id', async () => {
    const { owner, member, wordId } = await purgeWhileMemberIsOffline();
    await addTestVersion(member.journal, wordId);
    await syncInOrder(member, owner);

    const { words, versions } = await readContent(owner);
    expect(words).toMatchObject([{ correctWord: 'spaghetti', deletedAt: null }]);
    expect(words[0].id).not.toBe(wordId);
    expect(versions).toMatchObject([{ childForm: 'sketti', wordId: words[0].id }]);
  });

  test('an unsent recording of a purged word re-creates it with the file', async () => {
    const { owner, member, wordId } = await purgeWhileMemberIsOffline();
    const audio = await addRecording(member.journal);
    await updateVersion(member.journal, (await readWord(member, wordId)).currentVersion.id, {
      audio,
    });
    await syncInOrder(member, owner);

    expect((await readContent(owner)).versions).toMatchObject([{ audio }]);
    expect(await hashFile(owner.journal, { mediaId: audio.mediaId, kind: 'audio' })).not.toBeNull();
  });

  test('a word restored during a lapse outlives its purge on the server', async () => {
    const { owner, member, wordId, recording } = await openFamily();
    const audio = await addRecording(owner.journal);
    const { currentVersion } = await readWord(owner, wordId);
    await updateVersion(owner.journal, currentVersion.id, { audio });
    await addTestVersion(owner.journal, wordId);
    await updateWord(owner.journal, wordId, { meaning: 'dinner' });
    await deleteWord(owner.journal, wordId);
    await owner.sync.syncNow();
    owner.verifySubscription('ended');
    await owner.sync.syncNow();
    await restoreWord(owner.journal, wordId);

    await advanceClocks(40 * DAY_MS);
    owner.verifySubscription('active');
    await syncInOrder(owner, member);

    const { words, historyEvents } = await readContent(member);
    expect(words).toMatchObject([{ meaning: 'dinner', deletedAt: null }]);
    expect(await listChildForms(member, words[0].id)).toEqual(['pasketti', 'sketti']);
    expect(historyEvents).toHaveLength(4);
    expect(await hashFile(member.journal, recording)).not.toBeNull();
    expect(await hashFile(member.journal, { ...recording, mediaId: audio.mediaId })).not.toBeNull();
  });

  test('a version restored offline outlives its purge on the server', async () => {
    const { owner, member, wordId } = await openFamily();
    const versionId = await addTestVersion(owner.journal, wordId);
    await deleteVersion(owner.journal, versionId);
    await syncInOrder(owner, member);
    await restoreVersion(member.journal, versionId);

    await advanceClocks(40 * DAY_MS);
    await syncInOrder(member, owner);

    expect(await listChildForms(owner, wordId)).toEqual(['pasketti', 'sketti']);
  });

  test('a clock that jumps ahead purges nothing while the profile syncs', async () => {
    const { owner, wordId } = await openOwner();
    await deleteWord(owner.journal, wordId);
    await owner.sync.syncNow();

    const clock = { getTime: () => owner.journal.clock.getTime() + 90 * DAY_MS };
    await purgeExpiredItems({ ...owner.journal, clock });

    await expect(restoreWord(owner.journal, wordId)).resolves.toBeUndefined();
  });

  test('a word deleted during a lapse expires, and is not re-created by a renewal', async () => {
    const { owner, wordId, recording } = await openOwner();
    owner.verifySubscription('ended');
    await owner.sync.syncNow();
    await deleteWord(owner.journal, wordId);
    await advanceClocks(31 * DAY_MS);

    await purgeExpiredItems(owner.journal);
    expect(await listDeletedItems(owner.journal)).toEqual([]);
    expect(await hashFile(owner.journal, recording)).toBeNull();

    owner.verifySubscription('active');
    await owner.sync.syncNow();
    expect(await readContent(owner)).toMatchObject({ words: [], versions: [] });
    expect(owner.status.waitingCount).toBe(0);
  });

  test('during a lapse, a synced deletion expires on the phone', async () => {
    const { owner, wordId } = await openOwner();
    await deleteWord(owner.journal, wordId);
    await owner.sync.syncNow();
    owner.verifySubscription('ended');
    await owner.sync.syncNow();
    await advanceClocks(31 * DAY_MS);
    await purgeExpiredItems(owner.journal);

    expect(await listDeletedItems(owner.journal)).toEqual([]);
  });
});
