import { decodeLevels } from '@/domain/recording';
import { listDrafts } from '@/storage/drafts';
import { getMediaUri } from '@/storage/mediaFiles';

import { readAudioFixture } from '../../test/support/audioFixtures';
import { createTestRecorder } from '../../test/support/audioServices';
import { createTestDeviceServices } from '../../test/support/deviceServices';
import {
  addTestProfile,
  addTestRecording,
  addTestWord,
  openTestJournal,
} from '../../test/support/journal';
import { createRecordingController } from './recordingController';
import { recoverRecordings } from './recoverRecordings';

async function setUpController({ hasStoredRecording = false } = {}) {
  const journal = await openTestJournal();
  const profileId = await addTestProfile(journal);
  const storedAudio = hasStoredRecording ? await addTestRecording(journal) : null;
  await addTestWord(journal, profileId, { audio: storedAudio });
  const recorder = createTestRecorder(journal.documents);
  const services = { ...createTestDeviceServices(), recorder };
  const playback = { stop: jest.fn() };
  const controller = createRecordingController(
    { journal, playback, services },
    { profileId, replacedMediaId: storedAudio?.mediaId },
  );
  const recordFor = (durationMs) => (controller.start(), jest.advanceTimersByTimeAsync(durationMs));
  const recordTake = async (durationMs) => {
    await recordFor(durationMs);
    await controller.stop('stopped');
  };
  const getDrafts = () => listDrafts(journal, profileId);
  const getDraftDurations = async () => (await getDrafts()).map(({ audio }) => audio.durationMs);
  jest.useFakeTimers();
  return {
    ...{ journal, services, recorder, playback, controller, storedAudio },
    ...{ recordFor, recordTake, getDrafts, getDraftDurations, getState: controller.store.getState },
  };
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.useRealTimers());

test('a stopped take is a draft with its file, duration and metered levels', async () => {
  const { journal, recorder, controller, recordFor, getDrafts } = await setUpController();
  recorder.state.decibels = -160;
  await recordFor(500);
  recorder.state.decibels = 0;
  await jest.advanceTimersByTimeAsync(500);
  await controller.stop('stopped');

  const [{ audio }] = await getDrafts();
  expect(audio.durationMs).toBe(1000);
  expect(decodeLevels(audio.levels)).toEqual([...Array(10).fill(0), ...Array(10).fill(1)]);
  expect(await getMediaUri(journal, { mediaId: audio.mediaId, kind: 'audio' })).not.toBeNull();
});

test('a take without metering has no levels', async () => {
  const { recorder, recordTake, getState } = await setUpController();
  recorder.state.decibels = null;
  await recordTake(1000);
  expect(getState().draft.audio.levels).toBeNull();
});

test('recording stops playback and keeps the screen on until it ends', async () => {
  const { services, playback, controller, recordFor } = await setUpController();
  await recordFor(1000);
  const releaseWakeLock = services.device.keepAwake.mock.results[0].value;
  expect(playback.stop).toHaveBeenCalled();
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await controller.stop('stopped');
  expect(releaseWakeLock).toHaveBeenCalled();
});

test('the take ends by itself at 60 s', async () => {
  const { recordFor, getState, getDraftDurations } = await setUpController();
  await recordFor(70_000);
  expect(getState()).toMatchObject({ phase: 'idle', endReason: 'limitReached' });
  expect(await getDraftDurations()).toEqual([60_000]);
});

test.each([
  ['a call', ({ recorder }) => (recorder.state.isRecording = false)],
  ['the app switcher', ({ appLifecycle }) => appLifecycle.setState('inactive')],
  ['backgrounding', ({ appLifecycle }) => appLifecycle.setState('background')],
])('%s ends the take and keeps it', async (_, interrupt) => {
  const { services, recordFor, getState, getDrafts } = await setUpController();
  await recordFor(2000);
  interrupt(services);
  await jest.advanceTimersByTimeAsync(5000);

  expect(getState().endReason).toBe('interrupted');
  const [draft] = await getDrafts();
  expect(draft.audio.durationMs).toBeLessThanOrEqual(2050);
});

test('double taps on start and stop store one take', async () => {
  const { controller, recorder, recordFor, getDraftDurations } = await setUpController();
  controller.start();
  await recordFor(1000);
  await Promise.all([controller.stop('stopped'), controller.stop('interrupted')]);

  expect(recorder.state.takeCount).toBe(1);
  expect(await getDraftDurations()).toEqual([1000]);
});

test('the permission prompt does not end the first take', async () => {
  const { services, recorder, recordFor, getState } = await setUpController();
  recorder.state.permission = 'undetermined';
  services.appLifecycle.setState('inactive');
  await recordFor(100);
  services.appLifecycle.setState('active');
  await jest.advanceTimersByTimeAsync(1000);
  expect(getState()).toMatchObject({ phase: 'recording', durationMs: 1000 });
});

test('a denied permission starts nothing', async () => {
  const { recorder, recordFor, getState } = await setUpController();
  Object.assign(recorder.state, { permission: 'undetermined', promptResult: 'denied' });
  await recordFor(100);
  expect(getState()).toMatchObject({ phase: 'idle', failure: 'permissionDenied' });
  expect(recorder.state.takeCount).toBe(0);
});

test('stopping while starting never opens the microphone', async () => {
  const { controller, recorder } = await setUpController();
  controller.start();
  await controller.stop('interrupted');
  expect(recorder.state.takeCount).toBe(0);
});

test('an accidental take leaves no draft and no file', async () => {
  const { journal, recordTake, getState, getDrafts } = await setUpController();
  await recordTake(100);
  expect(getState().failure).toBe('tooShort');
  expect(await getDrafts()).toEqual([]);
  expect(await journal.documents.listFileNames('Audio')).toEqual([]);
  expect(await journal.documents.listFileNames('media')).toEqual([]);
});

describe('retake', () => {
  test('replaces the earlier take only once it is stored', async () => {
    const { controller, recordFor, recordTake, getDraftDurations } = await setUpController();
    await recordTake(1000);
    await recordFor(2000);
    expect(await getDraftDurations()).toEqual([1000]);

    await controller.stop('stopped');
    expect(await getDraftDurations()).toEqual([2000]);
  });

  test('keeps the earlier take when the recorder fails', async () => {
    const { recorder, recordTake, getState, getDrafts } = await setUpController();
    await recordTake(1000);
    recorder.state.stopError = new Error('Encoder error');
    await recordTake(2000);

    expect(getState().failure).toBe('recorderFailed');
    expect(await getDrafts()).toEqual([getState().draft]);
  });

  test('keeps both takes when it is interrupted', async () => {
    const { controller, recordFor, recordTake, getDraftDurations } = await setUpController();
    await recordTake(1000);
    await recordFor(2000);
    await controller.stop('interrupted');
    expect((await getDraftDurations()).sort()).toEqual([1000, 2000]);
  });

  test("leaves a version's file in place", async () => {
    const { journal, storedAudio, recordTake } = await setUpController({
      hasStoredRecording: true,
    });
    await recordTake(1000);
    const reference = { mediaId: storedAudio.mediaId, kind: 'audio' };
    expect(await getMediaUri(journal, reference)).not.toBeNull();
  });
});

describe.each([
  ['moving the file', (journal) => jest.spyOn(journal.documents, 'moveFromUri')],
  ['writing the draft', (journal) => jest.spyOn(journal.database, 'write')],
])('when %s fails', (_, spyOnWrite) => {
  test('a retry stores the same take', async () => {
    const { journal, controller, recordTake, getState, getDraftDurations } =
      await setUpController();
    spyOnWrite(journal).mockRejectedValueOnce(new Error('No space left on device'));
    await recordTake(1000);
    expect(getState().failure).toBe('saveFailed');

    await controller.retrySave();
    expect(getState().failure).toBeNull();
    expect(await getDraftDurations()).toEqual([1000]);
  });

  test('the next launch recovers the take as a draft', async () => {
    const { journal, recorder, controller, recordFor, getDrafts } = await setUpController();
    await recordFor(1000);
    await journal.documents.writeBytes('Audio/recording-1.m4a', readAudioFixture('aac.m4a'));
    spyOnWrite(journal).mockRejectedValueOnce(new Error('No space left on device'));
    await controller.stop('stopped');

    await recoverRecordings(journal, recorder, journal.clock.getTime() + 1);
    expect(await getDrafts()).toHaveLength(1);
  });
});
