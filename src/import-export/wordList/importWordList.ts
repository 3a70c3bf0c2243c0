import type { Journal } from '@/storage/Journal';
import { selectImportTarget, storeImportedWords } from '@/storage/wordImport';

import { planImport, type ImportPlan } from './planImport';
import type { WordListReading } from './readEntries';

export interface WordListImport {
  profileId: string;
  reading: WordListReading;
  excludedRowNumbers: ReadonlySet<number>;
  /** Receives the stored fraction, 0–1. */
  onProgress?: (fraction: number) => void;
}

/** Stores the list in one transaction, and returns the plan that it carried out. */
export async function importWordList(
  journal: Journal,
  { profileId, reading, excludedRowNumbers, onProgress }: WordListImport,
): Promise<ImportPlan> {
  if (reading.hasUnansweredQuestion) throw new Error('reading has an unanswered question');
  return journal.database.write(async (session) => {
    // Planned again, because a sync may have changed the journal since the preview.
    const target = await selectImportTarget(journal, session, profileId);
    const plan = await planImport(reading.entries, excludedRowNumbers, target);
    await storeImportedWords(journal, session, profileId, plan.words, onProgress);
    return plan;
  });
}
