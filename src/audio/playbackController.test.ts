import { mediaTransfers } from '@/storage/schema';

import { createTestPlayer } from '../../test/support/audioServices';
import { createTestDeviceServices } from '../../test/support/deviceServices';
import { addTestProfile, addTestRecording, openTestJournal } from '../../test/support/journal';
import { createPlaybackController } from './playbackController';

const runPoll = () => jest.advanceTimersByTimeAsync(50);

async function setUpController() {
  const journal = await openTestJournal();
  const services = { ...createTestDeviceServices(), player: createTestPlayer() };
  const playback = createPlaybackController(journal, services);
  const [first, second, third] = await Promise.all(
    ['first', 'second', 'third'].map(async (id) => ({
      id,
      audio: await addTestRecording(journal),
    })),
  );
  const missing = { id: 'missing', audio: { mediaId: journal.cryptography.createId() } };
  const { player } = services;
  const toggle = (item) => (playback.toggle(item), runPoll());
  const finishItem = () => (player.update({ outcome: 'finished' }), runPoll());
  jest.useFakeTimers();
  return {
    ...{ journal, services, player, playback, toggle, finishItem },
    ...{ first, second, third, missing, getState: playback.store.getState },
  };
}

afterEach(() => jest.useRealTimers());

test('the last of two quick taps decides what plays', async () => {
  const { playback, player, toggle, first, second, getState } = await setUpController();
  playback.toggle(first);
  await toggle(second);

  expect(getState()).toMatchObject({ item: second, isPlaying: true });
  expect(player.state.uri).toContain(second.audio.mediaId);
});

test('a paused item resumes where it was', async () => {
  const { player, toggle, first } = await setUpController();
  await toggle(first);
  player.update({ positionMs: 1200 });
  await runPoll();

  await toggle(first);
  expect(player.state.isPlaying).toBe(false);
  await toggle(first);
  expect(player.state).toMatchObject({ isPlaying: true, positionMs: 1200 });
});

test('a finished item replays from its start', async () => {
  const { player, toggle, finishItem, first, getState } = await setUpController();
  await toggle(first);
  player.update({ positionMs: 3000 });
  await finishItem();
  expect(getState()).toMatchObject({ isPlaying: false, positionMs: 0 });

  await toggle(first);
  expect(player.state).toMatchObject({ isPlaying: true, positionMs: 0 });
});

test('an item scrubbed to its end plays from its start', async () => {
  const { playback, player, toggle, first } = await setUpController();
  playback.seek(first, 3000);
  await runPoll();
  await toggle(first);
  expect(player.state).toMatchObject({ isPlaying: true, positionMs: 0 });
});

test('only the trim range plays', async () => {
  const { player, toggle, first, getState } = await setUpController();
  await toggle({ id: 'trimmed', audio: { ...first.audio, trimStartMs: 500, trimEndMs: 2000 } });
  expect(player.state.positionMs).toBe(500);

  player.update({ positionMs: 1500 });
  await runPoll();
  expect(getState().positionMs).toBe(1000);

  player.update({ positionMs: 2000 });
  await runPoll();
  expect(player.state.isPlaying).toBe(false);
});

test('seeking an inactive item selects it without playing', async () => {
  const { playback, player, toggle, first, second, getState } = await setUpController();
  await toggle(first);
  playback.seek({ id: 'second', audio: { ...second.audio, trimStartMs: 500 } }, 700);
  await runPoll();

  expect(getState()).toMatchObject({ item: { id: 'second' }, isPlaying: false, positionMs: 700 });
  expect(player.state).toMatchObject({ isPlaying: false, positionMs: 1200 });
});

test('seeking a playing item keeps it playing', async () => {
  const { playback, player, toggle, first } = await setUpController();
  await toggle(first);
  playback.seek(first, 2000);
  await runPoll();
  expect(player.state).toMatchObject({ isPlaying: true, positionMs: 2000 });
});

test('a bare media id plays and gets its duration from the file', async () => {
  const { toggle, first, getState } = await setUpController();
  await toggle({ id: 'event', audio: { mediaId: first.audio.mediaId } });
  expect(getState()).toMatchObject({ isPlaying: true, fileDurationMs: 3000 });
});

test('a sequence plays its items, then each further page, then stops', async () => {
  const { playback, finishItem, first, second, third, getState } = await setUpController();
  const loadMore = jest.fn().mockResolvedValueOnce([third]).mockResolvedValue([]);
  playback.playSequence('all', [first, second], loadMore);
  await runPoll();

  const playedIds = [];
  while (getState().sequenceId === 'all') {
    playedIds.push(getState().item.id);
    await finishItem();
  }
  expect(playedIds).toEqual(['first', 'second', 'third']);
  expect(getState()).toMatchObject({ item: null, isPlaying: false });
});

test('a sequence skips missing files and reports them once', async () => {
  const { playback, first, missing, getState } = await setUpController();
  const failures = new Set();
  playback.store.subscribe(({ failure }) => failure && failures.add(failure));
  playback.playSequence('all', [missing, missing, first]);
  await runPoll();

  expect(getState()).toMatchObject({ item: first, isPlaying: true });
  expect([...failures]).toEqual([{ reason: 'missing' }]);
});

test('a sequence stops when the player refuses every item', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const { playback, player, first, getState } = await setUpController();
  const play = jest.spyOn(player, 'play').mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  playback.playSequence('all', Array(100).fill(first));
  await runPoll();

  expect(play).toHaveBeenCalledTimes(3);
  expect(getState()).toMatchObject({ sequenceId: null, failure: { reason: 'unplayable' } });
});

test('a page that arrives after stop does not play', async () => {
  const { playback, player, first } = await setUpController();
  playback.playSequence('all', [], async () => [first]);
  playback.stop();
  await runPoll();
  expect(player.state.uri).toBeNull();
});

test('playing another item ends the sequence', async () => {
  const { playback, toggle, finishItem, first, second, third, getState } = await setUpController();
  playback.playSequence('all', [first, second]);
  await toggle(third);
  await finishItem();
  expect(getState()).toMatchObject({ item: third, sequenceId: null, isPlaying: false });
});

test('a file in the download queue is reported as downloading', async () => {
  const { journal, toggle, missing, getState } = await setUpController();
  const transfer = { ...missing.audio, kind: 'audio', direction: 'download' };
  const profileId = await addTestProfile(journal);
  await journal.database.write((session) =>
    session.insert(mediaTransfers).values({ ...transfer, profileId }),
  );
  await toggle(missing);
  expect(getState()).toMatchObject({ item: null, failure: { reason: 'downloading' } });
});

test('a player error is reported as unplayable', async () => {
  const { player, toggle, first, getState } = await setUpController();
  await toggle(first);
  player.update({ outcome: 'failed' });
  await runPoll();
  expect(getState()).toMatchObject({ item: null, failure: { reason: 'unplayable' } });
});

test('a pause by the system shows as paused', async () => {
  const { player, toggle, first, getState } = await setUpController();
  await toggle(first);
  player.update({ isPlaying: false });
  await jest.runAllTimersAsync();
  expect(getState()).toMatchObject({ item: first, isPlaying: false });
});

test('leaving the foreground stops playback', async () => {
  const { services, playback, player, toggle, first, getState } = await setUpController();
  playback.start();
  await toggle(first);
  services.appLifecycle.setState('inactive');

  expect(player.state.isPlaying).toBe(false);
  expect(getState().item).toBeNull();
});
