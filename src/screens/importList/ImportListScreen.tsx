import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { QueryState } from '@/components/QueryState';
import { ReadOnlyNotice } from '@/components/ReadOnlyNotice';
import { Screen } from '@/components/Screen';
import { useProfile } from '@/hooks/useProfiles';
import type { WordList } from '@/import-export/wordList/types';

import { ImportSteps } from './ImportSteps';
import { SourceStep, type SourceForm } from './SourceStep';

export function ImportListScreen({ profileId }: { profileId: string }): ReactNode {
  const profileQuery = useProfile(profileId);
  // The form lives here so that its text is still there after going back from the preview.
  const form = useForm<SourceForm>({ defaultValues: { text: '' } });
  const [list, setList] = useState<WordList | null>(null);

  return (
    <QueryState query={profileQuery} renderFrame={(state) => <Screen>{state}</Screen>}>
      {(profile) => {
        if (profile.isReadOnly) {
          return (
            <Screen title="Import a list">
              <ReadOnlyNotice profileId={profile.id} />
            </Screen>
          );
        }
        if (!list) return <SourceStep profile={profile} form={form} onRead={setList} />;
        return <ImportSteps profile={profile} list={list} onBack={() => setList(null)} />;
      }}
    </QueryState>
  );
}
