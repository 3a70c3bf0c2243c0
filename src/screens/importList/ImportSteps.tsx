import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { describeError } from '@/components/describeError';
import { useConfirmSheet } from '@/components/sheets/useConfirmSheet';
import { showToast } from '@/components/toast';
import type { ProfileSummary } from '@/domain/views';
import { useServices } from '@/hooks/useApplication';
import { useImportWordList, type ImportChoices } from '@/hooks/useWordListImport';
import type { WordListReading } from '@/import-export/wordList/readEntries';
import type { WordList } from '@/import-export/wordList/types';

import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';

interface Props {
  profile: ProfileSummary;
  list: WordList;
  onBack: () => void;
}

/** The steps after a list has been read: its preview, the import's progress and the result. */
export function ImportSteps({ profile, list, onBack }: Props): ReactNode {
  const { haptics } = useServices();
  const confirm = useConfirmSheet();
  const importList = useImportWordList();
  const [progress, setProgress] = useState(0);
  const [choices, setChoices] = useState<ImportChoices>({
    columns: list.columns,
    answers: {},
    excludedRowNumbers: new Set(),
  });
  const hasEdits = choices.columns !== list.columns || choices.excludedRowNumbers.size > 0;

  // Going back from the preview returns to the list's text instead of leaving the screen.
  usePreventRemove(!importList.isSuccess, async () => {
    if (importList.isPending) return showToast('Still adding the words. One moment.');
    const shouldGoBack =
      !hasEdits ||
      (await confirm({
        title: 'Discard your choices?',
        message: 'The columns and rows that you chose will be reset.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep checking',
      }));
    if (shouldGoBack) onBack();
  });

  function startImport(reading: WordListReading): void {
    setProgress(0);
    const { excludedRowNumbers } = choices;
    importList.mutate(
      { profileId: profile.id, reading, excludedRowNumbers, onProgress: setProgress },
      { onSuccess: () => haptics.play('success') },
    );
  }

  if (importList.isPending) return <ProgressStep progress={progress} />;
  if (importList.isSuccess) {
    return <ResultStep profile={profile} plan={importList.data} onReview={importList.reset} />;
  }
  return (
    <PreviewStep
      profile={profile}
      list={list}
      choices={choices}
      onChange={setChoices}
      onImport={startImport}
      errorMessage={
        importList.isError
          ? describeError(
              importList.error,
              'The import stopped and added nothing. Please try again.',
            )
          : null
      }
    />
  );
}
