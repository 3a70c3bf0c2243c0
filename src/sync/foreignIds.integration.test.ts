import { deleteWord } from '@/storage/deletion';
import { createProfile } from '@/storage/profiles';
import { purgeDeletedItem } from '@/storage/purge';
import { getWordDetails } from '@/storage/wordQueries';
import { createWord } from '@/storage/words';

import { addTestProfile, addTestWord, buildWordInput } from '../../test/support/journal';
import { inviteMember, syncInOrder } from '../../test/sync/family';
import { listCorrectWords, setUpSyncTests } from '../../test/sync/setUpSyncTests';

const { openDevice, openOwner } = setUpSyncTests();

describe('ids that another profile on the phone holds', () => {
  test('a local profile keeps its word, and the pulled one arrives too', async () => {
    const { owner, profileId, wordId } = await openOwner();
    const member = await openDevice();
    const localProfileId = await addTestProfile(member.journal);
    await createWord(
      member.journal,
      { profileId: localProfileId, wordId },
      buildWordInput({ correctWord: 'mine' }),
    );
    await inviteMember(owner, member, profileId);

    expect(await listCorrectWords(member, localProfileId)).toEqual(['mine']);
    expect(await listCorrectWords(member, profileId)).toEqual(['spaghetti']);
  });

  test('a synced profile is untouched by a pulled record or tombstone with the same id', async () => {
    const { owner: member, profileId: ownProfileId, wordId } = await openOwner();
    const { owner, profileId } = await openOwner();
    const expected = await getWordDetails(member.journal, wordId);
    await createWord(
      owner.journal,
      { profileId, wordId },
      buildWordInput({ correctWord: 'theirs' }),
    );
    await inviteMember(owner, member, profileId);
    await syncInOrder(owner, member);
    expect(await getWordDetails(member.journal, wordId)).toEqual(expected);

    await deleteWord(owner.journal, wordId);
    await purgeDeletedItem(owner.journal, { entity: 'word', id: wordId });
    await syncInOrder(owner, member);

    expect(await listCorrectWords(member, ownProfileId)).toEqual(['spaghetti']);
  });

  test('a local copy of the joined profile stays apart from it', async () => {
    const { owner, profileId } = await openOwner();
    const member = await openDevice();
    await createProfile(member.journal, profileId, {
      name: 'Copy',
      birthDate: null,
      color: 'pink',
      avatarMediaId: null,
    });
    await addTestWord(member.journal, profileId, { correctWord: 'mine' });
    await inviteMember(owner, member, profileId);

    const copy = member.status.profiles.find(({ role }) => role === 'owner');
    expect(await listCorrectWords(member, copy.profileId)).toEqual(['mine']);
    expect(await listCorrectWords(member, profileId)).toEqual(['spaghetti']);
  });
});
