import type { ReactNode } from 'react';

import { createVersionSchema, type VersionInput } from '@/domain/inputSchemas';
import { pickEditedFields } from '@/domain/pickChangedFields';
import { useToday } from '@/hooks/useToday';
import { useWordActions } from '@/hooks/useWordActions';
import { useVersionContext } from '@/hooks/useWordDetails';
import type { VersionContext } from '@/storage/wordContext';

import { DeleteVersionRow } from './DeleteVersionRow';
import { EntryForm, type CloseForm } from './EntryForm';
import { FormLoader } from './FormLoader';
import { VersionFields } from './VersionFields';
import { WordCaption } from './WordCaption';

const TITLE = 'Edit version';

function EditVersionForm({ word, profile, version }: VersionContext): ReactNode {
  const { updateVersion } = useWordActions();
  const today = useToday();
  const { childForm, heardOn, audio } = version;
  const initialValues: VersionInput = { childForm, heardOn, audio };

  async function saveVersion(values: VersionInput, close: CloseForm): Promise<void> {
    await updateVersion(version.id, pickEditedFields(initialValues, values));
    close();
  }

  return (
    <EntryForm
      title={TITLE}
      schema={createVersionSchema({ today, birthDate: profile.birthDate, storedHeardOn: heardOn })}
      initialValues={initialValues}
      onSave={saveVersion}
    >
      <WordCaption correctWord={word.correctWord} />
      <VersionFields profile={profile} />
      <DeleteVersionRow version={version} />
    </EntryForm>
  );
}

export function EditVersionScreen({ versionId }: { versionId: string }): ReactNode {
  return (
    <FormLoader
      title={TITLE}
      notFoundTitle="This version isn’t here any more"
      query={useVersionContext(versionId)}
    >
      {(context) => <EditVersionForm {...context} />}
    </FormLoader>
  );
}
