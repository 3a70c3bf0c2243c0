import { cutRecording } from '@/audio/cutRecording';
import { getMediaPath } from '@/domain/media';
import { getPlaybackDurationMs, getPlaybackRange } from '@/domain/recording';
import type { Recording, Version } from '@/domain/types';
import type { SharedFile } from '@/services/sharing/Sharing';
import type { Journal } from '@/storage/Journal';
import { hasMediaFile } from '@/storage/mediaFiles';
import { requireProfile } from '@/storage/profileQueries';

import { sanitizeFileName } from '../fileNames';
import { runInTemporaryDirectory } from '../temporaryFiles';

export interface RecordedVersion extends Version {
  audio: Recording;
}

/**
 * Copies the recording to the cache as `Mila says pasketti (spaghetti) 2027-01-09.m4a`, without
 * what was trimmed away. Returns null when the file is not on this device.
 */
export async function exportRecording(
  journal: Journal,
  { profileId, childForm, heardOn, audio }: RecordedVersion,
  correctWord: string,
): Promise<SharedFile | null> {
  const reference = { mediaId: audio.mediaId, kind: 'audio' } as const;
  if (!(await hasMediaFile(journal, reference))) return null;
  const profile = await journal.database.read((session) => requireProfile(session, profileId));
  const translation = childForm === correctWord ? '' : ` (${sanitizeFileName(correctWord)})`;
  const title = `${sanitizeFileName(profile.name)} says ${sanitizeFileName(childForm)}`;
  const name = `${title}${translation} ${heardOn}.m4a`;

  const bytes = await journal.documents.readBytes(getMediaPath(reference));
  const isTrimmed = getPlaybackDurationMs(audio) < audio.durationMs;
  return runInTemporaryDirectory(journal, 'recording', async (directory) => {
    const path = `${directory}/${name}`;
    const content = isTrimmed ? cutRecording(bytes, getPlaybackRange(audio)) : bytes;
    await journal.cache.writeBytes(path, content);
    return { uri: await journal.cache.getUri(path), name, type: 'm4a' };
  });
}
