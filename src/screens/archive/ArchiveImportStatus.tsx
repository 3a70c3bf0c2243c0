import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { formatCount } from '@/domain/formatting';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ArchiveImportControls } from '@/hooks/useArchiveImport';
import type { ArchiveImport } from '@/import-export/archive/importArchive';

import { describeImportError, describeImportResult } from './importMessages';
import { TransferProgress } from './TransferProgress';

function ImportResult({
  result,
  onStart,
}: {
  result: ArchiveImport;
  onStart: () => void;
}): ReactNode {
  const { profileId, partNumber, isLastPart, keptDeletedCount } = result;
  const outcome = describeImportResult(result);
  const hasParts = partNumber > 1 || !isLastPart;
  useAnnouncement(outcome.title);
  return (
    <Screen>
      <EmptyState icon="check" {...outcome}>
        <Button label="See the words" onPress={() => router.replace(`/profiles/${profileId}`)} />
        <Button
          label={hasParts ? 'Import another part' : 'Import another archive'}
          variant="plain"
          onPress={onStart}
        />
      </EmptyState>
      {hasParts && (
        <Notice
          message={`This was part ${partNumber} of a larger archive. Import every part, in any order.`}
        />
      )}
      {keptDeletedCount > 0 && (
        <Notice
          message={`${formatCount(keptDeletedCount, 'entry from this archive is', 'entries from this archive are')} in Recently deleted on this phone.`}
          action={{
            label: 'Open Recently deleted',
            onPress: () => router.navigate('/settings/recently-deleted'),
          }}
        />
      )}
    </Screen>
  );
}

function ImportFailure({
  error,
  controls,
}: {
  error: Error;
  controls: ArchiveImportControls;
}): ReactNode {
  const outcome = describeImportError(error);
  useAnnouncement(outcome.title);
  return (
    <Screen>
      <EmptyState icon="warning" {...outcome}>
        <Button label="Choose a file" onPress={controls.start} />
        <Button label="Not now" variant="plain" onPress={controls.stop} />
      </EmptyState>
    </Screen>
  );
}

interface Props {
  controls: ArchiveImportControls;
  /** The screen that starts the import. */
  children: ReactNode;
}

/** Replaces `children` with the import's progress, and then with its outcome. */
export function ArchiveImportStatus({ controls, children }: Props): ReactNode {
  const { state } = controls;
  switch (state.status) {
    case 'importing':
      return (
        <Screen>
          <TransferProgress
            icon="import"
            title="Importing words"
            progress={state.progress}
            onCancel={controls.stop}
          />
        </Screen>
      );
    case 'succeeded':
      return <ImportResult result={state.result} onStart={controls.start} />;
    case 'failed':
      return <ImportFailure error={state.error} controls={controls} />;
    default:
      return children;
  }
}
