import { MAX_MEDIA_BYTE_COUNT } from '@/domain/limits';
import { getMediaPath } from '@/domain/media';
import { listDrafts } from '@/storage/drafts';

import { readAudioFixture } from '../../test/support/audioFixtures';
import { addTestProfile, openTestJournal } from '../../test/support/journal';
import { createTestStorageServices } from '../../test/support/storageServices';
import { attachAudioFile } from './attachAudioFile';

async function attachBytes(bytes) {
  const services = createTestStorageServices();
  const journal = await openTestJournal(services);
  const profileId = await addTestProfile(journal);
  await journal.cache.writeBytes('picked.m4a', bytes);
  const uri = await journal.cache.getUri('picked.m4a');
  const result = await attachAudioFile(journal, profileId, uri);
  return { result, journal, drafts: await listDrafts(journal, profileId), disk: services.disk };
}

function padToOversize(bytes) {
  const paddedBytes = new Uint8Array(MAX_MEDIA_BYTE_COUNT + 1);
  paddedBytes.set(bytes);
  return paddedBytes;
}

test('an AAC file becomes a draft with unchanged bytes and no levels', async () => {
  const bytes = readAudioFixture('aac.m4a');
  const { result, journal, drafts, disk } = await attachBytes(bytes);

  expect(drafts).toEqual([result.draft]);
  expect(result.draft.audio.levels).toBeNull();
  const path = getMediaPath({ mediaId: result.draft.id, kind: 'audio' });
  expect(await journal.documents.readBytes(path)).toEqual(bytes);
  expect(disk.size).toBe(1);
});

test('a 60 s file is accepted despite its encoder padding', async () => {
  const { result } = await attachBytes(readAudioFixture('silence-60s.m4a'));
  expect(result.draft.audio.durationMs).toBe(60_000);
});

test.each([
  ['a 75 s file', readAudioFixture('silence-75s.m4a'), 'tooLong'],
  ['an MP3', readAudioFixture('speech.mp3'), 'mp3'],
  ['a WAV', readAudioFixture('../speech.wav'), 'wav'],
  ['an Ogg file', readAudioFixture('speech.ogg'), 'otherAudio'],
  ['a video', readAudioFixture('video.mp4'), 'video'],
  ['Apple Lossless', readAudioFixture('lossless.m4a'), 'appleLossless'],
  ['Opus in MP4', readAudioFixture('opus.m4a'), 'unsupportedCodec'],
  ['MP3 in MP4', readAudioFixture('mp3-in-mp4.m4a'), 'unsupportedCodec'],
  ['a truncated file', readAudioFixture('aac-faststart.m4a').subarray(0, 3000), 'damaged'],
  ['a text file', new TextEncoder().encode('pasketti,spaghetti'), 'notAudio'],
  ['an empty file', new Uint8Array(), 'notAudio'],
  ['an oversized M4A', padToOversize(readAudioFixture('aac.m4a')), 'tooLarge'],
  ['an oversized WAV', padToOversize(readAudioFixture('../speech.wav')), 'wav'],
])('refuses %s and keeps no copy', async (_, bytes, reason) => {
  const { result, drafts, disk } = await attachBytes(bytes);

  expect(result.refusal.reason).toBe(reason);
  expect(drafts).toEqual([]);
  expect(disk.size).toBe(0);
});
