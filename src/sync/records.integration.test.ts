import { DAY_MS } from '@/domain/calendarDate';
import { deleteWord, listDeletedItems } from '@/storage/deletion';
import { listHistory } from '@/storage/history';
import { getProfile } from '@/storage/profileQueries';
import { dismissConflict, getRejectionCode } from '@/storage/sync/conflicts';
import { updateWord } from '@/storage/words';

import { generateJournal } from '../../dev/generateJournal';
import { addTestVersion, addTestWord } from '../../test/support/journal';
import { connectOwnerPhone, readContent, syncInOrder } from '../../test/sync/family';
import { dropRequest, dropResponse, interceptNext } from '../../test/sync/faults';
import { listChildForms, readWord, setUpSyncTests } from '../../test/sync/setUpSyncTests';

const { openDevice, openOwner, openFamily, advanceClocks } = setUpSyncTests();

async function openLargeJournal() {
  const owner = await openDevice();
  const { profileId, words } = await generateJournal(owner.journal, 450);
  owner.verifySubscription('active');
  return { owner, profileId, words };
}

describe('first upload', () => {
  test('subscribing uploads the existing journal, Recently deleted included', async () => {
    const { owner, words } = await openLargeJournal();
    await deleteWord(owner.journal, words[0].id);
    await owner.sync.syncNow();

    const phone = await openDevice();
    await connectOwnerPhone(owner, phone);
    await owner.sync.syncNow();

    expect(await readContent(phone)).toEqual(await readContent(owner));
    expect(await listDeletedItems(phone.journal)).toMatchObject([{ id: words[0].id }]);
  });

  test('reports its progress in words', async () => {
    const { owner } = await openLargeJournal();
    const progress = [];
    owner.sync.status.subscribe((status) => progress.push(status.progress));
    await owner.sync.syncNow();

    expect(progress).toContainEqual({ step: 'upload', completedCount: 400, totalCount: 450 });
  });

  test('resumes after a restart and sends the edits made meanwhile', async () => {
    const { owner, words } = await openLargeJournal();
    let pushCount = 0;
    owner.network.interceptor = (request, forward) =>
      request.url.endsWith('/sync/push') && ++pushCount > 1
        ? dropResponse(request, forward)
        : forward(request);
    await owner.sync.syncNow();
    expect(owner.status).toMatchObject({ phase: 'unreachable', waitingCount: 450 });

    await owner.restart();
    owner.network.interceptor = null;
    const [firstId, ...otherIds] = words.map(({ id }) => id).sort();
    await updateWord(owner.journal, firstId, { meaning: 'already sent' });
    await deleteWord(owner.journal, otherIds.at(-1));
    await owner.sync.syncNow();
    const phone = await openDevice();
    await connectOwnerPhone(owner, phone);

    expect(await readContent(phone)).toEqual(await readContent(owner));
    expect(await readWord(phone, firstId)).toMatchObject({ meaning: 'already sent' });
    expect(await readWord(phone, otherIds.at(-1))).toBeNull();
  });

  test('splits changes that exceed the size of one request', async () => {
    const { owner, profileId, wordId } = await openOwner();
    for (let index = 0; index < 700; index += 1) {
      await updateWord(owner.journal, wordId, { meaning: `${index}`.padEnd(500, '\u0001') });
    }
    await owner.sync.syncNow();

    expect(owner.getProfileStatus(profileId)).toMatchObject({ waitingCount: 0 });
  });
});

describe('pull', () => {
  test('an interrupted pull keeps its pages and continues after them', async () => {
    const { owner, profileId } = await openLargeJournal();
    await owner.sync.syncNow();
    const phone = await openDevice();
    phone.network.interceptor = (request, forward) =>
      request.url.includes('since=') ? dropRequest(request, forward) : forward(request);
    await connectOwnerPhone(owner, phone);
    const { wordCount } = await getProfile(phone.journal, profileId);
    expect(wordCount).toBeGreaterThan(0);
    expect(wordCount).toBeLessThan(450);

    await phone.restart();
    const urls = [];
    phone.network.interceptor = (request, forward) => urls.push(request.url) && forward(request);
    await phone.sync.syncNow();

    expect(urls.find((url) => url.includes('/sync/pull'))).toContain('since=');
    expect(await readContent(phone)).toEqual(await readContent(owner));
  });

  test('a version that arrives a page before its word joins it', async () => {
    const { owner, wordId } = await openOwner();
    await updateWord(owner.journal, wordId, { correctWord: 'pasta' });
    await owner.sync.syncNow();
    const phone = await openDevice();
    phone.network.interceptor = (request, forward) =>
      forward(
        request.url.includes('/pull') ? new Request(`${request.url}&limit=1`, request) : request,
      );
    await connectOwnerPhone(owner, phone);

    expect(await readWord(phone, wordId)).toMatchObject({
      correctWord: 'pasta',
      currentVersion: { childForm: 'pasketti' },
    });
  });

  test('an edit made during a push stays pending, on top of what is pulled', async () => {
    const { owner, member, wordId } = await openFamily();
    await updateWord(member.journal, wordId, { correctWord: 'pasta' });
    await member.sync.syncNow();
    await updateWord(owner.journal, wordId, { meaning: 'first' });
    interceptNext(owner, 'POST /sync/push', async (request, forward) => {
      await updateWord(owner.journal, wordId, { meaning: 'second' });
      interceptNext(owner, 'POST /sync/push', dropRequest);
      return forward(request);
    });
    await owner.sync.syncNow();

    expect(await readWord(owner, wordId)).toMatchObject({
      correctWord: 'pasta',
      meaning: 'second',
      syncState: 'pending',
    });
  });
});

describe('merging', () => {
  test('edits of different fields both win', async () => {
    const { owner, member, wordId } = await openFamily();
    await updateWord(owner.journal, wordId, { meaning: 'dinner' });
    await updateWord(member.journal, wordId, { correctWord: 'pasta' });
    await syncInOrder(member, owner, member);

    const expected = { correctWord: 'pasta', meaning: 'dinner', syncState: 'synced' };
    expect(await readWord(owner, wordId)).toMatchObject(expected);
    expect(await readWord(member, wordId)).toMatchObject(expected);
  });

  test('a superseded edit is a conflict until dismissed, and History has both values', async () => {
    const { owner, member, wordId } = await openFamily();
    await updateWord(member.journal, wordId, { meaning: 'earlier' });
    await advanceClocks(1000);
    await updateWord(owner.journal, wordId, { meaning: 'later' });
    await syncInOrder(owner, member);

    expect(await readWord(member, wordId)).toMatchObject({
      meaning: 'later',
      syncState: 'conflict',
    });
    const values = (await listHistory(member.journal, wordId)).map(({ newValue }) => newValue);
    expect(values).toEqual(expect.arrayContaining(['earlier', 'later']));
    await dismissConflict(member.journal, wordId);
    expect(await readWord(member, wordId)).toMatchObject({ syncState: 'synced' });
  });

  test('a phone whose clock is a day behind still overwrites what it has seen', async () => {
    const clock = { getTime: () => Date.now() - DAY_MS };
    const { owner, member, wordId } = await openFamily({ clock });
    await updateWord(member.journal, wordId, { correctWord: 'pasta' });
    await syncInOrder(member, owner);

    expect(await readWord(owner, wordId)).toMatchObject({ correctWord: 'pasta' });
  });

  test('a push whose response was lost is repeated without a duplicate or conflict', async () => {
    const { owner, member, wordId } = await openFamily();
    await addTestVersion(member.journal, wordId);
    await updateWord(member.journal, wordId, { meaning: 'first' });
    interceptNext(member, 'POST /sync/push', dropResponse);
    await syncInOrder(member, owner);
    await updateWord(owner.journal, wordId, { meaning: 'second' });
    await syncInOrder(owner, member);

    expect(await readWord(member, wordId)).toMatchObject({
      meaning: 'second',
      syncState: 'synced',
    });
    expect(await listChildForms(member, wordId)).toEqual(['pasketti', 'sketti']);
  });
});

describe('rejected changes', () => {
  /** The owner takes the last free word before the member's arrives. */
  async function rejectMemberWord() {
    const family = await openFamily();
    const { owner, member, profileId } = family;
    owner.verifySubscription('active', false);
    for (const correctWord of ['a', 'b', 'c', 'd'])
      await addTestWord(owner.journal, profileId, { correctWord });
    const rejectedId = await addTestWord(member.journal, profileId, { correctWord: 'sixth' });
    await updateWord(member.journal, family.wordId, { meaning: 'after it' });
    await syncInOrder(owner, member, owner);
    return { ...family, rejectedId };
  }

  test('one stays on the device and blocks nothing after it', async () => {
    const { owner, member, wordId, rejectedId } = await rejectMemberWord();

    expect(await readWord(owner, wordId)).toMatchObject({ meaning: 'after it' });
    expect(await readWord(member, rejectedId)).toMatchObject({ syncState: 'conflict' });
    expect(await getRejectionCode(member.journal, rejectedId)).toBe('word_limit_reached');
    expect(member.status).toMatchObject({ phase: 'upToDate', rejectedCount: 1 });
  });

  test('one can be retried', async () => {
    const { owner, member, wordId, rejectedId } = await rejectMemberWord();
    await deleteWord(owner.journal, wordId);
    await owner.sync.syncNow();
    await member.sync.retryRejectedChanges(rejectedId);
    await syncInOrder(member, owner);

    expect(await readWord(owner, rejectedId)).toMatchObject({ correctWord: 'sixth' });
    expect(await readWord(member, rejectedId)).toMatchObject({ syncState: 'synced' });
  });

  test('a word over the limit is sent by itself once the owner buys Unlimited words', async () => {
    const { owner, member, rejectedId } = await rejectMemberWord();
    owner.verifySubscription('active', true);
    await syncInOrder(owner, member, owner);

    expect(await readWord(owner, rejectedId)).toMatchObject({ correctWord: 'sixth' });
  });

  test('a word over the limit is sent by itself once another word is deleted', async () => {
    const { owner, member, wordId, rejectedId } = await rejectMemberWord();
    await deleteWord(owner.journal, wordId);
    await syncInOrder(owner, member, owner);

    expect(await readWord(owner, rejectedId)).toMatchObject({ correctWord: 'sixth' });
  });

  test('a word over the limit stops waiting once it is deleted', async () => {
    const { member, rejectedId } = await rejectMemberWord();
    await deleteWord(member.journal, rejectedId);
    await member.sync.syncNow();

    expect(member.status).toMatchObject({ waitingCount: 0, rejectedCount: 0 });
    expect(await listDeletedItems(member.journal)).toMatchObject([{ id: rejectedId }]);
  });

  test("a member's phone refuses new words once it knows the owner's limit", async () => {
    const { member, profileId } = await rejectMemberWord();

    await expect(addTestWord(member.journal, profileId)).rejects.toMatchObject({
      code: 'ownerWordLimit',
    });
  });
});
