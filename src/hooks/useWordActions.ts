import { deleteVersion, deleteWord, restoreVersion, restoreWord } from '@/storage/deletion';
import type { Journal } from '@/storage/Journal';
import { addVersion, updateVersion } from '@/storage/versions';
import { mergeEditedWord, saveWordEdit } from '@/storage/wordEdits';
import { findDuplicateWord } from '@/storage/wordQueries';
import { addDuplicateAsVersion, createWord } from '@/storage/words';
import { checkCanAddWord } from '@/storage/writeRules';
import { useApplication } from './useApplication';

type WithoutJournal<Action> = Action extends (
  journal: Journal,
  ...parameters: infer Parameters
) => infer Result
  ? (...parameters: Parameters) => Result
  : never;

interface WordActions {
  findDuplicateWord: WithoutJournal<typeof findDuplicateWord>;
  checkCanAddWord: WithoutJournal<typeof checkCanAddWord>;
  createWord: WithoutJournal<typeof createWord>;
  addDuplicateAsVersion: WithoutJournal<typeof addDuplicateAsVersion>;
  saveWordEdit: WithoutJournal<typeof saveWordEdit>;
  mergeEditedWord: WithoutJournal<typeof mergeEditedWord>;
  deleteWord: WithoutJournal<typeof deleteWord>;
  restoreWord: WithoutJournal<typeof restoreWord>;
  addVersion: WithoutJournal<typeof addVersion>;
  updateVersion: WithoutJournal<typeof updateVersion>;
  deleteVersion: WithoutJournal<typeof deleteVersion>;
  restoreVersion: WithoutJournal<typeof restoreVersion>;
}

/** Plain functions, because a form combines several with questions inside its one mutation. */
export function useWordActions(): WordActions {
  const { journal } = useApplication();
  return {
    findDuplicateWord: findDuplicateWord.bind(null, journal),
    checkCanAddWord: checkCanAddWord.bind(null, journal),
    createWord: createWord.bind(null, journal),
    addDuplicateAsVersion: addDuplicateAsVersion.bind(null, journal),
    saveWordEdit: saveWordEdit.bind(null, journal),
    mergeEditedWord: mergeEditedWord.bind(null, journal),
    deleteWord: deleteWord.bind(null, journal),
    restoreWord: restoreWord.bind(null, journal),
    addVersion: addVersion.bind(null, journal),
    updateVersion: updateVersion.bind(null, journal),
    deleteVersion: deleteVersion.bind(null, journal),
    restoreVersion: restoreVersion.bind(null, journal),
  };
}
