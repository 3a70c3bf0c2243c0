import type { Timestamp } from '@/domain/types';
import type { Recorder } from '@/services/audio/Recorder';
import type { Journal } from '@/storage/Journal';
import { cleanUpOrphanFiles } from '@/storage/orphanFiles';

import { readRecordingDurationMs } from './inspectAudioFile';

/** Makes drafts of takes that an earlier launch did not store, and deletes other orphan files. */
export async function recoverRecordings(
  journal: Journal,
  recorder: Pick<Recorder, 'outputDirectory'>,
  launchedAt: Timestamp,
): Promise<void> {
  try {
    await cleanUpOrphanFiles(journal, {
      launchedAt,
      recorderDirectory: recorder.outputDirectory,
      readDurationMs: readRecordingDurationMs,
    });
  } catch (error) {
    // The files stay, and the next launch repeats the cleanup.
    console.warn('cleanUpOrphanFiles failed', error);
  }
}
