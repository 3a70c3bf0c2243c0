import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createExpoPlayer } from './expoPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function setUpPlayer() {
  jest.resetAllMocks();
  const listeners = new Set();
  const emitStatus = (status) => [...listeners].forEach((listener) => listener(status));
  const native = {
    isLoaded: true,
    duration: 2.5,
    currentStatus: { playing: true, currentTime: 1.25 },
    replace: jest.fn(() => emitStatus({})),
    seekTo: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  createAudioPlayer.mockReturnValue(native);
  return { player: createExpoPlayer(), native, emitStatus };
}

test('loads every file into one player that keeps the audio session', async () => {
  const { player, native } = setUpPlayer();
  await player.load('file:///first.m4a');

  expect(await player.load('file:///second.m4a')).toEqual({ durationMs: 2500 });
  expect(createAudioPlayer.mock.calls).toEqual([[null, { keepAudioSessionActive: true }]]);
  expect(native.replace).toHaveBeenLastCalledWith({ uri: 'file:///second.m4a' });
});

test('plays despite the silent switch', async () => {
  await setUpPlayer().player.load('file:///first.m4a');
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});

test('rejects a file that does not load', async () => {
  const { player, native, emitStatus } = setUpPlayer();
  native.replace.mockImplementation(() => emitStatus({ error: 'Source error' }));
  await expect(player.load('file:///damaged.m4a')).rejects.toThrow('Source error');
});

test('seeks with no tolerance', async () => {
  const { player, native } = setUpPlayer();
  await player.seek(1500);
  expect(native.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

test('reports the end of the file until the next seek', async () => {
  const { player, emitStatus } = setUpPlayer();
  player.play();
  emitStatus({ didJustFinish: true });
  expect(player.getStatus()).toMatchObject({ positionMs: 1250, outcome: 'finished' });

  await player.seek(0);
  expect(player.getStatus().outcome).toBeNull();
});

test('pauses again when the module resumes a paused player', () => {
  const { player, native, emitStatus } = setUpPlayer();
  player.play();
  player.pause();
  emitStatus({ playing: true });
  expect(native.pause).toHaveBeenCalledTimes(2);
});
