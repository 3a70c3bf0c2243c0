import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { showToast } from '@/components/toast';
import { createWordWithVersionSchema, type WordWithVersionInput } from '@/domain/inputSchemas';
import { normalizeWord } from '@/domain/normalizeWord';
import { pickEditedFields } from '@/domain/pickChangedFields';
import { useToday } from '@/hooks/useToday';
import { useWordActions } from '@/hooks/useWordActions';
import { useWordContext } from '@/hooks/useWordDetails';
import type { WordContext } from '@/storage/wordContext';

import { EntryForm, type CloseForm } from './EntryForm';
import { FormLoader } from './FormLoader';
import { useDuplicateSheet } from './useDuplicateSheet';
import { WordFields } from './WordFields';

const TITLE = 'Edit word';
const MERGE_NOTE = 'Adding it joins the two into one word, with all their versions and recordings.';

/** Edits the word together with its current version. */
function EditWordForm({ word, profile }: WordContext): ReactNode {
  const { findDuplicateWord, mergeEditedWord, saveWordEdit } = useWordActions();
  const today = useToday();
  const { showDuplicateSheet, isAwaitingChoice } = useDuplicateSheet();
  const { id: versionId, childForm, heardOn, audio } = word.currentVersion;
  const initialValues: WordWithVersionInput = {
    childForm,
    heardOn,
    audio,
    correctWord: word.correctWord,
    meaning: word.meaning ?? '',
    photoMediaId: word.photoMediaId,
  };

  async function saveWord(values: WordWithVersionInput, close: CloseForm): Promise<void> {
    const { correctWord } = values;
    const edit = { wordId: word.id, versionId, fields: pickEditedFields(initialValues, values) };
    const isRenamed = normalizeWord(correctWord) !== normalizeWord(word.correctWord);
    const duplicate =
      isRenamed &&
      (await findDuplicateWord({
        profileId: profile.id,
        correctWord,
        excludedWordId: word.id,
      }));
    const choice = duplicate
      ? await showDuplicateSheet({ profile, duplicate, note: MERGE_NOTE })
      : 'saveAnyway';
    if (!choice) return;
    if (duplicate && choice === 'addVersion') {
      await mergeEditedWord(edit, duplicate.id);
      showToast('The two words are now one');
      close(() => {
        router.back();
        router.replace(`/words/${duplicate.id}`);
      });
    } else {
      await saveWordEdit(edit);
      close();
    }
  }

  return (
    <EntryForm
      title={TITLE}
      schema={createWordWithVersionSchema({
        today,
        birthDate: profile.birthDate,
        storedHeardOn: heardOn,
      })}
      initialValues={initialValues}
      onSave={saveWord}
      isAwaitingChoice={isAwaitingChoice}
    >
      <WordFields profile={profile} />
    </EntryForm>
  );
}

export function EditWordScreen({ wordId }: { wordId: string }): ReactNode {
  return (
    <FormLoader
      title={TITLE}
      notFoundTitle="This word isn’t here any more"
      query={useWordContext(wordId)}
    >
      {(context) => <EditWordForm {...context} />}
    </FormLoader>
  );
}
