import type { ReactNode } from 'react';

import { showToast } from '@/components/toast';
import { createVersionSchema, type VersionInput } from '@/domain/inputSchemas';
import type { Draft } from '@/domain/types';
import { useNewId } from '@/hooks/useNewId';
import { useToday } from '@/hooks/useToday';
import { useWordActions } from '@/hooks/useWordActions';
import { useNewVersionContext } from '@/hooks/useWordDetails';
import type { WordContext } from '@/storage/wordContext';

import { EntryForm, type CloseForm } from './EntryForm';
import { FormLoader } from './FormLoader';
import { getNewVersionValues } from './newVersionValues';
import { VersionFields } from './VersionFields';
import { WordCaption } from './WordCaption';

const TITLE = 'New version';

function NewVersionForm({
  word,
  profile,
  draft,
}: WordContext & { draft: Draft | null }): ReactNode {
  const { addVersion } = useWordActions();
  const today = useToday();
  const versionId = useNewId();

  async function saveVersion(values: VersionInput, close: CloseForm): Promise<void> {
    await addVersion({ wordId: word.id, versionId }, values);
    showToast('New version added');
    close();
  }

  return (
    <EntryForm
      title={TITLE}
      schema={createVersionSchema({ today, birthDate: profile.birthDate })}
      initialValues={getNewVersionValues(draft, today)}
      onSave={saveVersion}
    >
      <WordCaption correctWord={word.correctWord} />
      <VersionFields
        profile={profile}
        childFormProps={{ placeholder: `Last time: “${word.currentVersion.childForm}”` }}
      />
    </EntryForm>
  );
}

export function NewVersionScreen({
  wordId,
  draftId,
}: {
  wordId: string;
  draftId?: string;
}): ReactNode {
  return (
    <FormLoader
      title={TITLE}
      notFoundTitle="This word isn’t here any more"
      query={useNewVersionContext(wordId, draftId)}
    >
      {(context) => <NewVersionForm {...context} />}
    </FormLoader>
  );
}
