import type { ReactNode } from 'react';

import { showToast } from '@/components/toast';
import { createWordWithVersionSchema, type WordWithVersionInput } from '@/domain/inputSchemas';
import type { Draft } from '@/domain/types';
import type { ProfileSummary } from '@/domain/views';
import { useNewId } from '@/hooks/useNewId';
import { usePaywall } from '@/hooks/usePaywall';
import { useToday } from '@/hooks/useToday';
import { useWordActions } from '@/hooks/useWordActions';
import { useNewWordContext } from '@/hooks/useWordDetails';

import { EntryForm, type CloseForm } from './EntryForm';
import { FormLoader } from './FormLoader';
import { getNewVersionValues } from './newVersionValues';
import { useDuplicateSheet } from './useDuplicateSheet';
import { WordFields } from './WordFields';

const TITLE = 'New word';

function AddWordForm({
  profile,
  draft,
}: {
  profile: ProfileSummary;
  draft: Draft | null;
}): ReactNode {
  const { findDuplicateWord, addDuplicateAsVersion, createWord } = useWordActions();
  const today = useToday();
  const { showDuplicateSheet, isAwaitingChoice } = useDuplicateSheet();
  const { runWithinLimits } = usePaywall();
  const recordId = useNewId();
  const profileId = profile.id;

  async function saveWord(values: WordWithVersionInput, close: CloseForm): Promise<void> {
    const duplicate = await findDuplicateWord({
      profileId,
      correctWord: values.correctWord,
    });
    const choice = duplicate ? await showDuplicateSheet({ profile, duplicate }) : 'saveAnyway';
    if (!choice) return;
    if (duplicate && choice === 'addVersion') {
      await addDuplicateAsVersion({ wordId: duplicate.id, versionId: recordId }, values);
      showToast('New version added');
      close();
    } else if (await runWithinLimits(() => createWord({ profileId, wordId: recordId }, values))) {
      showToast('Word saved');
      close();
    }
  }

  return (
    <EntryForm
      title={TITLE}
      schema={createWordWithVersionSchema({ today, birthDate: profile.birthDate })}
      initialValues={{
        ...getNewVersionValues(draft, today),
        correctWord: '',
        meaning: '',
        photoMediaId: null,
      }}
      onSave={saveWord}
      isAwaitingChoice={isAwaitingChoice}
    >
      <WordFields profile={profile} />
    </EntryForm>
  );
}

export function AddWordScreen({
  profileId,
  draftId,
}: {
  profileId: string;
  draftId?: string;
}): ReactNode {
  return (
    <FormLoader
      title={TITLE}
      notFoundTitle="This journal isn’t here any more"
      query={useNewWordContext(profileId, draftId)}
    >
      {(context) => <AddWordForm {...context} />}
    </FormLoader>
  );
}
