import { AudioModule, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createExpoRecorder } from './expoRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  setAudioModeAsync: jest.fn(),
}));

const URI = 'file:///documents/recording.m4a';

function setUpRecorder() {
  const calls = [];
  let listener;
  const emitFinish = (status = {}) =>
    listener({ isFinished: true, hasError: false, url: URI, ...status });
  const native = {
    uri: URI,
    isRecording: true,
    prepareToRecordAsync: jest.fn(async () => calls.push('prepare')),
    record: jest.fn(() => calls.push('record')),
    stop: jest.fn(async () => (calls.push('stop'), emitFinish())),
    release: jest.fn(() => calls.push('release')),
    getStatus: () => ({ isRecording: true, durationMillis: 1200 }),
    addListener: (_, newListener) => ((listener = newListener), { remove: jest.fn() }),
  };
  AudioModule.AudioRecorder.mockReset().mockImplementation(() => native);
  setAudioModeAsync
    .mockReset()
    .mockImplementation(async (mode) => calls.push(`allowsRecording ${mode.allowsRecording}`));
  return { recorder: createExpoRecorder(), native, calls, emitFinish };
}

afterEach(() => jest.useRealTimers());

test('records mono AAC at 64 kbps into the document directory', async () => {
  const { recorder, native } = setUpRecorder();
  await recorder.start(60_000);

  expect(native.prepareToRecordAsync.mock.calls[0][0]).toMatchObject({
    directory: 'document',
    extension: '.m4a',
    sampleRate: 44_100,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ', audioQuality: 96 },
  });
  expect(AudioModule.AudioRecorder.mock.calls[0][0].outputFormat).toBe(
    Platform.select({ ios: 'aac ', android: 'mpeg4' }),
  );
  expect(native.record).toHaveBeenCalledWith({ forDuration: 60 });
  expect(recorder.outputDirectory).toBe(Platform.select({ ios: 'ExpoAudio', android: 'Audio' }));
});

test('is in recording mode only from before preparing until after stopping', async () => {
  const { recorder, calls } = setUpRecorder();
  const session = await recorder.start(60_000);

  expect(await session.stop()).toBe(URI);
  expect(calls).toEqual([
    ...['allowsRecording true', 'prepare', 'record'],
    ...['stop', 'release', 'allowsRecording false'],
  ]);
  expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.playsInSilentMode)).toEqual([
    true,
    true,
  ]);
});

test('a second take starts only after the first has left recording mode', async () => {
  const { recorder, calls } = setUpRecorder();
  const session = await recorder.start(60_000);
  await Promise.all([recorder.start(60_000), session.stop()]);
  expect(calls.slice(-4)).toEqual([
    ...['allowsRecording false', 'allowsRecording true', 'prepare', 'record'],
  ]);
});

test('a start that fails silently rejects and releases the recorder', async () => {
  const { recorder, native, calls } = setUpRecorder();
  native.isRecording = false;
  await expect(recorder.start(60_000)).rejects.toThrow('isRecording');
  expect(calls.slice(-2)).toEqual(['release', 'allowsRecording false']);
});

test('does not stop again after the native limit', async () => {
  const { recorder, native, emitFinish } = setUpRecorder();
  const session = await recorder.start(60_000);
  emitFinish();

  expect(session.getStatus().isRecording).toBe(false);
  expect(await session.stop()).toBe(URI);
  expect(native.stop).not.toHaveBeenCalled();
});

test('reports a pause by a call, which has no event', async () => {
  const { recorder, native } = setUpRecorder();
  const session = await recorder.start(60_000);
  native.isRecording = false;
  expect(session.getStatus()).toEqual({ isRecording: false, durationMs: 1200, decibels: null });
});

test.each([
  ['an error', { hasError: true, error: 'stop failed', url: null }],
  ['a media services reset', { url: null }],
])('rejects when the finish event reports %s', async (_, status) => {
  const { recorder, native, emitFinish } = setUpRecorder();
  const session = await recorder.start(60_000);
  native.stop.mockImplementation(async () => void setTimeout(() => emitFinish(status)));

  await expect(session.stop()).rejects.toThrow('Recording failed');
  expect(native.release).toHaveBeenCalled();
});

test('keeps the file when no finish event arrives', async () => {
  jest.useFakeTimers();
  const { recorder, native } = setUpRecorder();
  const session = await recorder.start(60_000);
  native.stop.mockResolvedValue(undefined);

  const uri = session.stop();
  await jest.runAllTimersAsync();
  expect(await uri).toBe(URI);
});
