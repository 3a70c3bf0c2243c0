import type { ReactNode } from 'react';

import { RoundButton } from '@/components/RoundButton';
import { useActionSheet } from '@/components/sheets/useActionSheet';
import { showFailureToast, showToast } from '@/components/toast';
import type { WordDetails } from '@/domain/views';
import { useShareRecording } from '@/hooks/useExport';
import { useDateFormatter } from '@/hooks/useToday';
import type { RecordedVersion } from '@/import-export/keepsakes/exportRecording';

const MISSING_FILE_MESSAGE = 'This recording isn’t on this phone yet. Try again after it syncs.';
const FAILURE_MESSAGE = 'The recording couldn’t be shared. Please try again.';

/** Asks which recording to share when the word has several, and is absent when it has none. */
export function ShareRecordingButton({ word }: { word: WordDetails }): ReactNode {
  const { mutate, isPending } = useShareRecording(word.correctWord);
  const showActions = useActionSheet();
  const { formatFullDate } = useDateFormatter();
  const versions = word.versions.filter((version): version is RecordedVersion => !!version.audio);
  const [firstVersion, secondVersion] = versions;
  if (!firstVersion) return null;

  const shareRecording = (version: RecordedVersion): void =>
    mutate(version, {
      onSuccess: (isShared) => isShared || showToast(MISSING_FILE_MESSAGE, { tone: 'info' }),
      onError: (error) => showFailureToast(error, FAILURE_MESSAGE),
    });
  const showVersions = (): void =>
    showActions({
      title: 'Share which recording?',
      actions: versions.map((version) => ({
        label: version.childForm,
        description: formatFullDate(version.heardOn),
        icon: 'waveform',
        onPress: () => shareRecording(version),
      })),
    });

  return (
    <RoundButton
      icon="share"
      label="Share recording"
      isBusy={isPending}
      onPress={secondVersion ? showVersions : () => shareRecording(firstVersion)}
    />
  );
}
